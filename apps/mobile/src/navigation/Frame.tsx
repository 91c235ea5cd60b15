import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { OfflineStrip } from "../root/OfflineStrip";
import { useTheme } from "../theme";

interface FrameProps {
  /** The tabs' dark band reaches under the status bar. */
  underBand: boolean;
  strips: ReactNode;
  children: ReactNode;
}

/** The status bar's ground and the strips beneath it, above whichever screen is open. */
export function Frame({ underBand, strips, children }: FrameProps) {
  const { dark, colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={dark || underBand ? "light" : "dark"} />
      <View
        style={{ height: insets.top, backgroundColor: underBand ? colors.band : colors.page }}
      />
      <OfflineStrip />
      {strips}
      {/* Measures again from here down, so that no screen leaves room for the status bar twice. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}
