import { accessAt, Refusal, type UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { entitlements } from "./schema";

/** Refuses a user without access. Otherwise says when to ask again, in epoch milliseconds. */
export async function requireEntitlement(ctx: Context, userId: UserId): Promise<number> {
  const [row] = await ctx.db.select().from(entitlements).where(eq(entitlements.userId, userId));
  const purchase = row?.storeState
    ? { state: row.storeState, expiresAt: row.expiresAt?.getTime() ?? 0 }
    : null;
  const grantedUntil = row?.grantedUntil?.getTime() ?? null;
  const { until } = accessAt({ purchase, grantedUntil }, ctx.clock.now());
  if (until === null) throw new Refusal("entitlement_required", "This needs a subscription");
  return until;
}
