import { StyleSheet, Text, View } from "react-native";
import { type MapPalette, TONE_COLORS } from "./palette";
import { labelOf } from "./pin-label";
import {
  ARROW,
  BATTERY_AT,
  BATTERY_BADGE,
  PIN_FONT,
  RING,
  SYMBOL_BOX,
  TAG,
  tagColors,
} from "./pin-look";
import { BadgeView, PinSymbolView } from "./PinSymbolView";
import type { MapPin } from "./scene";

interface Props {
  pin: MapPin;
  palette: MapPalette;
}

// react-native-maps sizes a marker from its first native view, so each root has a fixed size and is
// kept from being flattened.

export function PinView({ pin, palette }: Props) {
  return (
    <View testID="pin-view" collapsable={false} style={styles.symbolBox}>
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
  );
}

export function LabelView({ pin, palette }: Props) {
  const { rows, width, height } = labelOf(pin);
  return (
    <View testID="label-view" collapsable={false} style={{ width, height }}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((tag) => (
            <Text
              key={tag.text}
              allowFontScaling={false}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.tag, tagColors(tag.tone, palette), { width: tag.width }]}
            >
              {tag.text}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const BATTERY_CORNER = (SYMBOL_BOX - BATTERY_BADGE.size) / 2;

const styles = StyleSheet.create({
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
    borderLeftWidth: ARROW.halfWidth,
    borderRightWidth: ARROW.halfWidth,
    borderBottomWidth: ARROW.length,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
  battery: {
    position: "absolute",
    left: BATTERY_CORNER + BATTERY_AT.x,
    top: BATTERY_CORNER + BATTERY_AT.y,
  },
  row: { flexDirection: "row", justifyContent: "center", gap: TAG.gap },
  tag: {
    borderRadius: TAG.radius,
    overflow: "hidden",
    textAlign: "center",
    lineHeight: TAG.height,
    ...PIN_FONT,
  },
});
