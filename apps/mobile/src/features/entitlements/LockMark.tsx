import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme, type Colors } from "../../theme";
import { useLocked } from "./use-entitlement";

/** A padlock beside a gated feature. With access it draws nothing. */
export function LockMark({ color = "mutedText" }: { color?: keyof Colors }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!useLocked()) return null;
  return (
    <View role="img" aria-label={t("entitlements.locked")}>
      <Lock size={16} color={colors[color]} />
    </View>
  );
}
