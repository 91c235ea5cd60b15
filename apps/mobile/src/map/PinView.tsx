import BatteryLow from "lucide-react-native/icons/battery-low";
import { StyleSheet, Text, View } from "react-native";
import { TONE_COLORS, inkOn, type MapPalette, withOpacity } from "./palette";
import { PinSymbolView, UNCLIPPED } from "./PinSymbolView";
import type { MapPin } from "./scene";

const SYMBOL_BOX = 58;
const ROW = 18;

/** The label tucks into the rim of the symbol's box, unless the direction arrow is down there. */
function tuckOf({ label, symbol, headingDeg = 0 }: MapPin): number {
  if (label === undefined || Math.abs(headingDeg - 180) < 65) return 0;
  return symbol.kind === "place" && symbol.small ? 17 : 11;
}

/** How far below a pin's top edge its coordinate lies. */
export const PIN_ANCHOR_Y = SYMBOL_BOX / 2;

export function pinHeight(pin: MapPin): number {
  const rows = (pin.label ? 1 : 0) + (pin.chips?.length ? 1 : 0);
  return SYMBOL_BOX + rows * ROW - tuckOf(pin);
}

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
            <BatteryLow
              style={UNCLIPPED}
              size={12}
              color={inkOn(TONE_COLORS.danger)}
              strokeWidth={2.5}
            />
          </View>
        )}
      </View>
      {pin.label != null && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.text,
            { color: palette.ink, backgroundColor: withOpacity(palette.casing, 0.9) },
          ]}
        >
          {pin.label}
        </Text>
      )}
      {pin.chips && (
        <View style={styles.chips}>
          {pin.chips.map(({ text, tone }) => (
            <Text
              key={text}
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.text,
                { color: inkOn(TONE_COLORS[tone]), backgroundColor: TONE_COLORS[tone] },
              ]}
            >
              {text}
            </Text>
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
  ring: { position: "absolute", width: 38, height: 38, borderRadius: 19, borderWidth: 2 },
  direction: { position: "absolute", width: SYMBOL_BOX, height: SYMBOL_BOX, alignItems: "center" },
  // Its base is hidden behind the symbol, so that only one corner can be read as the tip.
  arrow: {
    position: "static",
    borderLeftWidth: 11,
    borderRightWidth: 11,
    borderBottomWidth: 25,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  battery: {
    position: "absolute",
    top: 6,
    right: 4,
    padding: 3,
    borderRadius: 9,
    backgroundColor: TONE_COLORS.danger,
  },
  chips: { position: "static", flexDirection: "row", gap: 2 },
  text: {
    position: "static",
    maxWidth: 132,
    paddingHorizontal: 5,
    borderRadius: 5,
    overflow: "hidden",
    fontSize: 12,
    lineHeight: ROW,
    fontWeight: "700",
  },
});
