import { followTrack, type Sample, SECOND, type Track } from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import type { DeviceFix } from "../ports";
import { isPlace, toSample, type TrackedFix } from "./tracker";

const ASK_EVERY_MS = 3 * SECOND;
const OLD_AFTER_MS = 45 * SECOND;

export interface OwnPlace {
  fix: Sample | null;
  denied: boolean;
  /** The GPS has given nothing for a while. */
  old: boolean;
}

/**
 * Where this phone is, for every distance, bearing and marker. The player's pin is no answer: it
 * stays behind while sharing is off, and may be another phone's.
 */
export function createOwnPlace(scope: AccountScope, isSharing: () => boolean) {
  const { device, clock, report } = scope;
  const store = createStore<OwnPlace>(() => ({ fix: null, denied: false, old: false }));
  let track: Track<TrackedFix> = {};
  let heardAt = -Infinity;
  let takenAt: number | undefined;

  const silentMs = () => clock.elapsed() - heardAt;

  function take(raw: DeviceFix | null) {
    // A receiver that has lost the sky hands back its last fix for ever.
    if (!raw || !isPlace(raw) || raw.takenAt === takenAt) return;
    ({ takenAt } = raw);
    track = followTrack(track, toSample(raw, clock));
    if (track.unconfirmed) return;
    heardAt = clock.elapsed();
    store.setState({ fix: track.believed, denied: false, old: false });
  }

  /** Asks the GPS, unless sharing has just brought a fix. */
  async function refresh() {
    if (silentMs() < ASK_EVERY_MS) return;
    const denied = (await device.location.permission()).foreground !== "granted";
    if (denied) forget();
    else take(await device.location.current());
    store.setState({ denied, old: silentMs() > OLD_AFTER_MS });
  }

  function forget() {
    track = {};
    takenAt = undefined;
    store.setState({ fix: null });
  }

  scope.onWake((fixes) => fixes.forEach(take));

  return {
    store,
    /** The place right now, or null if it can't be had. */
    async locate() {
      await refresh();
      const { fix, old } = store.getState();
      return old ? null : fix;
    },
    /** Keeps the store fresh, with sharing off too, until the returned function is called. */
    watch() {
      let watching = true;
      let cancelTimer = () => {};
      async function poll() {
        await refresh().catch(report);
        if (watching) cancelTimer = clock.after(ASK_EVERY_MS, () => void poll());
      }
      // The player may have walked far since the GPS was last on.
      if (!isSharing() && silentMs() > OLD_AFTER_MS) forget();
      void poll();
      return () => {
        watching = false;
        cancelTimer();
      };
    },
  };
}
