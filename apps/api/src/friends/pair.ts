import { Refusal, type UserId } from "@rtgo/shared";
import { inArray } from "drizzle-orm";
import { askToRefresh, type Context, inTransaction } from "../context";
import { users } from "../users/schema";
import { friendshipOf } from "./relations";
import { type FriendshipRow, friendships } from "./schema";

export const noSuchUser = () => new Refusal("not_found", "No such user", { field: "userId" });

/**
 * Changes what is between two users. Both are locked first, so crossed requests, a block during
 * a request, and the last place in a full list are each decided one at a time.
 */
export function changePair<T>(
  ctx: Context,
  [userId, otherId]: [UserId, UserId],
  change: (tx: Context, friendship: FriendshipRow | undefined) => Promise<T>,
): Promise<T> {
  if (userId === otherId) {
    throw new Refusal("invalid_input", "userId: That is you", { field: "userId" });
  }
  return inTransaction(ctx, async (tx) => {
    const both = await tx.db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, [userId, otherId]))
      .orderBy(users.id)
      .for("no key update");
    if (both.length < 2) throw noSuchUser();
    const [friendship] = await tx.db
      .select()
      .from(friendships)
      .where(friendshipOf(userId, otherId));
    askToRefresh(tx, friendship ? [userId, otherId] : [userId], "friends");
    return change(tx, friendship);
  });
}
