import {
  LONGEST_LIVE_MS,
  type Page,
  type PageQuery,
  type Position,
  type UserId,
  userIdSchema,
} from "@rtgo/shared";
import { and, desc, eq, exists, gt, isNotNull } from "drizzle-orm";
import type { Context } from "../context";
import { readCursor, toPage } from "../db/paging";
import { friendshipOf } from "../friends/relations";
import { friendships } from "../friends/schema";
import { games } from "../games/schema";
import { memberships } from "./roster";
import { seats } from "./schema";
import { toPosition } from "./snapshot";

/** The newest position of each friend who plays in a live game with the caller. */
export async function listFriendStatuses(
  ctx: Context,
  userId: UserId,
  query: PageQuery,
): Promise<Page<Position>> {
  const after = readCursor(query, userIdSchema) as UserId | undefined;
  const mine = memberships(ctx, "mine");
  const theirs = memberships(ctx, "theirs");
  const stillPlays = ctx.db
    .select()
    .from(theirs)
    .where(and(eq(theirs.gameId, seats.gameId), eq(theirs.userId, seats.userId)));
  const { gameId, newest, heardAt } = seats;
  const rows = await ctx.db
    .selectDistinctOn([seats.userId], { friendId: seats.userId, gameId, newest, heardAt })
    .from(mine)
    .innerJoin(games, eq(games.id, mine.gameId))
    .innerJoin(seats, eq(seats.gameId, games.id))
    .innerJoin(friendships, friendshipOf(userId, seats.userId))
    .where(
      and(
        eq(mine.userId, userId),
        eq(games.state, "live"),
        gt(games.liveStartedAt, new Date(ctx.clock.now() - LONGEST_LIVE_MS)),
        eq(friendships.state, "accepted"),
        isNotNull(seats.newest),
        exists(stillPlays),
        after === undefined ? undefined : gt(seats.userId, after),
      ),
    )
    .orderBy(seats.userId, desc(seats.heardAt))
    .limit(query.limit + 1);
  const statuses = rows.flatMap((row) =>
    row.newest ? [toPosition(row.gameId, row.friendId, row.newest, row.heardAt)] : [],
  );
  return toPage(statuses, query, (status) => status.userId);
}
