import {
  type ProfileChange,
  Refusal,
  roundHomeDegrees,
  type User,
  type UserId,
} from "@rtgo/shared";
import { DrizzleQueryError, eq } from "drizzle-orm";
import { askToRefresh, type Context, inTransaction } from "../context";
import { toPerson } from "./person";
import { users } from "./schema";

function toUser(row: typeof users.$inferSelect | undefined): User {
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

function homeColumns({ homeLat, homeLng }: ProfileChange) {
  if (homeLat === undefined || homeLng === undefined) return {};
  if (homeLat === null || homeLng === null) return { homePlaceLabel: null };
  return { homeLat: roundHomeDegrees(homeLat), homeLng: roundHomeDegrees(homeLng) };
}

function explainClash(error: unknown): never {
  const cause = error instanceof DrizzleQueryError && (error.cause as { constraint?: string });
  if (!cause || cause.constraint !== "users_username") throw error;
  throw new Refusal("username_taken", "That username is taken", { field: "username" });
}

export function updateProfile(ctx: Context, userId: UserId, change: ProfileChange): Promise<User> {
  if (Object.keys(change).length === 0) return loadUser(ctx, userId);
  return inTransaction(ctx, async (tx) => {
    const [row] = await tx.db
      .update(users)
      .set({ ...change, ...homeColumns(change) })
      .where(eq(users.id, userId))
      .returning()
      .catch(explainClash);
    tx.publish("profileChanged", { userId });
    askToRefresh(tx, [userId], "profile");
    return toUser(row);
  });
}
