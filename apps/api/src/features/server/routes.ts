import { type serverEndpoints, toIso } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { Handlers } from "../../core/http/handlers";

export const serverRoutes: Handlers<typeof serverEndpoints> = {
  async health({ ctx }) {
    await ctx.db.execute(sql`select 1`);
    return { ok: true };
  },
  getServerInfo: async ({ ctx: { config, clock } }) => ({
    mode: config.APP_MODE,
    serverTime: toIso(clock.now()),
    facebookAppId: config.FACEBOOK_APP_ID ?? null,
    mapTileUrl: config.MAP_TILE_URL ?? null,
    mapAttribution: config.MAP_ATTRIBUTION ?? null,
  }),
};
