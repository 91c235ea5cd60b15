import type { Receipt } from "@rtgo/client";
import { monthsAfter, PLAN_IDS, PLAN_TERMS, type PlanId } from "@rtgo/shared";

/** What both stand-in stores have: plans, one trial, a clock, and the app's listeners. */
export function createCounter() {
  const listeners = new Set<(receipt: Receipt) => void>();
  let next: "cancelled" | "fails" | "pending" | undefined;
  let hadTrial = false;
  let last = 0;
  const stamp = () => (last = Math.max(Date.now(), last + 1));

  return {
    stamp,
    nextPurchase: async (outcome: typeof next) => (next = outcome),
    takeOutcome() {
      const outcome = next;
      next = undefined;
      if (outcome === "fails") throw new Error("The payment was declined");
      return outcome;
    },
    beginPeriod(plan: PlanId, withTrial: boolean) {
      const inTrial = withTrial && !hadTrial;
      hadTrial = true;
      const { months, trialMonths } = PLAN_TERMS[plan];
      return { inTrial, expiresAt: monthsAfter(stamp(), inTrial ? trialMonths : months) };
    },
    getPlans: async () =>
      PLAN_IDS.map((id) => ({
        id,
        months: PLAN_TERMS[id].months,
        trialMonths: hadTrial ? 0 : PLAN_TERMS[id].trialMonths,
        price: { amount: 9.99, currency: "EUR", text: "9,99 €" },
      })),
    listen(listener: (receipt: Receipt) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tellApp: (receipt: Receipt) => listeners.forEach((listener) => listener(receipt)),
  };
}
