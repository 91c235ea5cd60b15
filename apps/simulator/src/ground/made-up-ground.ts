import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { DEMO_SITE } from "@rtgo/client";
import { boundsAround, type LatLng, tilesIn } from "@rtgo/shared";
import type { Geometry } from "geojson";
import { TileType } from "pmtiles";
import { type Offset, shifted } from "../demo/offset";
import { packTiles } from "./pack-tiles";

const ZOOMS = [11, 12, 13, 14, 15];
const RADIUS_M = 1500;

interface Drawn {
  type: "Polygon" | "LineString" | "Point";
  offsets: Offset[];
  properties: Record<string, string>;
}

const steps = (count: number) => Array.from({ length: count + 1 }, (_, step) => step / count);

/** A round patch with an uneven edge. */
const patch = (kind: string, [east, north]: Offset, radiusM: number): Drawn => ({
  type: "Polygon",
  properties: { kind },
  offsets: steps(60).map((turn) => {
    const angle = 2 * Math.PI * (turn % 1);
    const reach = radiusM * (1 + 0.16 * Math.sin(3 * angle + east) + 0.07 * Math.sin(7 * angle));
    return [east + reach * Math.cos(angle), north + reach * Math.sin(angle)];
  }),
});

/** A line that winds on its way from one place to another. */
const winding = (properties: Drawn["properties"], from: Offset, to: Offset, swayM = 30): Drawn => ({
  type: "LineString",
  properties,
  offsets: steps(80).map((along) => [
    from[0] + (to[0] - from[0]) * along + swayM * Math.sin(along * 5 * Math.PI),
    from[1] + (to[1] - from[1]) * along + swayM * Math.sin(along * 8 * Math.PI),
  ]),
});

const track = { kind: "path", kind_detail: "track" };
const path = { kind: "path", kind_detail: "path" };

/** In the layers and kinds of a Protomaps basemap, and in metres from the centre. */
const LAYERS: Record<string, Drawn[]> = {
  // prettier-ignore
  earth: [{ type: "Polygon", properties: { kind: "earth" },
    offsets: [[-1500, -1500], [1500, -1500], [1500, 1500], [-1500, 1500], [-1500, -1500]] }],
  landuse: [
    patch("meadow", [150, -420], 330),
    patch("forest", [-90, 170], 300),
    patch("forest", [760, 620], 380),
    patch("forest", [-800, -640], 300),
    patch("wetland", [80, -145], 45),
  ],
  water: [
    winding({ kind: "stream", name: "Made-up Brook" }, [-1500, 260], [80, -145]),
    winding({ kind: "stream", name: "Made-up Brook" }, [80, -145], [520, -330], 12),
    patch("lake", [600, -370], 110),
  ],
  roads: [
    winding({ kind: "minor_road", name: "Made-up Lane" }, [-1500, -380], [1500, -700], 20),
    winding({ ...track, name: "Made-up Track" }, [-40, -535], [260, 1500]),
    winding(track, [-1100, 900], [1500, 90]),
    winding(path, [-420, -495], [-200, 620], 18),
    winding(path, [-330, 30], [640, -240], 14),
  ],
  places: [
    {
      type: "Point",
      offsets: [[-220, 290]],
      properties: { kind: "locality", name: "Made-up Wood" },
    },
  ],
};

/** A PMTiles file of a wood, a stream and tracks that exist nowhere. */
export function madeUpGround(center: LatLng = DEMO_SITE): Buffer {
  function toFeature({ type, offsets, properties }: Drawn) {
    const line = offsets.map((offset) => shifted(center, offset)).map(({ lat, lng }) => [lng, lat]);
    const coordinates = { Polygon: [line], LineString: line, Point: line[0] }[type];
    const geometry = { type, coordinates } as Geometry;
    return { type: "Feature", properties, geometry } as const;
  }
  const layers = Object.entries(LAYERS).map(([id, drawn]) => {
    const features = drawn.map(toFeature);
    return { id, index: new GeoJSONVT({ type: "FeatureCollection", features }, { maxZoom: 15 }) };
  });

  const bounds = boundsAround(center, RADIUS_M);
  const tiles = ZOOMS.flatMap((zoom) => [...tilesIn(bounds, zoom)]).map(({ z, x, y }) => {
    const cut = layers.map(({ id, index }) => [id, index.getTile(z, x, y) ?? { features: [] }]);
    return { z, x, y, bytes: fromGeojsonVt(Object.fromEntries(cut), { version: 2, extent: 4096 }) };
  });
  const metadata = {
    attribution: "Made-up ground, for the demo",
    vector_layers: layers.map(({ id }) => ({ id })),
  };
  return packTiles({ tiles, type: TileType.Mvt, bounds, metadata });
}
