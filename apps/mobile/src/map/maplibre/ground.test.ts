import { distanceM } from "@rtgo/shared";
import { toLatLng } from "../scene";
import { scaleStepM } from "../viewport";
import { metreGrid } from "./grid";
import { worldOutlines } from "./outlines";

test.each([0, 45.75, -33.9, 69.6])(
  "at latitude %d a grid square is as long as the scale bar says",
  (lat) => {
    const viewport = { center: { lat, lng: 4.85 }, worldWidth: 2 ** 25, width: 390, height: 600 };
    const lines = metreGrid(viewport)
      .features.filter(({ properties }) => properties.major)
      .map(({ geometry }) => geometry.coordinates);
    const parallels = lines.filter(([from, to]) => from[1] === to[1]);
    const meridians = lines.filter(([from, to]) => from[0] === to[0]);
    for (const [first, second] of [parallels, meridians]) {
      expect(distanceM(toLatLng(first[0]), toLatLng(second[0])) / scaleStepM(viewport)).toBeCloseTo(
        1,
        1,
      );
    }
  },
);

test("no country's outline jumps across the globe at the antimeridian", () => {
  const rings = worldOutlines().features.map(({ geometry }) => geometry.coordinates[0]);
  const jumps = rings.flatMap((ring) =>
    ring.filter(
      ([lng, lat], index) => index > 0 && lat > -89 && Math.abs(lng - ring[index - 1][0]) > 180,
    ),
  );
  expect(rings.length).toBeGreaterThan(1000);
  expect(jumps).toEqual([]);
});
