const PLAIN: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
};

/** Words that begin many names, and are mostly typed short. */
const SPELLED_OUT: Record<string, string> = {
  st: "saint",
  ste: "sainte",
  ft: "fort",
  mt: "mount",
};

/** A name as someone in a hurry types it: lower case, no accents, one space between words. */
export const fold = (name: string): string =>
  name
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\p{M}'‘’ʻ`]/gu, "")
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
    .replace(/\b(?:sankt|sint(?= ))/g, "saint")
    .replace(/\b\w{2,3}(?= )/g, (word) => SPELLED_OUT[word] ?? word);
