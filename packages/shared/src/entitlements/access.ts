export const PLAN_IDS = ["p3m", "p6m", "p12m"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** Each state that a store reports, and whether it gives access until the purchase's expiry. */
const STORE_STATE_GIVES_ACCESS = {
  pending: false,
  trial: true,
  paid: true,
  cancelled: true,
  grace: true,
  on_hold: false,
  paused: false,
  expired: false,
  refunded: false,
} as const;

export type StoreState = keyof typeof STORE_STATE_GIVES_ACCESS;
export type EntitlementStatus = StoreState | "never" | "granted";

/** Times are epoch milliseconds. */
export interface EntitlementFacts {
  purchase: { state: StoreState; expiresAt: number } | null;
  grantedUntil: number | null;
}

export interface AccessVerdict {
  status: EntitlementStatus;
  /** When access ends unless something renews it, or null when there is none. */
  until: number | null;
}

export function accessAt({ purchase, grantedUntil }: EntitlementFacts, now: number): AccessVerdict {
  const paidUntil = purchase && STORE_STATE_GIVES_ACCESS[purchase.state] ? purchase.expiresAt : 0;
  if (grantedUntil !== null && grantedUntil > Math.max(now, paidUntil)) {
    return { status: "granted", until: grantedUntil };
  }
  if (!purchase) return { status: grantedUntil === null ? "never" : "expired", until: null };
  if (paidUntil > now) return { status: purchase.state, until: paidUntil };
  return { status: paidUntil ? "expired" : purchase.state, until: null };
}
