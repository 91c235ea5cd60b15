import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { type Tile, tileBounds, toMercator, TOWN_ZOOMS } from "@rtgo/shared";
import type { Gazetteer } from "../places/gazetteer";

const EXTENT = 4096;
/** From afar only the largest towns are named, and in the closest tiles the villages too. */
const MAX_TOWNS = { far: 30, closest: 500 };

/** A vector tile with one layer, `towns`. The largest comes first. */
export async function townTile(gazetteer: Gazetteer, tile: Tile) {
  const limit = tile.z < TOWN_ZOOMS.maxZoom ? MAX_TOWNS.far : MAX_TOWNS.closest;
  const towns = await gazetteer.largestIn(tileBounds(tile), limit);
  if (towns.length === 0) return undefined;
  const within = (fraction: number, index: number) =>
    Math.floor((fraction * 2 ** tile.z - index) * EXTENT);
  const features = towns.map(({ name, ...at }) => {
    const { x, y } = toMercator(at);
    const point: [number, number] = [within(x, tile.x), within(y, tile.y)];
    return { type: 1 as const, tags: { name }, geometry: [point] };
  });
  return new Uint8Array(fromGeojsonVt({ towns: { features } }, { version: 2, extent: EXTENT }));
}
