import { createContext, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { font, textScale, useTheme, type Colors, type TextVariant } from "../theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  bold?: boolean;
  center?: boolean;
}

/** How far the text inside may grow with the phone's setting. */
export const MaxTextScale = createContext<number>(textScale.content);

export function Text({
  variant = "body",
  color = "text",
  bold,
  center,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  const maxScale = maxFontSizeMultiplier ?? use(MaxTextScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[
        font(variant, maxScale),
        { color: colors[color] },
        bold && { fontWeight: "600" },
        center && { textAlign: "center" },
        style,
      ]}
    />
  );
}
