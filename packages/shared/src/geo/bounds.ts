import { EARTH_RADIUS_M, toDegrees, toRadians, wrapLng, type LatLng } from "./sphere";

/** A box on the globe. It crosses the antimeridian when `west` is greater than `east`. */
export interface GeoBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Degrees of longitude from the west edge eastwards to the east edge. */
export const boundsWidthDeg = ({ west, east }: GeoBounds): number =>
  east >= west ? east - west : east - west + 360;

export const boundsCenter = (bounds: GeoBounds): LatLng => ({
  lat: (bounds.south + bounds.north) / 2,
  lng: wrapLng(bounds.west + boundsWidthDeg(bounds) / 2),
});

/** The narrowest box that holds every point, or null when there are none. */
export function boundsOf(points: readonly LatLng[]): GeoBounds | null {
  const lngs = points.map((point) => wrapLng(point.lng)).sort((a, b) => a - b);
  let previous = lngs.at(-1);
  if (previous === undefined) return null;

  // The box is the globe less the widest gap between neighbouring meridians.
  const bounds = { south: 90, west: previous, north: -90, east: previous };
  let widestGap = 0;
  for (const [index, lng] of lngs.entries()) {
    const gap = lng - previous + (index === 0 ? 360 : 0);
    if (gap > widestGap) {
      widestGap = gap;
      bounds.west = lng;
      bounds.east = previous;
    }
    previous = lng;
  }
  for (const { lat } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The box around a circle. Where the circle covers a pole, the box spans every longitude. */
export function boundsAround(center: LatLng, radiusM: number): GeoBounds {
  const arc = radiusM / EARTH_RADIUS_M;
  const south = center.lat - toDegrees(arc);
  const north = center.lat + toDegrees(arc);
  if (south <= -90 || north >= 90) {
    return { south: Math.max(south, -90), west: -180, north: Math.min(north, 90), east: 180 };
  }
  const reach = toDegrees(Math.asin(Math.sin(arc) / Math.cos(toRadians(center.lat))));
  return { south, west: wrapLng(center.lng - reach), north, east: wrapLng(center.lng + reach) };
}

export function boundsOverlap(a: GeoBounds, b: GeoBounds): boolean {
  const beginsIn = (inner: GeoBounds, outer: GeoBounds) =>
    (inner.west - outer.west + 360) % 360 <= boundsWidthDeg(outer);
  return a.south <= b.north && b.south <= a.north && (beginsIn(a, b) || beginsIn(b, a));
}
