import { expect, test } from "../../support";
import { liveGameOfThree, openChat, openThread, write } from "./support";

test("public and private text reaches the right people as typed, with unread counts", async ({
  world,
  phone,
}) => {
  const { ana, bo, cy, game, say, storedFor } = await liveGameOfThree(world);
  const anas = await openChat(phone, ana, game);
  await expect(anas.text("No messages yet")).toBeVisible();
  await anas.screenshot("chat-empty");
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
  await anas.screenshot("chat-picker");
  await anas.page.getByRole("dialog").getByRole("button", { name: "Bo Lindqvist" }).click();
  await expect(anas.text(/Only you and Bo Lindqvist/)).toBeVisible();
  await write(anas, "You take the left");

  await expect(bos.button(/^Chat/)).toContainText("4");
  await bos.button(/^Chat/).click();
  await expect(bos.text(odd)).toBeVisible();
  await expect(bos.text("نلتقي عند الجسر")).toBeVisible();
  await expect(bos.text("You take the left")).toHaveCount(0);
  await bos.screenshot("chat-public");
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
  await anas.screenshot("chat-too-long");
});

test("with no signal chat opens from a cold start, and what waited is sent once", async ({
  world,
  phone,
}) => {
  const { ana, bo, game, say, storedFor } = await liveGameOfThree(world);
  await say(bo, "Rally at the mill");
  const p = await openChat(phone, ana, game);
  await expect(p.text("Rally at the mill")).toBeVisible();
  await p.page.waitForFunction(() => JSON.stringify(localStorage).includes("Rally at the mill"));

  await p.setOffline(true);
  await write(p, "On my way");
  await expect(p.text("Waiting to send")).toBeVisible();
  await say(bo, "Where are you?");
  await p.page.reload();
  await expect(p.text("Rally at the mill")).toBeVisible();
  await expect(p.text("Waiting to send")).toBeVisible();
  await p.screenshot("chat-offline");

  await p.setOffline(false);
  await expect(p.text("Where are you?")).toBeVisible();
  await expect(p.text("Waiting to send")).toHaveCount(0);
  await expect(p.text("On my way")).toHaveCount(1);
  expect(await storedFor(bo)).toHaveLength(3);
});

test("a long history pages back to its start, and draws only the rows near the screen", async ({
  world,
  phone,
}) => {
  const { ana, bo, cy, game, say } = await liveGameOfThree(world);
  for (let index = 0; index < 220; index++) await say(index % 2 ? bo : cy, `Report ${index}.`);
  const p = await openChat(phone, ana, game);
  await expect(p.text("Report 219.")).toBeInViewport();

  await expect(async () => {
    await p.page.getByTestId("messages").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(p.text("Report 0.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 40_000 });
  await expect.poll(() => p.page.getByTestId("message").count()).toBeLessThan(150);

  await say(bo, "Anyone still there?");
  await p.button("1 new message").click();
  await expect(p.text("Anyone still there?")).toBeInViewport();
});

test("a draft outlives a lapsed subscription, and the chat is read-only after the game", async ({
  world,
  phone,
}) => {
  const { ana, bo, game, say } = await liveGameOfThree(world);
  await say(ana, "Hold the bridge");
  const p = await openChat(phone, bo, game);
  await p.field("Message").fill("Half a thought");

  await bo.setEntitlement(false);
  await expect(p.field("Message")).toHaveCount(0);
  await expect(p.text("Hold the bridge")).toHaveCount(0);
  await bo.setEntitlement(true);
  await expect(p.field("Message")).toHaveValue("Half a thought");

  await ana.call("endGame", { params: { id: game.id } });
  await expect(p.text("This game is over. Its chat is read-only.")).toBeVisible();
  await expect(p.text("Hold the bridge")).toBeVisible();
  await p.screenshot("chat-over");
});

test("a sender can be blocked from their message, and a refused message stays with its reason", async ({
  world,
  phone,
}) => {
  const { ana, bo, cy, game, say } = await liveGameOfThree(world);
  await say(cy, "Something unkind");
  const p = await openChat(phone, bo, game);
  await p.button("Options for Cy Okafor").click();
  await p.screenshot("chat-sender");
  await p.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Block/ })
    .click();
  await p.confirm("Block");
  await expect(p.page.getByRole("dialog")).toHaveCount(0);

  await openThread(p, cy.displayName);
  await write(p, "Stop that");
  await expect(p.button(/^Not sent – tap to retry/)).toContainText("can’t message this player");
  await p.button("Delete unsent message").click();
  await p.button("Delete").click();
  await expect(p.text("Stop that")).toHaveCount(0);
  expect((await ana.call("listMessages", { params: { id: game.id } })).items).toHaveLength(1);
});
