import { useTranslation } from "react-i18next";
import { Text, View, type StyleProp, type ViewStyle } from "react-native";
import { makeStyles, radius, space } from "../theme";

const MAX_SHOWN = 99;

/** A count of things that wait. */
export function Badge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View role="img" aria-label={t("common.waitingCount", { count })} style={[styles.badge, style]}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 12, fontWeight: "700", color: colors.onFill },
}));
