import {
  type Game,
  type GameId,
  gameIdSchema,
  type GameView,
  instantSchema,
  LAPSE_AFTER_MS,
  type Page,
  type PageQuery,
  type StateFlag,
  type UserId,
} from "@rtgo/shared";
import { and, asc, desc, eq, exists, lte, ne, not, or, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { asOf, isLiveAt, refuseNonOrganizer, visibleGame } from "./access";
import { invitations } from "./invitations/schema";
import { inviteesOf } from "./invitees";
import { invitationThat } from "./membership";
import { toGames } from "./present";
import { games } from "./schema";

const cursorSchema = z.tuple([instantSchema, gameIdSchema]);

/** The games whose `phaseOf` is planned. */
export const isUpcomingAt = (now: number) => sql`(${games.state} = 'planned' and
  coalesce(${games.endAt}, ${games.startAt}) > ${new Date(now - LAPSE_AFTER_MS)})`;

export const isOpenAt = (now: number) => sql`(${isLiveAt(now)} or ${isUpcomingAt(now)})`;

/** Starts from the user's own rows, so its cost does not grow with other people's games. */
function gameIdsOf({ db }: Context, userId: UserId, flag: StateFlag) {
  const organized = db
    .select({ id: games.id })
    .from(games)
    .where(and(eq(games.organizerId, userId), not(games.hiddenFromOrganizer)));
  const invited = db
    .select({ id: invitations.gameId })
    .from(invitations)
    .where(and(eq(invitations.inviteeId, userId), invitationThat(flag)));
  return sql`${games.id} = any(array(${organized} union all ${invited}))`;
}

export async function listGames(
  ctx: Context,
  userId: UserId,
  query: PageQuery & { view: GameView },
): Promise<Page<Game>> {
  const now = ctx.clock.now();
  const open = query.view === "open";
  const tookPart = or(eq(games.organizerId, userId), invitationThat("plays"));
  const past = and(not(isOpenAt(now)), or(tookPart, eq(games.state, "cancelled")));
  const inView = { own: undefined, open: isOpenAt(now), past }[query.view];
  const [order, beyond] = open ? [asc, sql`>`] : [desc, sql`<`];
  const last = readCursor(query, cursorSchema);

  const rows = await ctx.db
    .select({ game: games, invitation: invitations })
    .from(games)
    .leftJoin(invitations, and(eq(invitations.gameId, games.id), eq(invitations.inviteeId, userId)))
    .where(
      and(
        gameIdsOf(ctx, userId, query.view === "own" ? "plays" : "seesGame"),
        inView,
        last && sql`(${games.startAt}, ${games.id}) ${beyond} (${new Date(last[0])}, ${last[1]})`,
      ),
    )
    .orderBy(order(games.startAt), order(games.id))
    .limit(query.limit + 1);

  const page = toPage(rows, query, ({ game }) => [game.startAt, game.id]);
  const visible = page.items.map((row) => ({ ...row, game: asOf(row.game, now) }));
  return { ...page, items: await toGames(ctx, userId, visible) };
}

export async function lastPlayers(ctx: Context, userId: UserId, id: GameId) {
  const { game } = await visibleGame(ctx, userId, id);
  if (game.organizerId !== userId) return refuseNonOrganizer(ctx, userId, id);
  const players = ctx.db
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(eq(invitations.gameId, games.id), invitationThat("plays")));
  const [last] = await ctx.db
    .select()
    .from(games)
    .where(
      and(
        eq(games.organizerId, userId),
        lte(games.startAt, game.startAt),
        ne(games.id, id),
        ne(games.state, "cancelled"),
        exists(players),
      ),
    )
    .orderBy(desc(games.startAt))
    .limit(1);
  if (!last) return { title: null, userIds: [] };
  return { title: last.title, userIds: await inviteesOf(ctx, last, "plays") };
}
