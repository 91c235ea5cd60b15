import { useNavigation } from "@react-navigation/native";
import { type Game, HOUR } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../client-context";
import { formatDayTime, formatRelative } from "../../../format";
import { Button, useConfirm } from "../../../ui";
import { useGate, useLocked } from "../../entitlements";
import { useKeepGame } from "../use-game";

const EARLY_MS = HOUR;

/** It always asks, since a live game can only be ended. The Paywall, if any, comes first. */
export function StartButton({ game, variant }: { game: Game; variant: "primary" | "secondary" }) {
  const { id: gameId, startAt } = game;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, clock } = useAccount();
  const keep = useKeepGame();
  const gate = useGate();
  const locked = useLocked();
  const confirm = useConfirm();
  const start = useMutation({
    mutationFn: () => api.startGame({ params: { id: gameId } }),
    onSuccess(started) {
      keep(started);
      navigation.navigate("LiveMap", { gameId });
    },
  });

  async function askAndStart() {
    const now = clock.now();
    const isEarly = Date.parse(startAt) - now > EARLY_MS;
    const confirmed = await confirm({
      title: t("games.startQuestion.title"),
      message: t(`games.startQuestion.${isEarly ? "early" : "due"}`, {
        when: formatDayTime(startAt, now),
        soon: formatRelative(startAt, now),
      }),
      confirmLabel: t("games.start"),
    });
    if (confirmed) await start.mutateAsync();
  }

  return (
    <Button
      label={t("games.start")}
      variant={variant}
      icon={locked ? Lock : Play}
      accessibilityHint={locked ? t("entitlements.locked") : undefined}
      busy={start.isPending}
      onPress={() => gate({ to: "start", gameId }, askAndStart)}
    />
  );
}
