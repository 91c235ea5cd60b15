import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
  StackActions,
} from "@react-navigation/native";
import type { GameId, Notice } from "@rtgo/shared";
import { use, useCallback } from "react";

export function showsGame(root: NavigationContainerRef<ParamListBase> | undefined, gameId: GameId) {
  const { name, params = {} } = root?.getCurrentRoute() ?? {};
  return name === "GameDetail" && "gameId" in params && params.gameId === gameId;
}

/** Opens what a notice is about, or the list when it is given none. It works outside a screen. */
export function useOpenNotice(): (notice?: Notice) => void {
  const root = use(NavigationContainerRefContext);
  return useCallback(
    (notice) => {
      if (!notice) return root?.navigate("Notices");
      const { gameId } = notice;
      if (gameId) {
        // To navigate would put this game in the place of another that is on screen.
        if (!showsGame(root, gameId)) root?.dispatch(StackActions.push("GameDetail", { gameId }));
        return;
      }
      const screen = notice.kind === "trial_ending" ? "Account" : "Friends";
      root?.navigate("Home", { screen }, { pop: true });
    },
    [root],
  );
}
