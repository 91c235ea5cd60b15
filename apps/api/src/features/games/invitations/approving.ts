import {
  type GameId,
  hasMove,
  INVITATION_TABLE,
  type Invitation,
  type InvitationId,
  meaningOf,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq, inArray } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { befriend, tooManyFriends } from "../../friends/befriend";
import { sendNotice } from "../../notices/send";
import { lockUsers } from "../../users/lock";
import { inGameTransaction, lockOwnGame, refuseNonOrganizer, requireOpen } from "../access";
import { announceRoster } from "../invitees";
import { type GameRow, games } from "../schema";
import { countPlaces, type Move, placeOrWaitlist, saveMoves } from "./places";
import { toInvitation } from "./present";
import { tooManyPlayers } from "./refusals";
import { tellOfRequests } from "./requests-notice";
import { type InvitationRow, invitations } from "./schema";
import { nextVersion, roomForPlayers } from "./store";

type Approval = "approve" | "letIn";

/** Makes friends of as many as the limits allow, and gives them. Refuses if that is nobody. */
async function takeIn(tx: Context, game: GameRow, organizerId: UserId, rows: InvitationRow[]) {
  const room = await roomForPlayers(tx, game);
  const newcomers = rows.filter((row) => !meaningOf(row).countsToLimit).slice(0, room);
  const friends = await befriend(
    tx,
    organizerId,
    newcomers.map(({ inviteeId }) => inviteeId),
  );
  const taken = rows.filter((row) => meaningOf(row).countsToLimit || friends.has(row.inviteeId));
  if (taken.length === 0) throw room === 0 ? tooManyPlayers() : tooManyFriends();
  return taken;
}

/**
 * Gives each a place, or a turn on the waiting list, in the same few statements for any number.
 * The game must be locked, and before it the organizer and everyone who came by the link.
 */
export async function approveLocked(
  tx: Context,
  game: GameRow,
  organizerId: UserId,
  rows: InvitationRow[],
  action: Approval,
): Promise<InvitationRow[]> {
  if (rows.length === 0) return [];
  const taken = await takeIn(tx, game, organizerId, rows);
  const places = await countPlaces(tx, game);
  const { to } = INVITATION_TABLE[action];
  const moves = taken.map((row, ahead): Move => {
    const state = to === "a place" ? placeOrWaitlist(places, ahead) : to;
    const queueOrder = places.nextInQueue + ahead;
    return [row, { ...row, ...nextVersion(tx, row), state, queueOrder }];
  });
  const saved = await saveMoves(tx, game, moves);
  await announceRoster(
    tx,
    game,
    saved.map(({ inviteeId }) => inviteeId),
  );
  return saved;
}

async function tellApproved(
  tx: Context,
  game: GameRow,
  asked: InvitationRow[],
  now: InvitationRow[],
) {
  const waited = new Set(asked.filter((row) => meaningOf(row).awaitsPlace).map(({ id }) => id));
  const groups = Map.groupBy(now, (row) => {
    if (waited.has(row.id)) return "place_given";
    return meaningOf(row).awaitsPlace ? "to_waitlist" : "to_place";
  });
  const gameTitle = game.title;
  for (const [news, group] of groups) {
    await sendNotice(
      tx,
      group.map(({ inviteeId }) => inviteeId),
      news === "place_given"
        ? { kind: news, gameTitle }
        : { kind: "request_approved", gameTitle, waitlisted: news === "to_waitlist" },
      { gameId: game.id, actorId: game.organizerId },
    );
  }
}

/** An invitation that no longer asks for anything is returned as it stands. */
export function approveRequests(
  ctx: Context,
  userId: UserId,
  gameId: GameId,
  { invitationIds, letIn }: { invitationIds: InvitationId[]; letIn?: boolean },
): Promise<{ items: Invitation[] }> {
  const action: Approval = letIn ? "letIn" : "approve";
  const read = (tx: Context) =>
    tx.db
      .select()
      .from(invitations)
      .where(and(eq(invitations.gameId, gameId), inArray(invitations.id, invitationIds)))
      .orderBy(invitations.queueOrder);

  return inGameTransaction(ctx, gameId, "organizer", async (tx) => {
    const isOwn = and(eq(games.id, gameId), eq(games.organizerId, userId));
    if ((await tx.db.$count(games, isOwn)) === 0) return refuseNonOrganizer(tx, userId, gameId);
    const named = await read(tx);
    if (named.length === 0) {
      throw new Refusal("not_found", "No such request", { field: "invitationIds" });
    }
    // Held to the commit, so a block or a deleted account comes wholly before or wholly after.
    await lockUsers(tx, [userId, ...named.map(({ inviteeId }) => inviteeId)]);
    const game = await lockOwnGame(tx, userId, gameId);
    requireOpen(game);

    const rows = await read(tx);
    const asking = rows.filter(({ state }) => hasMove(action, state));
    const approved = await approveLocked(tx, game, userId, asking, action);
    await tellApproved(tx, game, asking, approved);
    await tellOfRequests(tx, game, "settled");
    return { items: (await read(tx)).map(toInvitation) };
  });
}
