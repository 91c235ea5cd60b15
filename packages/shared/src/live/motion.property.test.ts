import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { destination } from "../geo";
import { deriveMotion } from "./motion";

const start = { lat: 45.76, lng: 4.84, accuracyM: 5, at: 0 };
const after = (seconds, metres, rest = {}) => ({
  ...destination(start, 90, metres),
  accuracyM: 5,
  at: seconds * 1000,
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

test("Android's zero is believed until the phone has clearly moved", () => {
  const zeros = { speedMps: 0, headingDeg: 0 };
  expect(deriveMotion(start, after(5, 4, zeros))).toEqual({ speedMps: 0, headingDeg: null });
  expect(deriveMotion(start, after(5, 20, zeros)).speedMps).toBeCloseTo(4);
});

test("a jump that poor accuracy explains is not movement", () => {
  expect(deriveMotion(start, after(5, 800, { accuracyM: 3000 })).speedMps).toBeNull();
  expect(deriveMotion(start, after(5, 50, { accuracyM: 65 })).speedMps).toBeNull();
});

test("a speed is unknown or a finite number of zero or more, and a heading is below 360", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const fix = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    accuracyM: between(0, 200),
    at: fc.nat(400_000),
    speedMps: fc.option(between(-1, 50)),
    headingDeg: fc.option(between(-1, 360)),
  });
  fc.assert(
    fc.property(fc.option(fix), fix, (previous, next) => {
      const { speedMps, headingDeg } = deriveMotion(previous, next);
      expect(speedMps === null || (speedMps >= 0 && Number.isFinite(speedMps))).toBe(true);
      expect(headingDeg === null || (headingDeg >= 0 && headingDeg < 360)).toBe(true);
    }),
    { seed: 3 },
  );
});
