import type { UserId } from "@rtgo/shared";
import { eq, inArray } from "drizzle-orm";
import type { Context } from "../../core/context";
import { users } from "./schema";

/** Locks by id, and before any game, so that no two calls deadlock. Gives those that exist. */
export const lockUsers = (tx: Context, userIds: UserId[]) =>
  tx.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for("no key update");

/** Puts changes to one account in order. `update` also holds back every new row that names it. */
export async function lockUser(
  tx: Context,
  userId: UserId,
  strength: "no key update" | "update" = "no key update",
) {
  const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for(strength);
  return user;
}
