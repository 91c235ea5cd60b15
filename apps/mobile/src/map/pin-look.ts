import BatteryLow, { __iconData as batteryLow } from "lucide-react-native/icons/battery-low";
import Clock, { __iconData as clock } from "lucide-react-native/icons/clock";
import Pause, { __iconData as pause } from "lucide-react-native/icons/pause";
import WifiOff, { __iconData as wifiOff } from "lucide-react-native/icons/wifi-off";
import { CATEGORY_STYLE, type Glyph } from "./category-style";
import { inkOn, type MapPalette, TONE_COLORS, withOpacity } from "./palette";
import type { MapPin, PinChip, PinSymbol } from "./scene";

// The measures and colours of a pin, whether it is made of views or of MapLibre's symbols.

/** The square around a pin's coordinate that holds everything but its text. */
export const SYMBOL_BOX = 58;
export const RING = { size: 40, width: 4 };
/** Its base is hidden behind the symbol, so that only one corner can be read as the tip. */
export const ARROW = { halfWidth: 11, length: 25, tipReach: 7 };
/** The badge's middle, from the pin's. */
export const BATTERY_AT = { x: 16, y: -14 };
export const TAG = { height: 18, maxWidth: 132, padding: 5, radius: 5, gap: 2 };
export const PIN_FONT = { fontSize: 12, fontWeight: "700" } as const;
export const RIM_COLOR = "#ffffff";
export const GLYPH_STROKE = 2.5;

export interface Badge {
  size: number;
  radius: number;
  rim: number;
  glyph?: Glyph & { size: number };
  text?: string;
}

export const BATTERY_BADGE: Badge = {
  size: 18,
  radius: 9,
  rim: 0,
  glyph: { icon: BatteryLow, strokes: batteryLow, size: 12 },
};

const STATE_GLYPHS = {
  stale: { icon: Clock, strokes: clock },
  lost: { icon: WifiOff, strokes: wifiOff },
  paused: { icon: Pause, strokes: pause },
};

/** Players are round and places square, and each state has an icon, so colour is never alone. */
export function badgeOf(symbol: PinSymbol): Badge {
  if (symbol.kind === "vertex") return { size: 14, radius: 7, rim: 2 };
  if (symbol.kind === "place") {
    const glyph = CATEGORY_STYLE[symbol.category];
    return symbol.small
      ? { size: 20, radius: 5, rim: 1, glyph: { ...glyph, size: 12 } }
      : { size: 28, radius: 7, rim: 2, glyph: { ...glyph, size: 16 } };
  }
  const disc = { size: 32, radius: 16, rim: 2 };
  return symbol.state === "current"
    ? { ...disc, text: symbol.initials }
    : { ...disc, glyph: { ...STATE_GLYPHS[symbol.state], size: 16 } };
}

/** Half the side of the square that the symbol fills. */
export const reachOf = ({ symbol, highlighted }: MapPin) =>
  (highlighted ? RING.size : badgeOf(symbol).size) / 2;

/** A name has no tone. */
export const tagColors = (tone: PinChip["tone"] | undefined, palette: MapPalette) =>
  tone
    ? { color: inkOn(TONE_COLORS[tone]), backgroundColor: TONE_COLORS[tone] }
    : { color: palette.ink, backgroundColor: withOpacity(palette.casing, 0.9) };

/** From the bottom: places, players, players in trouble, and highlighted pins. */
export function layerOf({ symbol, inTrouble, highlighted }: MapPin): number {
  if (highlighted) return 3;
  if (inTrouble) return 2;
  return symbol.kind === "player" ? 1 : 0;
}
