import type { LucideIcon } from "lucide-react-native";
import { useState, type ComponentType, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { textScale, useTheme } from "../theme";
import { useDoubleTaps } from "./DoubleTapProvider";
import { FieldFrame, useFieldStyles, type FieldTexts } from "./FieldFrame";

export interface FieldProps extends FieldTexts, TextInputProps {
  /** For a search box: the label is only read aloud. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  /** A button inside the box, such as "Show password". */
  trailing?: ReactNode;
  /** The form is being sent, so Enter does nothing. */
  busy?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps & { Input?: ComponentType<TextInputProps> }) {
  const { label, hint, error, hideLabel, icon: Icon, trailing, ...more } = props;
  const { busy, Input = TextInput, ...rest } = more;
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const doubleTaps = useDoubleTaps();
  const [focused, setFocused] = useState(false);
  const submit: FieldProps["onSubmitEditing"] = (event) => {
    if (doubleTaps.acceptsEnter(Date.now()) && !busy) rest.onSubmitEditing?.(event);
  };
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
          onChangeText={(text) => {
            doubleTaps.noteTyping();
            rest.onChangeText?.(text);
          }}
          onSubmitEditing={rest.onSubmitEditing && submit}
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
