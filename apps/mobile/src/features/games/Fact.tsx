import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { font, space, useLargeText, useTheme } from "../../theme";
import { Text } from "../../ui";

interface FactProps {
  icon: LucideIcon;
  text: string;
  /** Quieter lines beneath. */
  more?: (string | null | undefined | false)[];
}

export function Fact({ icon: Icon, text, more = [] }: FactProps) {
  const { colors } = useTheme();
  const size = useLargeText() ? 26 : 18;
  return (
    <View style={styles.fact}>
      <View aria-hidden style={[styles.icon, { height: font("chat").lineHeight }]}>
        <Icon size={size} color={colors.mutedText} />
      </View>
      <View style={styles.lines}>
        <Text variant="chat">{text}</Text>
        {more.map((line) =>
          line ? (
            <Text key={line} variant="secondary" color="mutedText">
              {line}
            </Text>
          ) : null,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.sm },
  icon: { justifyContent: "center" },
  lines: { flex: 1 },
});
