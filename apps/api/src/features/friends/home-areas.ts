import { boundsAround, distanceM, type LatLng } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { Context } from "../../core/context";

export interface HomeArea extends LatLng {
  distanceM: number;
}

export const nearestFirst = (a: HomeArea, b: HomeArea) =>
  a.distanceM - b.distanceM || a.lat - b.lat || a.lng - b.lng;

export const toHomeArea = (center: LatLng, { lat, lng }: LatLng): HomeArea => ({
  lat,
  lng,
  distanceM: distanceM(center, { lat, lng }),
});

/**
 * The home areas in a circle where someone discoverable lives, nearest first. Homes lie on a grid
 * of 0.01°, so this hops along each row of the index from one area to the next. A town costs one
 * hop whether ten people live there or ten thousand.
 */
export async function homeAreasWithin(
  ctx: Context,
  center: LatLng,
  radiusM: number,
): Promise<HomeArea[]> {
  const { south, west, north, east } = boundsAround(center, radiusM);
  const spans =
    west <= east
      ? [{ west, east }]
      : [
          { west, east: 180 },
          { west: -180, east },
        ];
  const hops = sql`(
    with recursive hop (lat, lng, east, found) as (
      select line / 100::float8, span.west - 0.001, span.east, false
      from generate_series(${Math.ceil(south * 100)}::int, ${Math.floor(north * 100)}::int) line,
        rows from (
          unnest(${sql.param(spans.map((span) => span.west))}::float8[]),
          unnest(${sql.param(spans.map((span) => span.east))}::float8[])
        ) span (west, east)
      union all
      select hop.lat, next.home_lng, hop.east, true
      from hop, lateral (
        select home_lng from users
        where discoverable and home_lat = hop.lat and home_lng > hop.lng and home_lng <= hop.east
        order by home_lng limit 1
      ) next
    )
    select lat, lng from hop where found
  ) area`;
  const areas = await ctx.db.select({ lat: sql<number>`lat`, lng: sql<number>`lng` }).from(hops);
  return areas
    .map((area) => toHomeArea(center, area))
    .filter((area) => area.distanceM <= radiusM)
    .sort(nearestFirst);
}
