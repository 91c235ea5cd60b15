import type { UserId } from "@rtgo/shared";
import { and, eq, gt } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../../core/context";
import { announceChange } from "./announce";
import { grants, grantToAll } from "./schema";

export const grantUntil = (ctx: Context, userId: UserId, until: Date): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await tx.db
      .insert(grants)
      .values({ userId, until })
      .onConflictDoUpdate({ target: grants.userId, set: { until } });
    announceChange(tx, userId);
  });

/** The row stays, so that the app can say when access ended. */
export const endGrant = (ctx: Context, userId: UserId): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const now = currentDate(tx);
    await tx.db
      .update(grants)
      .set({ until: now })
      .where(and(eq(grants.userId, userId), gt(grants.until, now)));
    announceChange(tx, userId);
  });

/** Covers every account, later ones too. Null ends it. Either replaces an earlier grant to all. */
export const setGrantToAll = (ctx: Context, until: Date | null): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    if (until) {
      await tx.db
        .insert(grantToAll)
        .values({ until })
        .onConflictDoUpdate({ target: grantToAll.id, set: { until } });
    } else await tx.db.delete(grantToAll);
    tx.publish("grantToAllChanged", {});
  });
