import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { boundsAround, boundsCenter, boundsOf, boundsWidthDeg } from "./bounds";
import { bearingDeg, destination, distanceM, normalizeDeg, wrapLng } from "./sphere";

const seeded = { seed: 20, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = (maxLat = 90) =>
  fc.record({ lat: between(-maxLat, maxLat), lng: between(-180, 180) });
const SLACK_DEG = 1e-6;

const holds = (bounds, { lat, lng }) =>
  lat >= bounds.south - SLACK_DEG &&
  lat <= bounds.north + SLACK_DEG &&
  normalizeDeg(lng - bounds.west + SLACK_DEG) <= boundsWidthDeg(bounds) + 2 * SLACK_DEG;

test("Paris is 392 km from Lyon, on a bearing of 332 degrees", () => {
  const lyon = { lat: 45.7597, lng: 4.8422 };
  const paris = { lat: 48.8567, lng: 2.3508 };
  expect(distanceM(lyon, paris) / 1000).toBeCloseTo(392.2, 1);
  expect(Math.round(bearingDeg(lyon, paris))).toBe(332);
});

test("players at longitude 179.99 and -179.99 are about 2 km apart, and fit in a small box", () => {
  const players = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));
  expect(distanceM(players[0], players[1]) / 1000).toBeCloseTo(2.1, 1);
  const bounds = boundsOf(players);
  expect(boundsWidthDeg(bounds)).toBeCloseTo(0.02, 6);
  expect(Math.abs(boundsCenter(bounds).lng)).toBeCloseTo(180, 6);
});

test("distance is symmetric, and no detour is shorter", () => {
  fc.assert(
    fc.property(place(), place(), place(), (a, b, via) => {
      expect(distanceM(a, b)).toBeCloseTo(distanceM(b, a), 3);
      expect(distanceM(a, b)).toBeLessThanOrEqual(distanceM(a, via) + distanceM(via, b) + 1);
    }),
    seeded,
  );
});

test("a destination lies at the distance and on the bearing that led to it", () => {
  fc.assert(
    fc.property(place(85), between(0, 360), between(1, 500_000), (from, bearing, metres) => {
      const to = destination(from, bearing, metres);
      expect(distanceM(from, to)).toBeCloseTo(metres, 2);
      expect(wrapLng(bearingDeg(from, to) - bearing)).toBeCloseTo(0, 2);
      expect(Math.abs(to.lng)).toBeLessThanOrEqual(180);
    }),
    seeded,
  );
});

test("a bearing is never negative and never 360", () => {
  fc.assert(
    fc.property(place(), place(), (a, b) => bearingDeg(a, b) >= 0 && bearingDeg(a, b) < 360),
    seeded,
  );
});

test("the box of some points holds them all, and there is no box of none", () => {
  expect(boundsOf([])).toBeNull();
  fc.assert(
    fc.property(fc.array(place(), { minLength: 1 }), (points) =>
      points.every((point) => holds(boundsOf(points), point)),
    ),
    seeded,
  );
});

test("the box of a group stays narrow wherever the group stands", () => {
  const offsets = fc.array(between(-1, 1), { minLength: 1 });
  fc.assert(
    fc.property(place(), offsets, ({ lat, lng }, group) => {
      const points = group.map((offset) => ({ lat, lng: wrapLng(lng + offset) }));
      return boundsWidthDeg(boundsOf(points)) <= 2 + SLACK_DEG;
    }),
    seeded,
  );
});

test("the box around a circle holds the whole circle, at the poles too", () => {
  fc.assert(
    fc.property(place(), between(10, 200_000), between(0, 360), (center, radiusM, bearing) =>
      holds(boundsAround(center, radiusM), destination(center, bearing, radiusM)),
    ),
    seeded,
  );
});
