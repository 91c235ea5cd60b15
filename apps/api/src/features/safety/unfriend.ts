import type { FriendshipId, UserId } from "@rtgo/shared";
import type { Context } from "../../core/context";
import { changePair } from "../friends/pair";
import { dropFriendship, otherUserOf } from "../friends/requests";
import { removeFromEachOthersGames } from "../games/invitations/removal";

export async function removeFriend(ctx: Context, userId: UserId, id: FriendshipId) {
  const otherId = await otherUserOf(ctx, userId, id);
  await changePair(ctx, [userId, otherId], async (tx, friendship) => {
    if (friendship?.id !== id) return;
    await dropFriendship(tx, friendship);
    if (friendship.state === "accepted")
      await removeFromEachOthersGames(tx, userId, otherId, "unfriend");
  });
}
