import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { font, makeStyles, radius, space, textScale, useTheme } from "../../theme";
import { Text } from "../../ui";

interface MessageFieldProps {
  value: string;
  placeholder: string;
  onChange(text: string): void;
}

const MAX_LINES = 5;

/** A capsule that grows with its text. An unseen copy of the text gives it its height. */
export function MessageField({ value, placeholder, onChange }: MessageFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.capsule}>
      <View style={styles.padded}>
        <Text aria-hidden numberOfLines={value ? MAX_LINES : 1} style={styles.ruler}>
          {`${value.slice(0, 500)}\u200b`}
        </Text>
      </View>
      <TextInput
        multiline
        aria-label={t("chat.field")}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={textScale.content}
        style={[StyleSheet.absoluteFill, font("body"), styles.padded, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  capsule: { flex: 1, borderRadius: radius.composer, backgroundColor: colors.pressed },
  padded: { paddingHorizontal: space.lg, paddingTop: 13, paddingBottom: 13 },
  ruler: { opacity: 0 },
  input: {
    borderRadius: radius.composer,
    color: colors.text,
    outlineColor: colors.accentText,
    textAlignVertical: "top",
  },
}));
