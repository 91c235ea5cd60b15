import { SECOND } from "../common/time";

const MOVING_INTERVAL_MS = 5 * SECOND;
export const STILL_INTERVAL_MS = 30 * SECOND;

/** How long after the last position sent the next one is due. */
export function sendIntervalMs(wasMoving: boolean, isMoving: boolean): number {
  if (wasMoving) return MOVING_INTERVAL_MS;
  return isMoving ? 0 : STILL_INTERVAL_MS;
}
