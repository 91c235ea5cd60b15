import {
  type Answer,
  type AnswerInput,
  type AnswerPhone,
  hasMove,
  INVITATION_TABLE,
  type InvitationAction,
  type InvitationState,
  isPastDeadline,
  meaningOf,
  obstacleTo,
  Refusal,
  UNDO_WINDOW_MS,
  type UndoInput,
} from "@rtgo/shared";
import type { GameRow } from "../schema";
import { type PlaceCount, placeOrWaitlist } from "./places";
import { outdatedPlan } from "./present";
import { refusalFor, staleAnswer } from "./refusals";
import type { InvitationRow } from "./schema";
import { factsOf } from "./store";

const MAX_PHONES = 10;

export interface Situation {
  game: GameRow;
  row: InvitationRow;
  friends: boolean;
  places: PlaceCount;
  now: Date;
}

/** Refuses what the table forbids. Repeating an answer is no move, and so is let through. */
function check(action: InvitationAction, { game, row, friends }: Situation) {
  const obstacle = obstacleTo(action, factsOf(game, row, friends));
  if (obstacle && obstacle !== "no_such_move") throw refusalFor(obstacle, game);
}

const newAnswer = ({ row, now }: Situation) => ({
  version: row.version + 1,
  answerVersion: row.version + 1,
  updatedAt: now,
});

const withPhone = (phones: AnswerPhone[], phone: AnswerPhone | undefined) =>
  phone ? [...phones.filter(({ id }) => id !== phone.id), phone].slice(-MAX_PHONES) : phones;

function actionOf({ game, row, now }: Situation, answer: Answer) {
  if (answer === "declined") return hasMove("withdraw", row.state) ? "withdraw" : "decline";
  if (meaningOf(row).answer === answer) return "reconfirm";
  return isPastDeadline(game, now.getTime()) ? "acceptLate" : "accept";
}

/** A place that was given up is not kept: whoever comes back to a full game waits. */
function stateAfterUndo({ row, places }: Situation, before: InvitationState): InvitationState {
  const { holdsPlace, awaitsPlace } = meaningOf({ state: before });
  if (!holdsPlace && !awaitsPlace) return before;
  return meaningOf(row).holdsPlace ? row.state : placeOrWaitlist(places);
}

/** The invitation after an answer. Its version is the same when the answer was no news. */
export function applyAnswer(situation: Situation, input: AnswerInput): InvitationRow {
  const { row, places, now } = situation;
  const { answer, version, phone, clientId } = input;
  const repeats = meaningOf(row).answer === answer;
  const action = actionOf(situation, answer);
  check(action, situation);
  if (!repeats && !hasMove(action, row.state)) {
    throw new Refusal("forbidden", "Ask again through the game's link");
  }
  if (version > row.version) {
    throw new Refusal("invalid_input", "version: Not one that it has had", { field: "version" });
  }

  const earlier = row.answerPhones.find(({ id }) => id === phone?.id);
  if (phone && earlier && phone.turn <= earlier.turn) return row;
  if (version < row.answerVersion && !earlier && !repeats) throw staleAnswer();

  const declineReason = (answer === "declined" && input.reason) || null;
  const sawNewerPlan = row.plans.some(
    (entry) => entry.version > row.answeredOnVersion && entry.version <= version,
  );
  const reconfirms = outdatedPlan(row) !== null && sawNewerPlan;
  if (repeats && !reconfirms) {
    const addsReason = declineReason !== null && declineReason !== row.declineReason;
    return {
      ...row,
      ...(addsReason && { declineReason, updatedAt: now }),
      answerPhones: withPhone(row.answerPhones, phone),
    };
  }
  const { to } = INVITATION_TABLE[action];
  return {
    ...row,
    ...newAnswer(situation),
    state: to === "a place" ? placeOrWaitlist(places) : to,
    queueOrder: answer === "accepted" ? places.nextInQueue : row.queueOrder,
    seen: true,
    declineReason,
    answeredAt: now,
    answeredOnVersion: version,
    answerPhones: withPhone([], phone),
    undoPoint: {
      clientId,
      state: row.state,
      declineReason: row.declineReason,
      answeredAt: row.answeredAt?.getTime() ?? null,
      answeredOnVersion: row.answeredOnVersion,
    },
  };
}

/** `arrived` is false when the undo has overtaken its answer, which then never applies. */
export function applyUndo(situation: Situation, input: UndoInput, arrived: boolean): InvitationRow {
  const { row, now } = situation;
  if (!arrived) return row;
  check("undo", situation);
  if (meaningOf(row).awaitsAnswer) return row;
  if (!hasMove("undo", row.state) || row.undoPoint?.clientId !== input.answerClientId) {
    throw staleAnswer();
  }
  // A phone's clock may be ahead, but no undo was made after it arrived.
  const madeAt = Math.min(input.madeAt ? Date.parse(input.madeAt) : Infinity, now.getTime());
  if (madeAt - (row.answeredAt?.getTime() ?? 0) > UNDO_WINDOW_MS) {
    throw new Refusal("undo_expired", "It is too late to undo. Change the answer instead.");
  }

  const { state, declineReason, answeredAt, answeredOnVersion } = row.undoPoint;
  return {
    ...row,
    ...newAnswer(situation),
    // With no answer given, there is none that another phone could overwrite.
    ...(meaningOf({ state }).awaitsAnswer && { answerVersion: 0 }),
    state: stateAfterUndo(situation, state),
    // One who was waiting keeps their turn. One who had a place goes to the end.
    ...(meaningOf({ state }).holdsPlace && { queueOrder: situation.places.nextInQueue }),
    declineReason,
    answeredAt: answeredAt === null ? null : new Date(answeredAt),
    answeredOnVersion,
    answerPhones: withPhone([], input.phone),
    undoPoint: null,
  };
}
