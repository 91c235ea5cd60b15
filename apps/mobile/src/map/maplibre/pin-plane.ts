import type { LatLng } from "@rtgo/shared";
import { offsetIn, type Viewport } from "../viewport";

/** Buttons that can't be seen are moved a few at a time, so that no frame is late for them. */
const UNSEEN_PER_FRAME = 20;

/**
 * One element that holds every pin. A drag moves it alone, where MapLibre's own markers would each
 * be placed again on every frame.
 */
export function createPinPlane(parent: HTMLElement, start: Viewport, isUnseen: () => boolean) {
  const element = parent.appendChild(document.createElement("div"));
  element.style.cssText = "position:absolute;left:50%;top:50%;will-change:transform";
  const places = new Map<HTMLElement, LatLng>();
  let misplaced = new Map<HTMLElement, LatLng>();
  let origin = start;
  let frame = 0;

  function catchUp() {
    cancelAnimationFrame(frame);
    for (const [pin, at] of [...misplaced].slice(0, isUnseen() ? UNSEEN_PER_FRAME : Infinity)) {
      const { x, y } = offsetIn(origin, at);
      // Not a transform, which would make each pin one more piece to composite on every frame.
      pin.style.left = `${Math.round(x)}px`;
      pin.style.top = `${Math.round(y)}px`;
      misplaced.delete(pin);
    }
    frame = misplaced.size > 0 ? requestAnimationFrame(catchUp) : 0;
  }

  return {
    element,
    /** Keeps `pin` over `at` until the returned function is called. */
    hold(pin: HTMLElement, at: LatLng) {
      places.set(pin, at);
      misplaced.set(pin, at);
      frame ||= requestAnimationFrame(catchUp);
      return () => {
        places.delete(pin);
        misplaced.delete(pin);
      };
    },
    follow(viewport: Viewport) {
      const farRound = Math.abs(offsetIn(origin, viewport.center).x) > origin.worldWidth / 8;
      if (viewport.worldWidth !== origin.worldWidth || farRound) {
        origin = viewport;
        misplaced = new Map(places);
        catchUp();
      }
      const { x, y } = offsetIn(origin, viewport.center);
      element.style.transform = `translate(${-Math.round(x)}px, ${-Math.round(y)}px)`;
    },
  };
}

export type PinPlane = ReturnType<typeof createPinPlane>;
