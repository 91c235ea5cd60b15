import { destination } from "@rtgo/shared";
import { metresPerPoint, moveDurationMs } from "./viewport";

const street = { center: { lat: 45.75, lng: 4.85 }, worldWidth: 2 ** 25, width: 390, height: 660 };
const screensEast = (screens) => ({
  ...street,
  center: destination(street.center, 90, screens * street.width * metresPerPoint(street)),
});

test.each([
  ["a step of zoom", { ...street, worldWidth: 2 ** 24 }, 300],
  ["the next screen", screensEast(1), 300],
  ["another town", screensEast(50), 0],
  ["the world, as before the first fix", { ...street, worldWidth: 512 }, 0],
])("between a street and %s, the camera takes the same time either way", (_, other, ms) => {
  expect([moveDurationMs(street, other), moveDurationMs(other, street)]).toEqual([ms, ms]);
});
