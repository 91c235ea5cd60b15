import type { MapPalette } from "../palette";
import { layerOf, SYMBOL_BOX, TAG } from "../pin-look";
import type { MapPin } from "../scene";
import { offsetIn, type Viewport } from "../viewport";
import { createPinSprites } from "./pin-sprites";
import { createTagPainter, setPinFont } from "./pin-tags";

/** No part of a pin lies farther than this from its coordinate. */
const REACH = TAG.maxWidth;

/** Paints a crowd of pins on one canvas, since a browser can't move hundreds of views smoothly. */
export function createCrowdCanvas(parent: HTMLElement, viewport: () => Viewport) {
  const canvas = parent.appendChild(document.createElement("canvas"));
  canvas.style.cssText = "position:absolute;top:0;left:0;pointer-events:none";
  canvas.hidden = true;
  canvas.width = 0;
  canvas.dataset.testid = "crowd";
  const brush = canvas.getContext("2d") as CanvasRenderingContext2D;
  const ratio = devicePixelRatio;
  const createTools = (palette: MapPalette) => ({
    dark: palette.dark,
    spritesOf: createPinSprites(palette, ratio),
    paintTags: createTagPainter(brush, palette),
  });
  let tools: ReturnType<typeof createTools> | undefined;
  let crowd: MapPin[] | undefined;

  function clear({ width, height }: Viewport) {
    const [columns, rows] = [Math.round(width * ratio), Math.round(height * ratio)];
    if (canvas.width === columns && canvas.height === rows) brush.clearRect(0, 0, width, height);
    else {
      Object.assign(canvas, { width: columns, height: rows });
      canvas.style.width = `${width}px`;
      canvas.style.height = `${height}px`;
      brush.scale(ratio, ratio);
      setPinFont(brush);
    }
  }

  // On whole pixels a sprite is copied, and stays sharp.
  const snap = (points: number) => Math.round(points * ratio) / ratio;

  function paint() {
    if (!crowd || !tools) return;
    const view = viewport();
    const { spritesOf, paintTags } = tools;
    clear(view);
    for (const pin of crowd) {
      const { x, y } = offsetIn(view, pin.at);
      if (Math.abs(x) > view.width / 2 + REACH || Math.abs(y) > view.height / 2 + REACH) continue;
      const left = snap(x + (view.width - SYMBOL_BOX) / 2);
      const top = snap(y + (view.height - SYMBOL_BOX) / 2);
      paintTags(pin, left + SYMBOL_BOX / 2, top + SYMBOL_BOX / 2);
      for (const sprite of spritesOf(pin))
        brush.drawImage(sprite, left, top, sprite.width / ratio, sprite.height / ratio);
    }
  }

  return {
    paint,
    isShown: () => crowd !== undefined,
    show(pins: MapPin[], palette: MapPalette) {
      if (tools?.dark !== palette.dark) tools = createTools(palette);
      crowd = [...pins].sort((a, b) => layerOf(a) - layerOf(b));
      canvas.hidden = false;
      paint();
    },
    hide() {
      crowd = undefined;
      canvas.hidden = true;
    },
  };
}
