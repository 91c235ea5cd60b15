import { useIsFocused, useNavigation } from "@react-navigation/native";
import { AccessUnconfirmed, isRefusal, NoConnection } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { useMutation, useQuery } from "@tanstack/react-query";
import CircleStop from "lucide-react-native/icons/circle-stop";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { type ScreenProps, useHeader } from "../../navigation";
import { EmptyState, ErrorState, LoadingState, Screen, useErrorText } from "../../ui";
import { GatedScreen } from "../entitlements";
import { useSharingConsent } from "../people";
import { EndGameButton } from "./EndGameButton";
import { LiveMap } from "./LiveMap";

export function LiveMapScreen({ route }: ScreenProps<"LiveMap">) {
  const { gameId } = route.params;
  const { t } = useTranslation();
  const { queries, live, userId } = useAccount();
  const game = useQuery(queries.one("getGame", { params: { id: gameId } }));
  const mayEnd = useStore(
    live.store,
    (now) => now.gameId === gameId && now.phase === "live" && now.organizerId === userId,
  );
  // Up here, far from the buttons that a gloved thumb presses all through a game.
  const endGame = useMemo(() => mayEnd && <EndGameButton gameId={gameId} />, [mayEnd, gameId]);
  useHeader(game.data?.title ?? t("live.title"), endGame);
  return (
    <GatedScreen intent={{ to: "join", gameId }}>
      <Screen scroll={false}>
        <Joining key={gameId} gameId={gameId} />
      </Screen>
    </GatedScreen>
  );
}

/** Joins the game, and shows its map for as long as the player is in it. */
function Joining({ gameId }: { gameId: GameId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const { live, connection, report } = useAccount();
  const state = useStore(live.store, (now) => (now.gameId === gameId ? now : undefined));
  const consent = useSharingConsent(gameId);
  const {
    mutate: join,
    error,
    isSuccess,
  } = useMutation({ mutationFn: (id: GameId) => live.join(id, consent.beforeJoining) });
  useEffect(() => join(gameId), [join, gameId]);
  const lacksSignal = error instanceof NoConnection;
  useEffect(
    () => (lacksSignal ? connection.onConnected(() => join(gameId)) : undefined),
    [lacksSignal, connection, join, gameId],
  );

  // Once the ending has been seen here, no strip needs to tell it again.
  const [ending, setEnding] = useState<"ended" | "removed">();
  const seenEnding = useIsFocused() && state?.phase === "over" ? state.why : undefined;
  if (seenEnding && seenEnding !== ending) setEnding(seenEnding);
  useEffect(() => {
    if (seenEnding) live.leave().catch(report);
  }, [seenEnding, live, report]);

  const toGames = {
    label: t("live.over.back"),
    onPress: () => navigation.navigate("Home", { screen: "Games" }, { pop: true }),
  };
  if (state?.phase === "live" || state?.phase === "waiting") {
    const waiting = state.phase === "waiting";
    return <LiveMap gameId={gameId} organizerId={state.organizerId} waiting={waiting} />;
  }
  if (ending) {
    const message = t("live.over.sharingStopped");
    return (
      <EmptyState
        icon={CircleStop}
        title={t(`live.over.${ending}`)}
        message={message}
        action={toGames}
      />
    );
  }
  if (
    isRefusal(error, "game_over", "game_not_live", "not_found", "forbidden", "invitation_removed")
  ) {
    return <EmptyState icon={CircleStop} title={errorText(error)} action={toGames} />;
  }
  if (error instanceof AccessUnconfirmed) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t("live.unconfirmed.title")}
        message={t("live.unconfirmed.message")}
        action={{ label: t("common.retry"), onPress: () => join(gameId) }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => join(gameId)} />;
  if (!isSuccess || state) return <LoadingState />;
  const rejoin = { label: t("live.join"), onPress: () => join(gameId) };
  return <EmptyState icon={CircleStop} title={t("live.notJoined")} action={rejoin} />;
}
