import { expect, test } from "bun:test";
import { eventually, serverForTests, setStatus } from "@rtgo/testing";
import { chatGames } from "./chat-support";

const server = serverForTests();
const startGame = chatGames(server);
const deleteAccount = (user) => user.call("deleteMe", { body: { username: user.username } });
const storedOn = (phone) => JSON.stringify([...phone.device.storage.entries]);

test.each([
  ["is in the game", () => {}, () => {}],
  [
    "has no signal",
    ({ device }) => device.network.set(false),
    ({ device }) => device.network.set(true),
  ],
  ["is closed", (phone) => phone.kill(), (phone) => phone.launch()],
  ["has left the map", ({ account }) => account.live.leave(), () => {}],
])("a deleted account's messages leave a phone that %s", async (_, before, after) => {
  const { ana, bo, cy, downloads, phone, say, shown } = await startGame();
  await say(bo, "Stays");
  await say(cy, "Goes", ana);
  await say(cy, "Goes");
  await eventually(() => expect(shown()).toHaveLength(2));
  await before(phone);
  await deleteAccount(cy);
  await after(phone);
  await eventually(() => expect([shown(), shown(cy.id)]).toEqual([["Stays"], []]));
  expect(downloads.size).toBe(0);
  await phone.launch();
  expect(storedOn(phone)).not.toContain("Goes");
});

test("a deleted account's markers leave the team's maps", async () => {
  const { cy, gameId, phone } = await startGame();
  const markers = () => Object.values(phone.account.live.markers.getState());
  const payload = { gameId, clientId: "a", name: "Flag", category: "base", lat: 45, lng: 4 };
  await cy.call("deliverEvent", { body: { event: "marker:add", payload } });
  await eventually(() => expect(markers()).toHaveLength(1));
  await deleteAccount(cy);
  await eventually(() => expect(markers()).toEqual([]));
});

test.each([
  ["signing out", ({ phone }) => phone.client.signOut()],
  ["loss of access", ({ ana }) => setStatus(ana, "expired")],
  [
    "removal",
    async ({ ana, bo }) =>
      bo.call("removeInvitee", { params: (await ana.call("listInvitations")).items[0] }),
  ],
])("%s erases the messages and audio of a game that is not open", async (_, cause) => {
  const game = await startGame();
  const { bo, downloads, phone, say, shown } = game;
  await say(bo, "The code is 4471");
  await eventually(() => expect(shown()).toHaveLength(1));
  await phone.account.live.leave();
  await phone.launch();
  await phone.online();
  expect([storedOn(phone).includes("The code is"), downloads.size]).toEqual([true, 1]);
  await cause(game);
  await eventually(() => expect(downloads.size).toBe(0));
  await phone.kill();
  expect(storedOn(phone)).not.toContain("The code is");
});

test("an unsent recording waits through a sign-out", async () => {
  const { files, phone, speak } = await startGame();
  phone.device.network.set(false);
  await speak();
  await phone.client.signOut();
  expect(files.size).toBe(1);
});

test.each([
  ["on this phone", (phone) => phone.client.signOut({ accountDeleted: true })],
  ["on another phone, or with its answer lost", (phone) => phone.device.network.set(true)],
])("deleting the account %s erases what was not sent", async (_, learnOfIt) => {
  const { ana, files, phone, speak, write } = await startGame();
  phone.device.network.set(false);
  await speak();
  await write("Unsent");
  await deleteAccount(ana);
  await server.advance(16 * 60_000);
  await learnOfIt(phone);
  await eventually(() => expect([files.size, storedOn(phone)]).toEqual([0, "[]"]));
  expect(phone.client.session.getState()).toMatchObject({ status: "signedOut", expired: false });
});
