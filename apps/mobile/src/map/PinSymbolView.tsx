import { StyleSheet, Text, View } from "react-native";
import { inkOn } from "./palette";
import { type Badge, badgeOf, GLYPH_STROKE, PIN_FONT, RIM_COLOR } from "./pin-look";
import type { PinSymbol } from "./scene";

export function BadgeView({ badge, color }: { badge: Badge; color: string }) {
  const { size, radius, rim, glyph, text } = badge;
  const ink = inkOn(color);
  const shape = { width: size, height: size, borderRadius: radius, borderWidth: rim };
  return (
    <View aria-hidden style={[styles.badge, shape, { backgroundColor: color }]}>
      {glyph && <glyph.icon size={glyph.size} color={ink} strokeWidth={GLYPH_STROKE} />}
      {text !== undefined && (
        <Text allowFontScaling={false} style={[styles.text, { color: ink }]}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function PinSymbolView({ symbol, color }: { symbol: PinSymbol; color: string }) {
  return <BadgeView badge={badgeOf(symbol)} color={color} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderColor: RIM_COLOR },
  text: PIN_FONT,
});
