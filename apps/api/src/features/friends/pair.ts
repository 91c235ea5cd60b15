import { Refusal, type UserId } from "@rtgo/shared";
import { askToRefresh, type Context, inTransaction } from "../../core/context";
import { lockUsers } from "../users/lock";
import { friendshipOf } from "./relations";
import { type FriendshipRow, friendships } from "./schema";

/** The caller, then the other user. */
type Pair = [UserId, UserId];

export const noSuchUser = () => new Refusal("not_found", "No such user", { field: "userId" });

/**
 * Runs `work` with both users locked, so that crossed requests, a block during a request, and
 * the last place in a full list are each decided one at a time.
 */
export async function lockPair<T>(ctx: Context, pair: Pair, work: (tx: Context) => Promise<T>) {
  if (pair[0] === pair[1]) {
    throw new Refusal("invalid_input", "userId: That is you", { field: "userId" });
  }
  return inTransaction(ctx, async (tx) => {
    const both = await lockUsers(tx, pair);
    if (both.length < 2) throw noSuchUser();
    return work(tx);
  });
}

export const changePair = <T>(
  ctx: Context,
  pair: Pair,
  change: (tx: Context, friendship: FriendshipRow | undefined) => Promise<T>,
): Promise<T> =>
  lockPair(ctx, pair, async (tx) => {
    const [friendship] = await tx.db
      .select()
      .from(friendships)
      .where(friendshipOf(...pair));
    // A stranger who is blocked hears nothing of it.
    askToRefresh(tx, friendship ? pair : [pair[0]], "friends");
    return change(tx, friendship);
  });
