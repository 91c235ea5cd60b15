import { MINUTE } from "../common/time";
import type { LivePosition } from "./contract";
import { IMPRECISE_ABOVE_M, isMoving } from "./motion";

const STALE_AFTER_MS = MINUTE;
export const LOST_AFTER_MS = 5 * MINUTE;
const LOW_BATTERY_BELOW_PCT = 15;

export type Presence = "current" | "stale" | "lost" | "paused";

export interface PlayerStatus {
  presence: Presence;
  /** Never true of a position that isn't current. */
  moving: boolean;
  lowBattery: boolean;
  /** Draw the accuracy circle. */
  imprecise: boolean;
  fixAgeMs: number;
  heardAgeMs: number;
}

type Facts = Pick<
  LivePosition,
  "recordedAt" | "heardAt" | "sharing" | "speedMps" | "batteryPct" | "accuracyM"
>;

/** A phone is lost when it is silent, and stale when its fix is old. `now` is the server's time. */
export function playerStatus(position: Facts, now: number): PlayerStatus {
  const fixAgeMs = Math.max(0, now - position.recordedAt);
  const heardAgeMs = Math.max(0, now - position.heardAt);
  let presence: Presence = "current";
  if (!position.sharing) presence = "paused";
  else if (heardAgeMs > LOST_AFTER_MS) presence = "lost";
  else if (Math.max(fixAgeMs, heardAgeMs) > STALE_AFTER_MS) presence = "stale";

  return {
    presence,
    moving: presence === "current" && isMoving(position.speedMps),
    lowBattery: position.batteryPct !== null && position.batteryPct < LOW_BATTERY_BELOW_PCT,
    imprecise: position.accuracyM > IMPRECISE_ABOVE_M,
    fixAgeMs,
    heardAgeMs,
  };
}
