import type { LayerSpecification, StyleSpecification } from "maplibre-gl";
import { AREA_OPACITY, CIRCLE_OPACITY, type MapPalette } from "../palette";
import type { TileSource } from "../scene";
import { collect } from "./geojson";

export type SourceName = "outlines" | "grid" | "shapes" | "circles";

/** Closer in, a coast that is kilometres out would put a beach in the sea, so it fades to land. */
export const OUTLINES_MAX_ZOOM = 9;

const groundLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: "ground",
    type: "background",
    // From there on it is the colour of the page behind the map, which costs nothing to draw.
    maxzoom: OUTLINES_MAX_ZOOM,
    paint: {
      "background-color": [
        "interpolate",
        ["linear"],
        ["zoom"],
        OUTLINES_MAX_ZOOM - 1,
        palette.water,
        OUTLINES_MAX_ZOOM,
        palette.land,
      ],
    },
  },
  {
    id: "land",
    type: "fill",
    source: "outlines",
    maxzoom: OUTLINES_MAX_ZOOM,
    paint: { "fill-color": palette.land },
  },
  {
    id: "borders",
    type: "line",
    source: "outlines",
    maxzoom: OUTLINES_MAX_ZOOM,
    paint: { "line-color": palette.border },
  },
  {
    id: "grid",
    type: "line",
    source: "grid",
    paint: { "line-color": ["case", ["get", "major"], palette.majorGrid, palette.minorGrid] },
  },
];

const tileLayer = (palette: MapPalette): LayerSpecification => ({
  id: "tiles",
  type: "raster",
  source: "tiles",
  paint: { "raster-brightness-max": palette.dark ? 0.6 : 1 },
});

const sceneLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: "areas",
    type: "fill",
    source: "shapes",
    filter: ["==", ["get", "kind"], "area"],
    paint: { "fill-color": ["get", "color"], "fill-opacity": AREA_OPACITY },
  },
  {
    id: "casings",
    type: "line",
    source: "shapes",
    filter: ["==", ["get", "kind"], "path"],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": palette.casing, "line-width": 7 },
  },
  {
    id: "lines",
    type: "line",
    source: "shapes",
    filter: ["!", ["get", "draft"]],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": ["get", "color"],
      "line-width": ["match", ["get", "kind"], "path", 4, 2.5],
    },
  },
  {
    id: "drafts",
    type: "line",
    source: "shapes",
    filter: ["get", "draft"],
    paint: { "line-color": ["get", "color"], "line-width": 3, "line-dasharray": [2, 1.5] },
  },
  {
    id: "circles",
    type: "fill",
    source: "circles",
    paint: { "fill-color": palette.accuracy, "fill-opacity": CIRCLE_OPACITY },
  },
  {
    id: "circle-edges",
    type: "line",
    source: "circles",
    paint: { "line-color": palette.accuracy },
  },
];

/** The operator's tiles lie over the bundled ground, which shows wherever a tile can't be had. */
export function mapStyle(palette: MapPalette, tiles: TileSource | null): StyleSpecification {
  const empty = { type: "geojson", data: collect([]) } as const;
  const sources: Record<SourceName, typeof empty> = {
    outlines: empty,
    grid: empty,
    shapes: empty,
    circles: empty,
  };
  return {
    version: 8,
    sources: {
      ...sources,
      ...(tiles && { tiles: { type: "raster", tiles: [tiles.url], tileSize: 256, maxzoom: 19 } }),
    },
    layers: [
      ...groundLayers(palette),
      ...(tiles ? [tileLayer(palette)] : []),
      ...sceneLayers(palette),
    ],
  };
}
