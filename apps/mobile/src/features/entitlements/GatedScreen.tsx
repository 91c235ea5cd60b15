import { useIsFocused, useNavigation } from "@react-navigation/native";
import { isRefusal, mayBuy } from "@rtgo/client";
import { type GameId, gameIdSchema } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import CircleOff from "lucide-react-native/icons/circle-off";
import Lock from "lucide-react-native/icons/lock";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Button, EmptyState, LoadingState, Screen, useErrorText } from "../../ui";
import type { Intent } from "./intent";
import { useAnswerFirst } from "./use-answer-first";
import { useEntitlement, useLocked } from "./use-entitlement";
import { useGate } from "./use-gate";
import { useStatusText } from "./use-status-text";

type GameIntent = Intent & { gameId: GameId };

/** Stands in for a gated screen without access: opened by a link, or when access ends on it. */
export function GatedScreen({ intent, children }: { intent: GameIntent; children: ReactNode }) {
  const { gate } = useAccount();
  const locked = useLocked();
  useAnswerFirst(intent.gameId);
  const [hadAccess, setHadAccess] = useState(false);
  const active = useEntitlement()?.active;
  if (active && !hadAccess) setHadAccess(true);
  useEffect(() => void gate.check(), [gate]);
  if (!gameIdSchema.safeParse(intent.gameId).success) return <BrokenLink />;
  return locked ? <LockedScreen intent={intent} lostHere={hadAccess} /> : children;
}

function BrokenLink() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <Screen>
      <EmptyState
        icon={CircleOff}
        title={t("entitlements.lost.cannotOpen")}
        message={errorText({ code: "not_found" })}
      />
    </Screen>
  );
}

/** Why the game could not be entered even with access, if the server knows of a reason. */
function useOtherObstacle({ to, gameId }: GameIntent) {
  const { api, live } = useAccount();
  const phase = useStore(live.store, (game) => game.phase);
  const params = { id: gameId };
  return useQuery({
    queryKey: ["obstacle", to, gameId, phase],
    gcTime: 0,
    queryFn: () =>
      (to === "chat" ? api.listMessages({ params }) : api.getLiveSnapshot({ params })).then(
        () => null,
        (error) =>
          isRefusal(error, "not_found", "forbidden", "game_over", "game_not_live") ? error : null,
      ),
  }).data;
}

function LockedScreen({ intent, lostHere }: { intent: GameIntent; lostHere: boolean }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { live, report } = useAccount();
  const enter = useGate();
  const obstacle = useOtherObstacle(intent);
  const entitlement = useEntitlement();
  const { detail } = useStatusText(entitlement);
  const canBuy = mayBuy(entitlement);
  const heading = t(`entitlements.${canBuy ? "heading" : "waitingHeading"}.${intent.to}`);
  const wasPlaying = useStore(live.store, ({ gameId }) => gameId === intent.gameId);
  const focused = useIsFocused();

  // Someone who came by a link goes straight on to the Paywall, once.
  const offered = useRef(lostHere || wasPlaying);
  useEffect(() => {
    if (offered.current || obstacle !== null || !focused) return;
    offered.current = true;
    void enter(intent);
  }, [enter, focused, intent, obstacle]);

  function giveUp() {
    navigation.navigate("Home", undefined, { pop: true });
    live.leave().catch(report);
  }

  if (obstacle === undefined && !lostHere && !wasPlaying) return <LoadingState />;
  return (
    <Screen
      footer={
        wasPlaying && (
          <Button variant="plain" label={t("entitlements.lost.giveUp")} onPress={giveUp} />
        )
      }
    >
      {obstacle ? (
        <EmptyState
          icon={CircleOff}
          title={t("entitlements.lost.cannotOpen")}
          message={errorText(obstacle)}
        />
      ) : (
        <EmptyState
          icon={Lock}
          title={wasPlaying ? t("entitlements.lost.title") : heading}
          message={wasPlaying ? `${detail} ${t("entitlements.lost.sharingStopped")}` : detail}
          action={{
            label: t(canBuy ? "entitlements.seePlans" : "entitlements.lost.regain"),
            onPress: () => void enter(intent),
          }}
        />
      )}
    </Screen>
  );
}
