import Clock from "lucide-react-native/icons/clock";
import Pause from "lucide-react-native/icons/pause";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, Text, View } from "react-native";
import { CATEGORY_STYLE } from "./category-style";
import { inkOn } from "./palette";
import type { PinSymbol } from "./scene";

const STATE_ICONS = { stale: Clock, lost: WifiOff, paused: Pause };

/** A browser clips each icon unless told not to, and hundreds of clips slow down every frame. */
export const UNCLIPPED = { overflow: "visible" } as const;

/** Players are round and places square, and each state has an icon, so colour is never alone. */
export function PinSymbolView({ symbol, color }: { symbol: PinSymbol; color: string }) {
  const fill = { backgroundColor: color };
  const ink = inkOn(color);
  if (symbol.kind === "vertex") return <View style={[styles.symbol, styles.vertex, fill]} />;
  if (symbol.kind === "place") {
    const Icon = CATEGORY_STYLE[symbol.category].icon;
    return (
      <View style={[styles.symbol, styles.place, symbol.small && styles.small, fill]}>
        <Icon style={UNCLIPPED} size={symbol.small ? 12 : 16} color={ink} strokeWidth={2.5} />
      </View>
    );
  }
  const Icon = symbol.state === "current" ? null : STATE_ICONS[symbol.state];
  return (
    <View style={[styles.symbol, styles.player, fill]}>
      {Icon ? (
        <Icon style={UNCLIPPED} size={16} color={ink} strokeWidth={2.5} />
      ) : (
        <Text allowFontScaling={false} style={[styles.initials, { color: ink }]}>
          {symbol.initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "#ffffff",
  },
  vertex: { width: 14, height: 14, borderRadius: 7 },
  place: { width: 28, height: 28, borderRadius: 7 },
  small: { width: 20, height: 20, borderRadius: 5, borderWidth: 1 },
  player: { width: 32, height: 32, borderRadius: 16 },
  initials: { position: "static", fontSize: 12, fontWeight: "700" },
});
