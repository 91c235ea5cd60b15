import { useNavigation } from "@react-navigation/native";
import { lapseAround, mayBuy, type GameTimes } from "@rtgo/client";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { formatDayTime } from "../../format";
import { Banner } from "../../ui";
import { useEntitlement } from "./use-entitlement";
import { useOpenStore } from "./use-links";
import { useStatusText } from "./use-status-text";

interface AccessEndsWarningProps {
  game: GameTimes;
  style?: StyleProp<ViewStyle>;
}

/** For a game that the user will play. It draws nothing if their access outlasts it, or renews. */
export function AccessEndsWarning({ game, style }: AccessEndsWarningProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const entitlement = useEntitlement();
  const { storeLabel } = useStatusText(entitlement);
  const lapse = entitlement && lapseAround(entitlement, game);
  if (!lapse || !entitlement.expiresAt) return null;
  return (
    <Banner
      tone="warning"
      style={style}
      title={t(`entitlements.lapse.${lapse}`)}
      message={t("entitlements.lapse.when", { when: formatDayTime(entitlement.expiresAt) })}
      action={
        mayBuy(entitlement)
          ? { label: t("entitlements.seePlans"), onPress: () => navigation.navigate("Paywall") }
          : { label: storeLabel, onPress: openStore }
      }
    />
  );
}
