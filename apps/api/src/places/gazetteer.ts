import { LIMITS, type Place } from "@rtgo/shared";
import { fold } from "./fold";
import { loadTownTable, type TownTable } from "./town-table";

/** How many times larger a town counts when the query is its whole name, or the start of it. */
const WEIGHT = { whole: 300, start: 30, other: 1 };

export interface Gazetteer {
  search(query: string): Promise<Place[]>;
}

function townsWithWord(table: TownTable, wordStart: string): Set<number> {
  const towns = new Set<number>();
  let at = -1;
  while ((at = table.names.indexOf(wordStart, at + 1)) >= 0) towns.add(table.townAt(at));
  return towns;
}

/** The first word must be in the town's name. The others may be in its region or country too. */
function search(table: TownTable, query: string): Place[] {
  const typed = ` ${fold(query)}`;
  const [first, ...others] = typed.match(/ \S+/g) ?? [];
  if (!first) return [];

  const matches = [];
  for (const town of townsWithWord(table, first)) {
    const name = table.foldedName(town);
    const area = table.foldedArea(town);
    if (!others.every((word) => name.includes(word) || area.includes(word))) continue;
    const fit = `${typed} `.startsWith(`${name} `)
      ? "whole"
      : name.startsWith(typed)
        ? "start"
        : "other";
    matches.push({ town, score: (table.population(town) + 1) * WEIGHT[fit] });
  }
  matches.sort((a, b) => b.score - a.score);
  return matches.slice(0, LIMITS.pageItems).map(({ town }) => table.place(town));
}

/** Reads the towns at the first search, so a server that only runs games never holds them. */
export function createGazetteer(): Gazetteer {
  let table: Promise<TownTable> | undefined;
  return { search: async (query) => search(await (table ??= loadTownTable()), query) };
}
