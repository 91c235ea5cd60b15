import { find } from "linkifyjs";

interface TextPart {
  text: string;
  /** A `https:`, `http:`, `mailto:` or `tel:` address. */
  url?: string;
}

interface Found {
  start: number;
  end: number;
  url: string;
}

const SAFE_SCHEME = /^(?:https?|mailto):/i;
/** Digits in groups, with one space, dot or dash between them, or brackets around one. */
const NUMBER =
  /(?<![\w.,/+-])(?:\+|\()?\d(?:(?:\)?[ .\u00A0\u202F-]?\(?)\d){7,14}(?![\w:]|[.,]\d)/g;
const DATE = /(?:^| )(?:\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4})(?: |$)/;
const ONLY_DOTS = /^\+?\d+(?:\.\d+){2,}$/;
const FOUR_PAIRS = /^\d\d(?:\s\d\d){3}$/;

/** Leaves out dates, coordinates, spans of time and short codes. */
function isPhoneNumber(text: string) {
  if (DATE.test(text) || (text.includes(".") && !ONLY_DOTS.test(text.replace(/^\+\d+ /, ""))))
    return false;
  return text.startsWith("+") || FOUR_PAIRS.test(text) || text.replace(/\D/g, "").length >= 9;
}

const findPhoneNumbers = (text: string): Found[] =>
  [...text.matchAll(NUMBER)]
    .filter(([number]) => isPhoneNumber(number))
    .map(({ 0: number, index: start }) => ({
      start,
      end: start + number.length,
      // "+33 (0)6 …" is dialled without its 0.
      url: `tel:${number.replace(/(?<=^\+.*)\(0\)|[^+\d]/g, "")}`,
    }));

/** Cuts text at its web addresses, e-mail addresses and phone numbers. The parts join to the whole. */
export function splitAtLinks(text: string): TextPart[] {
  const addresses = find(text, { defaultProtocol: "https" })
    .filter(({ href }) => SAFE_SCHEME.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const numbers = findPhoneNumbers(text).filter((number) =>
    addresses.every(({ start, end }) => number.end <= start || end <= number.start),
  );
  const parts: TextPart[] = [];
  let at = 0;
  for (const { start, end, url } of [...addresses, ...numbers].sort((a, b) => a.start - b.start)) {
    parts.push({ text: text.slice(at, start) }, { text: text.slice(start, end), url });
    at = end;
  }
  return [...parts, { text: text.slice(at) }].filter((part) => part.text !== "");
}
