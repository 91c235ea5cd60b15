import {
  followTrack,
  hasClearlyMoved,
  IMPRECISE_ABOVE_M,
  isMoving,
  isNullIsland,
  isWithinReach,
  knownOrNull,
  type Motion,
  type Sample,
  SECOND,
  sendIntervalMs,
  STILL_INTERVAL_MS,
  type Track,
} from "@rtgo/shared";
import type { ServerClock } from "../connection/server-clock";
import type { DeviceFix } from "../ports";

/** Its time is the server's. */
export type TrackedFix = Sample & Motion;

interface TrackerOptions {
  clock: ServerClock;
  /** Every new fix that is believed, sent or not. */
  onFix(fix: TrackedFix): void;
  /** `isRepeat` when the GPS has nothing new, and the phone only says that it is still there. */
  send(fix: TrackedFix, isRepeat: boolean): void;
}

/** Fixes never come exactly on time, and one that is a little early is as good. */
const SLACK_MS = SECOND / 2;

export const isPlace = ({ lat, lng, takenAt }: DeviceFix) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !isNullIsland({ lat, lng }) && takenAt > 0;

export const toSample = (raw: DeviceFix, clock: ServerClock): Sample => ({
  lat: raw.lat,
  lng: raw.lng,
  accuracyM: knownOrNull(raw.accuracyM) ?? IMPRECISE_ABOVE_M,
  recordedAt: Math.min(clock.fromPhoneTime(raw.takenAt), clock.now()),
});

/** Thins the GPS's fixes down to the ones worth a radio message. */
export function createTracker({ clock, onFix, send }: TrackerOptions) {
  let track: Track<TrackedFix> = {};
  let lastTakenAt = 0;
  let gaveSpeed = false;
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

  function speedOf(raw: DeviceFix, sample: Sample) {
    // Android says zero for "unknown". A receiver that gave a speed just before means it.
    const isUnknown =
      raw.speedMps === 0 && !gaveSpeed && track.believed && hasClearlyMoved(track.believed, sample);
    return isUnknown ? null : raw.speedMps;
  }

  function follow(raw: DeviceFix) {
    const sample = toSample(raw, clock);
    const { recordedAt } = sample;
    const isOld = raw.takenAt === lastTakenAt || recordedAt < (track.believed?.recordedAt ?? 0);
    if (!isPlace(raw) || isOld) return;
    const motion = { speedMps: speedOf(raw, sample), headingDeg: raw.headingDeg };
    const { believed, unconfirmed } = track;
    const { fix, ...next } = followTrack(track, { ...sample, ...motion });
    track = next;
    lastTakenAt = raw.takenAt;
    gaveSpeed = (raw.speedMps ?? 0) > 0;
    if (track.unconfirmed) return;
    onFix(fix);
    // The server too believes a real jump only from two fixes.
    if (believed && unconfirmed && !isWithinReach(believed, fix)) {
      send(unconfirmed, false);
      sent = null;
    }
    // Fixes come in batches, so they are thinned by their own times.
    sendIfDue(fix, recordedAt);
  }

  /** Covers a GPS that falls silent. A backgrounded app has no timers, so wake-ups call it too. */
  function catchUp() {
    cancelTimer();
    const latest = track.believed;
    if (!latest) return;
    const now = clock.now();
    // A correction of the clock can leave these in the future.
    latest.recordedAt = Math.min(latest.recordedAt, now);
    if (sent) sent.at = Math.min(sent.at, now);
    sendIfDue(latest, now);
    cancelTimer = clock.after(dueAt(latest) - now + SLACK_MS, catchUp);
  }

  return {
    take(fixes: DeviceFix[]) {
      [...fixes].sort((a, b) => a.takenAt - b.takenAt).forEach(follow);
      catchUp();
    },
    reset() {
      cancelTimer();
      track = {};
      lastTakenAt = 0;
      sent = null;
    },
  };
}
