/** Printable ASCII without `"` and `\`, which JSON would escape: one byte each on the wire. */
const ALPHABET = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index))
  .filter((character) => !` "\\`.includes(character))
  .join("");

/** The first half of the alphabet ends a number, and the second half says that more follows. */
const BASE = ALPHABET.length / 2;
const MAX_DIGITS = 9;

const DIGIT_OF_CODE = Array.from({ length: 128 }, (_, code) =>
  ALPHABET.indexOf(String.fromCharCode(code)),
);

export const malformed = (why: string) => new Error(`Malformed positions: ${why}`);

/** Writes a whole number of zero or more, lowest digit first. Small numbers are short. */
export function writeUnsigned(value: number): string {
  let text = "";
  let rest = value;
  for (; rest >= BASE; rest = Math.floor(rest / BASE)) {
    text += ALPHABET.charAt(BASE + (rest % BASE));
  }
  return text + ALPHABET.charAt(rest);
}

export const writeSigned = (value: number): string =>
  writeUnsigned(value < 0 ? -2 * value - 1 : 2 * value);

export type DigitReader = ReturnType<typeof createDigitReader>;

export function createDigitReader(text: string) {
  let at = 0;

  function unsigned(): number {
    let value = 0;
    for (let place = 0, weight = 1; place < MAX_DIGITS; place++, weight *= BASE) {
      if (at >= text.length) throw malformed("it ends in the middle of a position");
      const digit = DIGIT_OF_CODE[text.charCodeAt(at++)] ?? -1;
      if (digit < 0) throw malformed("it holds a character that is no digit");
      value += (digit % BASE) * weight;
      if (digit < BASE) return value;
    }
    throw malformed("a number is too long");
  }

  return {
    unsigned,
    signed(): number {
      const folded = unsigned();
      return folded % 2 ? -(folded + 1) / 2 : folded / 2;
    },
    hasMore: () => at < text.length,
  };
}
