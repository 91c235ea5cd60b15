import { bearingDeg, distanceM, type LatLng, normalizeDeg } from "../geo";

// Nearer than this, GPS noise swings the bearing all the way round.
const NEAREST_ARRIVAL_M = 5;
// A poor fix is no proof of arrival, however wide its circle.
const FARTHEST_ARRIVAL_M = 25;

interface Guidance {
  distanceM: number;
  bearingDeg: number;
  /** Near enough that the fix can't tell which way the target lies. */
  arrived: boolean;
}

export function guideTo(from: LatLng & { accuracyM: number | null }, target: LatLng): Guidance {
  const distance = distanceM(from, target);
  const reachM = Math.min(FARTHEST_ARRIVAL_M, Math.max(NEAREST_ARRIVAL_M, from.accuracyM ?? 0));
  return { distanceM: distance, bearingDeg: bearingDeg(from, target), arrived: distance <= reachM };
}

/** The arrow's angle, clockwise from the top of the screen. */
export const arrowDeg = (bearing: number, heading: number): number =>
  normalizeDeg(bearing - heading);

/** The direction `toDeg`, counted so that turning to it from `fromDeg` takes the short way. */
export const shortestTurnTo = (fromDeg: number, toDeg: number): number =>
  fromDeg + normalizeDeg(toDeg - fromDeg + 180) - 180;

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export const compassPoint = (bearing: number): (typeof COMPASS_POINTS)[number] =>
  COMPASS_POINTS[Math.round(normalizeDeg(bearing) / 45)] ?? "n";

/** An angle from straight ahead as an hour on a clock face, from 1 to 12. */
export const clockHour = (angleDeg: number): number =>
  Math.round(normalizeDeg(angleDeg) / 30) || 12;
