import {
  INVITATION_TABLE,
  type InvitationState,
  isPlayer,
  meaningOf,
  placesLeftOf,
} from "@rtgo/shared";
import { and, count, eq, getTableColumns, inArray, max, sql } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
import { sendNotice } from "../../notices/send";
import { viewersOf } from "../invitees";
import { invitationThat } from "../membership";
import type { GameRow } from "../schema";
import { type InvitationRow, invitations } from "./schema";
import { announceMembership, saveInvitations } from "./store";

export interface PlaceCount {
  going: number;
  /** Null when there is no limit. */
  placesLeft: number | null;
  /** The `queueOrder` of whoever comes next. */
  nextInQueue: number;
}

export async function countPlaces(ctx: Context, game: GameRow): Promise<PlaceCount> {
  const { going, last } = theRow(
    await ctx.db
      .select({
        going: count(sql`case when ${invitationThat("holdsPlace")} then 1 end`),
        last: max(invitations.queueOrder),
      })
      .from(invitations)
      .where(eq(invitations.gameId, game.id)),
  );
  return { going, placesLeft: placesLeftOf(game.places, going), nextInQueue: (last ?? 0) + 1 };
}

/** The table's "a place", for someone with `ahead` others arriving just before them. */
export const placeOrWaitlist = ({ placesLeft }: PlaceCount, ahead = 0): InvitationState =>
  placesLeft === null || ahead < placesLeft ? "accepted" : "waitlisted";

const waitlistOf = (game: GameRow) =>
  and(eq(invitations.gameId, game.id), invitationThat("awaitsPlace"));

const nextVersions = (tx: Context) => ({
  version: sql`${invitations.version} + 1`,
  updatedAt: currentDate(tx),
});

async function promote(tx: Context, game: GameRow): Promise<InvitationRow[]> {
  const { placesLeft } = await countPlaces(tx, game);
  if (placesLeft === 0) return [];
  const waiting = tx.db
    .select({ id: invitations.id })
    .from(invitations)
    .where(waitlistOf(game))
    .orderBy(invitations.queueOrder);
  return tx.db
    .update(invitations)
    .set({ ...nextVersions(tx), state: INVITATION_TABLE.promote.to, waitlistPosition: null })
    .where(inArray(invitations.id, placesLeft === null ? waiting : waiting.limit(placesLeft)))
    .returning();
}

function renumber(tx: Context, game: GameRow): Promise<InvitationRow[]> {
  const ranked = tx.db
    .select({
      id: invitations.id,
      rank: sql`row_number() over (order by ${invitations.queueOrder})`.as("rank"),
    })
    .from(invitations)
    .where(waitlistOf(game))
    .as("ranked");
  const moved = sql`${invitations.waitlistPosition} is distinct from ${ranked.rank}`;
  return tx.db
    .update(invitations)
    .set({ ...nextVersions(tx), waitlistPosition: sql`${ranked.rank}` })
    .from(ranked)
    .where(and(eq(invitations.id, ranked.id), moved))
    .returning(getTableColumns(invitations));
}

/**
 * Gives free places to the first who wait, and numbers the rest. It follows every change to the
 * places, the players or the waiting list, under the game's lock, so nobody waits beside a free
 * place. Returns the invitations that it changed.
 */
export async function settleWaitlist(tx: Context, game: GameRow): Promise<InvitationRow[]> {
  const promoted = await promote(tx, game);
  for (const row of promoted) announceMembership(tx, row);
  await sendNotice(
    tx,
    promoted.map(({ inviteeId }) => inviteeId),
    { kind: "place_given", gameTitle: game.title },
    { gameId: game.id, actorId: game.organizerId },
  );

  const changed = [...promoted, ...(await renumber(tx, game))];
  const userIds = changed.map(({ inviteeId }) => inviteeId);
  if (userIds.length > 0) askToRefresh(tx, userIds, "games", game.id);
  return changed;
}

/** In a game too large for everyone to follow each answer, this changes what all are offered. */
async function announceIfFilledOrFreed(tx: Context, game: GameRow, gained: number) {
  if (gained === 0) return;
  const { going } = await countPlaces(tx, game);
  const isFullWith = (taken: number) => placesLeftOf(game.places, taken) === 0;
  if (isFullWith(going) === isFullWith(going - gained)) return;
  askToRefresh(tx, await viewersOf(tx, game), "games", game.id);
}

const countsForPlaces = (row: InvitationRow) =>
  meaningOf(row).holdsPlace || meaningOf(row).awaitsPlace;

export type Move = [before: InvitationRow, after: InvitationRow];

/** Saves moves with all that follows from them, and gives each invitation as it then stands. */
export async function saveMoves(tx: Context, game: GameRow, moves: Move[]) {
  const saved = await saveInvitations(
    tx,
    moves.map(([, after]) => ({
      ...after,
      waitlistPosition: meaningOf(after).awaitsPlace ? after.waitlistPosition : null,
    })),
  );
  const real = moves.filter(([before, after]) => before.state !== after.state);
  for (const [before, after] of real) {
    if (isPlayer(before) !== isPlayer(after)) announceMembership(tx, after);
  }
  const touchesPlaces = game.places !== null && real.flat().some(countsForPlaces);
  if (!touchesPlaces) return saved;

  const settled = await settleWaitlist(tx, game);
  const holders = (rows: InvitationRow[]) => rows.filter((row) => meaningOf(row).holdsPlace).length;
  const gained = holders([...saved, ...settled]) - holders(moves.map(([before]) => before));
  await announceIfFilledOrFreed(tx, game, gained);
  const newer = new Map(settled.map((row) => [row.id, row]));
  return saved.map((row) => newer.get(row.id) ?? row);
}
