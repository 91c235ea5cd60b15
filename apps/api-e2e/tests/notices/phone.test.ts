import { expect, test } from "bun:test";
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
  const { queries, queryClient } = phone.account;
  const inbox = queries.paged("listNotices");
  await queryClient.fetchInfiniteQuery(inbox);
  const batches = listen(phone);

  phone.device.foreground.set(false);
  for (const user of [bo, cy]) await answerGame(user, id, "accepted");
  await eventually(() => {
    const { items } = queryClient.getQueryData(inbox.queryKey).pages[0];
    expect(items.filter(({ kind }) => kind === "answers")).toMatchObject([{ accepted: 2 }]);
  });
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
