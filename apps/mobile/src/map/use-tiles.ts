import type { ServerInfo } from "@rtgo/shared";
import { useQuery } from "@tanstack/react-query";
import { useAccount } from "../client-context";
import type { TileSource } from "./scene";

const tilesOf = ({ mapTileUrl, mapAttribution }: ServerInfo): TileSource | null =>
  mapTileUrl ? { url: mapTileUrl, attribution: mapAttribution } : null;

/** The operator's tiles, if the server names any. */
export function useTiles(): TileSource | null {
  return useQuery({ ...useAccount().queries.one("getServerInfo"), select: tilesOf }).data ?? null;
}
