import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../../client-context";

export function useInbox() {
  const query = useInfiniteQuery(useAccount().queries.paged("listNotices"));
  const notices = query.data?.pages.flatMap((page) => page.items) ?? [];
  return { query, notices, unread: notices.filter(({ status }) => status !== "read") };
}
