import { type Entitlement, type EntitlementStatus, expectedEnd, monthsAfter } from "@rtgo/shared";
import type { Plan } from "./billing";

const WITHOUT_SUBSCRIPTION: EntitlementStatus[] = ["never", "granted", "expired", "refunded"];

/** In every other status a subscription exists at the store, and buying would pay for it twice. */
export const mayBuy = (entitlement: Entitlement | null): boolean =>
  !entitlement || (WITHOUT_SUBSCRIPTION.includes(entitlement.status) && !entitlement.renews);

export interface PlanOffer extends Plan {
  pricePerMonth: number;
  firstChargeAt: number;
}

/** A trial is offered once: to a buyer whom neither the store nor the account has given one. */
export function offerOf(plan: Plan, entitlement: Entitlement | null, now: number): PlanOffer {
  const trialMonths = entitlement?.trialUsed ? 0 : plan.trialMonths;
  return {
    ...plan,
    trialMonths,
    pricePerMonth: plan.price.amount / plan.months,
    firstChargeAt: monthsAfter(now, trialMonths),
  };
}

export interface GameTimes {
  startAt: string;
  endAt: string | null;
}

/** Whether access that nothing will renew ends before a game, or while it may be running. */
export function lapseAround(
  { active, renews, expiresAt }: Entitlement,
  game: GameTimes,
): "before" | "during" | null {
  if (!active || renews || !expiresAt) return null;
  const lapsesAt = Date.parse(expiresAt);
  if (lapsesAt <= Date.parse(game.startAt)) return "before";
  return lapsesAt < expectedEnd(game) ? "during" : null;
}
