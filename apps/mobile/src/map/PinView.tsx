import { StyleSheet, Text, type TextStyle, View } from "react-native";
import { type MapPalette, TONE_COLORS } from "./palette";
import {
  ARROW,
  BATTERY_AT,
  BATTERY_BADGE,
  chipColors,
  labelColors,
  PIN_FONT,
  RING,
  SYMBOL_BOX,
  TAG,
  tuckOf,
} from "./pin-look";
import { BadgeView, PinSymbolView } from "./PinSymbolView";
import type { MapPin } from "./scene";

/** How far below a pin's top edge its coordinate lies. */
export const PIN_ANCHOR_Y = SYMBOL_BOX / 2;

export function pinHeight(pin: MapPin): number {
  const rows = (pin.label ? 1 : 0) + (pin.chips?.length ? 1 : 0);
  return SYMBOL_BOX + rows * TAG.height - tuckOf(pin);
}

const Tag = ({ text, colors }: { text: string; colors: TextStyle }) => (
  <Text allowFontScaling={false} numberOfLines={1} style={[styles.tag, colors]}>
    {text}
  </Text>
);

/** One pin, the same in both renderers. Its text has a fixed size, as the geometry above needs. */
export function PinView({ pin, palette }: { pin: MapPin; palette: MapPalette }) {
  return (
    <View style={styles.pin}>
      <View style={[styles.symbolBox, { marginBottom: -tuckOf(pin) }]}>
        {pin.highlighted && <View style={[styles.ring, { borderColor: palette.ink }]} />}
        {pin.headingDeg !== undefined && (
          <View
            testID="pin-direction"
            style={[styles.direction, { transform: [{ rotate: `${pin.headingDeg}deg` }] }]}
          >
            <View style={[styles.arrow, { borderBottomColor: palette.ink }]} />
          </View>
        )}
        <PinSymbolView symbol={pin.symbol} color={pin.color} />
        {pin.lowBattery && (
          <View style={styles.battery}>
            <BadgeView badge={BATTERY_BADGE} color={TONE_COLORS.danger} />
          </View>
        )}
      </View>
      {pin.label != null && <Tag text={pin.label} colors={labelColors(palette)} />}
      {pin.chips && (
        <View style={styles.chips}>
          {pin.chips.map(({ text, tone }) => (
            <Tag key={text} text={text} colors={chipColors(tone)} />
          ))}
        </View>
      )}
    </View>
  );
}

// `static` where it can be: a browser pays for each positioned box of each pin, on every frame.
const styles = StyleSheet.create({
  pin: { position: "static", alignItems: "center" },
  symbolBox: {
    width: SYMBOL_BOX,
    height: SYMBOL_BOX,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    position: "absolute",
    width: RING.size,
    height: RING.size,
    borderRadius: RING.size / 2,
    borderWidth: RING.width,
  },
  direction: { position: "absolute", width: SYMBOL_BOX, height: SYMBOL_BOX, alignItems: "center" },
  arrow: {
    position: "static",
    borderLeftWidth: ARROW.halfWidth,
    borderRightWidth: ARROW.halfWidth,
    borderBottomWidth: ARROW.length,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  battery: { position: "absolute", ...BATTERY_AT },
  chips: { position: "static", flexDirection: "row", gap: TAG.gap },
  tag: {
    position: "static",
    maxWidth: TAG.maxWidth,
    paddingHorizontal: TAG.padding,
    borderRadius: TAG.radius,
    overflow: "hidden",
    lineHeight: TAG.height,
    ...PIN_FONT,
  },
});
