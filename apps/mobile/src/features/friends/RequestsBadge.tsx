import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../../client-context";
import { Badge, itemsOf } from "../../ui";
import { relationOf } from "../people/relation";

/** Requests come first in the list, so the tab's own query serves. */
export function RequestsBadge() {
  const { queries, userId } = useAccount();
  const { data } = useInfiniteQuery(queries.paged("listFriends"));
  const incoming = itemsOf(data).filter((each) => relationOf(each, userId) === "incoming");
  return <Badge count={incoming.length} />;
}
