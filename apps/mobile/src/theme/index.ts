import { StyleSheet, type TextStyle } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";
import { textScale, typeScale, type TextVariant } from "./metrics";
import { scalable, useTextScale } from "./text-scale";
import { useTheme } from "./ThemeProvider";

export { avatarColorOf, toneColors, type Colors, type Tone } from "./colors";
export { radius, space, target, textScale, type TextVariant } from "./metrics";
export { ThemeProvider } from "./ThemeProvider";
export { useTheme };

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const inLight = StyleSheet.create(build(lightColors));
  const inDark = StyleSheet.create(build(darkColors));
  return function useStyles(): T {
    return useTheme().dark ? inDark : inLight;
  };
}

export function font(variant: TextVariant, maxScale: number = textScale.content): TextStyle {
  const { size, line, weight } = typeScale[variant];
  return {
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(line, maxScale),
    fontWeight: weight,
  };
}

/** True when text is so large that things side by side should stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.4;
