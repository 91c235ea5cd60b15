import {
  type AnswerInput,
  type Invitation,
  type InvitationId,
  Refusal,
  type UndoInput,
  type UserId,
} from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { type Context, currentDate } from "../../../core/context";
import { friendshipOf } from "../../friends/relations";
import { friendships } from "../../friends/schema";
import { markRead } from "../../notices/inbox";
import { announceRoster } from "../invitees";
import type { GameRow } from "../schema";
import { applyAnswer, applyUndo, type Situation } from "./answer-rules";
import { tellOrganizer } from "./answers-notice";
import { toInvitation } from "./present";
import { isFirstArrival, type Receipt } from "./receipts";
import type { InvitationRow } from "./schema";
import { saveMove, withLockedInvitation } from "./store";

/** Takes no lock: an unfriending under way waits for the game's, and so comes after the answer. */
async function isFriendOfOrganizer(tx: Context, { organizerId }: GameRow, userId: UserId) {
  if (!organizerId) return false;
  const areFriends = and(friendshipOf(organizerId, userId), eq(friendships.state, "accepted"));
  return (await tx.db.$count(friendships, areFriends)) > 0;
}

function respond(
  ctx: Context,
  userId: UserId,
  receipt: Receipt & { invitationId: InvitationId },
  decide: (tx: Context, situation: Situation) => Promise<InvitationRow>,
): Promise<Invitation> {
  return withLockedInvitation(ctx, userId, receipt.invitationId, async (tx, game, row) => {
    if (row.inviteeId !== userId) throw new Refusal("forbidden", "Only the invitee can answer");
    if (!(await isFirstArrival(tx, receipt))) return toInvitation(row);

    const friends = await isFriendOfOrganizer(tx, game, userId);
    const next = await decide(tx, { game, row, friends, now: currentDate(tx) });
    await saveMove(tx, row, next);
    const moved = next.version !== row.version;
    if (moved) {
      await markRead(tx, userId, game.id);
      await tellOrganizer(tx, game, receipt.kind === "answer" ? next.answeredAt : null);
    }
    if (moved || next.declineReason !== row.declineReason) await announceRoster(tx, game, [userId]);
    return toInvitation(next);
  });
}

export function answer(ctx: Context, userId: UserId, id: InvitationId, input: AnswerInput) {
  const receipt = { invitationId: id, kind: "answer", clientId: input.clientId } as const;
  return respond(ctx, userId, receipt, async (_, situation) => applyAnswer(situation, input));
}

export function undo(ctx: Context, userId: UserId, id: InvitationId, input: UndoInput) {
  const receipt = { invitationId: id, kind: "undo", clientId: input.answerClientId } as const;
  return respond(ctx, userId, receipt, async (tx, situation) => {
    const overtook = await isFirstArrival(tx, { ...receipt, kind: "answer" });
    return applyUndo(situation, input, !overtook);
  });
}
