import type { LatLng } from "@rtgo/shared";
import { memo, useEffect, useState } from "react";
import { Marker } from "react-native-maps";
import type { MapPalette } from "../palette";
import { labelOf } from "../pin-label";
import { layerOf } from "../pin-look";
import { LabelView, PinView } from "../PinView";
import type { DrawnPin } from "../scene";
import { toCoordinate } from "./region";

const REDRAW_MS = 300;
const MIDDLE = { x: 0.5, y: 0.5 };

interface Props {
  pin: DrawnPin;
  palette: MapPalette;
  onPress(at: LatLng): void;
}

/** The label is a marker of its own, beneath every pin, so that it takes no tap from one. */
export const PlatformPin = memo(function PlatformPin({ pin, palette, onPress }: Props) {
  // Google redraws a tracked marker on every frame, so it is tracked only just after a new look.
  const look = JSON.stringify([{ ...pin, at: null }, palette.dark]);
  const [drawnLook, setDrawnLook] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const common = {
    coordinate: toCoordinate(pin.at),
    tracksViewChanges: look !== drawnLook,
    stopPropagation: true,
    onPress: () => onPress(pin.at),
  };
  const { labelAt } = pin;
  const { width, height } = labelOf(pin);
  return (
    <>
      <Marker
        {...common}
        identifier={pin.id}
        anchor={MIDDLE}
        zIndex={1 + layerOf(pin)}
        accessible
        accessibilityRole="button"
        accessibilityLabel={pin.description}
      >
        <PinView pin={pin} palette={palette} />
      </Marker>
      {labelAt && (
        <Marker
          {...common}
          identifier={`label-${pin.id}`}
          // Google reads `anchor`, and Apple `centerOffset`.
          anchor={{ x: MIDDLE.x - labelAt.x / width, y: MIDDLE.y - labelAt.y / height }}
          centerOffset={labelAt}
          zIndex={0}
        >
          <LabelView pin={pin} palette={palette} />
        </Marker>
      )}
    </>
  );
});
