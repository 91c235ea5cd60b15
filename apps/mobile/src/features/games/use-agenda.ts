import { type Account, toAgendaEntry } from "@rtgo/client";
import type { Game } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { useWholeList } from "../../ui";
import { useInbox } from "../notices/use-inbox";

export const gameList = ({ queries }: Account, view: "open" | "past") =>
  queries.paged("listGames", { query: { view } });

/** Lays over a fetched game what this phone has been told, and has answered, since. */
export function useToEntry() {
  const { invitations } = useAccount();
  const waiting = useStore(invitations.waiting);
  const acknowledged = useStore(invitations.acknowledged);
  const { notices } = useInbox();
  return useCallback(
    <G extends Game>(game: G) => toAgendaEntry(game, { notices, acknowledged, waiting }),
    [notices, acknowledged, waiting],
  );
}

/** Every upcoming or live game that the user organizes or was invited to, soonest first. */
export function useAgenda() {
  const query = useInfiniteQuery(gameList(useAccount(), "open"));
  const games = useWholeList(query);
  const toEntry = useToEntry();
  return { query, agenda: useMemo(() => games.map(toEntry), [games, toEntry]) };
}
