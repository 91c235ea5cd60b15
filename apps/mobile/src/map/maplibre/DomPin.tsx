import { type CSSProperties, memo, useLayoutEffect, useRef } from "react";
import { PinView } from "../PinView";
import type { MapPin, MapSettings } from "../scene";
import type { PinPlane } from "./pin-plane";

interface Props {
  pin: MapPin;
  plane: PinPlane;
  settings: MapSettings;
  onPress(id: string): void;
}

const BARE_BUTTON: CSSProperties = {
  position: "absolute",
  width: "max-content",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
  userSelect: "none",
  contain: "layout style",
};

export const DomPin = memo(function DomPin({ pin, plane, settings, onPress }: Props) {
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
        zIndex: (pin.symbol.kind === "player" ? 2 : 0) + (pin.highlighted ? 1 : 0),
        pointerEvents: settings.pinsPressable ? "auto" : "none",
      }}
      onClick={() => onPress(pin.id)}
    >
      <PinView pin={pin} palette={settings.palette} />
    </button>
  );
});
