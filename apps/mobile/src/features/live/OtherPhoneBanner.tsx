import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Banner } from "../../ui";
import { isPlaced, type Teammate } from "./team";

/** Shows while the player's pin is alive although this phone is not sharing. */
export function OtherPhoneBanner({ me }: { me: Teammate | undefined }) {
  const { t } = useTranslation();
  const { live, report } = useAccount();
  const chosenOff = useStore(live.store, (game) => game.phase === "live" && !game.wantsSharing);
  const pauseWaiting = useStore(live.sharing, (sharing) => sharing.pauseWaiting);
  const alive = me && isPlaced(me) && (me.presence === "current" || me.presence === "stale");
  if (!chosenOff || pauseWaiting || !alive) return null;
  return (
    <Banner
      tone="warning"
      icon={Smartphone}
      message={t("live.sharing.otherPhone")}
      action={{ label: t("live.sharing.takeOver"), onPress: () => live.takeOver().catch(report) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
