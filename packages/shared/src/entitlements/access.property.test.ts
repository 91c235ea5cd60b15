import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { accessAt, STORE_STATE_NAMES } from "./access";
import { monthsAfter } from "./plans";
import { renewTestPurchase } from "./purchase";

const seeded = { seed: 4, numRuns: 500 };
const time = fc.integer({ min: 1, max: 100 });
const state = fc.constantFrom(...STORE_STATE_NAMES);
const purchase = fc.option(fc.record({ state, expiresAt: time }));
const facts = fc.record({ purchase, grantedUntil: fc.option(time) });

test("of the store's states, trial, paid, cancelled and grace give access", () => {
  const giving = STORE_STATE_NAMES.filter(
    (each) => accessAt({ purchase: { state: each, expiresAt: 2 }, grantedUntil: null }, 1).until,
  );
  expect(giving).toEqual(["trial", "paid", "cancelled", "grace"]);
});

test("access lasts to the millisecond before its end, and not at it", () => {
  fc.assert(
    fc.property(facts, time, (known, now) => {
      const { until } = accessAt(known, now);
      fc.pre(until !== null);
      expect(accessAt(known, until - 1).until).toBe(until);
      expect(accessAt(known, until).until).toBeNull();
    }),
    seeded,
  );
});

test("with a grant beside a purchase, the later end wins", () => {
  fc.assert(
    fc.property(facts, time, (known, now) => {
      const paid = accessAt({ ...known, grantedUntil: null }, now).until ?? 0;
      const granted = accessAt({ ...known, purchase: null }, now).until ?? 0;
      expect(accessAt(known, now).until ?? 0).toBe(Math.max(paid, granted));
    }),
    seeded,
  );
});

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2027-11-30", 3, "2028-02-29"],
  ["2027-01-06", 12, "2028-01-06"],
])("%s and %i months is %s", (from, months, to) => {
  expect(monthsAfter(Date.parse(from), months)).toBe(Date.parse(to));
});

test("the test store renews the same in one step as in two", () => {
  const moment = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2032, 0) });
  fc.assert(
    fc.property(state, moment, moment, moment, (first, expiresAt, a, b) => {
      const bought = { id: "a", plan: "p3m", state: first, expiresAt, updatedAt: 0 } as const;
      const inTwo = renewTestPurchase(renewTestPurchase(bought, Math.min(a, b)), Math.max(a, b));
      expect(inTwo).toEqual(renewTestPurchase(bought, Math.max(a, b)));
    }),
    seeded,
  );
});
