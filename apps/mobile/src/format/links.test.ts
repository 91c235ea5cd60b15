import { splitAtLinks } from "./links";

test.each([
  ["Rules: https://club.example/rules?a=1&b=2.", ["https://club.example/rules?a=1&b=2"]],
  [
    "(see www.example.org) or ana@example.org",
    ["https://www.example.org", "mailto:ana@example.org"],
  ],
  ["Call 06 12 34 56 78.", ["tel:0612345678"]],
  ["06.12.34.56.78 or +33 (0)6 12 34 56 78", ["tel:0612345678", "tel:+33612345678"]],
  ["Tel:+44 7700 900123, (555) 010-4477", ["tel:+447700900123", "tel:5550104477"]],
  ["22 33 44 55 - 0612345678 10h", ["tel:22334455", "tel:0612345678"]],
  ["https://example.org/0612345678", ["https://example.org/0612345678"]],
  ["Gate code 4471, 0900-1700, 09.00-17.00, 446.00625 MHz", []],
  ["2027-03-14 10:00, 14.03.2027 1000, 14-03-2027 09", []],
  ["45.761234, 4.835121 or 45.761234 4.835121", []],
  ["javascript:alert(1) file:///etc/hosts", []],
])("%s", (text, urls) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join("")).toBe(text);
});
