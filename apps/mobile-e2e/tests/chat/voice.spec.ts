import { expect, test } from "../../support";
import { holdFor, liveGameOfThree, openChat, openThread, timerReaches, write } from "./support";

const PLAY = /^Play voice message/;

test("Acceptance check 9: private voice message", async ({ world, phone }) => {
  const { ana, bo, cy, game, say, storedFor } = await liveGameOfThree(world);
  const anas = await openChat(phone, ana, game);
  const bos = await openChat(phone, bo, game);
  const cys = await openChat(phone, cy, game);

  await openThread(anas, bo.displayName);
  await holdFor(anas, 10);
  await anas.page.mouse.up();

  await bos.tab("Ana Reyes, 1 unread").click();
  await bos.button(/^Play voice message, 1\d seconds/).click();
  await expect(bos.button("Pause voice message")).toContainText(/0:0[2-8]/);
  await bos.screenshot("chat-playing");

  // Once a later message has reached Cy, the voice message would have too.
  await say(ana, "Move out");
  await expect(cys.text("Move out")).toBeVisible();
  await expect(cys.tab("Ana Reyes")).toHaveCount(0);
  await expect(cys.button(PLAY)).toHaveCount(0);
  expect(await storedFor(cy)).toMatchObject([{ text: "Move out" }]);
  const [, { audioKey }] = await storedFor(bo);
  expect(await cy.refusal("getMedia", { params: { key: audioKey } })).toMatchObject({
    status: 404,
  });
});

test("sliding away cancels a recording, and a tap or the keyboard records hands-free", async ({
  world,
  phone,
}) => {
  const { ana, bo, game, storedFor } = await liveGameOfThree(world);
  const p = await openChat(phone, ana, game, { hasTouch: true });

  await holdFor(p, 1);
  await p.screenshot("chat-holding");
  await p.page.mouse.move(100, 800, { steps: 4 });
  await expect(p.text("Let go to cancel")).toBeVisible();
  await p.page.mouse.up();
  await expect(p.field("Message")).toBeVisible();

  await p.button("Record voice message").tap();
  await timerReaches(p, 1);
  await p.screenshot("chat-hands-free");
  await p.button("Cancel recording").click();

  await p.button("Record voice message").press("Enter");
  await timerReaches(p, 1);
  await p.button("Send voice message").press("Enter");
  await expect.poll(() => storedFor(bo)).toMatchObject([{ kind: "voice" }]);
  await expect(p.button(PLAY)).toHaveCount(1);
});

test("a voice message that can't be uploaded says so, survives a restart, and goes on a tap", async ({
  world,
  phone,
}) => {
  const { ana, bo, game, storedFor } = await liveGameOfThree(world);
  const p = await openChat(phone, ana, game, { movableClock: true });
  let uploads = 0;
  await p.page.route("**/media", (route) => {
    uploads += 1;
    return route.abort();
  });

  await holdFor(p, 1);
  await p.page.mouse.up();
  await expect(p.button(PLAY)).toBeVisible();
  await write(p, "Did you get that?");
  await expect.poll(() => storedFor(bo)).toHaveLength(1);
  await expect(async () => {
    await p.page.clock.fastForward(2000);
    await expect(p.button("Not sent – tap to retry")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  expect(uploads).toBe(4);
  expect(await storedFor(bo)).toMatchObject([{ text: "Did you get that?" }]);
  await p.screenshot("chat-not-sent");

  await p.page.unrouteAll();
  await p.page.reload();
  await p.button("Not sent – tap to retry").click();
  await expect.poll(() => storedFor(bo)).toHaveLength(2);
  await expect(p.text("Waiting to send")).toHaveCount(0);
});

test("audio that can't be played, and a refused microphone, each say so", async ({
  world,
  phone,
}) => {
  const { ana, bo, game, send } = await liveGameOfThree(world);
  const file = new Blob(["\0\0\0\x18ftypM4A \0\0\0\0M4A isom", new Uint8Array(2000)]);
  const { key } = await bo.call("uploadMedia", { file });
  await send(bo, { kind: "voice", audioKey: key, durationS: 4 });
  const p = await openChat(phone, ana, game, { permissions: ["geolocation"] });

  await p.button(PLAY).click();
  await expect(p.text(/format that this device can’t play/)).toBeVisible();
  await p.button("Record voice message").click();
  await expect(p.text("Allow the microphone to send voice messages.")).toBeVisible();
  await p.screenshot("chat-unplayable");
});
