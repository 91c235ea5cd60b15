import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { space, useTheme } from "../../theme";
import { Text } from "../../ui";

interface FactProps {
  icon: LucideIcon;
  text: string;
  /** Quieter lines beneath. */
  more?: (string | null | undefined | false)[];
}

export function Fact({ icon: Icon, text, more = [] }: FactProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.fact}>
      <View aria-hidden style={styles.icon}>
        <Icon size={18} color={colors.mutedText} />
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
  icon: { paddingTop: 2 },
  lines: { flex: 1 },
});
