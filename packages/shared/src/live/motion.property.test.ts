import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { destination } from "../geo";
import { deriveMotion, followTrack } from "./motion";

const start = { lat: 45.76, lng: 4.84, accuracyM: 5, recordedAt: 0 };
const after = (seconds, metres, rest = {}) => ({
  ...destination(start, 90, metres),
  accuracyM: 5,
  recordedAt: seconds * 1000,
  ...rest,
});

test("the device's own speed and heading are used as they are", () => {
  const motion = deriveMotion(start, after(5, 50, { speedMps: 1.2, headingDeg: 0 }));
  expect(motion).toEqual({ speedMps: 1.2, headingDeg: 0 });
});

test("a speed and heading of -1 give distance over time, and no direction", () => {
  const motion = deriveMotion(start, after(5, 7, { speedMps: -1, headingDeg: -1 }));
  expect(motion).toEqual({ speedMps: expect.closeTo(1.4, 3), headingDeg: null });
});

test("a speed of zero stands, however far the fix before", () => {
  const zeros = { speedMps: 0, headingDeg: 0 };
  expect(deriveMotion(start, after(5, 20, zeros))).toEqual({ speedMps: 0, headingDeg: null });
});

test("a jump under 2 km is believed, and gives no speed", () => {
  const { believed } = followTrack({ believed: start }, after(5, 1900));
  expect(believed).toMatchObject({ recordedAt: 5000, speedMps: null });
});

test("a far fix is believed after time enough, or once a later fix agrees, but not by repeating", () => {
  expect(followTrack({ believed: start }, after(3600, 38_000)).unconfirmed).toBeUndefined();
  const track = followTrack({ believed: start }, after(5, 38_000));
  expect(followTrack(track, after(5, 38_000)).believed).toBe(start);
  expect(followTrack(track, after(10, 38_007)).believed.speedMps).toBeCloseTo(1.4, 1);
});

test("wild fixes that come singly never move a walker, nor change their speed", () => {
  const wild = fc.option(fc.integer({ min: 2500, max: 10_000_000 }));
  fc.assert(
    fc.property(fc.array(wild, { maxLength: 30 }), (jumps) => {
      let track = { believed: start };
      for (const [step, metres] of jumps.entries()) {
        const { believed } = track;
        if (metres) track = followTrack(track, after(step * 10 + 5, metres));
        expect(track.believed).toBe(believed);
        track = followTrack(track, after(step * 10 + 10, (step + 1) * 14));
        expect(track.believed.speedMps).toBeCloseTo(1.4, 2);
      }
    }),
    { seed: 3 },
  );
});

test("a jump that poor accuracy explains is not movement", () => {
  expect(deriveMotion(start, after(5, 800, { accuracyM: 3000 })).speedMps).toBeNull();
  expect(deriveMotion(start, after(5, 50, { accuracyM: 65 })).speedMps).toBeNull();
});

test("a speed is unknown or a finite number of zero or more, and a heading is below 360, however often derived", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const fix = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    accuracyM: between(0, 200),
    recordedAt: fc.nat(400_000),
    speedMps: fc.option(between(-1, 50)),
    headingDeg: fc.option(between(-1, 360)),
  });
  fc.assert(
    fc.property(fc.option(fix), fix, (previous, next) => {
      const { speedMps, headingDeg } = deriveMotion(previous, next);
      expect(speedMps === null || (speedMps >= 0 && Number.isFinite(speedMps))).toBe(true);
      expect(headingDeg === null || (headingDeg >= 0 && headingDeg < 360)).toBe(true);
      const again = deriveMotion(previous, { ...next, speedMps, headingDeg });
      expect(again.speedMps).toBe(speedMps);
    }),
    { seed: 3 },
  );
});
