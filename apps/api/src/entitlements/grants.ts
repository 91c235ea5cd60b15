import { Refusal, type UserId } from "@rtgo/shared";
import { and, eq, gt, sql } from "drizzle-orm";
import { type Context, currentDate } from "../context";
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

export async function grantUntil(ctx: Context, userId: UserId, until: Date): Promise<void> {
  await ctx.db
    .insert(grants)
    .values({ userId, until })
    .onConflictDoUpdate({ target: grants.userId, set: { until } });
  announceChange(ctx, userId);
}

/** The row stays, so that the app can say when access ended. */
export async function endGrant(ctx: Context, userId: UserId): Promise<void> {
  const now = currentDate(ctx);
  await ctx.db
    .update(grants)
    .set({ until: now })
    .where(and(eq(grants.userId, userId), gt(grants.until, now)));
  announceChange(ctx, userId);
}
