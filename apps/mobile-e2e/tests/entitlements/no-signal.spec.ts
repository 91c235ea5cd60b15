import { HOUR, toIso } from "@rtgo/shared";
import { drawQuarry, readNotices } from "@rtgo/testing/scenes";
import { doubleTap, expect, type Phone, test } from "../../support";
import { pinOf } from "../live/live-map";

const BY_THE_QUARRY = { lat: 45.848, lng: 4.85 };

/** Bo pays and accepts from the list, so he has opened neither the game nor any map. */
async function arriveWithNoSignal({ world, phone }, game) {
  const [ana, bo] = [
    await world.player("Ana", { subscribed: true }),
    await world.player("Bo", { subscribed: true }),
  ];
  const { id: battlefieldId } = await drawQuarry(ana);
  const startAt = toIso(Date.now() + HOUR);
  const { id } = await world.game(ana, { invited: [bo], battlefieldId, startAt });
  await readNotices(bo);
  const bos: Phone = await phone(bo, { at: BY_THE_QUARRY, keepsApp: true });
  const stored = () => bos.page.evaluate(() => JSON.stringify(localStorage));
  await bos.button("Accept").click();
  await expect.poll(stored).toContain("Pit");
  if (game.live) {
    await ana.call("startGame", { params: { id } });
    await expect(bos.button("Join live")).toBeVisible();
  }
  await readNotices(bo);

  await (await bos.page.context().newCDPSession(bos.page)).send("Network.clearBrowserCache");
  await bos.setOffline(true);
  await bos.page.reload();
  return { ana, bo, bos, params: { id } };
}

async function pointAtThePit(bos: Phone) {
  await bos.button("Compass").click();
  await bos.page.getByRole("dialog").getByRole("button", { name: /^Pit/ }).click();
  await expect(bos.page.getByRole("region", { name: "Compass" })).toContainText(/\d+\sm/);
}

test("a payer opens a live game from a cold start with no signal", async ({ world, phone }) => {
  const { ana, bo, bos, params } = await arriveWithNoSignal({ world, phone }, { live: true });
  await doubleTap(bos.button("Join live"), { gapMs: 120 });
  await expect(pinOf(bos, bo)).toBeVisible();
  await expect(bos.button("Sharing on")).toBeVisible();
  await pointAtThePit(bos);
  await bos.screenshot("no-signal-live");

  await bos.setOffline(false);
  await expect
    .poll(async () => (await ana.call("getLiveSnapshot", { params })).positions)
    .toMatchObject([{ userId: bo.id }]);
});

test("near the start the map opens with nothing recorded, and joins by itself", async ({
  world,
  phone,
}) => {
  const { ana, bo, bos, params } = await arriveWithNoSignal({ world, phone }, { live: false });
  await doubleTap(bos.button("Open the map"), { gapMs: 120 });
  await expect(bos.text("Nothing is recorded")).toBeVisible();
  await expect(pinOf(bos, bo)).toBeVisible();
  await bos.screenshot("no-signal-waiting");
  await pointAtThePit(bos);
  await expect(bos.text("Sharing your location")).toBeHidden();
  await bos.screenshot("no-signal-waiting-compass");

  await ana.call("startGame", { params });
  await bos.setOffline(false);
  await expect(bos.text("Sharing your location")).toBeVisible();
  await expect(bos.button("Team (2)")).toBeVisible();
  await expect(bos.page.getByRole("region", { name: "Compass" })).toBeVisible();
});
