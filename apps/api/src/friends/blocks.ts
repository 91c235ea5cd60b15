import { type Page, type PageQuery, type Person, type UserId, userIdSchema } from "@rtgo/shared";
import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";
import { askToRefresh, type Context, currentDate } from "../context";
import { readCursor, toPage } from "../db/paging";
import { partWays } from "../invitations/removal";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { dropNoticesFrom } from "./notices";
import { changePair } from "./pair";
import { dropFriendship } from "./requests";
import { blocks } from "./schema";

export const blockUser = (ctx: Context, blockerId: UserId, blockedId: UserId) =>
  changePair(ctx, [blockerId, blockedId], async (tx, friendship) => {
    await tx.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: currentDate(tx) })
      .onConflictDoNothing();
    if (friendship) await dropFriendship(tx, friendship);
    await partWays(tx, blockerId, blockedId, "block");
    await dropNoticesFrom(tx, blockerId, blockedId);
    // Each game names the blocked people in it.
    askToRefresh(tx, [blockerId], "games");
  });

export async function unblockUser(ctx: Context, blockerId: UserId, blockedId: UserId) {
  await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  askToRefresh(ctx, [blockerId], "friends");
  askToRefresh(ctx, [blockerId], "games");
}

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
