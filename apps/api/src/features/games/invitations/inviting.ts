import {
  asksAgain,
  type GameId,
  hasMove,
  INVITATION_TABLE,
  type InviteResult,
  meaningOf,
  obstacleTo,
  type UserId,
} from "@rtgo/shared";
import { and, eq, inArray } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
import { friendsAmong } from "../../friends/relations";
import { sendNotice } from "../../notices/send";
import { inGameTransaction, lockOwnGame, requireOpen } from "../access";
import { planOf } from "../battlefield";
import type { GameRow } from "../schema";
import { toInvitation } from "./present";
import { refusalFor, tooManyPlayers } from "./refusals";
import { type InvitationRow, invitations } from "./schema";
import { factsOf, NO_ANSWER, roomForPlayers, saveInvitations } from "./store";

interface Invitee {
  inviteeId: UserId;
  row: InvitationRow | undefined;
  again: boolean;
}

async function sendInvitations(tx: Context, game: GameRow, invitees: Invitee[]) {
  if (invitees.length === 0) return [];
  const newcomers = invitees.filter(({ row }) => !row || !meaningOf(row).countsToLimit);
  if (newcomers.length > (await roomForPlayers(tx, game))) throw tooManyPlayers();
  const plan = await planOf(tx, game);
  const now = currentDate(tx);
  const saved = await saveInvitations(
    tx,
    invitees.map(({ inviteeId, row, again }) => {
      const version = (row?.version ?? 0) + 1;
      return {
        ...row,
        ...NO_ANSWER,
        gameId: game.id,
        inviteeId,
        state: INVITATION_TABLE.invite.to,
        version,
        plans: row?.plans ?? [{ version, plan }],
        seen: false,
        askedAgain: again || row?.askedAgain,
        removedAfterDeclining: false,
        createdAt: now,
        updatedAt: now,
      };
    }),
  );

  const subject = { gameId: game.id, actorId: game.organizerId };
  for (const [again, group] of Map.groupBy(invitees, (invitee) => invitee.again)) {
    const userIds = group.map(({ inviteeId }) => inviteeId);
    const kind = again ? "asked_again" : "invited";
    await sendNotice(tx, userIds, { kind, gameTitle: game.title }, subject);
  }
  return saved;
}

export function invite(
  ctx: Context,
  userId: UserId,
  { gameId, inviteeIds }: { gameId: GameId; inviteeIds: UserId[] },
): Promise<InviteResult> {
  return inGameTransaction(ctx, gameId, "organizer", async (tx) => {
    // Held to the commit, so an unfriending or a block comes wholly before or wholly after.
    const friends = await friendsAmong(tx, userId, inviteeIds);
    const game = await lockOwnGame(tx, userId, gameId);
    requireOpen(game);
    const known = await tx.db
      .select()
      .from(invitations)
      .where(and(eq(invitations.gameId, gameId), inArray(invitations.inviteeId, inviteeIds)));
    const rows = new Map(known.map((row) => [row.inviteeId, row]));

    const invitees: Invitee[] = [];
    const alreadyIn: InvitationRow[] = [];
    const skipped: InviteResult["skipped"] = [];
    for (const inviteeId of new Set(inviteeIds)) {
      const row = rows.get(inviteeId);
      const action = row && hasMove("askAgain", row.state) ? "askAgain" : "invite";
      const facts = factsOf(game, row, friends.has(inviteeId));
      const code = obstacleTo(action, facts);
      if (code === null) invitees.push({ inviteeId, row, again: asksAgain(action, facts) });
      else if (code === "not_friends" || code === "already_asked_again") {
        skipped.push({ userId: inviteeId, code });
      } else if (row) alreadyIn.push(row);
    }

    const invited = await sendInvitations(tx, game, invitees);
    const items = [...invited, ...alreadyIn].map(toInvitation);
    if (items.length === 0) throw refusalFor(theRow(skipped).code, game);
    askToRefresh(tx, [userId, ...invited.map((row) => row.inviteeId)], "games", gameId);
    return { items, skipped };
  });
}
