import { destination } from "@rtgo/shared";
import { createDeclutter } from "./declutter";
import { metresPerPoint } from "./viewport";

const center = { lat: 45.75, lng: 4.85 };
const viewport = { center, worldWidth: 2 ** 25, width: 390, height: 600 };
const pinAt = (id, pointsEast, more = {}) => ({
  id,
  label: "A long label",
  at: destination(center, 90, pointsEast * metresPerPoint(viewport)),
  ...more,
});
const labelled = (pins) => pins.filter(({ label }) => label).map(({ id }) => id);

test("where labels collide the earlier place keeps its own, and both stay on the map", () => {
  const shown = createDeclutter().places(
    [pinAt("a", 0), pinAt("b", 45), pinAt("c", 170), pinAt("far", 900)],
    viewport,
  );
  expect(shown.map(({ id }) => id)).toEqual(["a", "b", "c"]);
  expect(labelled(shown)).toEqual(["a", "c"]);
});

test("of 2,000 markers in a row, only those that can be told apart are drawn", () => {
  const pins = Array.from({ length: 2000 }, (_, index) => pinAt(`${index}`, index / 10 - 100));
  const { length } = createDeclutter().places(pins, viewport);
  expect(length).toBeGreaterThan(2);
  expect(length).toBeLessThan(12);
});

test("a crowd of players is drawn whole, by the same objects each time, and the user keeps their label", () => {
  const declutter = createDeclutter();
  const pins = Array.from({ length: 200 }, (_, index) =>
    pinAt(`${index}`, index - 100, { highlighted: index === 7 }),
  );
  const [first, second] = [
    declutter.players(pins, viewport),
    declutter.players([...pins], viewport),
  ];
  expect(first).toHaveLength(200);
  expect(labelled(first)).toEqual(["7"]);
  expect(second.every((pin, index) => pin === first[index])).toBe(true);
});
