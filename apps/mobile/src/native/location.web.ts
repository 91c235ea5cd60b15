import type { DeviceFix, LocationPermission, LocationSource } from "@rtgo/client";
import { SECOND } from "@rtgo/shared";
import { toDeviceFix } from "./device-fix";
import { createFixListeners } from "./fix-listeners";

const PRECISE: PositionOptions = { enableHighAccuracy: true };
const ONE_FIX: PositionOptions = { ...PRECISE, timeout: 10 * SECOND, maximumAge: 5 * SECOND };
const STILL_POLL_MS = 10 * SECOND;
const FOREGROUND = { granted: "granted", denied: "denied", prompt: "unasked" } as const;

/** Uses the browser directly: expo-location's watch goes silent there once a compass runs. */
export function createLocationSource(): LocationSource {
  const listeners = createFixListeners();
  let running: { watchId: number; poll: ReturnType<typeof setInterval> } | undefined;
  // Safari and Firefox go on saying "prompt" after an answer that holds for this visit only.
  let answer: LocationPermission["foreground"] = "unasked";

  const current = () =>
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

  const deliver = (position: GeolocationPosition) => listeners.deliver([toDeviceFix(position)]);

  return {
    permission,
    async askForeground() {
      if ((await permission()).foreground === "unasked") await current();
      return permission();
    },
    askBackground: permission,
    current,
    async start() {
      running ??= {
        watchId: navigator.geolocation.watchPosition(deliver, null, PRECISE),
        // A browser reports only changes, where a phone also reports standing still.
        poll: setInterval(async () => {
          const fix = await current();
          if (running) await listeners.deliver(fix ? [fix] : []);
        }, STILL_POLL_MS),
      };
    },
    async stop() {
      if (!running) return;
      navigator.geolocation.clearWatch(running.watchId);
      clearInterval(running.poll);
      running = undefined;
    },
    onFixes: listeners.add,
  };
}
