import type { MapFileInfo, Tile } from "@rtgo/shared";
import type { BunFile } from "bun";
import { decodeHTML } from "entities/decode";
import { Compression, PMTiles, SharedPromiseCache, type Source, TileType } from "pmtiles";
import { z } from "zod";
import { type Config, StartupError } from "../../core/config";

declare module "../../core/context" {
  interface Context {
    mapFile: MapFile | null;
  }
}

export interface MapFile {
  info: MapFileInfo;
  contentType: string;
  isGzipped: boolean;
  /** The tile as it is stored. */
  read(tile: Tile): Promise<ArrayBuffer | undefined>;
}

export const VECTOR_TILE_TYPE = "application/vnd.mapbox-vector-tile";

const CONTENT_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Mvt]: VECTOR_TILE_TYPE,
  [TileType.Png]: "image/png",
  [TileType.Jpeg]: "image/jpeg",
  [TileType.Webp]: "image/webp",
  [TileType.Avif]: "image/avif",
};

/** The layers by which a Protomaps map is known. Other schemas have `water`, but not these. */
const PROTOMAPS_LAYERS = ["earth", "roads"];

const metadataSchema = z.object({
  attribution: z.string().catch(""),
  tileSize: z.coerce.number().min(128).max(1024).catch(256),
  vector_layers: z.array(z.object({ id: z.string() })).catch([]),
});

const plainText = (html: string) => decodeHTML(html.replaceAll(/<[^>]*>/g, "")).trim();

/** Only the bytes asked for are read, so a file of the whole planet takes no more memory. */
const sourceOf = (file: BunFile): Source => ({
  getKey: () => "map",
  getBytes: async (offset, length) => ({
    data: await file.slice(offset, offset + length).arrayBuffer(),
  }),
});

async function readMapFile(file: BunFile, credit: string | undefined): Promise<MapFile> {
  if (!(await file.exists())) throw new Error("there is no such file");
  if ((await file.slice(0, 8).text()) !== "PMTiles\u0003") {
    throw new Error("it is not a PMTiles file of version 3. `pmtiles convert` makes one");
  }
  const source = sourceOf(file);
  const cache = new SharedPromiseCache();
  const archive = new PMTiles(source, cache);
  const header = await archive.getHeader();
  const { tileType, tileCompression, minZoom, maxZoom } = header;

  const end = Math.max(
    header.tileDataOffset + (header.tileDataLength ?? 0),
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.jsonMetadataOffset + header.jsonMetadataLength,
  );
  if (file.size < end) throw new Error(`it is cut short, at ${file.size} of ${end} bytes`);
  if (header.numAddressedTiles === 0 && !header.tileDataLength) throw new Error("it has no tiles");
  const contentType = CONTENT_TYPES[tileType];
  if (!contentType) throw new Error("its tiles are not MVT, PNG, JPEG, WebP or AVIF");
  if (tileCompression > Compression.Gzip) throw new Error("its tiles' compression is not gzip");

  const metadata = metadataSchema.parse(await archive.getMetadata());
  const kind = tileType === TileType.Mvt ? "vector" : "raster";
  const isProtomaps = metadata.vector_layers.some(({ id }) => PROTOMAPS_LAYERS.includes(id));
  if (kind === "vector" && !isProtomaps) {
    throw new Error("it is a vector map, but not with the layers of a Protomaps basemap");
  }

  const stored = new PMTiles(source, cache, async (bytes) => bytes);
  return {
    info: {
      id: Bun.hash(JSON.stringify(header)).toString(36),
      kind,
      minZoom,
      maxZoom,
      tileSize: kind === "vector" ? 512 : metadata.tileSize,
      bounds: {
        south: header.minLat,
        west: header.minLon,
        north: header.maxLat,
        east: header.maxLon,
      },
      attribution: credit ?? (plainText(metadata.attribution) || null),
    },
    contentType,
    isGzipped: tileCompression === Compression.Gzip,
    read: async (tile) => (await stored.getZxy(tile.z, tile.x, tile.y))?.data,
  };
}

export async function openMapFile(config: Config): Promise<MapFile | null> {
  const { MAP_FILE, MAP_TILE_URL, MAP_ATTRIBUTION } = config;
  if (!MAP_FILE) return null;
  const credit = MAP_TILE_URL ? undefined : MAP_ATTRIBUTION;
  return readMapFile(Bun.file(MAP_FILE), credit).catch(({ message }: Error) => {
    throw new StartupError(`MAP_FILE ${MAP_FILE} can't be used: ${message}.`);
  });
}
