import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { darkColors, lightColors, type Colors } from "./colors";

const light = { dark: false, colors: lightColors };
const dark = { dark: true, colors: darkColors };

const ThemeContext = createContext<{ dark: boolean; colors: Colors }>(light);

export const useTheme = () => use(ThemeContext);

/**
 * The one reader of the system's scheme. In Chromium, a component that reads it just as it changes
 * makes the others miss the change, which would leave a screen half light and half dark.
 */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === "dark" ? dark : light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
