import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { gameIdSchema } from "../common/ids";
import { decodePositionFrame, encodePositionFrame, gameTagOf } from "./frame";

const gameId = gameIdSchema.parse("3f2b8c1e-6d4a-4b7e-9a10-5c8d2e7f6a41");
const seeded = { seed: 6, numRuns: 300 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const time = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2200, 0) });

const position = fc.record({
  seat: fc.nat(5000),
  lat: between(-90, 90),
  lng: between(-180, 180),
  accuracyM: between(0, 100_000),
  speedMps: fc.option(between(0, 400)),
  headingDeg: fc.option(between(0, 360)),
  batteryPct: fc.option(fc.nat(100)),
  charging: fc.boolean(),
  sharing: fc.boolean(),
  recordedAt: time,
  heardAt: time,
});
const frame = fc.array(position).map((positions) => encodePositionFrame(gameId, positions));

const STEPS = { lat: 1e-5, lng: 1e-5, accuracyM: 1, speedMps: 0.1, headingDeg: 1, heardAt: 100 };

test("a frame gives back each position to within its step", () => {
  fc.assert(
    fc.property(fc.array(position), (sent) => {
      const { gameTag, positions } = decodePositionFrame(encodePositionFrame(gameId, sent));
      expect(gameTag).toBe(gameTagOf(gameId));
      expect(positions).toHaveLength(sent.length);
      for (const [index, { seat, batteryPct, charging, sharing, recordedAt }] of sent.entries()) {
        expect(positions[index]).toMatchObject({ seat, batteryPct, charging, sharing, recordedAt });
        for (const field of Object.keys(STEPS) as (keyof typeof STEPS)[]) {
          const [was, is] = [sent[index]![field], positions[index]![field]];
          if (was === null) expect(is).toBeNull();
          else expect(Math.abs(is! - was)).toBeLessThan(STEPS[field]);
        }
      }
    }),
    seeded,
  );
});

test("a frame takes one byte a character in JSON", () => {
  fc.assert(
    fc.property(frame, (text) => Buffer.byteLength(JSON.stringify(text)) === text.length + 2),
    seeded,
  );
});

test("damaged input gives possible positions or a clear error", () => {
  const damaged = fc
    .tuple(frame, fc.nat(200), fc.string(), fc.nat(20))
    .map(([text, at, extra, lost]) => text.slice(0, at) + extra + text.slice(at + lost));
  fc.assert(
    fc.property(fc.oneof(damaged, fc.anything()), (input) => {
      let positions;
      try {
        ({ positions } = decodePositionFrame(input));
      } catch (error) {
        return String(error).startsWith("Error: Malformed positions: ");
      }
      return positions.every(({ lat, recordedAt }) => Math.abs(lat) <= 90 && recordedAt >= 0);
    }),
    { ...seeded, numRuns: 2000 },
  );
});
