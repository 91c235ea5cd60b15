import {
  deriveMotion,
  IMPRECISE_ABOVE_M,
  isMoving,
  isNullIsland,
  knownOrNull,
  type Motion,
  type Sample,
  SECOND,
  sendIntervalMs,
  STILL_INTERVAL_MS,
} from "@rtgo/shared";
import type { ServerClock } from "../connection/server-clock";
import type { DeviceFix } from "../ports";

/** Its time is the server's. */
export type TrackedFix = Sample & Motion;

interface TrackerOptions {
  clock: ServerClock;
  /** Every new fix, sent or not. */
  onFix(fix: TrackedFix): void;
  /** `isRepeat` when the GPS has nothing new, and the phone only says that it is still there. */
  send(fix: TrackedFix, isRepeat: boolean): void;
}

/** Fixes never come exactly on time, and one that is a little early is as good. */
const SLACK_MS = SECOND / 2;

const isPlace = ({ lat, lng, takenAt }: DeviceFix) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !isNullIsland({ lat, lng }) && takenAt > 0;

/** Thins the GPS's fixes down to the ones worth a radio message. */
export function createTracker({ clock, onFix, send }: TrackerOptions) {
  let latest: { fix: TrackedFix; takenAt: number } | null = null;
  let sent: { fix: TrackedFix; at: number } | null = null;
  let cancelTimer = () => {};

  function dueAt(fix: TrackedFix) {
    if (!sent) return -Infinity;
    if (fix === sent.fix) return sent.at + STILL_INTERVAL_MS;
    return sent.at + sendIntervalMs(isMoving(sent.fix.speedMps), isMoving(fix.speedMps));
  }

  function sendIfDue(fix: TrackedFix, at: number) {
    if (at + SLACK_MS < dueAt(fix)) return;
    send(fix, fix === sent?.fix);
    sent = { fix, at };
  }

  function track(raw: DeviceFix) {
    const at = Math.min(clock.fromPhoneTime(raw.takenAt), clock.now());
    if (!isPlace(raw) || raw.takenAt === latest?.takenAt || at < (latest?.fix.at ?? 0)) return;
    const accuracyM = knownOrNull(raw.accuracyM) ?? IMPRECISE_ABOVE_M;
    const sample = { lat: raw.lat, lng: raw.lng, accuracyM, at };
    const fix = { ...sample, ...deriveMotion(latest?.fix, { ...raw, ...sample }) };
    latest = { fix, takenAt: raw.takenAt };
    onFix(fix);
    // Fixes come in batches, so they are thinned by their own times.
    sendIfDue(fix, at);
  }

  /** Covers a GPS that falls silent. A backgrounded app has no timers, so wake-ups call it too. */
  function catchUp() {
    cancelTimer();
    if (!latest) return;
    const now = clock.now();
    // A correction of the clock can leave these in the future.
    latest.fix.at = Math.min(latest.fix.at, now);
    if (sent) sent.at = Math.min(sent.at, now);
    sendIfDue(latest.fix, now);
    cancelTimer = clock.after(dueAt(latest.fix) - now + SLACK_MS, catchUp);
  }

  return {
    take(fixes: DeviceFix[]) {
      [...fixes].sort((a, b) => a.takenAt - b.takenAt).forEach(track);
      catchUp();
    },
    reset() {
      cancelTimer();
      latest = null;
      sent = null;
    },
  };
}
