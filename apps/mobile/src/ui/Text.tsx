import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { font, useTheme, type Colors, type TextVariant } from "../theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  bold?: boolean;
  center?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  bold,
  center,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        font(variant),
        { color: colors[color] },
        bold && { fontWeight: "600" },
        center && { textAlign: "center" },
        style,
      ]}
    />
  );
}
