export const WIRE_STATES = [
  "invited",
  "accepted",
  "declined",
  "removed",
  "waitlisted",
  "requested",
] as const;
type WireState = (typeof WIRE_STATES)[number];

/** The states of someone who came by the link and is not approved, and their names on the wire. */
const LINK_STATES = { requested_by_link: "requested", withdrawn_by_link: "declined" } as const;
type LinkState = keyof typeof LINK_STATES;
const linkStates = Object.keys(LINK_STATES) as LinkState[];
const isLinkState = (state: string): state is LinkState => state in LINK_STATES;

export const INVITATION_STATES = [...WIRE_STATES, ...linkStates] as const;
export type InvitationState = WireState | LinkState;

/** A stored invitation, or one from the wire. */
interface HasState {
  state: InvitationState;
  byLink?: boolean;
}

export const toWireState = (state: InvitationState): { state: WireState; byLink: boolean } =>
  isLinkState(state) ? { state: LINK_STATES[state], byLink: true } : { state, byLink: false };

export const stateOf = ({ state, byLink }: HasState): InvitationState =>
  (byLink && linkStates.find((name) => LINK_STATES[name] === state)) || state;

export const ROSTER_GROUPS = [
  "requests",
  "going",
  "reconfirm",
  "waitlist",
  "unanswered",
  "declined",
] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

export type AgendaSection = "live" | "invitations" | "upcoming" | "declined";

interface Meaning {
  /** Is let into the live game and its chat. */
  plays: boolean;
  /** Takes one of the game's places, and is shown to the other invitees. */
  holdsPlace: boolean;
  /** Has a position on the waiting list. */
  awaitsPlace: boolean;
  awaitsApproval: boolean;
  /** Counts towards the limit on a game's players. */
  countsToLimit: boolean;
  /** Sees more than the link's preview: the notes, the place and the players. */
  seesGame: boolean;
  /** Is known to the organizer. */
  onRoster: boolean;
  /** Gets a notice when the game is changed, and the organizer's messages. */
  toldOfChanges: boolean;
  /** Gets a notice when the start is changed, which may turn a no into a yes. */
  toldOfNewStart: boolean;
  /** Gets a notice when the game goes live. */
  toldOfStart: boolean;
  /** Gets a notice when the game is cancelled, or they are removed from it. */
  toldOfCancellation: boolean;
  /** Is asked for an answer, and reminded. */
  awaitsAnswer: boolean;
  /** What the invitee last said. */
  answer: "accepted" | "declined" | null;
  /** Where the invitee's Games tab lists a planned game. */
  agenda: AgendaSection | null;
  /** Where the organizer's roster lists the invitee. */
  roster: RosterGroup | null;
}

const NOTHING: Meaning = {
  plays: false,
  holdsPlace: false,
  awaitsPlace: false,
  awaitsApproval: false,
  countsToLimit: false,
  seesGame: false,
  onRoster: false,
  toldOfChanges: false,
  toldOfNewStart: false,
  toldOfStart: false,
  toldOfCancellation: false,
  awaitsAnswer: false,
  answer: null,
  agenda: null,
  roster: null,
};
const INVITEE: Meaning = {
  ...NOTHING,
  countsToLimit: true,
  seesGame: true,
  onRoster: true,
  toldOfNewStart: true,
};
const MAY_COME: Meaning = { ...INVITEE, toldOfChanges: true, toldOfCancellation: true };

/** What each state means. Queries and screens ask this table, and compare no state by name. */
export const STATE_MEANINGS: Record<InvitationState, Meaning> = {
  invited: {
    ...MAY_COME,
    toldOfStart: true,
    awaitsAnswer: true,
    agenda: "invitations",
    roster: "unanswered",
  },
  accepted: {
    ...MAY_COME,
    toldOfStart: true,
    plays: true,
    holdsPlace: true,
    answer: "accepted",
    agenda: "upcoming",
    roster: "going",
  },
  waitlisted: {
    ...MAY_COME,
    awaitsPlace: true,
    answer: "accepted",
    agenda: "upcoming",
    roster: "waitlist",
  },
  /** An invitee who accepted after the deadline. */
  requested: {
    ...MAY_COME,
    awaitsApproval: true,
    answer: "accepted",
    agenda: "upcoming",
    roster: "requests",
  },
  // They count towards the limit, since they may change their mind.
  declined: { ...INVITEE, answer: "declined", agenda: "declined", roster: "declined" },
  removed: NOTHING,
  requested_by_link: {
    ...NOTHING,
    onRoster: true,
    toldOfCancellation: true,
    awaitsApproval: true,
    answer: "accepted",
    roster: "requests",
  },
  withdrawn_by_link: { ...NOTHING, answer: "declined" },
};

/** The meanings that are a yes or a no. */
export type StateFlag = {
  [Name in keyof Meaning]: Meaning[Name] extends boolean ? Name : never;
}[keyof Meaning];

export const meaningOf = (invitation: HasState): Meaning => STATE_MEANINGS[stateOf(invitation)];

export const statesWhere = (flag: StateFlag): InvitationState[] =>
  INVITATION_STATES.filter((state) => STATE_MEANINGS[state][flag]);

/** Whether a user plays in a game, given their invitation to it. The organizer has none. */
export const isPlayer = (invitation: HasState | null): boolean =>
  invitation === null || meaningOf(invitation).plays;
