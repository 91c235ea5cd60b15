import type { GeoBounds, Tile } from "@rtgo/shared";
import { Compression, type TileType, zxyToTileId } from "pmtiles";

const HEADER_BYTES = 127;

interface Archive {
  tiles: (Tile & { bytes: Uint8Array })[];
  type: TileType;
  bounds: GeoBounds;
  metadata: object;
}

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];

/** Writes a PMTiles 3 archive with one directory, which holds a few thousand tiles. */
export function packTiles({ tiles, type, bounds, metadata }: Archive): Buffer {
  const entries = tiles
    .map(({ z, x, y, bytes }) => ({ id: zxyToTileId(z, x, y), data: Bun.gzipSync(bytes.slice()) }))
    .sort((a, b) => a.id - b.id);
  const directory = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    ...entries.map(() => 1),
    ...entries.map(({ data }) => data.length),
    // An offset is written plus one, and 0 means "straight after the tile before".
    ...entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  const sections = [
    Bun.gzipSync(Uint8Array.from(directory.flatMap(varint))),
    Bun.gzipSync(JSON.stringify(metadata)),
    new Uint8Array(),
    Buffer.concat(entries.map(({ data }) => data)),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write("PMTiles\u0003");
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    at = header.writeBigUInt64LE(BigInt(offset), at);
    at = header.writeBigUInt64LE(BigInt(length), at);
    offset += length;
  }
  // Tiles, entries and distinct contents.
  for (let count = 0; count < 3; count++) at = header.writeBigUInt64LE(BigInt(tiles.length), at);
  const zooms = tiles.map(({ z }) => z);
  const isClustered = 1;
  const kinds = [isClustered, Compression.Gzip, Compression.Gzip, type];
  for (const byte of [...kinds, Math.min(...zooms), Math.max(...zooms)]) {
    at = header.writeUInt8(byte, at);
  }
  for (const degrees of [bounds.west, bounds.south, bounds.east, bounds.north]) {
    at = header.writeInt32LE(Math.round(degrees * 1e7), at);
  }
  return Buffer.concat([header, ...sections]);
}
