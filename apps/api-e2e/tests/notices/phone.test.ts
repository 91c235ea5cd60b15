import { expect, test } from "bun:test";
import { createManualClock } from "@rtgo/client";
import { SECOND } from "@rtgo/shared";
import {
  answerGame,
  eventually,
  planGame,
  serverForTests,
  startFaultyLink,
  startPhone,
} from "@rtgo/testing";
import { invitedGame, makeUsers } from "../invitations/support";

const server = serverForTests();

function listen(phone, batches = []) {
  phone.account.notices.announceWith((notices) => batches.push(notices.map(({ kind }) => kind)));
  return batches;
}

const newNotices = async (user) =>
  (await user.call("listNotices", { query: { status: "new" } })).items;

test("notices sent while the app was closed show together, once, even if the server isn't told", async () => {
  const { ana, bo, onGame, postpone } = await invitedGame(server);
  await ana.call("remindInvitees", onGame);
  const link = startFaultyLink(server);
  link.decide = ({ name }) => (name === "POST /notices/shown" ? "cut" : "pass");
  const phone = await startPhone(link, bo);
  const batches = listen(phone);
  await eventually(() => expect(batches).toEqual([["reminder", "invited"]]));

  await phone.kill();
  link.decide = () => "pass";
  await postpone(1);
  await phone.launch();
  listen(phone, batches);
  await eventually(async () => expect(await newNotices(bo)).toEqual([]));
  expect(batches).toEqual([["reminder", "invited"], ["game_changed"]]);
  await phone.kill();
  link.stop();
});

test("notices wait while the app is in the background, and a game's answers stay one", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const { id } = await planGame(ana, { invited: [bo, cy] });
  await ana.call("markNoticesRead", { body: {} });
  const phone = await startPhone(server, ana);
  await phone.online();
  const batches = listen(phone);

  phone.device.foreground.set(false);
  for (const user of [bo, cy]) await answerGame(user, id, "accepted");
  // A round trip, behind which both notices have arrived.
  await phone.account.connection.emit("game:leave", { gameId: id });
  expect([batches, (await newNotices(ana)).length]).toEqual([[], 1]);
  phone.device.foreground.set(true);
  expect(batches).toEqual([["answers"]]);
  await phone.kill();
});

test("a supplied Notifier is registered, and a notice that it brings twice shows once", async () => {
  const { bo } = await invitedGame(server);
  const [notice] = await newNotices(bo);
  const listeners = [];
  const notifier = {
    onMessage: (listener) => (listeners.push(listener), () => {}),
    register: async () => listeners[0]([notice]),
  };
  const phone = await startPhone(server, bo, { notifier });
  const batches = listen(phone);
  listeners[0]([notice]);
  expect(batches).toEqual([["invited"]]);
  await phone.kill();
});

test("a burst of notices is announced in two goes, and none is lost", async () => {
  const { ana, bo, game, postpone } = await invitedGame(server);
  await bo.call("markNoticesRead", { body: {} });
  const clock = createManualClock();
  const phone = await startPhone(server, bo, { clock });
  await phone.online();
  const batches = listen(phone);
  for (let days = 1; days <= 5; days++) await postpone(days);
  await ana.call("deleteGame", { params: { id: game.id } });
  await phone.account.connection.emit("game:leave", { gameId: game.id });
  clock.advance(SECOND);
  expect([batches.length, batches.flat().length]).toEqual([2, 6]);
  await phone.kill();
});
