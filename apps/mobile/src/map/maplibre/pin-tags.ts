import { onceEach } from "../once-each";
import type { MapPalette } from "../palette";
import { chipColors, labelColors, PIN_FONT, SYMBOL_BOX, TAG, tuckOf } from "../pin-look";
import type { MapPin } from "../scene";

/** What react-native-web gives a `Text`. */
const SYSTEM_FONTS =
  '-apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif';
const BASELINE = 13;

export function setPinFont(brush: CanvasTextDrawingStyles): void {
  brush.font = `${PIN_FONT.fontWeight} ${PIN_FONT.fontSize}px ${SYSTEM_FONTS}`;
  brush.textAlign = "center";
}

/** Gives the function that paints a pin's label and chips, around the point where it stands. */
export function createTagPainter(brush: CanvasRenderingContext2D, palette: MapPalette) {
  const widthOf = (text: string) => brush.measureText(text).width + 2 * TAG.padding;

  function fit(whole: string) {
    let text = whole;
    const letters = Array.from(whole);
    while (widthOf(text) > TAG.maxWidth && letters.pop()) text = `${letters.join("")}…`;
    return { text, width: widthOf(text) };
  }

  const layOut = onceEach((pin: MapPin) => {
    const rows = [
      ...(pin.label ? [[{ ...fit(pin.label), ...labelColors(palette) }]] : []),
      (pin.chips ?? []).map(({ text, tone }) => ({ ...fit(text), ...chipColors(tone) })),
    ];
    return rows.flatMap((row, index) => {
      const top = SYMBOL_BOX / 2 - tuckOf(pin) + index * TAG.height;
      let next = -row.reduce((total, { width }) => total + width + TAG.gap, -TAG.gap) / 2;
      return row.map((tag) => {
        const left = next;
        next += tag.width + TAG.gap;
        return { ...tag, left, top };
      });
    });
  });

  return (pin: MapPin, x: number, y: number) => {
    for (const { text, left, top, width, color, backgroundColor } of layOut(pin)) {
      brush.beginPath();
      brush.roundRect(x + left, y + top, width, TAG.height, TAG.radius);
      brush.fillStyle = backgroundColor;
      brush.fill();
      brush.fillStyle = color;
      brush.fillText(text, x + left + width / 2, y + top + BASELINE);
    }
  };
}
