import type { ThreadId } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";

export function useUnread(gameId: GameId): Partial<Record<ThreadId, number>> {
  const { chat } = useAccount();
  useStore(chat.history(gameId).store, ({ threads }) => threads);
  useStore(chat.readMarks);
  return chat.unread(gameId);
}

/** Unread messages in all of a game's threads. */
export const useUnreadCount = (gameId: GameId): number =>
  Object.values(useUnread(gameId)).reduce((total: number, count = 0) => total + count, 0);
