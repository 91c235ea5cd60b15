import type { GameId } from "@rtgo/shared";
import { useEffect } from "react";
import { useAccount } from "../../client-context";
import { useAttending } from "./use-attending";
import { useInbox } from "./use-inbox";

/** To look at a game is to read the notices about it. */
export function useReadNoticesAbout(gameId: GameId) {
  const { notices, report } = useAccount();
  const { unread, unreadCount } = useInbox();
  const newest = unread.find((notice) => notice.gameId === gameId);
  const mayHaveOlder = unreadCount > unread.length;
  const due = useAttending() && (newest?.id ?? mayHaveOlder);
  useEffect(() => {
    if (due) notices.markRead(gameId).catch(report);
  }, [due, gameId, notices, report]);
}
