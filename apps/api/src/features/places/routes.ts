import {
  COORDINATE_PROBLEMS,
  formatCoordinates,
  parseCoordinates,
  type placeEndpoints,
  Refusal,
} from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";

export const placeRoutes: Handlers<typeof placeEndpoints> = {
  async searchPlaces({ ctx, query }) {
    const parsed = parseCoordinates(query.q);
    if (!parsed) return { items: await ctx.gazetteer.search(query.q) };
    if (typeof parsed === "string") {
      throw new Refusal("invalid_input", COORDINATE_PROBLEMS[parsed], {
        field: "q",
        reason: parsed,
      });
    }
    return { items: [{ label: formatCoordinates(parsed), ...parsed }] };
  },
};
