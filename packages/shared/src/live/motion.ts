import { MINUTE, SECOND } from "../common/time";
import { distanceM, type LatLng, normalizeDeg } from "../geo";

export interface Motion {
  speedMps: number | null;
  headingDeg: number | null;
}

export interface Sample extends LatLng {
  accuracyM: number;
  /** When the fix was taken, in epoch milliseconds. */
  at: number;
}

const MOVING_ABOVE_MPS = 0.5;
/** A fix worse than this is drawn with its circle, and says nothing about speed. */
export const IMPRECISE_ABOVE_M = 100;
/** Up to this a fix comes from satellites, and two of them can be compared at walking pace. */
const SATELLITE_ACCURACY_M = 25;
const LONGEST_GAP_MS = 5 * MINUTE;

export const isMoving = (speedMps: number | null): boolean => (speedMps ?? 0) > MOVING_ABOVE_MPS;

/** 0, 0 is what a receiver reports when it has no fix. */
export const isNullIsland = ({ lat, lng }: LatLng): boolean => lat === 0 && lng === 0;

/** Phones say "unknown" with a negative number. */
export const knownOrNull = (value: number | null | undefined): number | null =>
  value != null && value >= 0 ? value : null;

function measuredSpeed(previous: Sample, fix: Sample, claimsStill: boolean): number | null {
  const gapMs = fix.at - previous.at;
  const errorM = Math.max(previous.accuracyM, fix.accuracyM);
  if (gapMs <= 0 || gapMs > LONGEST_GAP_MS || errorM > IMPRECISE_ABOVE_M) return null;
  const movedM = distanceM(previous, fix);
  if (movedM <= errorM && (claimsStill || errorM > SATELLITE_ACCURACY_M)) return null;
  return movedM / (gapMs / SECOND);
}

/** The device's speed, or else distance over time. Android's "unknown" is a zero. */
export function deriveMotion(
  previous: Sample | null | undefined,
  fix: Sample & { speedMps?: number | null; headingDeg?: number | null },
): Motion {
  const speedMps = knownOrNull(fix.speedMps);
  const heading = knownOrNull(fix.headingDeg);
  const headingDeg = heading === null || (!speedMps && !heading) ? null : normalizeDeg(heading);
  if (speedMps || !previous) return { speedMps, headingDeg };
  return { speedMps: measuredSpeed(previous, fix, speedMps === 0) ?? speedMps, headingDeg };
}
