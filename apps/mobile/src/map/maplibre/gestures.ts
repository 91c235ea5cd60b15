import type { LngLat, Map as MapLibre } from "maplibre-gl";
import type { MapEvents } from "../scene";

const LONG_PRESS_MS = 500;
/** In screen points. A finger that goes further is dragging. */
export const PRESS_TOLERANCE = 6;

const plain = (place: LngLat) => ({ lat: place.lat, lng: place.wrap().lng });

/** Taps, long presses and drags on the map, and on the pins' buttons over it. */
export function listenToGestures(map: MapLibre, events: MapEvents): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let longPressed = false;
  let pressedAt = { x: 0, y: 0 };
  const cancel = () => clearTimeout(timer);

  const canvas = map.getCanvasContainer();
  canvas.addEventListener("pointerdown", ({ isPrimary, clientX, clientY }) => {
    cancel();
    longPressed = false;
    if (!isPrimary) return;
    pressedAt = { x: clientX, y: clientY };
    // The place that was aimed at, even if the camera moves on while the finger is down.
    const { left, top } = map.getCanvas().getBoundingClientRect();
    const at = plain(map.unproject([clientX - left, clientY - top]));
    timer = setTimeout(() => {
      longPressed = true;
      events.onLongPress(at);
    }, LONG_PRESS_MS);
  });
  // MapLibre tells of a drag only with its next frame, which on a busy phone can be too late.
  canvas.addEventListener("pointermove", ({ clientX, clientY }) => {
    if (Math.hypot(clientX - pressedAt.x, clientY - pressedAt.y) >= PRESS_TOLERANCE) cancel();
  });
  for (const end of ["pointerup", "pointercancel", "pointerleave"])
    canvas.addEventListener(end, cancel);
  canvas.addEventListener("contextmenu", (event) => event.preventDefault());
  // The finger that lifts after a long press must not tap whatever has opened beneath it.
  canvas.addEventListener("touchend", (event) => longPressed && event.preventDefault());

  map.on("remove", cancel);
  // Only a move that the user began has an original event.
  map.on("movestart", ({ originalEvent }) => originalEvent && events.onDrag());
  map.on("click", ({ lngLat }) => longPressed || events.onPress(plain(lngLat)));
}
