import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../../client-context";
import { Badge } from "../../ui";
import { standingOf } from "./standing";

/** Requests come first in the list, so the tab's own query serves. */
export function RequestsBadge() {
  const { queries, userId } = useAccount();
  const { data } = useInfiniteQuery(queries.paged("listFriends"));
  const friendships = data?.pages.flatMap((page) => page.items) ?? [];
  return (
    <Badge count={friendships.filter((each) => standingOf(each, userId) === "incoming").length} />
  );
}
