import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../../client-context";
import { itemsOf } from "../../ui";

export function useInbox() {
  const query = useInfiniteQuery(useAccount().queries.paged("listNotices"));
  const notices = itemsOf(query.data);
  return { query, notices, unread: notices.filter(({ status }) => status !== "read") };
}
