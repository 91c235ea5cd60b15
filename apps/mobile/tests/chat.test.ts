import * as Notifications from "expo-notifications";
import { Vibration } from "react-native";
import { notifyFromPocket } from "../src/features/chat/pocket-notifications";
import { liveGameOfThree, eventually, expect, phone, world } from "./support";

async function openChat(player, game) {
  const p = await phone(player, { path: `/game/${game.id}/live` });
  await p.button(/^Chat/).click();
  await expect(p.field("Message")).toBeVisible();
  return p;
}

async function write(p, text) {
  await p.field("Message").fill(text);
  await p.button("Send").click();
}

async function openThread(p, name) {
  await p.button("Private message").click();
  await p.role("dialog").role("button", name).click();
}

test("public and private text reaches the right people as typed, with unread counts", async () => {
  const { ana, bo, cy, game, say, storedFor } = await liveGameOfThree(world);
  const anas = await openChat(ana, game);
  await expect(anas.text("No messages yet")).toBeVisible();
  const bos = await phone(bo, { path: `/game/${game.id}/live` });

  const odd = "<b>Hold</b> the ridge 🌲 {{name}}";
  await write(anas, odd);
  await say(cy, "نلتقي عند الجسر");
  await say(
    cy,
    "Two of them behind the old mill, moving east along the stream towards the bridge.",
  );
  await anas.field("Message").fill("A draft for everyone");
  await anas.button("Private message").click();
  await anas.role("dialog").role("button", "Bo Lindqvist").click();
  await expect(anas.text(/Only you and Bo Lindqvist/)).toBeVisible();
  await write(anas, "You take the left");

  await expect(bos.button(/^Chat/)).toContainText("4");
  await bos.button(/^Chat/).click();
  await expect(bos.text(odd)).toBeVisible();
  await expect(bos.text("نلتقي عند الجسر")).toBeVisible();
  await expect(bos.text("You take the left")).toHaveCount(0);
  await bos.tab("Ana Reyes, 1 unread").click();
  await expect(bos.text("You take the left")).toBeVisible();
  await bos.button("Back").click();
  await expect(bos.button(/^Chat/)).toHaveText("Chat");
  expect(await storedFor(cy)).toHaveLength(3);

  await anas.tab("Public").click();
  await expect(anas.field("Message")).toHaveValue("A draft for everyone");
  await anas.field("Message").fill("word ".repeat(201));
  await expect(anas.text("4 characters too long")).toBeVisible();
  await expect(anas.button("Send")).toBeDisabled();
});

test("with no signal chat opens from a cold start, and what waited is sent once", async () => {
  const { ana, bo, game, say, storedFor } = await liveGameOfThree(world);
  await say(bo, "Rally at the mill");
  const p = await openChat(ana, game);
  await expect(p.text("Rally at the mill")).toBeVisible();
  await eventually(() =>
    expect([...p.device.storage.entries].join()).toContain("Rally at the mill"),
  );

  p.setOffline(true);
  await write(p, "On my way");
  await expect(p.text("Waiting to send")).toBeVisible();
  await say(bo, "Where are you?");
  await p.restart(`/game/${game.id}/chat`);
  await expect(p.text("Rally at the mill")).toBeVisible();
  await expect(p.text("Waiting to send")).toBeVisible();

  p.setOffline(false);
  await expect(p.text("Where are you?")).toBeVisible();
  await expect(p.text("Waiting to send")).toHaveCount(0);
  await expect(p.text("On my way")).toHaveCount(1);
  expect(await storedFor(bo)).toHaveLength(3);
});

test("a draft outlives a lapsed subscription, and the chat is read-only after the game", async () => {
  const { ana, bo, game, say } = await liveGameOfThree(world);
  await say(ana, "Hold the bridge");
  const p = await openChat(bo, game);
  await p.field("Message").fill("Half a thought");

  await bo.setEntitlement(false);
  await expect(p.field("Message")).toHaveCount(0);
  await expect(p.text("Hold the bridge")).toHaveCount(0);
  await bo.setEntitlement(true);
  await expect(p.field("Message")).toHaveValue("Half a thought");

  await ana.call("endGame", { params: { id: game.id } });
  await expect(p.text("This game is over. Its chat is read-only.")).toBeVisible();
  await expect(p.text("Hold the bridge")).toBeVisible();
});

test("a sender can be blocked from their message, and a refused message stays with its reason", async () => {
  const { ana, bo, cy, game, say } = await liveGameOfThree(world);
  await say(cy, "Something unkind");
  const p = await openChat(bo, game);
  await p.button("Options for Cy Okafor").click();
  await p
    .role("dialog")
    .role("button", /^Block/)
    .click();
  await p.confirm("Block");
  await p.confirm("Stay");
  await expect(p.role("dialog")).toHaveCount(0);

  await openThread(p, cy.displayName);
  await write(p, "Stop that");
  await expect(p.button(/^Not sent – tap to retry/)).toContainText("can’t message this player");
  await p.button("Delete unsent message").click();
  await p.button("Delete").click();
  await expect(p.text("Stop that")).toHaveCount(0);
  expect((await ana.call("listMessages", { params: { id: game.id } })).items).toHaveLength(1);
});

test("a new message buzzes and shows over any screen but its own thread", async () => {
  const { ana, bo, game, say } = await liveGameOfThree(world);
  const buzz = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  const p = await openChat(ana, game);
  await expect(p.text("No messages yet")).toBeVisible();
  await say(bo, "Radio check");
  await expect(p.text("Radio check")).toBeVisible();
  await expect(p.text(/Bo Lindqvist: Radio check/)).toHaveCount(0);

  await p.button("Back").click();
  await p.button("Back").click();
  await say(bo, "CEASE\nFIRE", ana);
  await expect(p.text("Bo Lindqvist, privately: CEASE FIRE")).toBeVisible();
  expect(buzz).toHaveBeenCalledTimes(2);
  await p.button("Open").click();
  await expect(p.field("Message")).toBeVisible();
  await expect(p.text(/^CEASE\sFIRE$/)).toBeVisible();
});

test("in a pocket a message is a notification, which opens its thread", async () => {
  const { ana, bo, game, say } = await liveGameOfThree(world);
  const p = await phone(ana, { path: `/game/${game.id}/live` });
  await expect(p.text(/Sharing your location/)).toBeVisible();
  const account = p.client().session.getState().account;
  notifyFromPocket(account);
  await account.chat.history(game.id).catchUp();
  p.device.foreground.set(false);
  await say(bo, "Come back", ana);
  await eventually(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({ title: "Bo Lindqvist, privately", body: "Come back" });

  p.device.foreground.set(true);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  tap({ notification: { request } });
  await expect(p.text("Come back")).toBeVisible();

  await account.live.leave();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(2);
});
