/**
 * Each state that a store reports: whether it gives access until the purchase's expiry, and
 * whether the store is then expected to renew it.
 */
export const STORE_STATES = {
  pending: { access: false, renews: false },
  trial: { access: true, renews: true },
  paid: { access: true, renews: true },
  cancelled: { access: true, renews: false },
  grace: { access: true, renews: false },
  on_hold: { access: false, renews: false },
  paused: { access: false, renews: false },
  expired: { access: false, renews: false },
  refunded: { access: false, renews: false },
} as const;

export type StoreState = keyof typeof STORE_STATES;
export const STORE_STATE_NAMES = Object.keys(STORE_STATES) as StoreState[];

export const ENTITLEMENT_STATUSES = ["never", "granted", ...STORE_STATE_NAMES] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

const WITHOUT_SUBSCRIPTION: EntitlementStatus[] = ["never", "granted", "expired", "refunded"];

/** Whether a subscription exists at the store, working or not. To buy would pay for it twice. */
export const isSubscribed = (status: EntitlementStatus): boolean =>
  !WITHOUT_SUBSCRIPTION.includes(status);

/** Times are epoch milliseconds. */
interface EntitlementFacts {
  purchase: { state: StoreState; expiresAt: number } | null;
  grantedUntil: number | null;
}

interface AccessVerdict {
  status: EntitlementStatus;
  /** When access ends unless something renews it, or null when there is none. */
  until: number | null;
}

/** The one rule of access. An operator's grant is kept beside a purchase, and the later end wins. */
export function accessAt({ purchase, grantedUntil }: EntitlementFacts, now: number): AccessVerdict {
  const paidUntil = purchase && STORE_STATES[purchase.state].access ? purchase.expiresAt : 0;
  if (grantedUntil !== null && grantedUntil > Math.max(now, paidUntil)) {
    return { status: "granted", until: grantedUntil };
  }
  if (!purchase) return { status: grantedUntil === null ? "never" : "expired", until: null };
  if (paidUntil > now) return { status: purchase.state, until: paidUntil };
  return { status: paidUntil ? "expired" : purchase.state, until: null };
}
