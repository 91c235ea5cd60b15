import type { LocationPermission, LocationSource } from "@rtgo/client";
import { SECOND } from "@rtgo/shared";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import pLimit from "p-limit";
import { getI18n } from "react-i18next";
import { toDeviceFix } from "./device-fix";
import { createFixListeners } from "./fix-listeners";
import { foreground } from "./foreground";
import { readLocationPermission } from "./location-permission";
import { askToNotify } from "./notifications";
import { isAllowed } from "./permission";

const TASK = "share-position";
/** How long a woken app may take to load its session before its GPS counts as forgotten. */
const LISTENER_WAIT_MS = 20 * SECOND;
const FIRST_FIX_WAIT_MS = 10 * SECOND;
const SWITCH_CHECK_MS = 5 * SECOND;

const PRECISE: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Refusing Android's "turn on location" dialog resumes the app, which would ask again.
  mayShowUserSettingsDialog: false,
};

const TRACKING: Location.LocationOptions = {
  ...PRECISE,
  // Half the sending interval, so that jitter never stretches 5 s into 10 s.
  timeInterval: 2.5 * SECOND,
  // Android's default of 50 m would let a still player go stale.
  distanceInterval: 0,
};

const startTask = () =>
  Location.startLocationUpdatesAsync(TASK, {
    ...TRACKING,
    activityType: Location.ActivityType.Fitness,
    // Natively true, whatever the documentation says, and a paused iPhone never resumes by itself.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: getI18n().t("native.sharingTitle"),
      notificationBody: getI18n().t("native.sharingBody"),
    },
  });

async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

const isAllowedInUse = () =>
  isAllowed(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync);

/** With the background permission fixes come from the task, and without it from a plain watch. */
export function createLocationSource(): LocationSource {
  const listeners = createFixListeners();
  let wanted = false;
  let watch: Location.LocationSubscription | undefined;
  let switchCheck: ReturnType<typeof setInterval> | undefined;
  let notificationAsked = false;
  const oneAtATime = pLimit(1);

  function stopWatch() {
    watch?.remove();
    watch = undefined;
  }

  // No event tells of the Location switch, and Android's quick settings flip it without leaving the app.
  function watchSwitch(before: LocationPermission) {
    async function check() {
      if ((await readLocationPermission()).foreground === before.foreground) return;
      await setWanted(wanted);
      await listeners.deliver([]);
    }
    switchCheck = setInterval(() => check().catch(() => {}), SWITCH_CHECK_MS);
  }

  async function matchGpsToWish() {
    const permission = wanted ? await readLocationPermission() : undefined;
    clearInterval(switchCheck);
    if (permission) watchSwitch(permission);

    if (permission?.foreground === "off") {
      // A task started now would never get a fix. One that runs is kept: it can't be restarted in a pocket.
      stopWatch();
    } else if (permission?.foreground !== "granted") {
      stopWatch();
      await stopTask();
    } else if (!permission.background) {
      await stopTask();
      watch ??= await Location.watchPositionAsync(TRACKING, (location) =>
        listeners.deliver([toDeviceFix(location)]),
      );
    } else if (foreground.current()) {
      // Android refuses this from the background, where a task that woke the app runs already.
      await startTask();
      stopWatch();
      // Once a run, since the answer resumes the app. That also posts the notification again.
      if (!notificationAsked) askToNotify().catch(() => {});
      notificationAsked = true;
    }
  }

  // One change at a time, so that a stop is never overtaken by the start before it.
  function setWanted(value: boolean) {
    wanted = value;
    return oneAtATime(matchGpsToWish);
  }

  // Permissions change in Settings. If the GPS can't start now, the next return tries again.
  foreground.onChange((inFront) => {
    if (inFront && wanted) setWanted(true).catch(() => {});
  });

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK,
    async ({ data, error }) => {
      if (!(await listeners.anyWithin(LISTENER_WAIT_MS))) return setWanted(false);
      // A wake-up with no fix still lets the client notice that the game is over.
      await listeners.deliver(error ? [] : data.locations.map(toDeviceFix));
    },
  );

  return {
    permission: readLocationPermission,
    async askForeground() {
      await isAllowedInUse();
      return readLocationPermission();
    },
    async askBackground() {
      if (await isAllowedInUse()) {
        await Location.requestBackgroundPermissionsAsync();
      }
      if (wanted) await setWanted(true);
      return readLocationPermission();
    },
    current: () =>
      new Promise((resolve) => {
        // Under a roof the request never settles, and it has no timeout of its own.
        const timer = setTimeout(() => resolve(null), FIRST_FIX_WAIT_MS);
        Location.getCurrentPositionAsync(PRECISE)
          .then(toDeviceFix, () => null)
          .then(resolve)
          .finally(() => clearTimeout(timer));
      }),
    start: () => setWanted(true),
    stop: () => setWanted(false),
    onFixes: listeners.add,
  };
}
