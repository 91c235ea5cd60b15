import type { GeoBounds, Tile } from "@rtgo/shared";
import { Compression, type TileType, zxyToTileId } from "pmtiles";

const HEADER_BYTES = 127;
const MAX_DIRECTORY_ENTRIES = 4096;

interface Archive {
  tiles: (Tile & { bytes: Uint8Array })[];
  type: TileType;
  bounds: GeoBounds;
  metadata: object;
}

const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];

interface Entry {
  id: number;
  data: Uint8Array;
  /** Where the data starts in its section. */
  offset: number;
}

function layOut(parts: Omit<Entry, "offset">[]): Entry[] {
  let end = 0;
  return parts.map((part) => ({ ...part, offset: (end += part.data.length) - part.data.length }));
}

function packDirectory(entries: Entry[], of: "tiles" | "leaves") {
  const numbers = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    // A run of no tiles points to a leaf.
    ...entries.map(() => (of === "tiles" ? 1 : 0)),
    ...entries.map(({ data }) => data.length),
    // An offset is written plus one, and 0 means "straight after the entry before".
    ...entries.map(({ offset }, index) => (index === 0 ? offset + 1 : 0)),
  ];
  return Bun.gzipSync(Uint8Array.from(numbers.flatMap(varint)));
}

const packLeaves = (entries: Entry[]) =>
  layOut(
    entries.flatMap(({ id }, at) =>
      at % MAX_DIRECTORY_ENTRIES === 0
        ? { id, data: packDirectory(entries.slice(at, at + MAX_DIRECTORY_ENTRIES), "tiles") }
        : [],
    ),
  );

/** Writes a PMTiles 3 archive. One with many tiles lists them in leaf directories. */
export function packTiles({ tiles, type, bounds, metadata }: Archive): Buffer {
  const entries = layOut(
    tiles
      .map(({ z, x, y, bytes }) => ({
        id: zxyToTileId(z, x, y),
        data: Bun.gzipSync(bytes.slice()),
      }))
      .sort((a, b) => a.id - b.id),
  );
  const leaves = entries.length > MAX_DIRECTORY_ENTRIES ? packLeaves(entries) : [];
  const sections = [
    leaves.length > 0 ? packDirectory(leaves, "leaves") : packDirectory(entries, "tiles"),
    Bun.gzipSync(JSON.stringify(metadata)),
    Buffer.concat(leaves.map(({ data }) => data)),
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
  const zooms = new Set(tiles.map(({ z }) => z));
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
