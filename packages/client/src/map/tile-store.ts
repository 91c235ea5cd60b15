import type { MapFileInfo, Tile } from "@rtgo/shared";

export type TileBytes = Uint8Array<ArrayBuffer>;

/** The phone's folder of saved tiles. A write is whole or not there. */
export interface TileStore {
  names(): Promise<string[]>;
  read(name: string): Promise<TileBytes | null>;
  write(name: string, bytes: TileBytes): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Games on one field share its tiles. */
export const tileName = ({ id }: MapFileInfo, { z, x, y }: Tile) => `${id}-${z}-${x}-${y}`;
