import {
  type AnswerInput,
  type Invitation,
  type InvitationId,
  meaningOf,
  Refusal,
  type UndoInput,
  type UserId,
} from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { type Context, currentDate } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
import { friendshipOf } from "../../friends/relations";
import { friendships } from "../../friends/schema";
import { markRead } from "../../notices/inbox";
import { announceRoster } from "../invitees";
import type { GameRow } from "../schema";
import { applyAnswer, applyUndo, type Situation } from "./answer-rules";
import { announceAnswer, retractAnswer } from "./answers-notice";
import { countPlaces, saveMoves } from "./places";
import { toInvitation } from "./present";
import { isFirstArrival, type Receipt } from "./receipts";
import { tellOfRequests } from "./requests-notice";
import type { InvitationRow } from "./schema";
import { withLockedInvitation } from "./store";

/** Takes no lock: an unfriending under way waits for the game's, and so comes after the answer. */
async function isFriendOfOrganizer(tx: Context, { organizerId }: GameRow, userId: UserId) {
  if (!organizerId) return false;
  const areFriends = and(friendshipOf(organizerId, userId), eq(friendships.state, "accepted"));
  return (await tx.db.$count(friendships, areFriends)) > 0;
}

type Decide = (tx: Context, situation: Situation) => Promise<InvitationRow>;

/** The game must be locked. */
async function respond(
  tx: Context,
  game: GameRow,
  row: InvitationRow,
  receipt: Omit<Receipt, "invitationId">,
  decide: Decide,
): Promise<Invitation> {
  if (!(await isFirstArrival(tx, { ...receipt, invitationId: row.id }))) return toInvitation(row);

  const { inviteeId } = row;
  const friends = await isFriendOfOrganizer(tx, game, inviteeId);
  const places = await countPlaces(tx, game);
  const next = await decide(tx, { game, row, friends, places, now: currentDate(tx) });
  const saved = theRow(await saveMoves(tx, game, [[row, next]]));
  const moved = next.version !== row.version;
  if (moved) {
    // An answer from a mail or a phone's queue is no sign that a message was seen.
    await markRead(tx, inviteeId, game.id, { except: "organizer_message" });
    const [asked, asks] = [row, next].map((each) => meaningOf(each).awaitsApproval);
    if (asked !== asks) await tellOfRequests(tx, game, asks ? "asked" : "settled");
    const isNews = receipt.kind === "answer" && !asks && meaningOf(next).onRoster;
    if (isNews) await announceAnswer(tx, game, next.answeredAt);
    else await retractAnswer(tx, game, row.answeredAt);
  }
  if (moved || next.declineReason !== row.declineReason) {
    await announceRoster(tx, game, [inviteeId]);
  }
  return toInvitation(saved);
}

function asInvitee(
  ctx: Context,
  userId: UserId,
  id: InvitationId,
  work: (tx: Context, game: GameRow, row: InvitationRow) => Promise<Invitation>,
) {
  return withLockedInvitation(ctx, userId, id, (tx, game, row) => {
    if (row.inviteeId !== userId) throw new Refusal("forbidden", "Only the invitee can answer");
    return work(tx, game, row);
  });
}

export const answerLocked = (tx: Context, game: GameRow, row: InvitationRow, input: AnswerInput) =>
  respond(tx, game, row, { kind: "answer", clientId: input.clientId }, async (_, situation) =>
    applyAnswer(situation, input),
  );

export const answer = (ctx: Context, userId: UserId, id: InvitationId, input: AnswerInput) =>
  asInvitee(ctx, userId, id, (tx, game, row) => answerLocked(tx, game, row, input));

export function undo(ctx: Context, userId: UserId, id: InvitationId, input: UndoInput) {
  const clientId = input.answerClientId;
  const decide: Decide = async (tx, situation) => {
    const overtook = await isFirstArrival(tx, { invitationId: id, kind: "answer", clientId });
    return applyUndo(situation, input, !overtook);
  };
  return asInvitee(ctx, userId, id, (tx, game, row) =>
    respond(tx, game, row, { kind: "undo", clientId }, decide),
  );
}
