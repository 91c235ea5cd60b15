import type { GameId } from "@rtgo/shared";
import { useEffect } from "react";
import { useAccount } from "../../client-context";
import { useAttending } from "../invitations/use-attending";
import { useInbox } from "./use-inbox";

/** To look at a game is to read the notices about it. */
export function useReadNoticesAbout(gameId: GameId) {
  const { notices, report } = useAccount();
  const hasUnread = useInbox().unread.some((notice) => notice.gameId === gameId);
  const due = useAttending() && hasUnread;
  useEffect(() => {
    if (due) notices.markRead(gameId).catch(report);
  }, [due, gameId, notices, report]);
}
