import {
  type GameId,
  instantSchema,
  invitationIdSchema,
  type LinkRequest,
  type Page,
  type PageQuery,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq, not, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { asOf } from "../games/access";
import { toInvitation } from "../games/invitations/present";
import { type InvitationRow, invitations } from "../games/invitations/schema";
import { isOpenAt } from "../games/lists";
import { invitationThat } from "../games/membership";
import { type GameRow, games } from "../games/schema";
import { toPreview } from "./preview";

const selectRequests = ({ db }: Context) =>
  db
    .select({ invitation: invitations, game: games })
    .from(invitations)
    .innerJoin(games, eq(games.id, invitations.gameId));

const askedBy = (userId: UserId) =>
  and(
    eq(invitations.inviteeId, userId),
    invitationThat("awaitsApproval"),
    not(invitationThat("seesGame")),
  );

const toRequest = async (
  ctx: Context,
  { invitation, game }: { invitation: InvitationRow; game: GameRow },
): Promise<LinkRequest> => ({
  invitation: toInvitation(invitation),
  preview: await toPreview(ctx, asOf(game, ctx.clock.now())),
});

export async function getLinkRequest(ctx: Context, userId: UserId, gameId: GameId) {
  const [row] = await selectRequests(ctx).where(and(askedBy(userId), eq(games.id, gameId)));
  if (!row) throw new Refusal("not_found", "No such request");
  return toRequest(ctx, row);
}

/** Soonest first, and only for games that can still be played. */
export async function listLinkRequests(
  ctx: Context,
  userId: UserId,
  query: PageQuery,
): Promise<Page<LinkRequest>> {
  const last = readCursor(query, z.tuple([instantSchema, invitationIdSchema]));
  const later =
    last && sql`(${games.startAt}, ${invitations.id}) > (${new Date(last[0])}, ${last[1]})`;
  const rows = await selectRequests(ctx)
    .where(and(askedBy(userId), isOpenAt(ctx.clock.now()), later))
    .orderBy(games.startAt, invitations.id)
    .limit(query.limit + 1);

  const page = toPage(rows, query, ({ game, invitation }) => [game.startAt, invitation.id]);
  const items = [];
  for (const row of page.items) items.push(await toRequest(ctx, row));
  return { ...page, items };
}
