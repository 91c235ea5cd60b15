import { memo, useEffect, useState } from "react";
import { Marker } from "react-native-maps";
import type { MapPalette } from "../palette";
import { PIN_ANCHOR_Y, pinHeight, PinView } from "../PinView";
import type { MapPin } from "../scene";
import { toCoordinate } from "./region";

const REDRAW_MS = 300;

interface Props {
  pin: MapPin;
  palette: MapPalette;
  onPress(pin: MapPin): void;
}

export const PlatformPin = memo(function PlatformPin({ pin, palette, onPress }: Props) {
  // Google redraws a tracked marker on every frame, so it is tracked only just after a new look.
  const look = JSON.stringify([{ ...pin, at: null }, palette.dark]);
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const height = pinHeight(pin);
  return (
    <Marker
      identifier={pin.id}
      coordinate={toCoordinate(pin.at)}
      // Google reads `anchor`, and Apple `centerOffset`.
      anchor={{ x: 0.5, y: PIN_ANCHOR_Y / height }}
      centerOffset={{ x: 0, y: height / 2 - PIN_ANCHOR_Y }}
      zIndex={pin.symbol.kind === "player" ? 2 : 1}
      tracksViewChanges={look !== drawnLook}
      accessible
      accessibilityRole="button"
      accessibilityLabel={pin.description}
      stopPropagation
      onPress={() => onPress(pin)}
    >
      <PinView pin={pin} palette={palette} />
    </Marker>
  );
});
