import type { GameDetail, GameId } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../../client-context";

export function useGame(id: GameId) {
  return useQuery(useAccount().queries.one("getGame", { params: { id } }));
}

/** Shows the server's answer to a change at once, on the game's screen and in the lists. */
export function useKeepGame(): (game: GameDetail) => void {
  const { queries, queryClient } = useAccount();
  return (game) => {
    queryClient.setQueryData(queries.one("getGame", { params: { id: game.id } }).queryKey, game);
    void queries.invalidateTopic("games");
  };
}
