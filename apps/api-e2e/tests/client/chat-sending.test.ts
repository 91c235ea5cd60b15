import { expect, test } from "bun:test";
import { MINUTE, toIso } from "@rtgo/shared";
import { entitle, eventually, serverForTests, setStatus } from "@rtgo/testing";
import { chatGames } from "./chat-support";

const server = serverForTests();
const startGame = chatGames(server);
const UPLOAD = "POST /media";
const uploads = (link) => link.log.filter(({ name, to }) => name === UPLOAD && to === "server");

/** Skips the waits between tries. */
const hurry = (phone, check) =>
  eventually(async () => {
    await phone.account.outbox.flush();
    check();
  });

test("when the ack is lost and the message is sent again, everyone has one message", async () => {
  const { bo, link, outgoing, shown, storedFor, write } = await startGame();
  void link.once("cut", { name: "chat:send", isAnswer: true });
  await write("Contact north");
  await eventually(() => expect(outgoing()).toEqual([]));
  expect(shown()).toEqual(["Contact north"]);
  expect(await storedFor(bo)).toHaveLength(1);
});

test("text and voice made with no signal survive a killed app, and go out in order", async () => {
  const { bo, files, phone, outgoing, speak, storedFor, write } = await startGame();
  phone.device.network.set(false);
  await write("One");
  await write("Two");
  await speak();
  await phone.launch();
  expect(outgoing().map(({ payload }) => payload.kind)).toEqual(["voice", "text", "text"]);

  phone.device.network.set(true);
  await eventually(() => expect(outgoing()).toEqual([]));
  const stored = await storedFor(bo);
  expect(stored.flatMap(({ text }) => text ?? [])).toEqual(["One", "Two"]);
  expect(stored.filter(({ kind }) => kind === "voice")).toMatchObject([{ durationS: 3 }]);
  expect(files.size).toBe(0);
});

test("a text that waited for a signal says when it was written", async () => {
  const { bo, phone, outgoing, storedFor, write } = await startGame();
  phone.device.network.set(false);
  server.clock.advance(MINUTE);
  await write("At the bridge");
  const [{ queuedAt }] = outgoing();
  server.clock.advance(2 * MINUTE);
  phone.device.network.set(true);
  await eventually(() => expect(outgoing()).toEqual([]));
  expect(await storedFor(bo)).toMatchObject([{ writtenAt: toIso(queuedAt) }]);
});

test("a voice upload is retried 3 times, holds up no text, and then waits for a tap", async () => {
  const { bo, chat, files, link, phone, outgoing, shown, speak, storedFor, write } =
    await startGame();
  link.decide = ({ name }) => (name === UPLOAD ? "cut" : "pass");
  await speak();
  await write("Did you get that?");
  await eventually(() => expect(shown()).toEqual(["Did you get that?"]));
  expect(outgoing()[0].failure).toBeUndefined();

  await hurry(phone, () => expect(outgoing()).toMatchObject([{ failure: "unavailable" }]));
  expect(uploads(link)).toHaveLength(4);
  expect(files.size).toBe(1);

  link.decide = () => "pass";
  await phone.launch();
  const [{ clientId }] = outgoing();
  await Promise.all([chat().retry(clientId), chat().retry(clientId)]);
  await eventually(() => expect(outgoing()).toEqual([]));
  expect((await storedFor(bo)).map(({ kind }) => kind)).toEqual(["text", "voice"]);
});

test("voice waits for as long as a phone has no network, although it goes on trying", async () => {
  const { link, phone, outgoing, speak } = await startGame();
  phone.device.network.mayBeStale = true;
  phone.device.network.set(false);
  link.decide = () => "cut";
  await speak();
  await hurry(phone, () => expect(uploads(link).length).toBeGreaterThan(5));
  expect(outgoing()[0].failure).toBeUndefined();

  link.decide = () => "pass";
  await hurry(phone, () => expect(outgoing()).toEqual([]));
});

test("audio that is uploaded is not uploaded again when its message has to be resent", async () => {
  const { bo, link, phone, outgoing, speak, storedFor } = await startGame();
  void link.once("cut", { name: "chat:send", isAnswer: false });
  await speak();
  await hurry(phone, () => expect(outgoing()).toEqual([]));
  expect(uploads(link)).toHaveLength(1);
  expect(await storedFor(bo)).toHaveLength(1);
});

test("text refused for lack of access is kept, and can be sent after resubscribing", async () => {
  const { ana, bo, chat, phone, outgoing, storedFor, write } = await startGame();
  phone.device.network.set(false);
  await write("Man down at the bridge");
  await setStatus(ana, "expired");
  phone.device.network.set(true);
  await eventually(() => expect(outgoing()).toMatchObject([{ failure: "entitlement_required" }]));

  await entitle(ana);
  await phone.launch();
  await chat().retry(outgoing()[0].clientId);
  await eventually(() => expect(outgoing()).toEqual([]));
  expect(await storedFor(bo)).toMatchObject([{ text: "Man down at the bridge" }]);
});

test("a refused message keeps its reason, and the ones behind it still go", async () => {
  const { ana, cy, outgoing, shown, write } = await startGame();
  await cy.call("blockUser", { body: { userId: ana.id } });
  await write("Are you there?", cy.id);
  await write("Anyone?");
  await eventually(() => expect(shown()).toEqual(["Anyone?"]));
  expect(outgoing()).toMatchObject([{ failure: "forbidden", payload: { text: "Are you there?" } }]);
});

test("voice that the game's end overtook is kept until the user deletes it", async () => {
  const { bo, gameId, chat, files, phone, outgoing, speak } = await startGame();
  phone.device.network.set(false);
  await speak();
  await bo.call("endGame", { params: { id: gameId } });
  phone.device.network.set(true);
  await eventually(() => expect(outgoing()).toMatchObject([{ failure: "game_over" }]));
  chat().discard(outgoing()[0].clientId);
  expect([outgoing().length, files.size]).toEqual([0, 0]);
});

test("blank or overlong text is refused at once, and 1,000 emoji are not too long", async () => {
  const { outgoing, shown, write } = await startGame();
  await expect(write("  ")).rejects.toMatchObject({ code: "invalid_input" });
  await expect(write("a".repeat(1001))).rejects.toMatchObject({ code: "invalid_input" });
  expect(outgoing()).toEqual([]);
  await write("🌲".repeat(1000));
  await eventually(() => expect(shown()).toEqual(["🌲".repeat(1000)]));
});
