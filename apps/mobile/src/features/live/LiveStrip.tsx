import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import { use, useCallback, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Strip } from "../../ui";
import { useStopSharing } from "./use-stop-sharing";

// A strip sits outside every navigator, where the usual route hooks don't work.
function useIsOnLiveMap(): boolean {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    useCallback((onChange) => container?.addListener("state", onChange) ?? (() => {}), [container]),
    () => Boolean(container?.isReady()) && container?.getCurrentRoute()?.name === "LiveMap",
  );
}

/** On every screen: that the phone is sharing its position, or that the game has stopped it. */
export function LiveStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopSharing = useStopSharing();
  const { live, report } = useAccount();
  const state = useStore(live.store);
  const sharing = useStore(live.sharing, ({ on }) => on);
  const onLiveMap = useIsOnLiveMap();

  if (state.phase === "over" && !onLiveMap) {
    return (
      <Strip
        fill="accent"
        icon={CircleStop}
        message={t("live.over.strip", { why: t(`live.over.${state.why}`) })}
        action={{ label: t("common.dismiss"), onPress: () => live.leave().catch(report) }}
      />
    );
  }
  if (state.phase === "waiting" && !onLiveMap) {
    return (
      <Strip
        fill="accent"
        icon={Clock}
        message={t("live.waiting.strip")}
        onPress={() => navigation.navigate("LiveMap", { gameId: state.gameId }, { pop: true })}
        action={{ label: t("live.sharing.stop"), onPress: () => live.leave().catch(report) }}
      />
    );
  }
  if (state.phase !== "live" || !sharing) return null;

  const look = { fill: "success", icon: Radio, message: t("live.sharing.strip") } as const;
  if (onLiveMap) return <Strip {...look} />;
  return (
    <Strip
      {...look}
      onPress={() => navigation.navigate("LiveMap", { gameId: state.gameId }, { pop: true })}
      action={{ label: t("live.sharing.stop"), onPress: () => stopSharing().catch(report) }}
    />
  );
}
