import type { TileSet } from "@rtgo/client";
import { type MapFileInfo, type MapInfo, TOWN_ZOOMS } from "@rtgo/shared";
import type { LayerSpecification, SourceSpecification, StyleSpecification } from "maplibre-gl";
import { AREA_OPACITY, CIRCLE_OPACITY, type MapPalette } from "../palette";
import { collect } from "./geojson";
import { nameStyle, outdoorLayers } from "./ground-layers";
import { PIN_LAYERS, type PinSource } from "./pin-layers";

export type SourceName = "outlines" | "grid" | "shapes" | "circles" | PinSource;

/** Closer in, a coast that is kilometres out would put a beach in the sea, so it fades to land. */
export const OUTLINES_MAX_ZOOM = 9;

const bundledLayers = (palette: MapPalette): LayerSpecification[] => [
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
  { id: "towns", source: "towns", "source-layer": "towns", ...nameStyle(palette, 14) },
];

const rasterLayer = (source: string, palette: MapPalette): LayerSpecification => ({
  id: source,
  type: "raster",
  source,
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

function fileSource(file: MapFileInfo, url: string): SourceSpecification {
  const { kind, minZoom, maxZoom, tileSize, bounds } = file;
  const { west, south, east, north } = bounds;
  const common = { tiles: [url], minzoom: minZoom, maxzoom: maxZoom };
  // MapLibre's bounds can't cross the antimeridian.
  const box: [number, number, number, number] =
    west < east ? [west, south, east, north] : [-180, south, 180, north];
  return {
    ...common,
    bounds: box,
    ...(kind === "raster" ? { type: kind, tileSize } : { type: kind }),
  };
}

/**
 * The map file lies over the operator's tiles, and those over the bundled ground, so something shows
 * wherever a tile can't be had.
 */
export function mapStyle(
  palette: MapPalette,
  { file, tileUrl }: MapInfo,
  urlOf: (set: TileSet) => string,
): StyleSpecification {
  const empty = { type: "geojson", data: collect([]) } as const;
  // A point belongs to one tile, and needs no copy in the next.
  const points = { ...empty, buffer: 0, maxzoom: 20 };
  const drawn: Record<SourceName, SourceSpecification> = {
    outlines: empty,
    grid: empty,
    shapes: empty,
    circles: empty,
    places: points,
    players: points,
  };
  const { minZoom: minzoom, maxZoom: maxzoom } = TOWN_ZOOMS;
  return {
    version: 8,
    sources: {
      ...drawn,
      towns: { type: "vector", tiles: [urlOf("towns")], minzoom, maxzoom },
      ...(tileUrl && { tiles: { type: "raster", tiles: [tileUrl], tileSize: 256, maxzoom: 19 } }),
      ...(file && { file: fileSource(file, urlOf("file")) }),
    },
    layers: [
      ...bundledLayers(palette),
      ...(tileUrl ? [rasterLayer("tiles", palette)] : []),
      ...(file?.kind === "raster" ? [rasterLayer("file", palette)] : []),
      ...(file?.kind === "vector" ? outdoorLayers(palette) : []),
      ...sceneLayers(palette),
      ...PIN_LAYERS,
    ],
  };
}
