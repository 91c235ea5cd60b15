import { boundsAround, boundsCenter, boundsOf, type LatLng } from "@rtgo/shared";
import type { Camera } from "./scene";

/** However close the points are, this much ground shows around them. */
const MIN_RADIUS_M = 90;

export const cameraAround = (center: LatLng, radiusM: number): Camera => ({
  bounds: boundsAround(center, radiusM),
});

const INHABITED_WORLD = { south: -50, west: -130, north: 65, east: 150 };

/** Shows every point, or the world when there are none. */
export function cameraFitting(points: readonly LatLng[]): Camera {
  const tight = boundsOf(points);
  if (!tight) return { bounds: { ...INHABITED_WORLD } };
  const { south, west, north, east } = boundsAround(boundsCenter(tight), MIN_RADIUS_M);
  return {
    bounds: boundsOf([...points, { lat: south, lng: west }, { lat: north, lng: east }]) ?? tight,
  };
}
