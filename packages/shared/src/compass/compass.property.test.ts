import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { wrapLng } from "../geo";
import { shortestTurnTo } from "./guidance";
import { headingFromOrientation } from "./heading";

const seeded = { seed: 8, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test("the arrow reaches any direction in half a turn or less, however far it has wound", () => {
  fc.assert(
    fc.property(between(-5000, 5000), between(0, 360), (from, to) => {
      const reached = shortestTurnTo(from, to);
      expect(Math.abs(reached - from)).toBeLessThanOrEqual(180 + 1e-9);
      expect(wrapLng(reached - to)).toBeCloseTo(0, 6);
    }),
    seeded,
  );
});

test("turning on the spot turns the heading by as much, however the phone is held", () => {
  const pose = fc.record({
    alpha: between(0, 360),
    beta: between(-90, 120),
    gamma: between(-80, 80),
  });
  fc.assert(
    fc.property(pose, between(0, 360), (held, turn) => {
      const turned = headingFromOrientation({ ...held, alpha: held.alpha - turn });
      expect(wrapLng(turned - headingFromOrientation(held) - turn)).toBeCloseTo(0, 6);
    }),
    seeded,
  );
});
