import type { GameId } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useConfirm, useErrorText, useToast } from "../../ui";

/** Asks, then ends the game. Every phone, this one too, stops when the server tells it. */
export function useEndGame(id: GameId): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const { api, queries } = useAccount();

  return async () => {
    const confirmed = await confirm({
      title: t("live.end.title"),
      message: t("live.end.message"),
      confirmLabel: t("live.end.action"),
      destructive: true,
    });
    if (!confirmed) return;
    try {
      await api.endGame({ params: { id } });
      void queries.invalidateTopic("games");
    } catch (error) {
      toast({ message: errorText(error) });
    }
  };
}
