import { z as zod } from "zod";
import { type GeoBounds, type LatLng, toDegrees, toRadians } from "../geo";

export const MERCATOR_MAX_LAT = 85;

export const boundsSchema = zod.object({
  south: zod.number(),
  west: zod.number(),
  north: zod.number(),
  east: zod.number(),
});

/** A square of the web's Mercator grid, counted from the north-west. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Where a place lies on the square Mercator world, from 0 to 1 eastwards and southwards. */
export function toMercator({ lat, lng }: LatLng) {
  const clamped = Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat));
  return {
    x: (lng + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(toRadians(clamped))) / (2 * Math.PI),
  };
}

export function tileBounds({ z, x, y }: Tile): GeoBounds {
  const lng = (column: number) => (column / 2 ** z) * 360 - 180;
  const lat = (row: number) => toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))));
  return { west: lng(x), east: lng(x + 1), north: lat(y), south: lat(y + 1) };
}

/** Every tile of one zoom that a box touches. */
export function* tilesIn({ south, west, north, east }: GeoBounds, z: number): Generator<Tile> {
  const side = 2 ** z;
  const index = (fraction: number) => Math.min(side - 1, Math.floor(fraction * side));
  const from = toMercator({ lat: north, lng: west });
  const to = toMercator({ lat: south, lng: east });
  const columns = Math.min(side, index(to.x) - index(from.x) + 1 + (east < west ? side : 0));
  for (let column = 0; column < columns; column++) {
    const x = (index(from.x) + column) % side;
    for (let y = index(from.y); y <= index(to.y); y++) yield { z, x, y };
  }
}
