import { changedParts, isPlayer, type meaningOf, MINUTE, type NoticeContent } from "@rtgo/shared";
import { outdatedPlan } from "../games/invitations/present";
import { describeChange } from "./facts";
import type { Recipient } from "./recipients";

type Kind = NoticeContent["kind"];
type ContentOf<K extends Kind> = Extract<NoticeContent, { kind: K }>;

/** How things stand when a mail is about to go. */
export interface Occasion<K extends Kind = Kind> extends Recipient {
  /** The unshown notices of this kind, oldest first. */
  notices: [ContentOf<K>, ...ContentOf<K>[]];
  /** Of the recipient's invitation. Null for the organizer. */
  meaning: ReturnType<typeof meaningOf> | null;
  organizer: string;
}

export interface MailKind<K extends Kind = Kind> {
  /** A notice that is no longer true is dropped. So is any about a game that is over. */
  isTrue(occasion: Occasion<K>): boolean | undefined;
  /** The game's title follows it. */
  subject(occasion: Occasion<K>): string;
  paragraphs(occasion: Occasion<K>): string[];
  /** Kinds that say all of this too, when they are in the same mail. */
  coveredBy?: Kind[];
  /** It goes also past the day's limit of mails from one organizer. */
  ignoresLimit?(occasion: Occasion<K>): boolean | undefined;
  /** The least time since the recipient's last mail about this game. */
  pauseMs?: number;
}

const REMEDIES = {
  subscribe:
    "You’ll need a subscription to play this game live. See the plans in the app, under Account.",
  store:
    "Your subscription won’t be active for this game. Put that right in the app, under Account.",
  operator: "You’ll need access to play this game live. Ask whoever runs this server.",
};

const INVITING: Kind[] = ["invited", "asked_again"];
const isUnanswered = ({ meaning }: Pick<Occasion, "meaning">) => meaning?.awaitsAnswer;
const mustReconfirm = ({ invitation }: Recipient) => invitation && outdatedPlan(invitation);

/**
 * How each kind of notice is mailed, or null if it is not. When several wait for one person and
 * game they make one mail, in this order, and the first gives the subject.
 */
export const MAIL_KINDS: { [K in Kind]: MailKind<K> | null } = {
  game_cancelled: {
    isTrue: ({ meaning }) => meaning?.toldOfCancellation,
    subject: () => "Cancelled",
    paragraphs: () => ["This game was cancelled. It will not take place."],
    ignoresLimit: ({ meaning }) => meaning?.holdsPlace,
  },
  invited: {
    isTrue: isUnanswered,
    subject: () => "Invitation",
    paragraphs: ({ organizer }) => [`${organizer} invited you. Are you coming?`],
  },
  asked_again: {
    isTrue: isUnanswered,
    subject: () => "Invited again",
    paragraphs: ({ organizer }) => [`${organizer} is asking again. Can you come after all?`],
  },
  place_given: {
    isTrue: ({ meaning }) => meaning?.holdsPlace,
    subject: () => "You have a place",
    paragraphs: () => [
      "You have moved off the waiting list, and have a place. If you can’t go, please say so, so that someone else can.",
    ],
  },
  request_approved: {
    isTrue: ({ meaning }) => meaning?.holdsPlace || meaning?.awaitsPlace,
    subject: ({ meaning }) =>
      meaning?.holdsPlace ? "You’re in" : "Approved, and on the waiting list",
    paragraphs: ({ organizer, meaning }) => [
      meaning?.holdsPlace
        ? `${organizer} approved your request. You have a place.`
        : `${organizer} approved your request, but the game is full. You’ll hear when a place is free.`,
    ],
    coveredBy: ["place_given"],
  },
  game_changed: {
    isTrue({ notices: [{ before }], invitation, meaning }) {
      const plan = invitation?.plans.at(-1)?.plan;
      return meaning?.seesGame && plan && changedParts(before, plan).length > 0;
    },
    subject: (occasion) => (mustReconfirm(occasion) ? "Changed, please confirm" : "Changed"),
    paragraphs(occasion) {
      const {
        notices: [{ before, after }],
        invitation,
        organizer,
        game,
      } = occasion;
      return [
        `${organizer} changed this game.${mustReconfirm(occasion) ? " Still coming?" : ""}`,
        describeChange(before, invitation?.plans.at(-1)?.plan ?? after, game),
      ];
    },
    coveredBy: INVITING,
  },
  organizer_message: {
    isTrue: ({ meaning }) => meaning?.toldOfChanges,
    subject: ({ organizer }) => `Message from ${organizer}`,
    paragraphs: ({ notices, organizer }) =>
      notices.map(({ text }) => `${organizer} writes:\n${text}`),
  },
  reminder: {
    isTrue: isUnanswered,
    subject: () => "Reminder",
    paragraphs: ({ organizer }) => [`${organizer} is waiting for your answer.`],
    coveredBy: INVITING,
  },
  requests_waiting: {
    // The notice is corrected as requests are settled, and deleted with the last.
    isTrue: () => true,
    subject: ({ notices: [{ count }] }) => (count === 1 ? "1 request" : `${count} requests`),
    paragraphs: ({ notices: [{ count }] }) => [
      `${count === 1 ? "1 person is" : `${count} people are`} waiting for your approval.`,
    ],
    pauseMs: 10 * MINUTE,
  },
  access_needed: {
    isTrue: ({ invitation }) => isPlayer(invitation),
    subject: () => "You’ll need access to play",
    paragraphs: ({ notices: [{ remedy }] }) => [REMEDIES[remedy]],
    // The organizer did not cause it.
    ignoresLimit: () => true,
  },
  invitation_withdrawn: null,
  request_refused: null,
  game_started: null,
  answers: null,
  friend_request: null,
  friend_accepted: null,
  trial_ending: null,
};

export const isMailed = (kind: Kind): boolean => MAIL_KINDS[kind] !== null;
