import { type CSSProperties, memo, useLayoutEffect, useRef } from "react";
import { layerOf } from "../pin-look";
import { PIN_ANCHOR_Y, PinView } from "../PinView";
import type { MapPin, MapSettings } from "../scene";
import type { PinPlane } from "./pin-plane";

interface Props {
  pin: MapPin;
  plane: PinPlane;
  settings: MapSettings;
  /** The pin is painted on the crowd's canvas, and this is only its button. */
  painted: boolean;
  onPress(id: string): void;
}

const TARGET = 44;

// Only this square takes taps, so that a label never steals one from the pin beneath it.
const BARE_BUTTON: CSSProperties = {
  position: "absolute",
  width: TARGET,
  height: TARGET,
  margin: -TARGET / 2,
  display: "flex",
  alignItems: "flex-start",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
  userSelect: "none",
  contain: "size layout style",
};

const DRAWING: CSSProperties = {
  marginTop: TARGET / 2 - PIN_ANCHOR_Y,
  width: TARGET,
  display: "flex",
  justifyContent: "center",
  pointerEvents: "none",
};

export const DomPin = memo(function DomPin({ pin, plane, settings, painted, onPress }: Props) {
  const button = useRef<HTMLButtonElement>(null);
  useLayoutEffect(
    () => (button.current ? plane.hold(button.current, pin.at) : undefined),
    [plane, pin.at],
  );
  return (
    <button
      ref={button}
      type="button"
      data-testid={`pin-${pin.id}`}
      aria-label={pin.description}
      disabled={!settings.pinsPressable}
      style={{
        ...BARE_BUTTON,
        zIndex: layerOf(pin),
        pointerEvents: settings.pinsPressable ? "auto" : "none",
      }}
      onClick={() => onPress(pin.id)}
    >
      {!painted && (
        <div style={DRAWING}>
          <PinView pin={pin} palette={settings.palette} />
        </div>
      )}
    </button>
  );
});
