import { expect, test } from "bun:test";
import { type Entitlement, ENTITLEMENT_STATUSES } from "@rtgo/shared";
import { lapseAround, mayBuy, offerOf } from "./offer";

const having = (fields: Partial<Entitlement>) =>
  ({ active: true, renews: false, trialUsed: false, ...fields }) as Entitlement;
const price = { amount: 15, currency: "EUR", text: "€15.00" };
const plan = { id: "p6m", months: 6, trialMonths: 2, price } as const;
const now = Date.parse("2027-01-06");

test("plans are sold only to someone with no subscription at the store", () => {
  const buyers = ENTITLEMENT_STATUSES.filter((status) => mayBuy(having({ status })));
  expect(buyers).toEqual(["never", "granted", "expired", "refunded"]);
  expect(mayBuy(having({ status: "granted", renews: true }))).toBe(false);
});

test("a grant beside a purchase changes nothing about what may be sold", () => {
  for (const status of ENTITLEMENT_STATUSES) {
    const granted = having({ status: "granted", besideGrant: { status, expiresAt: null } });
    expect(mayBuy(granted)).toBe(mayBuy(having({ status })));
  }
});

test("the first charge follows the trial, and is today once the trial is used", () => {
  expect(offerOf(plan, having({}), now)).toMatchObject({
    pricePerMonth: 2.5,
    firstChargeAt: Date.parse("2027-03-06"),
  });
  expect(offerOf(plan, having({ trialUsed: true }), now)).toMatchObject({
    trialMonths: 0,
    firstChargeAt: now,
  });
});

test.each([
  ["09:00", false, "before"],
  ["12:00", false, "during"],
  ["16:00", false, null],
  ["09:00", true, null],
] as const)("access until %s (renews: %p) and a game from 10 to 16: %p", (end, renews, lapse) => {
  const game = { startAt: "2027-03-14T10:00:00Z", endAt: "2027-03-14T16:00:00Z" };
  expect(lapseAround(having({ renews, expiresAt: `2027-03-14T${end}:00Z` }), game)).toBe(lapse);
});

test.each([
  ["2027-03-10T12:00:00Z", "during"],
  ["2027-03-12T12:00:00Z", null],
] as const)("access until %s and a game that was started four days early: %p", (end, lapse) => {
  const game = { startAt: "2027-03-14T10:00:00Z", endAt: null };
  const started = { ...game, liveStartedAt: "2027-03-10T10:00:00Z" };
  expect(lapseAround(having({ expiresAt: end }), started)).toBe(lapse);
});
