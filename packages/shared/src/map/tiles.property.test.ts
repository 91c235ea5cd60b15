import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { boundsAround, destination } from "../geo";
import { tileBounds, tilesIn } from "./tiles";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyLng = fc.oneof(between(-180, 180), between(179.99, 180));

test("the tiles of a box hold every place in it, each once, also over the antimeridian", () => {
  const center = fc.record({ lat: between(-80, 80), lng: anyLng });
  fc.assert(
    fc.property(center, between(0, 360), fc.nat(15), (at, bearing, zoom) => {
      const tiles = [...tilesIn(boundsAround(at, 2000), zoom)];
      const { lat, lng } = destination(at, bearing, 1990);
      const slack = 1e-9;
      const holds = ({ south, west, north, east }) =>
        south - slack <= lat && lat <= north + slack && west - slack <= lng && lng <= east + slack;
      expect(tiles.map(tileBounds).some(holds)).toBe(true);
      expect(new Set(tiles.map(({ x, y }) => `${x}/${y}`)).size).toBe(tiles.length);
      expect(tiles.length).toBeLessThan(500);
    }),
    { seed: 15 },
  );
});
