import { type Page, type PageQuery, type Position, type UserId, userIdSchema } from "@rtgo/shared";
import { and, desc, eq, gt, isNotNull } from "drizzle-orm";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { friendshipOf } from "../friends/relations";
import { friendships } from "../friends/schema";
import { isLiveAt } from "../games/access";
import { memberships } from "../games/membership";
import { games } from "../games/schema";
import { toPosition } from "./broadcast/snapshot";
import { seats } from "./schema";

/** The newest position of each friend who plays in a live game with the caller. */
export async function listFriendStatuses(
  ctx: Context,
  userId: UserId,
  query: PageQuery,
): Promise<Page<Position>> {
  const after = readCursor(query, userIdSchema) as UserId | undefined;
  const [mine, theirs] = [memberships(ctx, "mine"), memberships(ctx, "theirs")];
  const { gameId, newest, heardAt } = seats;
  const rows = await ctx.db
    .selectDistinctOn([seats.userId], { friendId: seats.userId, gameId, newest, heardAt })
    .from(mine)
    .innerJoin(games, eq(games.id, mine.gameId))
    .innerJoin(seats, eq(seats.gameId, games.id))
    .innerJoin(friendships, friendshipOf(userId, seats.userId))
    .innerJoin(theirs, and(eq(theirs.gameId, games.id), eq(theirs.userId, seats.userId)))
    .where(
      and(
        eq(mine.userId, userId),
        isLiveAt(ctx.clock.now()),
        eq(friendships.state, "accepted"),
        isNotNull(seats.newest),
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
