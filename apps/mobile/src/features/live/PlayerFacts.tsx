import { distanceM, type LatLng, type LivePosition } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDistance, formatRelative, formatSpeed } from "../../format";
import { makeStyles, radius, space, useLargeText } from "../../theme";
import { Text } from "../../ui";

interface PlayerFactsProps {
  position: LivePosition;
  from: LatLng | undefined;
  now: number;
}

export function PlayerFacts({ position, from, now }: PlayerFactsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  const { speedMps, headingDeg, batteryPct, charging, accuracyM } = position;
  const facts = [
    ["speed", speedMps !== null && formatSpeed(speedMps)],
    [
      "heading",
      headingDeg !== null && t("live.player.degrees", { degrees: Math.round(headingDeg) % 360 }),
    ],
    [
      "battery",
      batteryPct !== null &&
        t(charging ? "live.player.charging" : "live.player.percent", { percent: batteryPct }),
    ],
    ["updated", formatRelative(Math.min(position.recordedAt, now - 1), now)],
    ["accuracy", t("live.player.within", { distance: formatDistance(accuracyM) })],
    ["distance", from && formatDistance(distanceM(from, position))],
  ] as const;

  return (
    <View style={styles.grid}>
      {facts.map(([name, value]) => (
        <View
          key={name}
          accessible
          testID={`fact-${name}`}
          style={[styles.fact, largeText && styles.wide]}
        >
          <Text variant="secondary" color="mutedText">
            {t(`live.player.${name}`)}
          </Text>
          <Text variant="title">{value || t("live.player.unknown")}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
  fact: { width: "50%", paddingHorizontal: space.sm, paddingVertical: space.xs },
  wide: { width: "100%" },
}));
