import type { GameId, LinkChange } from "@rtgo/shared";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useAccount, useClient } from "../../../client-context";

/** The organizer's link to a game. It is kept on the phone, so its QR code shows with no signal. */
export function useGameLink(gameId: GameId) {
  const { baseUrl } = useClient();
  const { api, queries, queryClient } = useAccount();
  const params = { id: gameId };
  const options = queries.one("getGameLink", { params });
  const query = useQuery(options);

  const change = useMutation({
    async mutationFn(body: LinkChange | "off") {
      if (body !== "off") return api.putGameLink({ params, body });
      await api.deleteGameLink({ params });
      return null;
    },
    async onSuccess(link) {
      await queryClient.cancelQueries(options);
      queryClient.setQueryData(options.queryKey, { link });
    },
  });

  const link = query.data?.link;
  return { query, change, link: link && { ...link, url: new URL(link.url, baseUrl).href } };
}
