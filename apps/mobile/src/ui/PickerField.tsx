import ChevronDown from "lucide-react-native/icons/chevron-down";
import { Keyboard } from "react-native";
import { useTheme } from "../theme";
import { FieldFrame, useFieldStyles, type FieldTexts } from "./FieldFrame";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface PickerFieldProps extends FieldTexts {
  value?: string;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a field, and opens something to pick from. */
export function PickerField({ value, placeholder, onPress, ...texts }: PickerFieldProps) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const shown = value ?? placeholder ?? "";
  return (
    <FieldFrame {...texts}>
      <Pressable
        role="button"
        aria-label={`${texts.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          styles.box,
          pressed && styles.pressed,
          Boolean(texts.error) && styles.invalid,
        ]}
      >
        <Text color={value ? "text" : "mutedText"} style={styles.value}>
          {shown}
        </Text>
        <ChevronDown size={20} color={colors.mutedText} style={styles.trailing} />
      </Pressable>
    </FieldFrame>
  );
}
