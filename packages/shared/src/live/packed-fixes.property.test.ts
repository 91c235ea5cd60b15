import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { LIMITS } from "../common/limits";
import { packedFixesSchema, packFixes, unpackFixes } from "./packed-fixes";

const RUNS = { seed: 11, numRuns: 300 };
const steps = (min, max, perUnit = 1) =>
  fc.integer({ min: min * perUnit, max: max * perUnit }).map((value) => value / perUnit);

/** As a phone rounds them, on foot or in a car. */
const fix = fc.record({
  lat: steps(-90, 90, 1e6),
  lng: steps(-180, 180, 1e6),
  accuracyM: steps(0, 2000),
  speedMps: fc.option(steps(0, 60, 100)),
  headingDeg: fc.option(steps(0, 360)),
  batteryPct: fc.option(steps(0, 100)),
  charging: fc.boolean(),
  sharing: fc.boolean(),
  recordedAt: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2200, 0) }),
});
const sentWith = (maxLength) =>
  fc.record({
    gameId: fc.uuid(),
    takeOver: fc.boolean(),
    fixes: fc.array(fix, { minLength: 1, maxLength }),
  });

test("what is packed is unpacked unchanged", () => {
  fc.assert(
    fc.property(sentWith(5), (sent) => void expect(unpackFixes(packFixes(sent))).toEqual(sent)),
    RUNS,
  );
});

test("a fix and its ack take at most 100 bytes, with their WebSocket headers", () => {
  const headerBytes = 6 + 2;
  fc.assert(
    fc.property(sentWith(1), (sent) => {
      const both = `429999${JSON.stringify(["fixes", packFixes(sent)])}439999[{"ok":true}]`;
      expect(Buffer.byteLength(both) + headerBytes).toBeLessThanOrEqual(100);
    }),
    RUNS,
  );
});

test("text that is cut or changed is refused, or gives fixes that are possible", () => {
  fc.assert(
    fc.property(sentWith(3), fc.nat(80), fc.string({ maxLength: 3 }), (sent, at, other) => {
      const text = packFixes(sent);
      const { data } = packedFixesSchema.safeParse(text.slice(0, at) + other + text.slice(at + 1));
      if (data) expect(data.gameId).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
      for (const { lat, lng, batteryPct } of data?.fixes ?? []) {
        expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && batteryPct <= 100).toBe(true);
      }
    }),
    RUNS,
  );
});

test("more fixes than a batch may hold are refused by name", async () => {
  const [sent] = await fc.sample(sentWith(1), { seed: 1, numRuns: 1 });
  const fixes = Array(LIMITS.fixesPerBatch + 1).fill(sent.fixes[0]);
  expect(() => unpackFixes(packFixes({ ...sent, fixes }))).toThrow("more than 500 fixes");
});
