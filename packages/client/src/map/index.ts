export { savedStateOf, type TileSet } from "./maps";
export type { TileBytes, TileStore } from "./tile-store";
