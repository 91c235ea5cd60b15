import type { PlanOffer } from "@rtgo/client";
import type { PlanId } from "@rtgo/shared";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space, useLargeText, useTheme } from "../../../theme";
import { Pressable, Text } from "../../../ui";

interface PlanPickerProps {
  offers: PlanOffer[];
  chosen: PlanId;
  onChoose(id: PlanId): void;
}

export function PlanPicker({ offers, chosen, onChoose }: PlanPickerProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const stacked = useLargeText();

  const perMonth = ({ pricePerMonth, price: { currency } }: PlanOffer) =>
    new Intl.NumberFormat(i18n.language, { style: "currency", currency }).format(pricePerMonth);

  return (
    <View role="radiogroup" aria-label={t("entitlements.offer.plans")} style={styles.group}>
      {offers.map((offer) => (
        <Pressable
          key={offer.id}
          role="radio"
          aria-checked={offer.id === chosen}
          onPress={() => onChoose(offer.id)}
          style={({ pressed }) => [
            styles.plan,
            pressed && styles.pressed,
            offer.id === chosen && styles.chosen,
          ]}
        >
          {offer.id === chosen ? (
            <CircleCheck color={colors.accentText} />
          ) : (
            <Circle color={colors.outline} />
          )}
          <View style={[styles.texts, !stacked && styles.sideBySide]}>
            <View>
              <Text bold>{t("entitlements.plan", { months: offer.months })}</Text>
              {offer.trialMonths > 0 && (
                <Text variant="secondary" color="secondaryText">
                  {t("entitlements.offer.trial", { count: offer.trialMonths })}
                </Text>
              )}
            </View>
            <View style={!stacked && styles.prices}>
              <Text variant="title">{offer.price.text}</Text>
              <Text variant="secondary" color="secondaryText">
                {t("entitlements.offer.perMonth", { price: perMonth(offer) })}
              </Text>
            </View>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: space.sm },
  plan: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.pressed },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.selected },
  texts: { flex: 1 },
  sideBySide: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  prices: { alignItems: "flex-end" },
}));
