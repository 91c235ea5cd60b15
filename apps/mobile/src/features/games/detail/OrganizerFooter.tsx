import { useNavigation } from "@react-navigation/native";
import type { Game } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { Button, ButtonRow } from "../../../ui";
import { useGate, useLocked } from "../../entitlements";
import { useEndGame } from "../../live";
import { JoinButton } from "../JoinButton";
import { useKeepGame } from "../use-game";

export function OrganizerFooter({ game }: { game: Game }) {
  const { id: gameId, state } = game;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useAccount();
  const keep = useKeepGame();
  const gate = useGate();
  const locked = useLocked();
  const endGame = useEndGame(gameId);
  const start = useMutation({
    mutationFn: () => api.startGame({ params: { id: gameId } }),
    onSuccess(started) {
      keep(started);
      navigation.navigate("LiveMap", { gameId });
    },
  });

  if (state === "live") {
    return (
      <ButtonRow>
        <JoinButton game={game} />
        <Button label={t("games.end")} variant="secondary" onPress={endGame} />
      </ButtonRow>
    );
  }
  return (
    <Button
      label={t("games.start")}
      icon={locked ? Lock : Play}
      accessibilityHint={locked ? t("entitlements.locked") : undefined}
      busy={start.isPending}
      onPress={() => gate({ to: "start", gameId }, start.mutateAsync)}
    />
  );
}
