import {
  type Entitlement,
  type EntitlementStatus,
  autoEndOf,
  expectedEnd,
  isSubscribed,
  monthsAfter,
} from "@rtgo/shared";
import type { Plan } from "./billing";

/** The status of the user's own purchase, which a grant would otherwise hide. */
export const purchaseStatusOf = ({ status, besideGrant }: Entitlement): EntitlementStatus =>
  status === "granted" ? (besideGrant?.status ?? "never") : status;

export const purchaseGivesAccess = ({ active, status, besideGrant }: Entitlement): boolean =>
  status === "granted" ? Boolean(besideGrant?.expiresAt) : active;

export const mayBuy = (entitlement: Entitlement | null): boolean =>
  !entitlement || (!isSubscribed(purchaseStatusOf(entitlement)) && !entitlement.renews);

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
  liveStartedAt?: string | null;
}

/** Whether access that nothing will renew ends before a game, or while it may be running. */
export function lapseAround(
  { active, renews, expiresAt }: Entitlement,
  game: GameTimes,
): "before" | "during" | null {
  if (!active || renews || !expiresAt) return null;
  const lapsesAt = Date.parse(expiresAt);
  if (game.liveStartedAt) {
    // It may have been started days early, and then ends by itself long before its planned end.
    const endsAt = Math.min(expectedEnd(game), autoEndOf(game.liveStartedAt));
    return lapsesAt < endsAt ? "during" : null;
  }
  if (lapsesAt <= Date.parse(game.startAt)) return "before";
  return lapsesAt < expectedEnd(game) ? "during" : null;
}
