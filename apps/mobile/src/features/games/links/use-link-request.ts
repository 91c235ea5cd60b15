import type { GameId } from "@rtgo/shared";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useAccount } from "../../../client-context";
import { itemsOf } from "../../../ui";

/** The user's request for a game that they can't see yet. The list's copy serves with no signal. */
export function useLinkRequest(gameId: GameId, isUnapproved: boolean) {
  const { queries } = useAccount();
  const query = useQuery({
    ...queries.one("getLinkRequest", { params: { id: gameId } }),
    enabled: isUnapproved,
  });
  const list = useInfiniteQuery({ ...queries.paged("listLinkRequests"), enabled: false });
  const listed = itemsOf(list.data).find(({ invitation }) => invitation.gameId === gameId);
  return {
    request: (isUnapproved ? query.data : undefined) ?? listed,
    query,
  };
}
