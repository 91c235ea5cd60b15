import { Refusal, type UserId } from "@rtgo/shared";
import { and, eq, gt, sql } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../context";
import { users } from "../users/schema";
import { announceChange } from "./announce";
import { grants } from "./schema";

export async function userNamed(ctx: Context, typed: string): Promise<UserId> {
  const username = typed.replace(/^@/, "").toLowerCase();
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(sql`lower(${users.username}) collate "C" = ${username}`);
  if (!user) throw new Refusal("not_found", `No user is named ${typed}`);
  return user.id;
}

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
