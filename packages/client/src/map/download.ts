import { LIMITS, type MapFileInfo, type Tile } from "@rtgo/shared";
import type { Api } from "../rest/api";
import type { DownloadedFile } from "../rest/http";
import { type TileBytes, tileName, type TileStore } from "./tile-store";

/** Few enough to leave a weak link free for the rest of the app. */
const PARALLEL_DOWNLOADS = 3;

/** Where the server has no tile, it has no bytes. */
export const bytesOf = (answer: DownloadedFile | undefined): TileBytes =>
  answer?.bytes ?? new Uint8Array();

export const fetchTile = async (api: Api, file: MapFileInfo, params: Tile) =>
  bytesOf(await api.getMapTile({ params, query: { file: file.id } }));

interface Download {
  api: Api;
  tileStore: TileStore;
  file: MapFileInfo;
  tiles: Tile[];
  isWanted(): boolean;
  onProgress(fraction: number): void;
}

/** Fetches the tiles that are not stored yet, up to the size limit. Gives how many are stored. */
export async function downloadTiles(download: Download): Promise<number> {
  const { api, tileStore, file, tiles, isWanted, onProgress } = download;
  let totalBytes = 0;
  let count = 0;

  async function obtain(tile: Tile) {
    const name = tileName(file, tile);
    const stored = await tileStore.read(name);
    return { name, isNew: !stored, bytes: stored ?? (await fetchTile(api, file, tile)) };
  }

  while (count < tiles.length) {
    const batch = await Promise.all(tiles.slice(count, count + PARALLEL_DOWNLOADS).map(obtain));
    for (const { name, isNew, bytes } of batch) {
      totalBytes += bytes.length;
      if (totalBytes > LIMITS.savedMapBytes || !isWanted()) return count;
      if (isNew) await tileStore.write(name, bytes);
      count += 1;
    }
    onProgress(Math.max(count / tiles.length, totalBytes / LIMITS.savedMapBytes));
  }
  return count;
}
