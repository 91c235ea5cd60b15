import type { Feature } from "../../navigation";
import { ChatScreen } from "./ChatScreen";

export const chatFeature: Feature = {
  screens: { Chat: { component: ChatScreen, path: "game/:gameId/chat" } },
};
