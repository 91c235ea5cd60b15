import { expect, test } from "bun:test";
import { HOUR, toIso } from "@rtgo/shared";
import { answerGame, entitle, planGame, serverForTests } from "@rtgo/testing";
import { invitedGame, kindsAbout, makeUsers, noticesAbout } from "./support";

const server = serverForTests();
const quarry = { name: "Quarry", centerLat: 45.7, centerLng: 4.8, features: [] };

test("a new start, end or battlefield keeps the acceptance, and asks with the old plan", async () => {
  const { ana, bo, game, onGame, current } = await invitedGame(server);
  const { id: battlefieldId } = await ana.call("createBattlefield", { body: quarry });
  const later = (hours: number) => toIso(Date.parse(game.startAt) + hours * HOUR);
  await answerGame(bo, game.id, "accepted");

  for (const [body, acceptedPlan] of [
    [{ startAt: later(1) }, { startAt: game.startAt }],
    [{ endAt: later(5) }, { startAt: later(1), endAt: null }],
    [{ battlefieldId }, { battlefieldName: null }],
    [{ battlefieldId: null }, { battlefieldName: "Quarry" }],
  ] as const) {
    await ana.call("updateGame", { ...onGame, body });
    expect(await current()).toMatchObject({
      state: "accepted",
      needsReconfirm: true,
      acceptedPlan,
    });
    expect((await answerGame(bo, game.id, "accepted")).needsReconfirm).toBe(false);
  }
});

test("a new title, note or activity, or the same start in another notation, asks nothing", async () => {
  const startAt = "2040-06-01T08:00:00Z";
  const { ana, bo, game, onGame, current } = await invitedGame(server, { startAt });
  const accepted = await answerGame(bo, game.id, "accepted");
  await ana.call("updateGame", {
    ...onGame,
    body: {
      title: "New",
      notes: "Hat",
      activityType: "hiking",
      startAt: "2040-06-01T10:00:00+02:00",
    },
  });
  expect(await current()).toEqual(accepted);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited"]);
});

test("an accept given before a change and delivered after it needs reconfirming", async () => {
  const { bo, saying, postpone } = await invitedGame(server);
  const seen = await postpone(1);
  await postpone(2);
  expect(await bo.call("answerInvitation", saying("accepted", 2))).toMatchObject({
    state: "accepted",
    needsReconfirm: true,
    acceptedPlan: { startAt: seen.startAt },
  });
});

test("a reconfirmation that crosses another change confirms only the plan that was seen", async () => {
  const { bo, game, saying, postpone } = await invitedGame(server);
  await answerGame(bo, game.id, "accepted");
  const seen = await postpone(1);
  await postpone(2);
  expect(await bo.call("answerInvitation", saying("accepted", 3))).toMatchObject({
    needsReconfirm: true,
    acceptedPlan: { startAt: seen.startAt },
  });
});

test("after many changes the old plan is still the accepted one, and going back asks nothing", async () => {
  const { bo, game, current, postpone } = await invitedGame(server);
  await answerGame(bo, game.id, "accepted");
  for (let days = 1; days <= 9; days++) await postpone(days);
  expect((await current()).acceptedPlan?.startAt).toBe(game.startAt);
  await postpone(0);
  expect((await current()).needsReconfirm).toBe(false);
});

test("a new start is told to all, and asks only those who accepted", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const { id, startAt } = await planGame(ana, { accepted: [bo], invited: [cy, di] });
  await answerGame(di, id, "declined");
  const moved = "2040-01-01T10:00:00.000Z";
  await ana.call("updateGame", { params: { id }, body: { startAt: moved } });
  const change = { kind: "game_changed", before: { startAt }, after: { startAt: moved } };
  expect((await noticesAbout(bo, id))[1]).toMatchObject({ ...change, needsReconfirm: true });
  expect((await noticesAbout(cy, id))[1]).toMatchObject({ ...change, needsReconfirm: false });
  expect((await noticesAbout(di, id))[1]).toMatchObject({ ...change, needsReconfirm: false });
});

test("deleting the battlefield detaches it, and asks those who accepted", async () => {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  const { id: battlefieldId } = await ana.call("createBattlefield", { body: quarry });
  const { id } = await planGame(ana, { battlefieldId, accepted: [bo] });
  await ana.call("deleteBattlefield", { params: { id: battlefieldId } });
  expect(await bo.call("getGame", { params: { id } })).toMatchObject({
    battlefieldId: null,
    invitation: { needsReconfirm: true, acceptedPlan: { battlefieldName: "Quarry" } },
  });
});

test("it never blocks joining", async () => {
  const { ana, bo, game, onGame, postpone } = await invitedGame(server);
  await answerGame(bo, game.id, "accepted");
  await postpone(1);
  await Promise.all([entitle(ana), entitle(bo)]);
  await ana.call("startGame", onGame);
  expect((await bo.call("getLiveSnapshot", onGame)).players).toHaveLength(2);
});
