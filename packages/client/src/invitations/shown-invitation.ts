import {
  answerSchema,
  type Game,
  gameIdSchema,
  type Invitation,
  invitationIdSchema,
  invitationSchema,
  meaningOf,
} from "@rtgo/shared";
import { z } from "zod";
import type { Queued } from "../outbox/kinds";

const shownAnswerSchema = invitationSchema.pick({
  state: true,
  needsReconfirm: true,
  acceptedPlan: true,
  declineReason: true,
});

const stepSchema = z.object({
  invitationId: invitationIdSchema,
  gameId: gameIdSchema,
  gameTitle: z.string(),
  turn: z.number(),
  /** What the phone shows until the server has answered. */
  shows: shownAnswerSchema,
});

/** An answer or an undo, as it waits in the outbox. */
export const queuedStepSchema = z.discriminatedUnion("type", [
  stepSchema.extend({ type: z.literal("answer"), answer: answerSchema, version: z.number() }),
  stepSchema.extend({ type: z.literal("undo"), answerClientId: z.string() }),
]);
export type Step = z.infer<typeof queuedStepSchema>;

export interface ShownInvitation extends Invitation {
  /** The answer has not reached the server yet. */
  waiting: boolean;
}

/** A reason that is added later changes the time, and not the version. */
const isNewer = (a: Invitation, b: Invitation) =>
  a.version === b.version ? a.updatedAt > b.updatedAt : a.version > b.version;

/** The server's last word: the fetched copy, or its reply to this phone's answer. */
export function lastHeard(fetched: Invitation, acknowledged: readonly Invitation[]): Invitation {
  const reply = acknowledged.find(({ id }) => id === fetched.id);
  return reply && !isNewer(fetched, reply) ? reply : fetched;
}

/** An invitation as it was fetched, overlaid with what this phone has answered since. */
export function showInvitation(
  fetched: Invitation,
  acknowledged: readonly Invitation[],
  waiting: readonly Queued<Step>[],
): ShownInvitation {
  const known = lastHeard(fetched, acknowledged);
  const step = waiting.findLast(({ payload }) => payload.invitationId === fetched.id)?.payload;
  return step ? { ...known, ...step.shows, waiting: true } : { ...known, waiting: false };
}

/** Whether only the server can tell what an accept will give. */
export const mayGetNoPlace = ({ places, answerBy }: Pick<Game, "places" | "answerBy">): boolean =>
  Boolean(places ?? answerBy);

/** The state to show on the way to `wanted`. A place that the user doesn't hold is only asked for. */
export function stateWhileWaiting(
  game: Pick<Game, "places" | "answerBy">,
  from: Invitation,
  wanted: Invitation["state"],
): Invitation["state"] {
  const saysYes = meaningOf({ state: wanted }).answer === "accepted";
  const keepsPlace = meaningOf(from).holdsPlace && meaningOf({ state: wanted }).holdsPlace;
  return saysYes && !keepsPlace && mayGetNoPlace(game) ? "requested" : wanted;
}

export const shownAnswerOf = (invitation: Invitation) => shownAnswerSchema.parse(invitation);
