import { normalizeDeg, toDegrees, toRadians } from "../geo";

/** Which way the phone faces, in degrees clockwise from north. */
export interface HeadingReading {
  magneticDeg: number;
  /** Null until the system knows where on Earth it is, and always in a browser. */
  trueDeg: number | null;
}

/** Declination is positive where magnetic north lies east of true north. */
export const trueHeadingDeg = (reading: HeadingReading, declinationDeg: number): number =>
  normalizeDeg(reading.trueDeg ?? reading.magneticDeg + declinationDeg);

/** The Euler angles of the W3C's device orientation, in degrees. */
interface Orientation {
  alpha: number;
  beta: number;
  gamma: number;
}

/**
 * The way that the phone would face if it were laid flat by the shortest turn. So it holds from
 * flat to upright, where the direction of the top edge alone would be undefined.
 */
export function headingFromOrientation({ alpha, beta, gamma }: Orientation): number {
  const halfPitch = toRadians(beta) / 2;
  const halfRoll = toRadians(gamma) / 2;
  const twist = Math.atan2(
    Math.sin(halfPitch) * Math.sin(halfRoll),
    Math.cos(halfPitch) * Math.cos(halfRoll),
  );
  return normalizeDeg(-(alpha + 2 * toDegrees(twist)));
}
