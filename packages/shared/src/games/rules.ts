import { HOUR } from "../common/time";

/** A live game ends by itself this long after it was started. */
export const LONGEST_LIVE_MS = 24 * HOUR;
