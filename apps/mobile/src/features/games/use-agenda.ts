import { type Account, type AgendaEntry, showInvitation } from "@rtgo/client";
import type { Game } from "@rtgo/shared";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { useWholeList } from "../../ui";

export const gameList = ({ queries }: Account, view: "open" | "past") =>
  queries.paged("listGames", { query: { view } });

/** Pairs a fetched game with its invitation as this phone has answered it. */
export function useToEntry() {
  const { invitations } = useAccount();
  const waiting = useStore(invitations.waiting);
  const acknowledged = useStore(invitations.acknowledged);
  return useCallback(
    <G extends Game>(game: G): AgendaEntry<G> => ({
      game,
      invitation: game.invitation && showInvitation(game.invitation, acknowledged, waiting),
    }),
    [acknowledged, waiting],
  );
}

/** Every upcoming or live game that the user organizes or was invited to, soonest first. */
export function useAgenda() {
  const query = useInfiniteQuery(gameList(useAccount(), "open"));
  const games = useWholeList(query);
  const toEntry = useToEntry();
  return { query, agenda: useMemo(() => games.map(toEntry), [games, toEntry]) };
}
