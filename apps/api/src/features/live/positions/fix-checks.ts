import { type Reading, HOUR, isNullIsland, Refusal, SECOND } from "@rtgo/shared";

/** A phone corrects its clock from the server's, but over a slow link only roughly. */
const CLOCK_ERROR_MS = 15 * SECOND;
/** A phone's last known place may be from the way to the game. */
const BEFORE_START_MS = 2 * HOUR;
/** Once round the Earth. */
const WORST_ACCURACY_M = 40_000_000;
const FASTEST_MPS = 1000;

interface Circumstances {
  now: number;
  liveStartedAt: number;
}

interface FixCheck {
  reason: string;
  field: keyof Reading;
  message: string;
  fails(fix: Reading, circumstances: Circumstances): boolean;
}

const FIX_CHECKS: FixCheck[] = [
  {
    reason: "zero_coordinates",
    field: "lat",
    message: "0, 0 is what a receiver reports when it has no fix",
    fails: isNullIsland,
  },
  {
    reason: "in_the_future",
    field: "recordedAt",
    message: "Dated in the future",
    fails: ({ recordedAt }, { now }) => recordedAt > now + CLOCK_ERROR_MS,
  },
  {
    reason: "before_the_game",
    field: "recordedAt",
    message: "Dated more than 2 hours before the game started",
    fails: ({ recordedAt }, { liveStartedAt }) => recordedAt < liveStartedAt - BEFORE_START_MS,
  },
  {
    reason: "impossible_accuracy",
    field: "accuracyM",
    message: "Wider than the Earth",
    fails: ({ accuracyM }) => accuracyM > WORST_ACCURACY_M,
  },
  {
    reason: "impossible_speed",
    field: "speedMps",
    message: `Faster than ${FASTEST_MPS} m/s`,
    fails: ({ speedMps }) => (speedMps ?? 0) > FASTEST_MPS,
  },
];

/** The refusal of the first check that the fix fails, if any. */
export function faultOf(fix: Reading, circumstances: Circumstances): Refusal | undefined {
  const check = FIX_CHECKS.find(({ fails }) => fails(fix, circumstances));
  if (!check) return undefined;
  const { reason, field, message } = check;
  return new Refusal("invalid_input", `${field}: ${message}`, { field, reason });
}
