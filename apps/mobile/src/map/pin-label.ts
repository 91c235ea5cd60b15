import { onceEach } from "./once-each";
import { TAG } from "./pin-look";
import type { MapPin, PinChip } from "./scene";

/** A pin's name, or one of its chips. It is drawn exactly this wide, by every renderer. */
interface Tag {
  text: string;
  width: number;
  tone?: PinChip["tone"];
}

// A phone can't measure text before it is drawn. These suit the systems' bold 12-point fonts.
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f]|\u200d|\ufe0f/, 0],
  [/[ijlftrI .,:;'’!()|-]/, 4.2],
  [/[mwMW@%…]/, 11],
  [/[A-Z\u0370-\u052f]/, 8.4],
  [/[\u2190-\uffff]/, 14],
];
const knownWidths = new Map<string, number>();

function widthOf(letter: string): number {
  const width =
    knownWidths.get(letter) ?? LETTER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 7;
  knownWidths.set(letter, width);
  return width;
}

const tagWidth = (letters: string[]) =>
  Math.ceil(letters.reduce((total, letter) => total + widthOf(letter), 2 * TAG.padding));

function tagOf(whole: string, tone?: PinChip["tone"]): Tag {
  const letters = Array.from(whole);
  // The last letter becomes an ellipsis, which then eats the ones before it.
  while (tagWidth(letters) > TAG.maxWidth) letters.splice(-2, 2, "…");
  return { text: letters.join(""), width: tagWidth(letters), tone };
}

export const rowWidth = (row: Tag[]) =>
  row.reduce((total, { width }) => total + width + TAG.gap, -TAG.gap);

/** A pin's label: its name over its chips. */
export const labelOf = onceEach(({ label, chips = [] }: MapPin) => {
  const rows = [label ? [tagOf(label)] : [], chips.map(({ text, tone }) => tagOf(text, tone))];
  const filled = rows.filter((row) => row.length > 0);
  const width = Math.max(0, ...filled.map(rowWidth));
  return { rows: filled, width, height: filled.length * TAG.height };
});
