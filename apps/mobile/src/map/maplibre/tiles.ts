import type { TileBytes, TileSet } from "@rtgo/client";
import type { Tile } from "@rtgo/shared";
import { toByteArray } from "base64-js";
import {
  addProtocol,
  type Map as MapLibre,
  removeProtocol,
} from "maplibre-gl/dist/maplibre-gl-csp";

/** Into a web view the bytes come as base64. */
export type TileLoader = (set: TileSet, tile: Tile) => Promise<TileBytes | string>;

let mapCount = 0;

/** Not `refreshTiles`, after which MapLibre draws a failed raster tile that has no picture, and throws. */
function replaceSource(map: MapLibre, id: string) {
  const { sources, layers } = map.getStyle();
  const source = sources[id];
  if (!source) return;
  const own = layers
    .map((layer, index) => ({ layer, nextId: layers[index + 1]?.id }))
    .filter(({ layer }) => "source" in layer && layer.source === id);
  for (const { layer } of own) map.removeLayer(layer.id);
  map.removeSource(id).addSource(id, source);
  for (const { layer, nextId } of own.reverse()) map.addLayer(layer, nextId);
}

/** Has the map ask the app for its tiles, since the app has the saved ones and the sign-in. */
export function connectTiles(map: MapLibre, loadTile: TileLoader) {
  const protocol = `ground${mapCount++}`;
  addProtocol(protocol, async ({ url }) => {
    const [set, ...numbers] = url.split("/").slice(-4);
    const [z = 0, x = 0, y = 0] = numbers.map(Number);
    const tile = await loadTile(set as TileSet, { z, x, y });
    // A copy, since MapLibre hands the buffer over to its worker.
    return { data: (typeof tile === "string" ? toByteArray(tile) : tile).slice().buffer };
  });
  map.on("remove", () => removeProtocol(protocol));

  const failedSources = new Set<string>();
  map.on("error", (event) => {
    if (!("tile" in event && "sourceId" in event)) return console.error(event.error);
    failedSources.add(String(event.sourceId));
    // MapLibre puts a wider tile in a failed one's place at its next update, which this asks for.
    map.setRenderWorldCopies(true);
  });

  return {
    urlOf: (set: TileSet) => `${protocol}://${set}/{z}/{x}/{y}`,
    retryFailed() {
      for (const id of failedSources) if (map.getSource(id)) replaceSource(map, id);
      failedSources.clear();
    },
  };
}
