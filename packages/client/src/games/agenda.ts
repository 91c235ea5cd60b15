import {
  type AgendaSection,
  clash,
  type Game,
  type Invitation,
  isOpen,
  isPlayer,
  meaningOf,
  type Notice,
  phaseOf,
} from "@rtgo/shared";
import type { Queued } from "../outbox/kinds";
import {
  lastHeard,
  showInvitation,
  type ShownInvitation,
  type Step,
} from "../invitations/shown-invitation";
import { withNotices } from "./with-notices";

/** A fetched game, with its invitation as this phone has answered it. Null for the organizer. */
export interface AgendaEntry<G extends Game = Game> {
  game: G;
  invitation: ShownInvitation | null;
}

export interface PhoneKnowledge {
  /** Newest first. */
  notices: readonly Notice[];
  acknowledged: readonly Invitation[];
  waiting: readonly Queued<Step>[];
}

/** A fetched game, overlaid with what the phone has been told and has answered since. */
export function toAgendaEntry<G extends Game>(
  fetched: G,
  { notices, acknowledged, waiting }: PhoneKnowledge,
): AgendaEntry<G> {
  if (!fetched.invitation) return { game: fetched, invitation: null };
  const game = withNotices(fetched, lastHeard(fetched.invitation, acknowledged), notices);
  const invitation = game.invitation ?? fetched.invitation;
  const unsent = meaningOf(invitation).seesGame ? waiting : [];
  return { game, invitation: showInvitation(invitation, acknowledged, unsent) };
}

/** The part of the Games tab that a game belongs in, or null once it is over or withdrawn. */
export function sectionOf({ game, invitation }: AgendaEntry, now: number): AgendaSection | null {
  const phase = phaseOf(game, now);
  if (!isOpen(phase)) return null;
  if (invitation && !isPlayer(invitation)) return meaningOf(invitation).agenda;
  if (phase === "live") return "live";
  return invitation?.needsReconfirm ? "invitations" : "upcoming";
}

/** The other games at the same time that the user organizes or has accepted. */
export const clashesWith = (game: Game, agenda: readonly AgendaEntry[], now: number): Game[] =>
  agenda
    .filter(({ invitation }) => isPlayer(invitation))
    .map((entry) => entry.game)
    .filter((other) => other.id !== game.id && isOpen(phaseOf(other, now)))
    .filter((other) => clash(game, other, now));
