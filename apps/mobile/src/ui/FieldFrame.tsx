import type { ReactNode } from "react";
import { View } from "react-native";
import { font, makeStyles, radius, space, target } from "../theme";
import { Text } from "./Text";

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above any input, and its error or hint beneath. */
export function FieldFrame(props: FieldTexts & { hideLabel?: boolean; children: ReactNode }) {
  const { label, hint, error, hideLabel, children } = props;
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <Text variant="secondary" color="secondaryText" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="secondary" color="errorText" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="secondary" color="mutedText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  frame: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: target.button,
    paddingLeft: space.md,
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.errorText },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.errorText}` },
  pressed: { backgroundColor: colors.pressed },
  value: { flex: 1, paddingVertical: space.md },
  trailing: { marginRight: space.md },
  input: {
    fontSize: font("body").fontSize,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: space.md,
    paddingRight: space.md,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
}));
