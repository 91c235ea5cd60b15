import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { boundsSchema } from "./tiles";

const MAX_TILE_ZOOM = 26;
/** The zooms at which there are tiles of towns. Closer in, the last one holds them all. */
export const TOWN_ZOOMS = { minZoom: 3, maxZoom: 10 } as const;

const mapFileSchema = z.object({
  /** Changes when the operator puts another file in its place. */
  id: z.string(),
  kind: z.enum(["vector", "raster"]),
  minZoom: z.number(),
  maxZoom: z.number(),
  tileSize: z.number(),
  bounds: boundsSchema,
  /** Plain text. */
  attribution: z.string().nullable(),
});
export type MapFileInfo = z.infer<typeof mapFileSchema>;

export const mapInfoSchema = z
  .object({
    file: mapFileSchema.nullable(),
    tileUrl: z.string().nullable(),
    tileAttribution: z.string().nullable(),
  })
  .meta({ id: "MapInfo" });
export type MapInfo = z.infer<typeof mapInfoSchema>;

const tileIndex = z.coerce.number<number>().int().min(0);
const tileCall = {
  method: "get",
  access: "free",
  rate: "tile",
  params: z.object({ z: tileIndex.max(MAX_TILE_ZOOM), x: tileIndex, y: tileIndex }),
  response: "file",
} as const;

export const mapEndpoints = {
  getMap: {
    method: "get",
    path: "/map",
    summary: "The ground that this server offers: its map file, and its tile address",
    access: "free",
    response: mapInfoSchema,
  },
  getMapTile: {
    ...tileCall,
    path: "/map/tiles/{z}/{x}/{y}",
    summary: "A tile of the map file, or 204 where it has none",
    /** The file's id, by which a cache tells an old file's tile from a new one's. */
    query: z.object({ file: z.string().optional() }),
  },
  getTownTile: {
    ...tileCall,
    path: "/map/towns/{z}/{x}/{y}",
    summary: "A vector tile of the largest towns in it, from GeoNames (CC BY 4.0), or 204",
  },
} as const satisfies EndpointTable;
