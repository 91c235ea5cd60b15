import {
  type GameId,
  hasMove,
  type Invitation,
  INVITATION_TABLE,
  isPastDeadline,
  LIMITS,
  meaningOf,
  obstacleTo,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq, not } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
import { isBlockedBetween } from "../../friends/relations";
import { lockUsers } from "../../users/lock";
import { gameOver, inGameTransaction, lockGames } from "../access";
import { planOf } from "../battlefield";
import { invitationThat } from "../membership";
import { type GameRow, games } from "../schema";
import { answerLocked } from "./answering";
import { announceAnswer } from "./answers-notice";
import { approveLocked } from "./approving";
import { countPlaces } from "./places";
import { toInvitation } from "./present";
import { hasArrived, isFirstArrival } from "./receipts";
import { refusalFor } from "./refusals";
import { tellOfRequests } from "./requests-notice";
import type { InvitationRow } from "./schema";
import { countInvitations, factsOf, invitationOf, NO_ANSWER, saveInvitations } from "./store";

interface LinkAcceptance {
  gameId: GameId;
  clientId: string;
  /** Refuses if the link is dead. It is called under the game's lock. */
  requireLink(tx: Context): Promise<{ autoApprove: boolean }>;
}

async function requireRoomToAsk(tx: Context, game: GameRow) {
  const byLink = and(invitationThat("awaitsApproval"), not(invitationThat("countsToLimit")));
  if ((await countInvitations(tx, game, byLink)) < LIMITS.requestsPerGame) return;
  const message = `At most ${LIMITS.requestsPerGame} requests wait for a game`;
  throw new Refusal("limit_reached", message, { reason: "requestsPerGame" });
}

async function saveRequest(tx: Context, game: GameRow, inviteeId: UserId, row?: InvitationRow) {
  const version = (row?.version ?? 0) + 1;
  const now = currentDate(tx);
  const request = {
    ...row,
    ...NO_ANSWER,
    gameId: game.id,
    inviteeId,
    state: INVITATION_TABLE.request.to,
    version,
    plans: [{ version, plan: await planOf(tx, game) }],
    queueOrder: (await countPlaces(tx, game)).nextInQueue,
    seen: true,
    answeredAt: now,
    answeredOnVersion: version,
    answerVersion: version,
    answerPhones: [],
    createdAt: now,
    updatedAt: now,
  };
  return theRow(await saveInvitations(tx, [request]));
}

/** Someone who is invited answers. Anyone else asks, or comes in if the link lets them. */
export function acceptByLink(
  ctx: Context,
  userId: UserId,
  { gameId, clientId, requireLink }: LinkAcceptance,
): Promise<Invitation> {
  const theGame = eq(games.id, gameId);
  return inGameTransaction(ctx, gameId, "others", async (tx) => {
    const [host] = await tx.db.select({ id: games.organizerId }).from(games).where(theGame);
    // Held to the commit, so a block comes wholly before or wholly after.
    if (host?.id) await lockUsers(tx, [host.id, userId]);
    const [game] = await lockGames(tx, theGame);
    const { autoApprove } = await requireLink(tx);
    if (!game?.organizerId) throw gameOver(game?.state ?? "cancelled");
    const { organizerId } = game;
    if (organizerId === userId) throw new Refusal("forbidden", "You organize this game");

    const row = await invitationOf(tx, gameId, userId);
    if (row && meaningOf(row).seesGame) {
      return answerLocked(tx, game, row, { answer: "accepted", version: row.version, clientId });
    }
    const blocked = await isBlockedBetween(tx, organizerId, userId);
    const obstacle = blocked
      ? "invitation_removed"
      : obstacleTo("request", factsOf(game, row, false));
    if (obstacle && obstacle !== "no_such_move") throw refusalFor(obstacle, game);
    const receiptOf = ({ id }: InvitationRow) =>
      ({ invitationId: id, kind: "answer", clientId }) as const;
    if (row && (await hasArrived(tx, receiptOf(row)))) return toInvitation(row);

    const comesIn = autoApprove && !isPastDeadline(game, tx.clock.now());
    const waiting = row && hasMove("approve", row.state) ? row : undefined;
    if (waiting && !comesIn) return toInvitation(waiting);
    if (!comesIn) await requireRoomToAsk(tx, game);
    const request = waiting ?? (await saveRequest(tx, game, userId, row));
    await isFirstArrival(tx, receiptOf(request));
    if (!comesIn) {
      await tellOfRequests(tx, game, "asked");
      askToRefresh(tx, [organizerId, userId], "games", gameId);
      return toInvitation(request);
    }

    const approved = theRow(await approveLocked(tx, game, organizerId, [request], "approve"));
    if (waiting) await tellOfRequests(tx, game, "settled");
    await announceAnswer(tx, game, approved.answeredAt);
    return toInvitation(approved);
  });
}
