import type { Game, Plan } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space } from "../../theme";
import { Text } from "../../ui";
import { describeChanges } from "./plan-changes";

export function PlanChange({ game, accepted }: { game: Game; accepted: Plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = { ...game, battlefieldName: game.battlefield?.name ?? null };
  return (
    <View style={styles.box}>
      <Text bold color="warningText">
        {t("invitations.stillComing")}
      </Text>
      {describeChanges(accepted, current, t).map((change) => (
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
          <Text variant="secondary">
            <Text variant="secondary" color="secondaryText" style={styles.before}>
              {change.before}
            </Text>
            {" → "}
            <Text variant="secondary" bold>
              {change.after}
            </Text>
          </Text>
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
  before: { textDecorationLine: "line-through" },
}));
