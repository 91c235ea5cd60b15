import type { Feature } from "../../navigation";
import { GameDetailScreen } from "./detail/GameDetailScreen";
import { GameEditorScreen } from "./editor/GameEditorScreen";
import { GamesBadge } from "./GamesBadge";
import { GamesTab } from "./GamesTab";

export const gamesFeature: Feature = {
  tabs: { Games: { component: GamesTab, Badge: GamesBadge } },
  screens: {
    GameDetail: { component: GameDetailScreen, path: "game/:gameId" },
    GameEditor: { component: GameEditorScreen, path: "plan/:gameId?" },
  },
};
