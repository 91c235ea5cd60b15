import { destination, wrapLng } from "@rtgo/shared";
import type { Feature, FeatureCollection, Position } from "geojson";
import type { MapCircle, MapShape } from "../scene";

export const collect = (features: Feature[]): FeatureCollection => ({
  type: "FeatureCollection",
  features,
});

/** Runs longitudes on past ±180, so that a line crosses the antimeridian and not the globe. */
export function unwrap(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous += wrapLng(lng - previous);
    return [previous, lat];
  });
}

export const shapesToGeoJson = (shapes: MapShape[]) =>
  collect(
    shapes.map(({ kind, coords, color, draft = false }) => ({
      type: "Feature",
      properties: { kind, color, draft },
      geometry:
        kind === "area"
          ? { type: "Polygon", coordinates: [unwrap([...coords, ...coords.slice(0, 1)])] }
          : { type: "LineString", coordinates: unwrap(coords) },
    })),
  );

const CIRCLE_SIDES = 48;

export const circlesToGeoJson = (circles: MapCircle[]) =>
  collect(
    circles.map(({ center, radiusM }) => {
      const ring = Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) => {
        const { lat, lng } = destination(center, (side * 360) / CIRCLE_SIDES, radiusM);
        return [lng, lat];
      });
      return {
        type: "Feature",
        properties: {},
        geometry: { type: "Polygon", coordinates: [unwrap(ring)] },
      };
    }),
  );
