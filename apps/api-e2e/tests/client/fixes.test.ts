import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, playerStatus, SECOND } from "@rtgo/shared";
import { createTestClock, eventually, fixesSentIn, serverForTests } from "@rtgo/testing";
import { storedFixes } from "../live/stored";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

const at = (metres) => ({ lat: expect.closeTo(north(metres).lat, 4.5) });
const seen = (viewer, { user }, facts) =>
  eventually(() => expect(viewer.sees(user)).toMatchObject(facts));
const statusOf = (viewer, { user }) => playerStatus(viewer.sees(user), viewer.account.clock.now());

test("a teammate's walk shows with speed and battery, and changes no other player's entry", async () => {
  const { ana, bo } = await field.game();
  await ana.walkTo(0, { speedMps: 0 });
  await seen(bo, ana, at(0));
  await bo.walkTo(0);
  await seen(ana, bo, at(0));
  const own = ana.sees(ana.user);

  await bo.walkTo(100, { headingDeg: 10 });
  await seen(ana, bo, { ...at(100), speedMps: 1.4, headingDeg: 10, batteryPct: 80 });
  expect(ana.sees(ana.user)).toBe(own);
});

test("an unknown speed is derived, and an unknown heading and battery stay unknown", async () => {
  const { ana, bo } = await field.game();
  bo.device.battery.reading = { batteryPct: -1, charging: false };
  const takenAt = server.clock.now();
  await bo.moveTo({ ...north(0), speedMps: -1, headingDeg: -1, takenAt });
  await bo.walkTo(10, { speedMps: -1, headingDeg: -1, takenAt: takenAt + 5 * SECOND });
  await seen(ana, bo, { ...at(10), speedMps: 2, headingDeg: null, batteryPct: null });
  expect(statusOf(ana, bo)).toMatchObject({ moving: true, lowBattery: false });
});

test("a fix at 0, 0 and one that is out of order leave the marker where it is", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(50);
  await bo.walkTo(0, { lat: 0, lng: 0 });
  await bo.walkTo(20, { takenAt: server.clock.now() - 25 * SECOND });
  await seen(ana, bo, at(50));
  expect(bo.sees(bo.user)).toMatchObject(at(50));
  expect(await storedFixes(server, bo.user)).toHaveLength(1);
});

test("a fix dated tomorrow never pins the marker", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0, { takenAt: server.clock.now() + DAY });
  await bo.walkTo(30);
  await seen(ana, bo, at(30));
});

test.each([3 * HOUR, -3 * HOUR])("a clock off by %d ms makes nobody look lost", async (error) => {
  const clock = createTestClock();
  clock.skew(error);
  const { ana, bo } = await field.game({ clock });
  await Promise.all([ana.moveTo(north(10)), bo.moveTo(north(20))]);
  await Promise.all([seen(ana, bo, at(20)), seen(bo, ana, at(10))]);
  expect([statusOf(ana, bo).presence, statusOf(bo, ana).presence]).toEqual(["current", "current"]);
});

test("a clock that jumps ahead in a pocket is corrected, and the fixes after it arrive", async () => {
  const clock = createTestClock();
  const { ana, bo } = await field.game({ clock });
  await eventually(() =>
    expect(bo.link.log).toContainEqual(
      expect.objectContaining({ name: "GET /server", isAnswer: true }),
    ),
  );
  bo.device.foreground.set(false);
  clock.skew(3 * HOUR);
  await eventually(async () => {
    for (const each of [clock, server.clock]) each.advance(5 * SECOND);
    await bo.moveTo({ ...north(40), speedMps: 1.4 });
    expect(ana.sees(bo.user)).toMatchObject(at(40));
  });
  expect(statusOf(bo, bo).presence).toBe("current");
});

test("a wild fix with poor accuracy is drawn with its circle, and is not moving", async () => {
  const { ana, bo } = await field.game();
  await bo.moveTo({ ...north(0), speedMps: 0 });
  server.clock.advance(5 * SECOND);
  await bo.moveTo({ ...north(800), accuracyM: 3000 });
  server.clock.advance(30 * SECOND);
  await seen(ana, bo, at(800));
  expect(statusOf(ana, bo)).toMatchObject({ imprecise: true, moving: false });
});

test("a phone that hands back one cached fix for 10 minutes is not lost, and shows its age", async () => {
  const { ana, bo } = await field.game();
  const cached = { ...north(0), takenAt: server.clock.now() };
  await bo.moveTo(cached);
  server.clock.advance(10 * MINUTE);
  await bo.moveTo(cached);
  await eventually(() => {
    expect(statusOf(ana, bo).presence).toBe("stale");
    expect(statusOf(ana, bo).heardAgeMs).toBeLessThan(MINUTE);
  });
  expect(statusOf(ana, bo).fixAgeMs).toBeGreaterThanOrEqual(10 * MINUTE - SECOND);
});

test("a player who has been silent for 301 s is lost at once for a new viewer", async () => {
  const { gameId, ana, bo } = await field.game({ joined: false });
  await ana.walkTo(0);
  await ana.kill();
  server.clock.advance(301 * SECOND);
  await bo.account.live.join(gameId);
  expect(statusOf(bo, ana).presence).toBe("lost");
});

test("after 720 fixes with no signal the present goes first, and each is stored once", async () => {
  const { ana, bo } = await field.game();
  bo.device.network.set(false);
  for (let step = 1; step <= 720; step++) await bo.walkTo(step * 7);
  await bo.launch();
  await eventually(() => ana.account.api.getMe());

  const lostAck = bo.link.once("cut", { name: "fixes", isAnswer: true });
  const sentBefore = bo.link.log.length;
  bo.device.network.set(true);
  await lostAck;
  await eventually(() => expect(bo.account.outbox.size()).toBe(0));

  const first = bo.link.log
    .slice(sentBefore)
    .map(fixesSentIn)
    .find(({ length }) => length > 0);
  expect(first.map(({ lat }) => lat)).toEqual([+north(5040).lat.toFixed(6)]);
  await seen(ana, bo, at(5040));
  expect(await storedFixes(server, bo.user)).toHaveLength(720);
});

test("a queued fix that the server won't take is dropped with its reason, and the rest arrive", async () => {
  const { bo } = await field.game();
  const problems = [];
  bo.account.live.sharing.subscribe(({ problem }) => problems.push(problem?.code));
  bo.device.network.set(false);
  await bo.walkTo(0, { takenAt: server.clock.now() - DAY });
  await bo.walkTo(10);
  await bo.walkTo(20);
  bo.device.network.set(true);
  await eventually(() => expect(bo.account.outbox.size()).toBe(0));
  expect(problems).toContain("invalid_input");
  expect(await storedFixes(server, bo.user)).toHaveLength(2);
});
