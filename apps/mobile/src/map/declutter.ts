import { type LatLng, toRadians } from "@rtgo/shared";
import { controlBoxes } from "./controls";
import { onceEach } from "./once-each";
import { labelOf } from "./pin-label";
import { ARROW, BATTERY_AT, BATTERY_BADGE, layerOf, reachOf, SYMBOL_BOX, TAG } from "./pin-look";
import type { DrawnPin, MapPin } from "./scene";
import { type Box, createScreenSpace, squareAround } from "./screen-space";
import { isInView, offsetIn, type Viewport } from "./viewport";

/** With more places than this near the view, those buried under another are left out. */
const CROWD = 40;
const BURIED_REACH = 18;
const LABEL_GAP = 2;
const NUDGE = 6;
/** Half a fingertip. */
const TAP_REACH = 24;

/** Drops the places far off screen and, in a crowd, the buried ones. The earlier place stays. */
export function placesToDraw(places: MapPin[], viewport: Viewport): MapPin[] {
  const near = places.filter((pin) => isInView(viewport, pin.at, 2));
  if (near.length <= CROWD) return near;
  const space = createScreenSpace();
  return near.filter((pin) => {
    if (pin.highlighted || !pin.label) return true;
    const { x, y } = offsetIn(viewport, pin.at);
    const box = squareAround(x, y, BURIED_REACH);
    if (!space.isFree(box)) return false;
    space.take(box);
    return true;
  });
}

/** What a pin covers when it stands at `x`, `y`: its symbol, its arrow's tip and its battery. */
export function pinBoxes(pin: MapPin, x: number, y: number): Box[] {
  const boxes = [squareAround(x, y, reachOf(pin))];
  if (pin.headingDeg !== undefined) {
    const angle = toRadians(pin.headingDeg);
    const out = SYMBOL_BOX / 2 - ARROW.tipReach;
    boxes.push(squareAround(x + out * Math.sin(angle), y - out * Math.cos(angle), ARROW.tipReach));
  }
  if (pin.lowBattery) {
    boxes.push(squareAround(x + BATTERY_AT.x, y + BATTERY_AT.y, BATTERY_BADGE.size / 2));
  }
  return boxes;
}

/** Where a label's middle may go, from its pin: below or above, beside, or off one of its corners. */
function labelSpots(pin: MapPin, slide: number) {
  const { width, height } = labelOf(pin);
  const own = pinBoxes(pin, 0, 0);
  const past = (side: keyof Box, way: 1 | -1, length: number) =>
    way * Math.ceil(Math.max(...own.map((box) => way * box[side])) + LABEL_GAP + length / 2);
  const [below, above] = [past("bottom", 1, height), past("top", -1, height)];
  const aside = Math.round(width / 2 - TAG.padding * 2);
  return [
    { x: slide, y: below },
    { x: slide, y: above },
    { x: past("right", 1, width), y: 0 },
    { x: past("left", -1, width), y: 0 },
    // For players in a line, which is seldom quite level.
    ...[slide, aside, -aside].flatMap((shift) => [
      { x: shift, y: below + NUDGE },
      { x: shift, y: above - NUDGE },
    ]),
  ];
}

/** Most pins have not moved since the last frame, and are far from an edge. */
const usualSpots = onceEach((pin: MapPin) => labelSpots(pin, 0));

function spotsInView(pin: MapPin, x: number, viewport: Viewport) {
  // Near the screen's edge a label slides inwards.
  const room = (viewport.width - labelOf(pin).width) / 2 - LABEL_GAP;
  const slide = Math.round(Math.max(-room, Math.min(room, x)) - x);
  return slide ? labelSpots(pin, slide) : usualSpots(pin);
}

export function labelBox(pin: MapPin, x: number, y: number): Box {
  const { width, height } = labelOf(pin);
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/**
 * Gives a label to each pin that has room for one, clear of every pin, label and control. The
 * highest layers choose first. A pin that is drawn as before stays the same object.
 */
export function createLabelPlacer() {
  const lastDrawn = new WeakMap<MapPin, DrawnPin>();

  function withLabelAt(pin: MapPin, labelAt: { x: number; y: number }): DrawnPin {
    const last = lastDrawn.get(pin);
    if (last?.labelAt?.x === labelAt.x && last.labelAt.y === labelAt.y) return last;
    const drawn = { ...pin, labelAt };
    lastDrawn.set(pin, drawn);
    return drawn;
  }

  return function placeLabels(pins: MapPin[], viewport: Viewport, hasButtons: boolean): DrawnPin[] {
    const space = createScreenSpace();
    const { legend, buttons } = controlBoxes(viewport);
    space.take(legend);
    if (hasButtons) space.take(buttons);
    const [edgeX, edgeY] = [viewport.width / 2, viewport.height / 2];
    const isOnScreen = ({ left, top, right, bottom }: Box) =>
      left >= -edgeX && right <= edgeX && top >= -edgeY && bottom <= edgeY;

    const shown = pins
      .map((pin, index) => ({ pin, index, ...offsetIn(viewport, pin.at) }))
      .filter(({ x, y }) => Math.abs(x) < edgeX + SYMBOL_BOX && Math.abs(y) < edgeY + SYMBOL_BOX);
    for (const { pin, x, y } of shown) pinBoxes(pin, x, y).forEach(space.take);

    const drawn: DrawnPin[] = [...pins];
    shown.sort((a, b) => layerOf(b.pin) - layerOf(a.pin) || a.index - b.index);
    for (const { pin, index, x, y } of shown) {
      if (!pin.label || Math.abs(x) > edgeX || Math.abs(y) > edgeY) continue;
      for (const spot of spotsInView(pin, x, viewport)) {
        const box = labelBox(pin, x + spot.x, y + spot.y);
        if (!isOnScreen(box) || !space.isFree(box)) continue;
        space.take(box);
        drawn[index] = withLabelAt(pin, spot);
        break;
      }
    }
    return drawn;
  };
}

/** The pins under a fingertip, the nearest first. */
export function pinsAt(pins: MapPin[], center: LatLng, viewport: Viewport): MapPin[] {
  const around = { ...viewport, center };
  return pins
    .map((pin) => {
      const { x, y } = offsetIn(around, pin.at);
      return { pin, distance: Math.hypot(x, y) };
    })
    .filter(({ distance }) => distance <= TAP_REACH)
    .sort((a, b) => a.distance - b.distance)
    .map(({ pin }) => pin);
}
