import { Refusal, type User, type UserId } from "@rtgo/shared";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../../core/context";
import { toPerson } from "./person";
import { users } from "./schema";

export function toUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) throw new Refusal("unauthenticated", "This account was deleted");
  return {
    ...row,
    ...toPerson(row),
    username: row.username,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function loadUser(ctx: Context, userId: UserId): Promise<User> {
  const [row] = await ctx.db.select().from(users).where(eq(users.id, userId));
  return toUser(row);
}

export async function userNamed(ctx: Context, typed: string): Promise<UserId> {
  const username = typed.replace(/^@/, "").toLowerCase();
  const [user] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(sql`lower(${users.username}) collate "C" = ${username}`);
  if (!user) throw new Refusal("not_found", `No user is named ${typed}`);
  return user.id;
}
