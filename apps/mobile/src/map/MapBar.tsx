import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { makeStyles, radius, space, target, useTheme } from "../theme";
import { Badge, Pressable, type PressableProps, Text } from "../ui";

interface MapBarButton extends Pick<
  PressableProps,
  "disabled" | "repeatable" | "role" | "aria-checked" | "aria-label"
> {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  fill?: "accent" | "success" | "danger";
  badge?: number;
}

/** Any more, and a word no longer fits a fifth of a small phone. */
const LABEL_GROWTH = 1.15;

/** The row of glove-sized buttons under a map. */
export function MapBar({ buttons }: { buttons: MapBarButton[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {buttons.map(({ icon: Icon, label, fill, badge = 0, ...rest }, index) => {
        const ink = fill ? colors.onFill : colors.text;
        return (
          <Pressable
            // By place, so that a button keeps the focus when its label changes.
            key={index}
            role="button"
            {...rest}
            style={({ pressed }) => [
              styles.button,
              fill && { backgroundColor: colors[fill] },
              (pressed || rest.disabled) && styles.dimmed,
            ]}
          >
            <Icon size={22} color={ink} />
            <Text
              variant="caption"
              bold
              center
              numberOfLines={2}
              maxFontSizeMultiplier={LABEL_GROWTH}
              style={{ color: ink }}
            >
              {label}
            </Text>
            <Badge count={badge} style={styles.badge} />
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: "row", gap: space.xs, padding: space.sm },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: target.glove,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.pressed,
  },
  dimmed: { opacity: 0.5 },
  badge: { position: "absolute", top: 2, left: "55%" },
}));
