import type { Game, GameBattlefield, GameId, Page } from "@rtgo/shared";
import type { QueryClient } from "@tanstack/react-query";

interface Listeners {
  onGames(games: Game[]): void;
  onBattlefield?(gameId: GameId, battlefield: GameBattlefield | null): void;
}

/** Tells of each game and battlefield that the app fetches, at the cost of no call of its own. */
export const watchGames = (queryClient: QueryClient, { onGames, onBattlefield }: Listeners) =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const [name, shape, input] = event.query.queryKey;
    const { data } = event.query.state;
    if (name === "getGame") onGames([data]);
    if (name === "getGameBattlefield") onBattlefield?.(input.params.id, data.battlefield);
    if (name === "listGames") {
      const pages: Page<Game>[] = shape === "paged" ? data.pages : [data];
      onGames(pages.flatMap(({ items }) => items));
    }
  });
