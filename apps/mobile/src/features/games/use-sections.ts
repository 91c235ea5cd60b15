import { useFocusEffect } from "@react-navigation/native";
import { type AgendaEntry, sectionOf } from "@rtgo/client";
import type { AgendaSection, Game, GameId } from "@rtgo/shared";
import { useCallback, useState } from "react";

export type SectionName = AgendaSection | "past";

const ORDER: SectionName[] = ["live", "invitations", "upcoming", "declined", "past"];

/**
 * Sorts games into the tab's sections. A card that is answered keeps its place until the user
 * leaves the tab, so that the next one does not slide under their thumb.
 */
export function useSections(agenda: AgendaEntry[], past: AgendaEntry[], now: number) {
  const [answered, setAnswered] = useState<GameId[]>([]);
  useFocusEffect(useCallback(() => () => setAnswered([]), []));

  const entries = new Map(ORDER.map((name) => [name, [] as AgendaEntry[]]));
  const placed = new Set<GameId>();
  let unanswered = 0;
  for (const entry of agenda) {
    const section = sectionOf(entry, now);
    if (!section) continue;
    if (section === "invitations") unanswered += 1;
    placed.add(entry.game.id);
    entries.get(answered.includes(entry.game.id) ? "invitations" : section)?.push(entry);
  }
  // With no signal, a game that was just cancelled is in the open list alone.
  const cancelled = agenda.filter(({ game }) => game.state === "cancelled");
  for (const entry of [...cancelled, ...past]) {
    if (!placed.has(entry.game.id)) entries.get("past")?.push(entry);
    placed.add(entry.game.id);
  }

  return {
    unanswered,
    sections: Array.from(entries, ([key, data]) => ({ key, data })).filter(
      ({ data }) => data.length > 0,
    ),
    keepInPlace: ({ id }: Game) => setAnswered((ids) => [...ids, id]),
  };
}
