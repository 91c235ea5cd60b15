import type { LatLng } from "@rtgo/shared";
import { offsetIn, type Viewport } from "../viewport";

/**
 * One element that holds every pin. A drag moves it alone, where MapLibre's own markers would each
 * be placed again on every frame.
 */
export function createPinPlane(parent: HTMLElement, start: Viewport) {
  const element = parent.appendChild(document.createElement("div"));
  element.style.cssText = "position:absolute;left:50%;top:50%;will-change:transform";
  const places = new Map<HTMLElement, LatLng>();
  let origin = start;

  function position(at: LatLng, pin: HTMLElement) {
    const { x, y } = offsetIn(origin, at);
    // Not a transform, which would make each pin one more piece to composite on every frame.
    pin.style.left = `${Math.round(x)}px`;
    pin.style.top = `${Math.round(y)}px`;
  }

  return {
    element,
    /** Keeps `pin` over `at` until the returned function is called. */
    hold(pin: HTMLElement, at: LatLng) {
      places.set(pin, at);
      position(at, pin);
      return () => void places.delete(pin);
    },
    follow(viewport: Viewport) {
      const farRound = Math.abs(offsetIn(origin, viewport.center).x) > origin.worldWidth / 8;
      if (viewport.worldWidth !== origin.worldWidth || farRound) {
        origin = viewport;
        places.forEach(position);
      }
      const { x, y } = offsetIn(origin, viewport.center);
      element.style.transform = `translate(${-Math.round(x)}px, ${-Math.round(y)}px)`;
    },
  };
}

export type PinPlane = ReturnType<typeof createPinPlane>;
