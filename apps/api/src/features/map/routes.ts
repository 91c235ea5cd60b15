import type { mapEndpoints, Tile } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { VECTOR_TILE_TYPE } from "./map-file";
import { townTile } from "./town-tile";

const isOnEarth = ({ z, x, y }: Tile) => x < 2 ** z && y < 2 ** z;
const noTile = () => new Response(null, { status: 204 });
const tileHeaders = (contentType: string) =>
  new Headers({
    "content-type": contentType,
    "cache-control": "private, max-age=86400",
    vary: "accept-encoding",
  });

export const mapRoutes: Handlers<typeof mapEndpoints> = {
  getMap: async ({ ctx: { config, mapFile } }) => ({
    file: mapFile?.info ?? null,
    tileUrl: config.MAP_TILE_URL ?? null,
    tileAttribution: config.MAP_ATTRIBUTION ?? null,
  }),

  async getMapTile({ ctx: { mapFile }, params, request }) {
    const bytes = isOnEarth(params) && (await mapFile?.read(params));
    if (!mapFile || !bytes) return noTile();
    const headers = tileHeaders(mapFile.contentType);
    if (!mapFile.isGzipped) return new Response(bytes, { headers });
    if (!request.headers.get("accept-encoding")?.includes("gzip")) {
      return new Response(Bun.gunzipSync(bytes), { headers });
    }
    headers.set("content-encoding", "gzip");
    return new Response(bytes, { headers });
  },

  async getTownTile({ ctx, params }) {
    const bytes = isOnEarth(params) && (await townTile(ctx.gazetteer, params));
    return bytes ? new Response(bytes, { headers: tileHeaders(VECTOR_TILE_TYPE) }) : noTile();
  },
};
