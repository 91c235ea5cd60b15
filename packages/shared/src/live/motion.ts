import { MINUTE, SECOND } from "../common/time";
import { distanceM, type LatLng, normalizeDeg } from "../geo";

export interface Motion {
  speedMps: number | null;
  headingDeg: number | null;
}

export interface Sample extends LatLng {
  accuracyM: number;
  /** When the fix was taken, in epoch milliseconds. */
  recordedAt: number;
}

/** What is remembered of one phone's fixes, to judge its next. */
export interface Track<Fix extends Sample> {
  believed?: Fix;
  /** A jump that no second fix has agreed with yet. */
  unconfirmed?: Fix;
}

const MOVING_ABOVE_MPS = 0.5;
/** A fix worse than this is drawn with its circle, and says nothing about speed. */
export const IMPRECISE_ABOVE_M = 100;
/** Up to this a fix comes from satellites, and two of them can be compared at walking pace. */
const SATELLITE_ACCURACY_M = 25;
const MAX_GAP_MS = 5 * MINUTE;
/** A jump up to this is believed, however fast. */
const MAX_JUMP_M = 2000;
/** Two fixes that imply more than this, 216 km/h, show an error and not a speed. */
const MAX_TRAVEL_MPS = 60;

export const isMoving = (speedMps: number | null): boolean => (speedMps ?? 0) > MOVING_ABOVE_MPS;

/** 0, 0 is what a receiver reports when it has no fix. */
export const isNullIsland = ({ lat, lng }: LatLng): boolean => lat === 0 && lng === 0;

/** Phones say "unknown" with a negative number. */
export const knownOrNull = (value: number | null | undefined): number | null =>
  value != null && value >= 0 ? value : null;

const secondsBetween = (from: Sample, to: Sample) => (to.recordedAt - from.recordedAt) / SECOND;

/** Whether the phone has gone farther than the error of either fix. */
export const hasClearlyMoved = (from: Sample, to: Sample): boolean =>
  distanceM(from, to) > Math.max(from.accuracyM, to.accuracyM);

function measuredSpeed(previous: Sample, fix: Sample): number | null {
  const gapS = secondsBetween(previous, fix);
  const errorM = Math.max(previous.accuracyM, fix.accuracyM);
  if (gapS <= 0 || gapS * SECOND > MAX_GAP_MS || errorM > IMPRECISE_ABOVE_M) return null;
  if (errorM > SATELLITE_ACCURACY_M && !hasClearlyMoved(previous, fix)) return null;
  const speedMps = distanceM(previous, fix) / gapS;
  return speedMps > MAX_TRAVEL_MPS ? null : speedMps;
}

/** A known speed stands, zero too, so deriving twice changes nothing. Else distance over time. */
export function deriveMotion(previous: Sample | undefined, fix: Sample & Partial<Motion>): Motion {
  const speedMps = knownOrNull(fix.speedMps);
  const heading = knownOrNull(fix.headingDeg);
  const headingDeg = heading === null || (!speedMps && !heading) ? null : normalizeDeg(heading);
  return { speedMps: speedMps ?? (previous ? measuredSpeed(previous, fix) : null), headingDeg };
}

/** Whether someone could have got from one fix to the other. */
export const isWithinReach = (from: Sample, to: Sample): boolean =>
  distanceM(from, to) - from.accuracyM <=
  Math.max(MAX_JUMP_M, MAX_TRAVEL_MPS * secondsBetween(from, to));

/**
 * Takes a phone's next fix, and answers it with its motion. It becomes the believed one, unless it
 * is a jump that nobody could have made, which is unconfirmed until a later fix agrees with it.
 */
export function followTrack<Fix extends Sample & Partial<Motion>>(
  { believed, unconfirmed }: Track<Fix & Motion>,
  sent: Fix,
): Track<Fix & Motion> & { fix: Fix & Motion } {
  const followsOn = !believed || isWithinReach(believed, sent);
  const agrees =
    unconfirmed && sent.recordedAt > unconfirmed.recordedAt && isWithinReach(unconfirmed, sent);
  const fix = { ...sent, ...deriveMotion(followsOn ? believed : unconfirmed, sent) };
  return followsOn || agrees ? { fix, believed: fix } : { fix, believed, unconfirmed: fix };
}
