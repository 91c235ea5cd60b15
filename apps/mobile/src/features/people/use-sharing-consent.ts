import { isNearStart } from "@rtgo/client";
import type { Game, GameId } from "@rtgo/shared";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useConfirm } from "../../ui";

/** Both give whether sharing may start, and ask the user if the game holds someone they blocked. */
export function useSharingConsent(gameId: GameId) {
  const { t } = useTranslation();
  const { queries, keptGames, clock } = useAccount();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const gameQuery = queries.one("getGame", { params: { id: gameId } });

  async function ask(game: Game | undefined) {
    const mayBeLive = game && (game.state === "live" || isNearStart(game, clock.now()));
    if (!mayBeLive || game.blockedPlayers.length === 0) return true;
    const names = game.blockedPlayers.map(({ displayName }) => displayName).join(", ");
    return confirm({
      title: t("friends.sharingConsent.title"),
      message: t("friends.sharingConsent.message", { names }),
      confirmLabel: t("friends.sharingConsent.share"),
      cancelLabel: t("friends.sharingConsent.dontShare"),
    });
  }

  return {
    beforeJoining: async () => ask(await keptGames.fetchOrFind(gameId)),
    /** Goes by the kept copy of the game, so that it needs no signal. */
    beforeResuming: () => ask(queryClient.getQueryData(gameQuery.queryKey)),
  };
}
