// The app with the phone's own location adapter and links, over stand-ins for the system.
import { createSimulatedDevice } from "@rtgo/client";
import { SECOND, toIso } from "@rtgo/shared";
import { setLinkingURL } from "expo-linking";
import * as TaskManager from "expo-task-manager";
import { Linking } from "react-native";
import { openLocationSettings } from "../src/native";
import { createLocationSource } from "../src/native/location";
import { eventually, expect, LYON, phone, world } from "./support";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => {
  const system = { switchedOn: true, taskRuns: false };
  const granted = async () => ({ status: "granted", granted: true });
  return {
    system,
    Accuracy: { High: 4 },
    ActivityType: { Fitness: 3 },
    getForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    getCurrentPositionAsync: () => Promise.reject(new Error("Location is unavailable")),
    hasServicesEnabledAsync: async () => system.switchedOn,
    hasStartedLocationUpdatesAsync: async () => system.taskRuns,
    startLocationUpdatesAsync: async () => void (system.taskRuns = true),
    stopLocationUpdatesAsync: async () => void (system.taskRuns = false),
  };
});

const { system } = jest.requireMock("expo-location");
let location;

async function inLiveGame() {
  const ana = await world.player("Ana");
  const game = await world.game(ana, { live: true });
  location = { ...createLocationSource(), deliver() {} };
  const device = { ...createSimulatedDevice(), location };
  const anas = await phone(ana, { device, path: `/game/${game.id}/live` });
  return { ana, anas };
}

function wakeWithFix() {
  const [, task] = TaskManager.defineTask.mock.lastCall;
  const coords = { latitude: LYON.lat, longitude: LYON.lng, accuracy: 5, speed: 0, heading: 0 };
  return task({ data: { locations: [{ coords, timestamp: Date.now() }] }, error: null });
}

afterEach(async () => {
  await location?.stop();
  system.switchedOn = true;
});

test("the background task is stopped when access expires in a pocket", async () => {
  const { ana, anas } = await inLiveGame();
  await eventually(() => expect(system.taskRuns).toBe(true));
  anas.device.foreground.set(false);
  anas.setOffline(true);
  await ana.setEntitlement(true, toIso(Date.now() - SECOND));
  await wakeWithFix();
  expect(system.taskRuns).toBe(true);

  anas.setOffline(false);
  await eventually(() => expect(system.taskRuns).toBe(false));
});

test("with Location off a banner leads to the switch, and sharing starts once it is on", async () => {
  const intervals = jest.spyOn(globalThis, "setInterval");
  openLocationSettings.mockResolvedValue();
  system.switchedOn = false;
  const { anas } = await inLiveGame();
  const banner = anas.text(/Location is off on this phone/);
  await expect(banner).toBeVisible();
  await anas.button("Open settings").click();
  expect(openLocationSettings).toHaveBeenCalledTimes(1);
  expect(system.taskRuns).toBe(false);

  system.switchedOn = true;
  const [checkSwitch] = intervals.mock.calls.findLast(([, ms]) => ms === 5 * SECOND);
  await checkSwitch();
  await expect(banner).toHaveCount(0);
  expect(system.taskRuns).toBe(true);
  intervals.mockRestore();
});

test("a link that comes while the app is open shows its game", async () => {
  const ana = await world.player("Ana");
  const game = await world.game(ana);
  const anas = await phone(ana);
  await expect(anas.text("Sunday skirmish")).toBeVisible();
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  onLink({ url: `rtgo://game/${game.id}` });
  await expect(anas.button("Edit game")).toBeVisible();
});

test("a link that comes while nobody is signed in opens after the sign-in, and only once", async () => {
  const ana = await world.player("Ana");
  const game = await world.game(ana);
  const anas = await phone(null);
  const client = anas.client();
  const { email, password } = ana;
  const signIn = async () => client.signIn(await client.api.login({ body: { email, password } }));
  await expect(anas.button("E-mail")).toBeVisible();
  setLinkingURL(`rtgo://game/${game.id}`);
  await signIn();
  await expect(anas.button("Edit game")).toBeVisible();

  await client.signOut();
  await expect(anas.button("E-mail")).toBeVisible();
  await signIn();
  await expect(anas.tab("Games")).toBeVisible();
  await expect(anas.button("Edit game")).toHaveCount(0);
});
