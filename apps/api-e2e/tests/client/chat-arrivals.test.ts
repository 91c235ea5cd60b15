import { expect, test } from "bun:test";
import { eventually, serverForTests, setStatus } from "@rtgo/testing";
import { chatGames } from "./chat-support";

const server = serverForTests();
const startGame = chatGames(server);

function listen(chat) {
  const texts = [];
  chat.onArrived(({ text }) => texts.push(text));
  return texts;
}

const answerTo = (link, name) => link.once("pass", { name, isAnswer: true });

test("teammates' new messages are announced once, and old or own ones are not", async () => {
  const { ana, bo, cy, gameId, chat, enter, say, shown, write } = await startGame({ join: false });
  const announced = listen(chat());
  await say(bo, "Before Ana came");
  await enter();
  await write("Mine");
  await say(bo, "Not for Ana", cy);
  await say(bo, "For Ana", ana);
  await say(cy, "CEASE FIRE");
  await eventually(() => expect(shown()).toHaveLength(3));
  await chat().history(gameId).catchUp();
  expect(announced).toEqual(["For Ana", "CEASE FIRE"]);
});

test("a sharing phone in a pocket hears of messages, also after a cut and a restart", async () => {
  const { ana, bo, link, phone, chat, say } = await startGame();
  const announced = listen(chat());
  const following = answerTo(link, "chat:follow");
  phone.device.foreground.set(false);
  await following;
  await say(bo, "CEASE FIRE");
  await eventually(() => expect(announced).toEqual(["CEASE FIRE"]));

  phone.device.network.set(false);
  await say(bo, "Where are you?", ana);
  phone.device.network.set(true);
  await eventually(() => expect(announced).toEqual(["CEASE FIRE", "Where are you?"]));

  phone.device.network.set(false);
  await phone.launch();
  const afterRestart = listen(chat());
  await say(bo, "Come back");
  phone.device.network.set(true);
  await eventually(() => expect(afterRestart).toEqual(["Come back"]));
});

test.each([
  ["sharing is turned off", ({ phone }) => phone.account.live.setSharing(false)],
  ["access ends", ({ ana }) => setStatus(ana, "expired")],
])("a phone in a pocket is sent no message once %s", async (_, stop) => {
  const game = await startGame();
  const { bo, link, phone, chat, say } = game;
  const announced = listen(chat());
  const following = answerTo(link, "chat:follow");
  phone.device.foreground.set(false);
  await following;
  const left = answerTo(link, "game:leave");
  await stop(game);
  await left;

  await say(bo, "Secret");
  // A round trip, behind which the message would have come.
  await phone.account.connection.emit("game:leave", { gameId: crypto.randomUUID() });
  expect(link.log.map(({ name }) => name)).not.toContain("chat");
  expect(announced).toEqual([]);
});
