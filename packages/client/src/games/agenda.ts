import { clash, type Game, isOpen, phaseOf } from "@rtgo/shared";
import type { ShownInvitation } from "../invitations";

/** A fetched game, with its invitation as this phone has answered it. Null for the organizer. */
export interface AgendaEntry<G extends Game = Game> {
  game: G;
  invitation: ShownInvitation | null;
}

export type AgendaPlace = "live" | "invitations" | "upcoming" | "declined";

/** The part of the Games tab that a game belongs in, or null once it is over or withdrawn. */
export function placeOf({ game, invitation }: AgendaEntry, now: number): AgendaPlace | null {
  const phase = phaseOf(game, now);
  if (!isOpen(phase) || invitation?.state === "removed") return null;
  if (invitation?.state === "invited") return "invitations";
  if (invitation?.state === "declined") return "declined";
  if (phase === "live") return "live";
  return invitation?.needsReconfirm ? "invitations" : "upcoming";
}

/** The other games at the same time that the user organizes or has accepted. */
export const clashesWith = (game: Game, agenda: readonly AgendaEntry[]): Game[] =>
  agenda
    .filter(({ invitation }) => invitation === null || invitation.state === "accepted")
    .map((entry) => entry.game)
    .filter((other) => other.id !== game.id && clash(game, other));
