export const INVITATION_STATES = ["invited", "accepted", "declined", "removed"] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];

export const ROSTER_GROUPS = ["going", "reconfirm", "unanswered", "declined"] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

export type AgendaSection = "live" | "invitations" | "upcoming" | "declined";

interface Meaning {
  /** Is let into the live game and its chat. */
  plays: boolean;
  /** Is counted, and shown to the other invitees, as going. */
  holdsPlace: boolean;
  /** Counts towards the limit on a game's players. */
  countsToLimit: boolean;
  seesGame: boolean;
  /** Gets a notice when the game is changed, started, cancelled or withdrawn. */
  toldOfChanges: boolean;
  /** Is asked for an answer, and reminded. */
  awaitsAnswer: boolean;
  /** What the invitee last said. */
  answer: "accepted" | "declined" | null;
  /** Where the invitee's Games tab lists a planned game. */
  agenda: AgendaSection | null;
  /** Where the organizer's roster lists the invitee. */
  roster: RosterGroup | null;
}

/** What each state means. Queries and screens ask this table, and compare no state by name. */
export const STATE_MEANINGS: Record<InvitationState, Meaning> = {
  invited: {
    plays: false,
    holdsPlace: false,
    countsToLimit: true,
    seesGame: true,
    toldOfChanges: true,
    awaitsAnswer: true,
    answer: null,
    agenda: "invitations",
    roster: "unanswered",
  },
  accepted: {
    plays: true,
    holdsPlace: true,
    countsToLimit: true,
    seesGame: true,
    toldOfChanges: true,
    awaitsAnswer: false,
    answer: "accepted",
    agenda: "upcoming",
    roster: "going",
  },
  declined: {
    plays: false,
    holdsPlace: false,
    // They may change their mind.
    countsToLimit: true,
    seesGame: true,
    toldOfChanges: false,
    awaitsAnswer: false,
    answer: "declined",
    agenda: "declined",
    roster: "declined",
  },
  removed: {
    plays: false,
    holdsPlace: false,
    countsToLimit: false,
    seesGame: false,
    toldOfChanges: false,
    awaitsAnswer: false,
    answer: null,
    agenda: null,
    roster: null,
  },
};

/** The meanings that are a yes or a no. */
export type StateFlag = {
  [Name in keyof Meaning]: Meaning[Name] extends boolean ? Name : never;
}[keyof Meaning];

export const meaningOf = ({ state }: { state: InvitationState }): Meaning => STATE_MEANINGS[state];

export const statesWhere = (flag: StateFlag): InvitationState[] =>
  INVITATION_STATES.filter((state) => STATE_MEANINGS[state][flag]);

/** Whether a user plays in a game, given their invitation to it. The organizer has none. */
export const isPlayer = (invitation: { state: InvitationState } | null): boolean =>
  invitation === null || meaningOf(invitation).plays;
