import {
  type AgendaSection,
  clash,
  type Game,
  isOpen,
  isPlayer,
  meaningOf,
  phaseOf,
} from "@rtgo/shared";
import type { ShownInvitation } from "../invitations";

/** A fetched game, with its invitation as this phone has answered it. Null for the organizer. */
export interface AgendaEntry<G extends Game = Game> {
  game: G;
  invitation: ShownInvitation | null;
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
export const clashesWith = (game: Game, agenda: readonly AgendaEntry[]): Game[] =>
  agenda
    .filter(({ invitation }) => isPlayer(invitation))
    .map((entry) => entry.game)
    .filter((other) => other.id !== game.id && clash(game, other));
