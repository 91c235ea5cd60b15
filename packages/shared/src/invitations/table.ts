import { MINUTE } from "../common/time";
import { type GameState, isOpen } from "../games/rules";
import { INVITATION_STATES, type InvitationState } from "./states";

interface Row {
  by: "organizer" | "invitee" | "either" | "server";
  from: readonly (InvitationState | "none")[];
  /** "A place" is `accepted` while one is free, and `waitlisted` otherwise. */
  to: InvitationState | "a place" | "the state before";
}

const ANY = INVITATION_STATES;
const ASKED = ["requested", "requested_by_link"] as const;
const SAID_YES = ["accepted", "waitlisted", "requested"] as const;
const NO_PLACE = ["invited", "declined", "waitlisted", ...ASKED] as const;

/** Every move that an invitation can make. `obstacleTo` adds the conditions on all of them. */
// prettier-ignore
export const INVITATION_TABLE = {
  invite:     { by: "organizer", from: ["none", "removed", "withdrawn_by_link"], to: "invited" },
  accept:     { by: "invitee",   from: ["invited", "declined"],       to: "a place" },
  acceptLate: { by: "invitee",   from: ["invited", "declined"],       to: "requested" },
  decline:    { by: "invitee",   from: ["invited", ...SAID_YES],      to: "declined" },
  reconfirm:  { by: "invitee",   from: ["accepted"],                  to: "accepted" },
  undo:       { by: "invitee",   from: [...SAID_YES, "declined"],     to: "the state before" },
  request:    { by: "invitee",   from: ["none", "withdrawn_by_link"], to: "requested_by_link" },
  withdraw:   { by: "invitee",   from: ["requested_by_link"],         to: "withdrawn_by_link" },
  approve:    { by: "organizer", from: ASKED,                         to: "a place" },
  letIn:      { by: "organizer", from: ["waitlisted", ...ASKED],      to: "accepted" },
  promote:    { by: "server",    from: ["waitlisted"],                to: "accepted" },
  askAgain:   { by: "organizer", from: ["declined"],                  to: "invited" },
  remove:     { by: "organizer", from: ANY,                           to: "removed" },
  unfriend:   { by: "either",    from: NO_PLACE,                      to: "removed" },
  block:      { by: "either",    from: ANY,                           to: "removed" },
} as const satisfies Record<string, Row>;

export type InvitationAction = keyof typeof INVITATION_TABLE;

/** Whether the table has this move from this state. A screen offers a button only for such a move. */
export function hasMove(action: InvitationAction, state: InvitationState | "none"): boolean {
  const { from }: Row = INVITATION_TABLE[action];
  return from.includes(state);
}

/** How long after an answer it can be undone. */
export const UNDO_WINDOW_MS = 5 * MINUTE;

export interface InvitationFacts {
  gameState: GameState;
  state: InvitationState | "none";
  /** Whether the organizer and the invitee are friends now. */
  friends: boolean;
  /** The invitee had declined when they were removed, so to invite them is to ask again. */
  removedAfterDeclining: boolean;
  askedAgain: boolean;
}

export type Obstacle =
  | "invitation_removed"
  | "game_over"
  | "no_such_move"
  | "not_friends"
  | "already_asked_again";

export const asksAgain = (action: InvitationAction, facts: InvitationFacts): boolean =>
  action === "askAgain" || (action === "invite" && facts.removedAfterDeclining);

/** What stops this move, or null when it is allowed. */
export function obstacleTo(action: InvitationAction, facts: InvitationFacts): Obstacle | null {
  const { by, to }: Row = INVITATION_TABLE[action];
  if (by === "invitee" && facts.state === "removed") return "invitation_removed";
  if (!isOpen(facts.gameState)) return "game_over";
  if (!hasMove(action, facts.state)) return "no_such_move";

  const leavesDeclined = facts.state === "declined" && to !== "removed";
  if ((action === "invite" || leavesDeclined) && !facts.friends) return "not_friends";
  if (asksAgain(action, facts) && facts.askedAgain) return "already_asked_again";
  return null;
}
