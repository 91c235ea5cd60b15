import { type Page, type PageQuery, type Person, type UserId, userIdSchema } from "@rtgo/shared";
import { and, eq, gt, inArray, or } from "drizzle-orm";
import { z } from "zod";
import { askToRefresh, type Context, currentDate, inTransaction } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { changePair } from "../friends/pair";
import { dropFriendship } from "../friends/requests";
import { blocks } from "../friends/schema";
import { removeFromEachOthersGames } from "../games/invitations/removal";
import { games } from "../games/schema";
import { notices } from "../notices/schema";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";

/** Those that the other user caused, and those about their games, which name no actor. */
async function dropNoticesFrom(tx: Context, userId: UserId, otherId: UserId) {
  const theirGames = tx.db
    .select({ id: games.id })
    .from(games)
    .where(eq(games.organizerId, otherId));
  const theirs = or(eq(notices.actorId, otherId), inArray(notices.gameId, theirGames));
  await tx.db.delete(notices).where(and(eq(notices.userId, userId), theirs));
}

export const blockUser = (ctx: Context, blockerId: UserId, blockedId: UserId) =>
  changePair(ctx, [blockerId, blockedId], async (tx, friendship) => {
    await tx.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: currentDate(tx) })
      .onConflictDoNothing();
    if (friendship) await dropFriendship(tx, friendship);
    await removeFromEachOthersGames(tx, blockerId, blockedId, "block");
    await dropNoticesFrom(tx, blockerId, blockedId);
    // Each game names the blocked people in it.
    askToRefresh(tx, [blockerId], "games");
  });

export const unblockUser = (ctx: Context, blockerId: UserId, blockedId: UserId) =>
  inTransaction(ctx, async (tx) => {
    await tx.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    askToRefresh(tx, [blockerId], "friends");
    askToRefresh(tx, [blockerId], "games");
  });

export async function listBlocked(
  ctx: Context,
  blockerId: UserId,
  query: PageQuery,
): Promise<Page<Person>> {
  const after = readCursor(query, z.object({ id: userIdSchema }))?.id;
  const rows = await ctx.db
    .select(personColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), after ? gt(blocks.blockedId, after) : undefined))
    .orderBy(blocks.blockedId)
    .limit(query.limit + 1);
  return toPage(rows.map(toPerson), query, ({ id }) => ({ id }));
}
