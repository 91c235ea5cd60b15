export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** The same direction in [0, 360). */
export const normalizeDeg = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The same meridian in [-180, 180). A longitude already in range keeps every digit. */
export const wrapLng = (lng: number): number =>
  lng >= -180 && lng < 180 ? lng : normalizeDeg(lng + 180) - 180;

// Rounding can push a sine just past 1, where asin gives NaN.
const safeAsin = (sine: number) => Math.asin(Math.max(-1, Math.min(1, sine)));

/** Great-circle distance, by the haversine formula. */
export function distanceM(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * safeAsin(Math.sqrt(haversine));
}

/** Great-circle initial bearing from `a` to `b`, clockwise from true north, in [0, 360). */
export function bearingDeg(a: LatLng, b: LatLng): number {
  const latA = toRadians(a.lat);
  const latB = toRadians(b.lat);
  const deltaLng = toRadians(b.lng - a.lng);
  const east = Math.sin(deltaLng) * Math.cos(latB);
  const north =
    Math.cos(latA) * Math.sin(latB) - Math.sin(latA) * Math.cos(latB) * Math.cos(deltaLng);
  return normalizeDeg(toDegrees(Math.atan2(east, north)));
}

/** Where one arrives after `metres` along the great circle that leaves `from` on `bearing`. */
export function destination(from: LatLng, bearing: number, metres: number): LatLng {
  const arc = metres / EARTH_RADIUS_M;
  const course = toRadians(bearing);
  const start = toRadians(from.lat);
  const end = safeAsin(
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(course),
  );
  const deltaLng = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(end),
  );
  return { lat: toDegrees(end), lng: wrapLng(from.lng + toDegrees(deltaLng)) };
}
