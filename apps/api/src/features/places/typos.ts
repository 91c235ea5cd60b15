import type { PackedTexts } from "./packed-texts";

/** A shorter word is one slip away from too many others. */
const MIN_LETTERS = 5;
const MAX_LETTERS = 30;
const MAX_CORRECTIONS = 8;

/** Matches the word with one letter left out, added, mistyped, or swapped with the next. */
function oneSlipFrom(letters: string[]) {
  const slips = letters.flatMap((letter, index) => {
    const before = letters.slice(0, index).join("");
    const [next = "", ...rest] = letters.slice(index + 1);
    const after = rest.join("");
    return [`${before}\\S?${letter}?${next}${after}`, `${before}${next}${letter}${after}`];
  });
  return new RegExp(`(?<= )(?:${slips.join("|")})(?=\\s)`, "gu");
}

/** The words of `names` that a folded word may be a slip for. */
export function correctionsOf(word: string, names: PackedTexts): string[] {
  const letters = [...word];
  if (letters.length < MIN_LETTERS || letters.length > MAX_LETTERS) return [];
  const pattern = oneSlipFrom(letters);
  // One slip leaves whole what comes before the middle letter, or what comes after it.
  const middle = letters.length >> 1;
  const halves = [` ${letters.slice(0, middle).join("")}`, letters.slice(middle + 1).join("")];
  const found = halves.flatMap((half) =>
    [...names.holding(half)].flatMap((index) => names.at(index).match(pattern) ?? []),
  );
  return [...new Set(found)].slice(0, MAX_CORRECTIONS);
}
