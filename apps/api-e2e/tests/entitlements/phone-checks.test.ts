import { afterEach, expect, test } from "bun:test";
import {
  type Billing,
  createLocalBilling,
  createSimulatedDevice,
  NoConnection,
} from "@rtgo/client";
import { DAY, HOUR, MINUTE } from "@rtgo/shared";
import {
  createTestClock,
  entitle,
  eventually,
  makeLiveGame,
  makeUser,
  serverForTests,
  setStatus,
  startPhone,
  type TestPhone,
} from "@rtgo/testing";
import { PLACE } from "./scene";

const server = serverForTests();
let phone: TestPhone;
afterEach(async () => {
  await phone.kill();
  expect(phone.errors).toEqual([]);
});

/** A player in a live game, on a phone with a clock of its own that counts its checks. */
async function playing(getEntitlement: Billing["getEntitlement"] = async () => null) {
  const [player, organizer] = [await makeUser(server), await makeUser(server)];
  const { id: gameId } = await makeLiveGame(organizer, [player]);
  const [clock, device] = [createTestClock(), createSimulatedDevice()];
  const checks = { count: 0 };
  const billing: Billing = {
    ...createLocalBilling(device, clock),
    getEntitlement: () => ((checks.count += 1), getEntitlement()),
  };
  phone = await startPhone(server, player, { clock, device, billing });
  await phone.online();
  await phone.account.live.join(gameId);
  await phone.moveTo(PLACE);
  return { player, organizer, gameId, clock, checks };
}

const hasAccess = () => phone.account.gate.hasAccess();
const phase = () => phone.account.live.store.getState().phase;

test("it checks every 15 minutes, on foreground and on reconnect", async () => {
  const { clock, checks } = await playing();
  const { foreground, network } = phone.device;
  const occasions = [
    () => clock.advance(15 * MINUTE),
    () => (foreground.set(false), foreground.set(true)),
    () => (network.set(false), network.set(true)),
  ];
  for (const occasion of occasions) {
    await phone.account.gate.check();
    const before = checks.count;
    occasion();
    await eventually(() => expect(checks.count).toBeGreaterThan(before));
  }
});

test("the background task checks when 15 minutes have passed with no timer running", async () => {
  const { clock, checks } = await playing();
  await phone.account.gate.check();
  phone.device.foreground.set(false);
  const before = checks.count;
  await phone.device.location.deliver();
  expect(checks.count).toBe(before);
  // A sleeping phone's wall clock runs on while its timers stand still.
  clock.skew(15 * MINUTE);
  await phone.device.location.deliver();
  expect(checks.count).toBe(before + 1);
});

test.each([
  ["is empty", async () => null],
  ["fails", () => Promise.reject(new Error("No store"))],
])("a store that %s takes no access away", async (_, getEntitlement) => {
  await playing(getEntitlement);
  await phone.account.gate.check();
  expect([hasAccess(), phase()]).toEqual([true, "live"]);
});

test("with no signal the joined game works past the expiry and a cold start, until it auto-ends", async () => {
  const { player, organizer, gameId, clock } = await playing();
  const other = await makeLiveGame(organizer, [player]);
  await entitle(player, server.clock.now() + HOUR);
  await phone.account.gate.check();

  phone.device.network.set(false);
  clock.advance(2 * HOUR);
  await phone.launch();
  await phone.account.gate.check();
  await phone.account.live.join(gameId);
  expect([hasAccess(), phase(), phone.device.location.gpsOn]).toEqual([true, "live", true]);
  await expect(phone.account.live.join(other.id)).rejects.toBeInstanceOf(NoConnection);

  clock.advance(22 * HOUR + MINUTE);
  await eventually(() => expect([phase(), phone.device.location.gpsOn]).toEqual(["over", false]));
});

test("changing the phone's clock neither removes nor grants access", async () => {
  const { player, clock } = await playing();
  clock.skew(400 * DAY);
  await phone.account.gate.check();
  expect([hasAccess(), phase()]).toEqual([true, "live"]);

  await setStatus(player, "expired");
  await eventually(() => expect(hasAccess()).toBe(false));
  phone.device.network.set(false);
  clock.skew(-800 * DAY);
  await phone.launch();
  await phone.account.gate.check();
  expect([hasAccess(), phase()]).toEqual([false, "locked"]);
});

test("losing access stops the GPS, clears the map and keeps unsent text; regaining it resumes", async () => {
  const { player, gameId } = await playing();
  const { gate, live, chat } = phone.account;
  phone.device.network.set(false);
  await chat.send({ kind: "text", gameId, thread: "public", text: "On my way" });
  await setStatus(player, "on_hold");
  phone.device.network.set(true);

  await eventually(() => expect(gate.store.getState().entitlement?.status).toBe("on_hold"));
  await eventually(() => expect(phone.device.location.gpsOn).toBe(false));
  expect([phase(), live.positions.getState()]).toEqual(["locked", {}]);
  await phone.account.records.stored();
  expect([...phone.device.storage.entries.values()].join()).toContain("On my way");

  await entitle(player);
  await eventually(() => expect([phase(), phone.device.location.gpsOn]).toEqual(["live", true]));
});

test("a killed app learns of the loss at its next wake-up, and stops the GPS", async () => {
  const { player } = await playing();
  await phone.kill();
  phone.device.foreground.set(false);
  await setStatus(player, "refunded");
  await phone.launch();
  await phone.moveTo(PLACE);
  await eventually(() =>
    expect([hasAccess(), phone.device.location.gpsOn]).toEqual([false, false]),
  );
});
