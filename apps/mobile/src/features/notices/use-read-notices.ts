import type { GameId } from "@rtgo/shared";
import { useEffect } from "react";
import { useAccount } from "../../client-context";
import { useAttending } from "./use-attending";
import { useInbox } from "./use-inbox";

/** To look at a game is to read the notices about it. */
export function useReadNoticesAbout(gameId: GameId) {
  const { notices, report } = useAccount();
  const newest = useInbox().unread.find((notice) => notice.gameId === gameId);
  const dueId = useAttending() ? newest?.id : undefined;
  useEffect(() => {
    if (dueId) notices.markRead(gameId).catch(report);
  }, [dueId, gameId, notices, report]);
}
