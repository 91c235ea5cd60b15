import type { placeEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";

export const placeRoutes: Handlers<typeof placeEndpoints> = {
  searchPlaces: async ({ ctx, query }) => ({ items: await ctx.gazetteer.search(query.q) }),
};
