import { DAY, type Entitlement, entitlementSchema, toIso } from "@rtgo/shared";
import pLimit from "p-limit";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import { createLatestTime } from "./latest-time";

/** A renewal that the phone has not heard of yet. */
const RENEWAL_LEEWAY_MS = 3 * DAY;

export type KnownAccess = ReturnType<typeof createKnownAccess>;

/**
 * The server's last word on this account's access. Only the server changes it: no clock, failed
 * call or answer from the store does, so nobody is locked out for want of signal.
 */
export function createKnownAccess(scope: AccountScope) {
  const { keptStore, clock, userId } = scope;
  const time = createLatestTime(scope);
  const schema = z.object({ entitlement: entitlementSchema.nullable() });
  const store = keptStore("entitlement", schema, { entitlement: null });
  const oneAtATime = pLimit(1);
  let refusals = 0;

  return {
    store,

    /** Calls take turns, so that an older answer never replaces a newer one. */
    learn(call: () => Promise<Entitlement>): Promise<Entitlement> {
      return oneAtATime(async () => {
        const refusalsBefore = refusals;
        const { entitlement } = await clock.setBy(async () => {
          const answer = await call();
          return { entitlement: answer, serverTime: answer.checkedAt };
        });
        time.trustClock();
        if (refusals === refusalsBefore) store.setState({ entitlement });
        return entitlement;
      });
    },

    noteTime: time.now,

    /** Whether access that the server gave still opens a game with no signal. Undefined if it gave none. */
    accessLasts(): boolean | undefined {
      const { entitlement } = store.getState();
      if (!entitlement?.active) return undefined;
      const { expiresAt, renews } = entitlement;
      return !expiresAt || time.now() < Date.parse(expiresAt) + (renews ? RENEWAL_LEEWAY_MS : 0);
    },

    /** The server refused something gated. Access ends now, and the next check tells why. */
    noteRefusal() {
      const known = store.getState().entitlement;
      if (known?.active === false) return;
      refusals += 1;
      store.setState({
        entitlement: {
          ...(known ?? { userId, plan: null, trialUsed: false, purchaseId: null }),
          status: known ? "expired" : "never",
          active: false,
          inTrial: false,
          renews: false,
          expiresAt: null,
          checkedAt: toIso(clock.now()),
        },
      });
    },
  };
}
