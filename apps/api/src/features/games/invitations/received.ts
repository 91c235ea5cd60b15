import {
  instantSchema,
  type Invitation,
  type InvitationId,
  invitationIdSchema,
  type Page,
  type PageQuery,
  type UserId,
} from "@rtgo/shared";
import { and, desc, eq, inArray, not, sql } from "drizzle-orm";
import { z } from "zod";
import { askToRefresh, type Context } from "../../../core/context";
import { readCursor, toPage } from "../../../core/db/paging";
import { forEachGame } from "../access";
import { games } from "../schema";
import { toInvitation } from "./present";
import { invitations } from "./schema";

export async function listInvitations(
  ctx: Context,
  userId: UserId,
  query: PageQuery,
): Promise<Page<Invitation>> {
  const { createdAt, id, inviteeId } = invitations;
  const last = readCursor(query, z.tuple([instantSchema, invitationIdSchema]));
  const older = last && sql`(${createdAt}, ${id}) < (${new Date(last[0])}, ${last[1]})`;
  const rows = await ctx.db
    .select()
    .from(invitations)
    .where(and(eq(inviteeId, userId), older))
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1);
  const page = toPage(rows, query, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toInvitation) };
}

export function markSeen(ctx: Context, userId: UserId, ids: InvitationId[]) {
  const unseen = and(
    eq(invitations.inviteeId, userId),
    inArray(invitations.id, ids),
    not(invitations.seen),
  );
  const gameIds = ctx.db.select({ id: invitations.gameId }).from(invitations).where(unseen);
  return forEachGame(ctx, inArray(games.id, gameIds), async (tx, { id, organizerId }) => {
    await tx.db
      .update(invitations)
      .set({ seen: true })
      .where(and(unseen, eq(invitations.gameId, id)));
    if (organizerId) askToRefresh(tx, [organizerId], "games", id);
  });
}
