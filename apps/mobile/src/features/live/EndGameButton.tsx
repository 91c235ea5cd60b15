import type { GameId } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui";
import { useEndGame } from "./use-end-game";

export function EndGameButton({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const endGame = useEndGame(gameId);
  return (
    <Button variant="plainDanger" size="small" label={t("live.end.action")} onPress={endGame} />
  );
}
