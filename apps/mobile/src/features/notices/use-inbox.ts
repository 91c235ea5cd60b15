import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../../client-context";
import { itemsOf } from "../../ui";

/** `unread` are those on the pages fetched so far, and `unreadCount` counts them all. */
export function useInbox() {
  const query = useInfiniteQuery(useAccount().queries.paged("listNotices"));
  const { data } = query;
  const notices = useMemo(() => itemsOf(data), [data]);
  const unread = notices.filter(({ status }) => status !== "read");
  const unreadCount = Math.max(unread.length, data?.pages[0]?.unreadCount ?? 0);
  return { query, notices, unread, unreadCount };
}
