import Activity from "lucide-react-native/icons/activity";
import Compass from "lucide-react-native/icons/compass";
import MapPinned from "lucide-react-native/icons/map-pinned";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space, useLargeText, useTheme } from "../../../theme";
import { Text } from "../../../ui";

const BENEFITS = [
  ["map", MapPinned],
  ["chat", MessageCircle],
  ["compass", Compass],
  ["status", Activity],
] as const;

export function Benefits() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View style={styles.grid}>
      {BENEFITS.map(([name, Icon]) => (
        <View key={name} style={[styles.benefit, { width: stacked ? "100%" : "50%" }]}>
          <View style={styles.tile}>
            <Icon size={18} color={colors.accentText} />
          </View>
          <Text variant="secondary" color="secondaryText" style={styles.label}>
            {t(`entitlements.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: space.sm },
  tile: { padding: 6, borderRadius: radius.field, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
