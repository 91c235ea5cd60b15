import { expect, test } from "bun:test";
import { SECOND } from "@rtgo/shared";
import { eventually, serverForTests } from "@rtgo/testing";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

const at = (metres) => ({ lat: expect.closeTo(north(metres).lat, 4.5) });
const seen = (viewer, { user }, facts) =>
  eventually(() => expect(viewer.sees(user)).toMatchObject(facts));

test("with sharing off the phone's place is where it is, and not its paused pin", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  await bo.account.live.setSharing(false);
  await bo.walkTo(320);
  expect(await bo.account.live.ownPlace.locate()).toMatchObject(at(320));
  await seen(ana, bo, { ...at(0), sharing: false });
});

test("a phone has no place once its GPS is long silent, or location is denied", async () => {
  const { bo } = await field.game();
  const { ownPlace } = bo.account.live;
  await bo.walkTo(0);
  server.clock.advance(46 * SECOND);
  expect(await ownPlace.locate()).toBeNull();
  expect(ownPlace.store.getState()).toMatchObject({ fix: at(0), old: true });
  bo.device.location.allowed = { ...bo.device.location.allowed, foreground: "denied" };
  expect(await ownPlace.locate()).toBeNull();
  expect(ownPlace.store.getState()).toMatchObject({ fix: null, denied: true });
});

test("a wild fix moves nothing, and a real jump reaches the team with its second fix", async () => {
  const { ana, bo } = await field.game();
  await bo.walkTo(0);
  await bo.walkTo(38_000);
  expect([bo.sees(bo.user), await bo.account.live.ownPlace.locate()]).toMatchObject([at(0), at(0)]);
  await bo.walkTo(14);
  await bo.walkTo(38_000);
  await bo.walkTo(38_007);
  await seen(ana, bo, at(38_007));
});

test("a second phone gives way to the one that shares, until its player takes over", async () => {
  const { gameId, ana, bo } = await field.game();
  const spare = await field.phoneOf(bo.user);
  await bo.walkTo(0);
  await spare.account.live.join(gameId);
  await spare.walkTo(4000);
  await eventually(() => expect(spare.device.location.gpsOn).toBe(false));
  for (const viewer of [spare, ana]) await seen(viewer, bo, { ...at(0), sharing: true });

  await spare.account.live.takeOver();
  await spare.walkTo(4007);
  await bo.walkTo(7);
  await eventually(() => expect(bo.device.location.gpsOn).toBe(false));
  for (const viewer of [bo, ana]) await seen(viewer, bo, { ...at(4007), sharing: true });
});
