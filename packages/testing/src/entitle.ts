import { type EntitlementStatus, toIso } from "@rtgo/shared";
import type { Rest } from "./rest";

const asInstant = (time?: number | string) => (typeof time === "number" ? toIso(time) : time);

/** Gives access for a year, or until `expiresAt`. It never renews. */
export const entitle = (user: Rest, expiresAt?: number | string) =>
  user.call("setLocalEntitlement", { body: { active: true, expiresAt: asInstant(expiresAt) } });

/** Puts the user in any status. `expired` takes access away at once. */
export const setStatus = (user: Rest, status: EntitlementStatus, expiresAt?: number | string) =>
  user.call("setLocalEntitlement", { body: { status, expiresAt: asInstant(expiresAt) } });
