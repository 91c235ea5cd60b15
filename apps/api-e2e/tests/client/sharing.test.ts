import { expect, test } from "bun:test";
import { createSimulatedDevice, NoConnection } from "@rtgo/client";
import { HOUR, MINUTE } from "@rtgo/shared";
import { entitle, eventually, makeLiveGame, serverForTests, setStatus } from "@rtgo/testing";
import { storedFixes } from "../live/stored";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

const gpsOff = (phone) => eventually(() => expect(phone.device.location.gpsOn).toBe(false));
const paused = (viewer, { user }) =>
  eventually(() => expect(viewer.sees(user).sharing).toBe(false));

const STOPS = {
  "the game ends": {
    cause: ({ ana, gameId }) => ana.user.call("endGame", { params: { id: gameId } }),
    state: { phase: "over", why: "ended" },
  },
  "the player is removed": {
    async cause({ ana, bo }) {
      const { items } = await bo.user.call("listInvitations");
      await ana.user.call("removeInvitee", { params: { id: items[0].id } });
    },
    state: { phase: "over", why: "removed" },
  },
  "access is lost": {
    cause: ({ bo }) => setStatus(bo.user, "expired"),
    state: { phase: "locked" },
  },
};

for (const [when, { cause, state }] of Object.entries(STOPS)) {
  test(`when ${when} the GPS stops, and teammates leave the phone`, async () => {
    const game = await field.game();
    const { ana, bo } = game;
    await ana.walkTo(1234);
    await eventually(() => expect(bo.sees(ana.user)).toBeDefined());
    await cause(game);
    await gpsOff(bo);
    expect(bo.state()).toMatchObject(state);
    expect(bo.sees(ana.user)).toBeUndefined();
    await bo.kill();
    expect(JSON.stringify([...bo.device.storage.entries])).not.toContain("45.771");
  });

  test.each([
    ["a fix", (phone) => phone.walkTo(10)],
    ["no fix", (phone) => phone.device.location.deliver()],
  ])(`when ${when} while the app is killed, a wake-up with %s stops the GPS`, async (_, wake) => {
    const game = await field.game();
    const { bo } = game;
    await bo.kill();
    bo.device.foreground.set(false);
    await cause(game);
    await bo.launch();
    await wake(bo);
    expect(bo.device.location.gpsOn).toBe(false);
    expect(bo.state()).toMatchObject(state);
  });
}

test("sharing off with no signal stops the GPS at once, drops queued fixes, and pauses later", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  await bo.walkTo(10);
  bo.device.network.set(false);
  await bo.walkTo(500);
  await bo.account.live.setSharing(false);
  expect(bo.device.location.gpsOn).toBe(false);

  await bo.launch();
  bo.device.network.set(true);
  await paused(ana, bo);
  expect(ana.sees(bo.user).lat).toBeCloseTo(north(10).lat, 4);
  expect(bo.device.location.gpsOn).toBe(false);
});

test("sharing off and on again with no signal ends with the player shown where they are", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  bo.device.network.set(false);
  await bo.account.live.setSharing(false);
  await bo.account.live.setSharing(true);
  await bo.walkTo(300);
  server.clock.advance(2000);
  bo.device.network.set(true);
  await eventually(() =>
    expect(ana.sees(bo.user)).toMatchObject({
      sharing: true,
      lat: expect.closeTo(north(300).lat, 4),
    }),
  );
});

test.each([
  ["leaving", (phone) => phone.account.live.leave()],
  ["signing out", (phone) => phone.client.signOut()],
])("%s stops the GPS, and the team sees a pause", async (_, stop) => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  await stop(bo);
  expect(bo.device.location.gpsOn).toBe(false);
  await paused(ana, bo);
});

test("joining a second game pauses the first, and shows nobody from it", async () => {
  const { ana, bo } = await field.game();
  await Promise.all([bo.walkTo(0), ana.moveTo(north(5))]);
  const second = await makeLiveGame(bo.user, []);
  await bo.account.live.join(second.id);
  await paused(ana, bo);
  await ana.walkTo(50);
  expect(bo.sees(ana.user)).toBeUndefined();
  expect(bo.device.location.gpsOn).toBe(true);
});

test("subscribing again resumes the game and the sharing", async () => {
  const { ana, bo } = await field.game();
  await setStatus(bo.user, "expired");
  await gpsOff(bo);
  await entitle(bo.user);
  await eventually(() => expect(bo.device.location.gpsOn).toBe(true));
  await bo.walkTo(40);
  await eventually(() => expect(ana.sees(bo.user)?.sharing).toBe(true));
});

test("a refused or unreachable join starts nothing", async () => {
  const { gameId, bo } = await field.game({ joined: false });
  await setStatus(bo.user, "expired");
  await expect(bo.account.live.join(gameId)).rejects.toMatchObject({
    code: "entitlement_required",
  });
  bo.device.network.set(false);
  await expect(bo.account.live.join(gameId)).rejects.toBeInstanceOf(NoConnection);
  expect([bo.state().phase, bo.device.location.gpsOn]).toEqual(["idle", false]);
});

test("with location denied the map is view-only, until it is allowed in Settings", async () => {
  const device = createSimulatedDevice();
  device.location.allowed = { foreground: "denied", background: false, precise: true };
  const { ana, bo } = await field.game({ device });
  await ana.walkTo(0);
  await eventually(() => expect(bo.sees(ana.user)).toBeDefined());
  expect(bo.account.live.sharing.getState().on).toBe(false);

  device.foreground.set(false);
  device.location.allowed = { ...device.location.allowed, foreground: "granted" };
  device.foreground.set(true);
  await eventually(() => expect(device.location.gpsOn).toBe(true));
});

test("a woken app with an expired token sends before it sleeps, and joins no room", async () => {
  const { bo } = await field.game();
  await bo.kill();
  bo.device.foreground.set(false);
  server.clock.advance(20 * MINUTE);
  bo.link.log.length = 0;
  await bo.launch();
  await bo.walkTo(70);
  expect(await storedFixes(server, bo.user)).toHaveLength(1);
  expect(bo.link.log.map(({ name }) => name)).not.toContain("game:join");
});

test("a joined game reopens with no signal, until it would have ended by itself", async () => {
  const { gameId, ana, bo } = await field.game();
  await ana.walkTo(25);
  await eventually(() => expect(bo.sees(ana.user)).toBeDefined());
  bo.device.network.set(false);
  bo.device.foreground.set(false);
  await bo.launch();
  await bo.account.live.join(gameId);
  expect(bo.sees(ana.user).lat).toBeCloseTo(north(25).lat, 4);
  expect(bo.account.live.players.getState()[ana.user.id].displayName).toBe("Ana");
  expect(bo.device.location.gpsOn).toBe(true);

  await bo.kill();
  await server.advance(24 * HOUR);
  await bo.launch();
  await bo.walkTo(0);
  expect([bo.state().phase, bo.device.location.gpsOn]).toEqual(["over", false]);
});

test("a GPS left on with nobody signed in is turned off at its next fix", async () => {
  const { bo } = await field.game();
  await bo.kill();
  bo.device.secrets.entries.clear();
  await bo.launch();
  await bo.walkTo(0);
  expect(bo.device.location.gpsOn).toBe(false);
});

test("the phone knows whether the team has been told of a pause", async () => {
  const { bo } = await field.game();
  const { live } = bo.account;
  await bo.walkTo(0);
  bo.device.network.set(false);
  await live.setSharing(false);
  const arrived = live.pauseArrives();
  server.clock.advance(MINUTE);
  expect(await arrived).toBe(false);
  bo.device.network.set(true);
  await eventually(async () => expect(await live.pauseArrives()).toBe(true));
});

test("sharing stays off in a game, after playing another and a restart", async () => {
  const { gameId, bo } = await field.game();
  await bo.account.live.setSharing(false);
  await bo.account.live.join((await makeLiveGame(bo.user, [])).id);
  expect(bo.device.location.gpsOn).toBe(true);
  await bo.launch();
  await bo.account.live.join(gameId);
  expect(bo.device.location.gpsOn).toBe(false);
});

test.each([
  ["is killed for it", (phone) => phone.launch()],
  ["wakes with no fix", (phone) => phone.device.location.deliver()],
])("with location revoked, the team sees a pause when the app %s", async (_, notice) => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  bo.device.location.allowed = { ...bo.device.location.allowed, foreground: "denied" };
  await notice(bo);
  await paused(ana, bo);
});
