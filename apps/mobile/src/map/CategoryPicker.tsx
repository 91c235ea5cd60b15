import { CATEGORIES, type Category } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, space, target, useLargeText } from "../theme";
import { Pressable, Text } from "../ui";
import { CATEGORY_STYLE } from "./category-style";
import { PinSymbolView } from "./PinSymbolView";

/** The six categories, each with the symbol that it has on the map. */
export function CategoryPicker({
  value,
  onChange,
}: {
  value: Category;
  onChange(category: Category): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={t("map.category")} style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Pressable
          key={category}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={({ pressed }) => [
            styles.choice,
            largeText && styles.wide,
            pressed && styles.pressed,
            category === value && styles.chosen,
          ]}
        >
          <PinSymbolView
            symbol={{ kind: "place", category }}
            color={CATEGORY_STYLE[category].color}
          />
          <Text variant="secondary" bold={category === value}>
            {t(`map.categories.${category}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    minHeight: target.glove,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  wide: { flexBasis: "45%" },
  pressed: { backgroundColor: colors.pressed },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.selected },
}));
