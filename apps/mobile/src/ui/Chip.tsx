import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { radius, space, toneColors, useTheme, type Tone } from "../theme";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Filled with the tone's strong colour, for what must catch the eye: "Live", low battery. */
  solid?: boolean;
}

export function Chip({ label, tone = "neutral", icon: Icon, solid }: ChipProps) {
  const { colors } = useTheme();
  const { ground, ink } =
    solid && tone !== "neutral"
      ? { ground: colors[tone], ink: tone === "warning" ? colors.onWarning : colors.onFill }
      : toneColors(colors, tone);
  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="caption" bold style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

/** Chips side by side, wrapping onto more lines. */
export function ChipRow({ children }: { children: React.ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
});
