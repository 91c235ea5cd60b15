import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { pageOf, typedLine } from "../common/fields";

export const placeSchema = z
  .object({ label: z.string(), lat: z.number(), lng: z.number() })
  .meta({ id: "Place" });
export type Place = z.infer<typeof placeSchema>;

export const placeEndpoints = {
  searchPlaces: {
    method: "get",
    path: "/places",
    summary:
      "The point of typed coordinates, or the towns that best match, from GeoNames (CC BY 4.0)",
    access: "free",
    rate: "search",
    query: z.object({ q: typedLine(1, 200) }),
    response: pageOf(placeSchema),
  },
} as const satisfies EndpointTable;
