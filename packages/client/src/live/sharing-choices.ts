import { type GameId, gameIdSchema } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";

const MAX_REMEMBERED_GAMES = 20;

/** Remembers the games in which the user turned sharing off, so that joining again leaves it off. */
export function createSharingChoices({ keptStore }: AccountScope) {
  const offIn = keptStore("live/sharingOffIn", z.array(gameIdSchema), []);
  return {
    wantsSharing: (gameId: GameId) => !offIn.getState().includes(gameId),
    rememberSharing(gameId: GameId, on: boolean) {
      const others = offIn.getState().filter((each) => each !== gameId);
      offIn.setState((on ? others : [gameId, ...others]).slice(0, MAX_REMEMBERED_GAMES), true);
    },
  };
}
