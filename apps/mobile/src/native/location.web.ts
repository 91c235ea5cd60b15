import type { DeviceFix, LocationPermission, LocationSource } from "@rtgo/client";
import { SECOND } from "@rtgo/shared";
import { toDeviceFix } from "./device-fix";
import { createFixListeners } from "./fix-listeners";

const PRECISE: PositionOptions = { enableHighAccuracy: true };
const ONE_FIX: PositionOptions = { ...PRECISE, timeout: 10 * SECOND, maximumAge: 5 * SECOND };
const SILENCE_MS = 10 * SECOND;
const FOREGROUND = { granted: "granted", denied: "denied", prompt: "unasked" } as const;

/** Uses the browser directly: expo-location's watch goes silent there once a compass runs. */
export function createLocationSource(): LocationSource {
  const listeners = createFixListeners();
  let watch: { id: number; silence: ReturnType<typeof setTimeout> } | undefined;
  let watchedFix: DeviceFix | undefined;
  // Safari and Firefox go on saying "prompt" after an answer that holds for this visit only.
  let answer: LocationPermission["foreground"] = "unasked";

  const askOnce = () =>
    new Promise<DeviceFix | null>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        (position) => {
          answer = "granted";
          resolve(toDeviceFix(position));
        },
        (error) => {
          answer = error.code === error.PERMISSION_DENIED ? "denied" : "granted";
          resolve(null);
        },
        ONE_FIX,
      ),
    );

  async function permission(): Promise<LocationPermission> {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    const foreground = state === "prompt" ? answer : FOREGROUND[state];
    return { foreground, background: false, precise: true };
  }

  function closeWatch() {
    if (!watch) return;
    navigator.geolocation.clearWatch(watch.id);
    clearTimeout(watch.silence);
    watch = undefined;
  }

  // A browser reports only changes, where a phone also reports standing still. A new watch gets
  // a new fix, and the empty delivery tells the client that the page is alive even with none.
  function reopenWatch() {
    openWatch();
    void listeners.deliver([]);
  }

  function openWatch() {
    closeWatch();
    const id = navigator.geolocation.watchPosition(onPosition, null, PRECISE);
    watch = { id, silence: setTimeout(reopenWatch, SILENCE_MS) };
  }

  function onPosition(position: GeolocationPosition) {
    if (!watch) return;
    clearTimeout(watch.silence);
    watch.silence = setTimeout(reopenWatch, SILENCE_MS);
    watchedFix = toDeviceFix(position);
    void listeners.deliver([watchedFix]);
  }

  return {
    permission,
    async askForeground() {
      if ((await permission()).foreground === "unasked") await askOnce();
      return permission();
    },
    askBackground: permission,
    // While a watch is open, Chromium answers no other request until the position changes.
    current: async () => watchedFix ?? askOnce(),
    async start() {
      if (!watch) openWatch();
    },
    async stop() {
      closeWatch();
      watchedFix = undefined;
    },
    onFixes: listeners.add,
  };
}
