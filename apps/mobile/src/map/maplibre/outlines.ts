import type { Position } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import world from "world-atlas/countries-50m.json";
import { collect, unwrap } from "./geojson";

/** Antarctica's ring goes right round the globe, and is closed by way of the pole. */
function flatten(ring: Position[]): Position[] {
  const line = unwrap(ring);
  const [startLng = 0, startLat = 0] = line[0] ?? [];
  const [endLng = 0] = line.at(-1) ?? [];
  if (Math.abs(endLng - startLng) < 180) return line;
  return [...line, [endLng, -90], [startLng, -90], [startLng, startLat]];
}

/** The countries of Natural Earth, moved from the sphere to the plane. */
export function worldOutlines() {
  const topology = world as unknown as Topology<{ countries: GeometryCollection }>;
  const polygons = feature(topology, topology.objects.countries).features.flatMap(
    ({ geometry }) => {
      if (geometry.type === "Polygon") return [geometry.coordinates];
      return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
    },
  );
  return collect(
    polygons.flat().map((ring) => ({
      type: "Feature",
      properties: {},
      geometry: { type: "Polygon", coordinates: [flatten(ring)] },
    })),
  );
}
