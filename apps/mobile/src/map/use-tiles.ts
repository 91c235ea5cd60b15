import type { TileSource } from "./scene";

export const useTiles = (): TileSource | null => null;
