import { expect, test } from "bun:test";
import { hasOlder } from "@rtgo/client";
import { entitle, eventually, serverForTests, setStatus } from "@rtgo/testing";
import { chatGames } from "./chat-support";

const server = serverForTests();
const startGame = chatGames(server);
const numbered = (count) => Array.from({ length: count }, (_, index) => `Report ${index}`);

test("each thread counts its own unread messages, and remembers what was read", async () => {
  const { ana, bo, cy, gameId, phone, chat, say, shown, write } = await startGame();
  await say(bo, "Gather at the gate");
  await say(bo, "You take the left", ana);
  await say(bo, "Not for Ana", cy);
  await write("On my way");
  await eventually(() => expect(shown()).toEqual(["Gather at the gate", "On my way"]));
  expect(shown(bo.id)).toEqual(["You take the left"]);
  expect(chat().unread(gameId)).toEqual({ public: 1, [bo.id]: 1 });

  chat().markRead(gameId, "public");
  await phone.launch();
  expect(chat().unread(gameId)).toEqual({ [bo.id]: 1 });
});

test("a late joiner gets the newest page, a private message under it, and the rest on demand", async () => {
  const { ana, bo, cy, gameId, chat, enter, say, shown } = await startGame({ join: false });
  await say(cy, "Bring the radio", ana);
  for (const text of numbered(130)) await say(bo, text);
  await enter();
  const history = chat().history(gameId);
  expect(shown()).toEqual(numbered(130).slice(30));
  expect(chat().unread(gameId)[cy.id]).toBe(1);
  expect(hasOlder(history.store.getState(), cy.id)).toBe(false);
  expect(hasOlder(history.store.getState(), "public")).toBe(true);

  await Promise.all([history.loadOlder("public"), history.loadOlder("public")]);
  expect(shown()).toEqual(numbered(130));
  expect(hasOlder(history.store.getState(), "public")).toBe(false);
});

test("what was said with no signal, or with the phone in a pocket, arrives afterwards", async () => {
  const { ana, bo, phone, say, shown } = await startGame();
  for (const signal of ["network", "foreground"]) {
    phone.device[signal].set(false);
    await say(bo, signal);
    await say(bo, signal, ana);
    phone.device[signal].set(true);
  }
  await eventually(() => expect(shown(bo.id)).toEqual(["network", "foreground"]));
  expect(shown()).toEqual(["network", "foreground"]);
});

test("when the server restarts mid-game the phone rejoins unaided and misses no message", async () => {
  const { bo, say, shown, write } = await startGame();
  await say(bo, "Before");
  await server.restart(() => write("During"));
  await say(bo, "After");
  await eventually(() => expect(shown().sort()).toEqual(["After", "Before", "During"]));
});

test("a catch-up that fails while the socket is up is tried again", async () => {
  const { bo, gameId, link, phone, say, shown } = await startGame();
  phone.device.network.set(false);
  await say(bo, "Missed");
  void link.once("cut", { name: `GET /games/${gameId}/messages` });
  phone.device.network.set(true);
  await eventually(() => expect(shown()).toEqual(["Missed"]));
});

test("chat and its draft open from a cold start with no signal", async () => {
  const { bo, gameId, phone, chat, say, shown } = await startGame();
  await say(bo, "Rally at the mill");
  await eventually(() => expect(shown()).toHaveLength(1));
  chat().saveDraft(gameId, bo.id, "Half a thou");
  phone.device.network.set(false);
  await phone.launch();
  expect(shown()).toEqual(["Rally at the mill"]);
  expect([chat().draft(gameId, bo.id), chat().draft(gameId, "public")]).toEqual([
    "Half a thou",
    "",
  ]);
});

test("history leaves the phone with access, and comes back with it", async () => {
  const { ana, bo, say, shown } = await startGame();
  await say(bo, "Before");
  await eventually(() => expect(shown()).toEqual(["Before"]));
  await setStatus(ana, "expired");
  await eventually(() => expect(shown()).toEqual([]));
  await say(bo, "Meanwhile");
  await entitle(ana);
  await eventually(() => expect(shown()).toEqual(["Before", "Meanwhile"]));
});
