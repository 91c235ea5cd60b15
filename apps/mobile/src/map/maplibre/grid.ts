import { EARTH_RADIUS_M, toDegrees, toRadians } from "@rtgo/shared";
import type { Feature, Position } from "geojson";
import { metresPerPoint, scaleStepM, type Viewport } from "../viewport";
import { collect } from "./geojson";

const WIDEST_SQUARE_M = 10_000;
const SUBDIVISIONS = 5;

const degreesOf = (metres: number) => toDegrees(metres / EARTH_RADIUS_M);

function linesAcross(from: number, to: number, step: number, ends: (at: number) => Position[]) {
  const lines: Feature[] = [];
  for (let index = Math.ceil(from / step); index * step <= to; index++) {
    lines.push({
      type: "Feature",
      properties: { major: index % SUBDIVISIONS === 0 },
      geometry: { type: "LineString", coordinates: ends(index * step) },
    });
  }
  return lines;
}

/** Squares as long as the scale bar, reaching a screen beyond each edge for the next drag. */
export function metreGrid(viewport: Viewport) {
  const squareM = scaleStepM(viewport);
  if (squareM > WIDEST_SQUARE_M) return collect([]);

  const { lat, lng } = viewport.center;
  // By the nearest half degree, so that the lines hold still while the map is dragged.
  const stretch = 1 / Math.cos(toRadians(Math.round(lat * 2) / 2));
  const step = degreesOf(squareM / SUBDIVISIONS);
  const down = degreesOf(metresPerPoint(viewport) * viewport.height * 1.5);
  const across = degreesOf(metresPerPoint(viewport) * viewport.width * 1.5) * stretch;
  const [south, north, west, east] = [lat - down, lat + down, lng - across, lng + across];
  return collect([
    ...linesAcross(south, north, step, (at) => [
      [west, at],
      [east, at],
    ]),
    ...linesAcross(west, east, step * stretch, (at) => [
      [at, south],
      [at, north],
    ]),
  ]);
}
