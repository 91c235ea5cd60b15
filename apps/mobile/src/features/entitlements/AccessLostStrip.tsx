import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { vibrate } from "../../native";
import { Strip } from "../../ui";
import { useEntitlement } from "./use-entitlement";
import { useGate } from "./use-gate";

const REASONS = ["refunded", "on_hold", "paused"] as const;

/** Takes the sharing bar's place on every screen, for as long as the joined game is locked. */
export function AccessLostStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enter = useGate();
  const status = useEntitlement()?.status;
  const gameId = useStore(useAccount().live.store, (game) =>
    game.phase === "locked" ? game.gameId : null,
  );
  // The phone is likely in a pocket.
  useEffect(() => void (gameId && vibrate("warning")), [gameId]);
  if (!gameId) return null;

  const reason = REASONS.find((each) => each === status) ?? "expired";
  const openMap = () => navigation.navigate("LiveMap", { gameId }, { pop: true });
  return (
    <Strip
      fill="warning"
      icon={Lock}
      onPress={openMap}
      message={t("entitlements.lost.strip", { why: t(`entitlements.lost.why.${reason}`) })}
      action={{
        label: t("entitlements.lost.resume"),
        onPress: () => void enter({ to: "join", gameId }, openMap),
      }}
    />
  );
}
