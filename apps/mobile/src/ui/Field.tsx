import type { LucideIcon } from "lucide-react-native";
import { useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { textScale, useTheme } from "../theme";
import { FieldFrame, useFieldStyles, type FieldTexts } from "./FieldFrame";

export interface FieldProps extends FieldTexts, TextInputProps {
  /** For a search box: the label is only read aloud. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  /** A button inside the box, such as "Show password". */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps & { Input?: ComponentType<TextInputProps> }) {
  const { label, hint, error, hideLabel, icon: Icon, trailing, Input = TextInput, ...rest } = props;
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          focused && Boolean(error) && styles.focusedInvalid,
        ]}
      >
        {Icon && <Icon size={20} color={colors.mutedText} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          maxFontSizeMultiplier={textScale.content}
          {...rest}
          style={[styles.input, rest.multiline && styles.multiline, rest.style]}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
