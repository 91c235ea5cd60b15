import { destination } from "@rtgo/shared";
import * as fc from "fast-check";
import { controlBoxes, fitPadding } from "./controls";
import { createLabelPlacer, labelBox, pinBoxes, pinsAt, placesToDraw } from "./declutter";
import { labelOf } from "./pin-label";
import { boxesOverlap, squareAround } from "./screen-space";
import { metresPerPoint, offsetIn } from "./viewport";

const center = { lat: 45.75, lng: 4.85 };
const viewport = { center, worldWidth: 2 ** 25, width: 360, height: 520 };
const placeAt = (east, north = 0) => {
  const scale = metresPerPoint(viewport);
  return destination(destination(center, 90, east * scale), 0, north * scale);
};
const PLAYER = { kind: "player", initials: "AB", state: "current" };
const pinAt = (id, east, more = {}) => ({
  id,
  label: "Searcher 10",
  symbol: PLAYER,
  at: placeAt(east),
  ...more,
});
const place = (pins) => createLabelPlacer()(pins, viewport, true);
const labelled = (pins) => pins.filter(({ labelAt }) => labelAt).map(({ id }) => id);

const anyPin = fc.record({
  at: fc
    .tuple(fc.integer({ min: -220, max: 220 }), fc.integer({ min: -300, max: 300 }))
    .map((offset) => placeAt(...offset)),
  symbol: fc.constantFrom(PLAYER, { kind: "place", category: "base" }),
  label: fc.string({ unit: "grapheme", minLength: 1, maxLength: 30 }),
  chips: fc.subarray([
    { text: "Stale", tone: "warning" },
    { text: "9%", tone: "danger" },
  ]),
  headingDeg: fc.option(fc.nat(359), { nil: undefined }),
  lowBattery: fc.boolean(),
  highlighted: fc.boolean(),
});

test("at any count, every pin is drawn, and no label covers a pin, a label or a button", () => {
  fc.assert(
    fc.property(fc.array(anyPin, { maxLength: 80, size: "max" }), (pins) => {
      const drawn = place(pins).map((pin) => ({ pin, ...offsetIn(viewport, pin.at) }));
      const labels = drawn.flatMap(({ pin, x, y }) =>
        pin.labelAt ? labelBox(pin, x + pin.labelAt.x, y + pin.labelAt.y) : [],
      );
      const others = drawn.flatMap(({ pin, x, y }) => pinBoxes(pin, x, y));
      const all = [...labels, ...others, controlBoxes(viewport).buttons];
      expect(drawn).toHaveLength(pins.length);
      expect(labels.filter((a) => all.some((b) => a !== b && boxesOverlap(a, b)))).toEqual([]);
    }),
    { seed: 15, numRuns: 60 },
  );
});

test("players in a line take labels below and above, and pins far apart all have one", () => {
  const line = place(Array.from({ length: 10 }, (_, index) => pinAt(index, index * 25 - 140)));
  expect(labelled(line).length).toBeGreaterThanOrEqual(5);
  expect(labelled(place([pinAt("a", -100), pinAt("b", 20)]))).toEqual(["a", "b"]);
});

test("where there is room for few labels, the user's and then those in trouble get it", () => {
  const huddle = Array.from({ length: 12 }, (_, index) =>
    pinAt(index, -40, { highlighted: index === 11, inTrouble: index >= 8 && index < 11 }),
  );
  expect(labelled(place(huddle))).toEqual(expect.arrayContaining([8, 11]));
  expect(labelled(place(huddle)).filter((id) => id < 8)).toEqual([]);
});

test("a pin that is drawn as before is the same object", () => {
  const placeLabels = createLabelPlacer();
  const pins = Array.from({ length: 200 }, (_, index) => pinAt(index, index - 100));
  const [first, second] = [pins, [...pins]].map((each) => placeLabels(each, viewport, true));
  expect(labelled(first).length).toBeGreaterThan(0);
  expect(second.every((pin, index) => pin === first[index])).toBe(true);
});

test("of 2,000 markers in a row, only those that can be told apart are drawn", () => {
  const pins = Array.from({ length: 2000 }, (_, index) => pinAt(index, index / 10 - 100));
  const { length } = placesToDraw(pins, viewport);
  expect(length).toBeGreaterThan(2);
  expect(length).toBeLessThan(12);
  expect(placesToDraw([pinAt("near", 170), pinAt("far", 900)], viewport)).toHaveLength(1);
});

test("a tap finds every pin under the finger, the nearest first", () => {
  const pins = [pinAt("left", -20), pinAt("under", 2), pinAt("beside", 40)];
  expect(pinsAt(pins, center, viewport).map(({ id }) => id)).toEqual(["under", "left"]);
});

test("a long name is cut with an ellipsis, and a short one is whole", () => {
  const textOf = (label) => labelOf({ label }).rows[0][0].text;
  expect(textOf("<b>قاعدة</b> 🚩")).toBe("<b>قاعدة</b> 🚩");
  expect(textOf("Wolfgang Amadeus Mozart-Salzburg")).toMatch(/^Wolfgang.*…$/);
  expect(labelOf({ label: "W".repeat(60) }).width).toBeLessThanOrEqual(132);
});

test.each([520, 240])("a fitted pin is clear of the buttons on a map %d high", (height) => {
  const size = { width: 360, height };
  const { top, right } = fitPadding(size);
  const corner = squareAround(size.width / 2 - right, top - height / 2, 29);
  expect(boxesOverlap(corner, controlBoxes(size).buttons)).toBe(false);
});
