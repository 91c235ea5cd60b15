import { isNearStart } from "@rtgo/client";
import { type Game, phaseOf } from "@rtgo/shared";
import { useStore } from "zustand";
import { useAccount, useOffline } from "../../client-context";

/** Whether a game has a live map to open. With no signal, it may have started unheard. */
export function useMayJoin(game: Game, now: number): boolean {
  const offline = useOffline();
  const isWaiting = useStore(
    useAccount().live.store,
    ({ phase, gameId }) => phase === "waiting" && gameId === game.id,
  );
  return phaseOf(game, now) === "live" || ((offline || isWaiting) && isNearStart(game, now));
}
