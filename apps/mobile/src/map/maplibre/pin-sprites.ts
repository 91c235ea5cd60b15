import { toRadians } from "@rtgo/shared";
import type { LucideIconData } from "lucide-react-native";
import { onceEach } from "../once-each";
import { inkOn, type MapPalette, TONE_COLORS } from "../palette";
import {
  ARROW,
  type Badge,
  badgeOf,
  BATTERY_AT,
  BATTERY_BADGE,
  GLYPH_STROKE,
  RIM_COLOR,
  RING,
  SYMBOL_BOX,
} from "../pin-look";
import type { MapPin } from "../scene";
import { setPinFont } from "./pin-tags";

type Brush = OffscreenCanvasRenderingContext2D;

const EDGE = SYMBOL_BOX / 2;
const GLYPH_GRID = 24;
const HEADING_STEP_DEG = 5;

function pathOf({ node }: LucideIconData): Path2D {
  const path = new Path2D();
  for (const [tag, { d, cx, cy, r, x, y, width, height, rx = 0 }] of node) {
    const part = new Path2D(d);
    if (tag === "circle") part.arc(+cx, +cy, +r, 0, 2 * Math.PI);
    if (tag === "rect") part.roundRect(+x, +y, +width, +height, +rx);
    path.addPath(part);
  }
  return path;
}

function paintBadge(brush: Brush, { size, radius, rim, glyph, text }: Badge, color: string) {
  function square(inset: number, fill: string) {
    const side = size - 2 * inset;
    brush.beginPath();
    brush.roundRect(-side / 2, -side / 2, side, side, radius - inset);
    brush.fillStyle = fill;
    brush.fill();
  }
  if (rim > 0) square(0, RIM_COLOR);
  square(rim, color);
  brush.fillStyle = brush.strokeStyle = inkOn(color);
  if (text) brush.fillText(text, 0, 4);
  if (!glyph) return;
  brush.translate(-glyph.size / 2, -glyph.size / 2);
  brush.scale(glyph.size / GLYPH_GRID, glyph.size / GLYPH_GRID);
  brush.lineWidth = GLYPH_STROKE;
  brush.lineCap = brush.lineJoin = "round";
  brush.stroke(pathOf(glyph.strokes));
}

function paintBattery(brush: Brush) {
  const inward = EDGE - BATTERY_BADGE.size / 2;
  brush.translate(inward - BATTERY_AT.right, BATTERY_AT.top - inward);
  paintBadge(brush, BATTERY_BADGE, TONE_COLORS.danger);
}

function paintRing(brush: Brush) {
  brush.lineWidth = RING.width;
  brush.arc(0, 0, (RING.size - RING.width) / 2, 0, 2 * Math.PI);
  brush.stroke();
}

function paintArrow(brush: Brush, headingDeg: number) {
  brush.rotate(toRadians(headingDeg));
  brush.moveTo(0, -EDGE);
  brush.lineTo(ARROW.halfWidth, ARROW.length - EDGE);
  brush.lineTo(-ARROW.halfWidth, ARROW.length - EDGE);
  brush.fill();
}

/** Gives a pin's pictures, lowest first. Each is painted once, and shared by pins that look alike. */
export function createPinSprites(palette: MapPalette, pixelRatio: number) {
  const side = Math.round(SYMBOL_BOX * pixelRatio);
  const easel = new OffscreenCanvas(side, side);
  const brush = easel.getContext("2d") as Brush;
  setPinFont(brush);
  brush.setTransform(pixelRatio, 0, 0, pixelRatio, side / 2, side / 2);
  brush.fillStyle = brush.strokeStyle = palette.ink;
  const sprites = new Map<string, ImageBitmap>();

  function sprite(name: string, paint: () => void): ImageBitmap {
    const known = sprites.get(name);
    if (known) return known;
    brush.save();
    brush.beginPath();
    paint();
    brush.restore();
    const painted = easel.transferToImageBitmap();
    sprites.set(name, painted);
    return painted;
  }

  return onceEach(({ symbol, color, highlighted, headingDeg, lowBattery }: MapPin) => {
    const layers: ImageBitmap[] = [];
    if (highlighted) layers.push(sprite("ring", () => paintRing(brush)));
    if (headingDeg !== undefined) {
      const heading = Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
      layers.push(sprite(`arrow ${heading}`, () => paintArrow(brush, heading)));
    }
    const look = JSON.stringify([symbol, color]);
    layers.push(sprite(look, () => paintBadge(brush, badgeOf(symbol), color)));
    if (lowBattery) layers.push(sprite("battery", () => paintBattery(brush)));
    return layers;
  });
}
