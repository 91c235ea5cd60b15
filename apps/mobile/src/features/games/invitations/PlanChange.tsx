import { type Game, type Plan, planOfGame } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space } from "../../../theme";
import { Text } from "../../../ui";
import { describeChanges } from "../../notices/plan-changes";

export function PlanChange({ game, accepted }: { game: Game; accepted: Plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text bold color="warningText">
        {t("invitations.stillComing")}
      </Text>
      {describeChanges(accepted, planOfGame(game), t).map((change) => (
        // A screen reader says neither the strike nor the arrow.
        <View
          key={change.part}
          accessible
          role="img"
          aria-label={t("invitations.change.spoken", change)}
        >
          <Text variant="caption" color="secondaryText">
            {change.part}
          </Text>
          <View style={styles.values}>
            <Text variant="secondary" color="secondaryText" style={styles.before}>
              {change.before}
            </Text>
            <Text variant="secondary" bold style={styles.after}>
              → {change.after}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.warningGround,
  },
  values: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  before: { flexShrink: 1, textDecorationLine: "line-through" },
  after: { flexShrink: 1 },
}));
