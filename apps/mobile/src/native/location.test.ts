import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { createLocationSource } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-i18next", () => ({ getI18n: () => ({ t: (key) => key }) }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const status = (value, details = {}) => ({
  status: value,
  granted: value === "granted",
  ...details,
});
const iphoneFix = {
  coords: {
    latitude: 45.76,
    longitude: 4.84,
    accuracy: 4.7,
    speed: -1,
    heading: -1,
    altitude: 170,
  },
  timestamp: 1_799_000_000_123.456,
};
const androidFix = {
  coords: { latitude: 45.77, longitude: 4.85, accuracy: 12, speed: 0, heading: 0, altitude: 220 },
  timestamp: 1_799_000_005_000,
  mocked: false,
};

let gps;
let location;
let wakeUp;

function allow(foreground, background) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = "active";
  gps = { task: false, watch: false };
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => gps.task);
  Location.startLocationUpdatesAsync.mockImplementation(async () => void (gps.task = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!gps.task) throw new Error("Task not found for app ID");
    gps.task = false;
  });
  Location.watchPositionAsync.mockImplementation(async () => {
    gps.watch = true;
    return { remove: () => (gps.watch = false) };
  });
  allow(status("granted"), status("granted"));
  location = createLocationSource();
  const [, task] = TaskManager.defineTask.mock.calls[0];
  wakeUp = (...locations) => task({ data: { locations }, error: null });
});

afterEach(() => jest.clearAllTimers());

test("the task hands over a batch, with an iPhone's -1 as unknown", async () => {
  const listener = jest.fn();
  location.onFixes(listener);
  await wakeUp(iphoneFix, androidFix);
  expect(listener).toHaveBeenCalledWith([
    {
      lat: 45.76,
      lng: 4.84,
      accuracyM: 4.7,
      speedMps: null,
      headingDeg: null,
      takenAt: 1_799_000_000_123,
    },
    {
      lat: 45.77,
      lng: 4.85,
      accuracyM: 12,
      speedMps: 0,
      headingDeg: 0,
      takenAt: 1_799_000_005_000,
    },
  ]);
});

test("the task stays awake until the fix is sent, also when another listener fails", async () => {
  let sent = false;
  location.onFixes(() => Promise.reject(new Error("broken")));
  location.onFixes(() => new Promise((done) => setTimeout(() => done((sent = true)), 3000)));
  const sentWhenFinished = wakeUp(iphoneFix).then(() => sent);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await sentWhenFinished).toBe(true);
});

test("a fix that wakes a killed app waits for the client to load", async () => {
  const listener = jest.fn();
  const finished = wakeUp(androidFix);
  await jest.advanceTimersByTimeAsync(2000);
  location.onFixes(listener);
  await finished;
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a GPS that nobody listens to is turned off", async () => {
  gps.task = true;
  const finished = wakeUp(androidFix);
  await jest.advanceTimersByTimeAsync(20_000);
  await finished;
  expect(gps.task).toBe(false);
});

test("a wake-up with an error and no data still reaches the client", async () => {
  const listener = jest.fn();
  location.onFixes(listener);
  const [, task] = TaskManager.defineTask.mock.calls[0];
  await task({ data: null, error: { code: 0, message: "kCLErrorDomain error 0" } });
  expect(listener).toHaveBeenCalledWith([]);
});

test("with the background permission the task runs, and reports a still player too", async () => {
  await location.start();
  expect(gps).toEqual({ task: true, watch: false });
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "native.sharingTitle" },
  });
});

test("without it only a foreground watch runs, until the user grants it", async () => {
  allow(status("granted"), status("denied"));
  await location.start();
  await location.start();
  expect(gps).toEqual({ task: false, watch: true });
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

  allow(status("granted"), status("granted"));
  await location.askBackground();
  expect(gps).toEqual({ task: true, watch: false });
});

test("a woken app leaves its task running, since Android refuses a start from the background", async () => {
  gps.task = true;
  AppState.currentState = "background";
  await location.start();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(gps.task).toBe(true);
});

test("stopping ends a task that an earlier run started, and is harmless twice", async () => {
  gps.task = true;
  await location.stop();
  await location.stop();
  expect(gps.task).toBe(false);
});

test("a stop right after a start leaves the GPS off", async () => {
  await Promise.all([location.start(), location.stop()]);
  expect(gps).toEqual({ task: false, watch: false });
});

test.each([
  [status("undetermined"), { foreground: "unasked", background: false }],
  [status("denied", { android: { accuracy: "none" } }), { foreground: "denied" }],
  [status("granted", { ios: { scope: "whenInUse", accuracy: "full" } }), { precise: true }],
  [status("granted", { ios: { scope: "whenInUse", accuracy: "reduced" } }), { precise: false }],
  [status("granted", { android: { accuracy: "coarse" } }), { precise: false }],
])("the permission %j reads as %j", async (foreground, expected) => {
  allow(foreground, status("denied"));
  expect(await location.permission()).toMatchObject(expected);
});

test("asking for one fix gives null when location is off or no satellite answers", async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error("Location is unavailable"));
  expect(await location.current()).toBeNull();

  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const underARoof = location.current();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await underARoof).toBeNull();
});

describe("on Android", () => {
  let dialogs;
  let replaced;

  /** Every system dialog pauses the app, and its answer resumes it. */
  async function showDialog(name) {
    dialogs.push(name);
    if (dialogs.length > 5) return;
    for (const state of ["background", "active"]) {
      AppState.currentState = state;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
    }
  }

  function setSwitch(isOn) {
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
    return jest.advanceTimersByTimeAsync(5000);
  }

  beforeEach(() => {
    dialogs = [];
    replaced = [jest.replaceProperty(Platform, "OS", "android").restore];
    Notifications.requestPermissionsAsync.mockImplementation(() =>
      showDialog("notifications").then(() => status("denied")),
    );
    // As LocationModule.kt does when the network provider is off, and the user refuses.
    const unlessRefused = (start) => async (options) => {
      if (options.mayShowUserSettingsDialog === false) return start();
      await showDialog("turn on location");
      throw new Error("Location request failed due to unsatisfied device settings");
    };
    const watch = Location.watchPositionAsync.getMockImplementation();
    Location.watchPositionAsync.mockImplementation(unlessRefused(watch));
    Location.getCurrentPositionAsync.mockImplementation(unlessRefused(() => androidFix));
    // LocationTaskConsumer.kt only logs that there is no provider, and never asks for fixes.
    Location.startLocationUpdatesAsync.mockImplementation(async () => {
      gps.task = (await Location.hasServicesEnabledAsync()) || "dead";
    });
  });

  afterEach(() => replaced.forEach((restore) => restore()));

  test.each([
    ["granted", { task: true, watch: false }],
    ["denied", { task: false, watch: true }],
  ])("with background %s, the GPS waits for Location to be on", async (background, running) => {
    allow(status("granted"), status(background));
    const seen = [];
    location.onFixes(async () => seen.push((await location.permission()).foreground));
    await setSwitch(false);
    await location.start();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await location.permission()).toMatchObject({ foreground: "off" });
    expect([gps, dialogs, seen]).toEqual([{ task: false, watch: false }, [], []]);

    await setSwitch(true);
    expect(gps).toEqual(running);
    await setSwitch(false);
    expect(seen).toEqual(["granted", "off"]);
  });

  test("the switch is watched only while the GPS is wanted", async () => {
    await location.start();
    await location.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("no fix or watch opens the dialog for location settings", async () => {
    allow(status("granted"), status("denied"));
    await location.askForeground();
    await location.start();
    expect(await location.current()).toMatchObject({ lat: 45.77 });
    expect(dialogs).toEqual([]);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("the notification is asked for once, and sharing goes on when it is refused", async () => {
    await location.start();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(dialogs).toEqual(["notifications"]);
    expect(gps.task).toBe(true);
  });
});
