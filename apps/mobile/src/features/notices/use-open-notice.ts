import { NavigationContainerRefContext } from "@react-navigation/native";
import type { Notice } from "@rtgo/shared";
import { use, useCallback } from "react";

/** Opens what a notice is about, or the list when it is given none. It works outside a screen. */
export function useOpenNotice(): (notice?: Notice) => void {
  const root = use(NavigationContainerRefContext);
  return useCallback(
    (notice) => {
      if (!notice) return root?.navigate("Notices");
      if (notice.gameId) return root?.navigate("GameDetail", { gameId: notice.gameId });
      const screen = notice.kind === "trial_ending" ? "Account" : "Friends";
      root?.navigate("Home", { screen }, { pop: true });
    },
    [root],
  );
}
