import { destination, distanceM } from "@rtgo/shared";
import { expect, longPress, LYON, test } from "../../support";
import { liveGame, mapPath, pinOf, sendAs } from "./live-map";

const NAME = "<b>قاعدة</b> 🚩";
const PIN = `\u200E\u2068${NAME}\u2069, Hazard`;

test("a marker reaches the team as typed, and only its creator or the organizer can remove it", async ({
  world,
  phone,
}) => {
  const { ana, bo, game } = await liveGame(world);
  await sendAs(ana, game, "marker:add", {
    ...destination(LYON, 180, 70),
    name: "Command post",
    category: "base",
  });
  const anas = await phone(ana, { path: mapPath(game) });
  const bos = await phone(bo, { path: mapPath(game) });
  await expect(pinOf(bos, bo)).toBeVisible();

  await longPress(bos, 120, 200);
  await bos.field("Name").fill(NAME);
  await bos.page.getByRole("radio", { name: "Hazard" }).click();
  await bos.screenshot("live-new-marker");
  await bos.button("Place marker").click();
  await expect(anas.button(PIN)).toHaveText(NAME);

  await bos.button("Command post, Base").click();
  await expect(bos.text(/70 m away · Placed by Ana/)).toBeVisible();
  await expect(bos.button("Remove marker")).toBeHidden();
  await bos.button("Close").click();
  await bos.button("Compass").click();
  await bos.screenshot("live-targets");
  await bos.page.getByRole("dialog").getByRole("button", { name: NAME }).click();
  const compass = bos.page.getByRole("region", { name: "Compass" });
  await expect(compass).toContainText(NAME);

  await anas.button(PIN).click();
  await anas.screenshot("live-marker");
  await anas.button("Remove marker").click();
  await expect(bos.button(PIN)).toBeHidden();
  await expect(compass).toBeHidden();
});

test("a marker placed by touch with no signal waits, through a killed app, and is then sent", async ({
  world,
  phone,
}) => {
  const { bo, game } = await liveGame(world);
  const bos = await phone(bo, { path: mapPath(game), hasTouch: true, keepsApp: true });
  await expect(pinOf(bos, bo)).toBeVisible();
  await bos.setOffline(true);

  const finger = await bos.page.context().newCDPSession(bos.page);
  await finger.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 120, y: 300 }],
  });
  await expect(bos.button("Place marker")).toBeVisible();
  await finger.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await bos.button("Place marker").tap();
  await expect(bos.button("Rally, Rally, Waiting to send")).toBeVisible();

  await bos.page.reload();
  await expect(bos.button("Rally, Rally, Waiting to send")).toBeVisible();
  await bos.setOffline(false);
  await expect(bos.button("Rally, Rally")).toBeVisible();
  const { markers } = await bo.call("getLiveSnapshot", { params: { id: game.id } });
  expect(markers).toMatchObject([{ name: "Rally", category: "rally" }]);
  expect(distanceM(markers[0], LYON)).toBeLessThan(150);
});

test("a long press marks the place under the finger, although the map moves on meanwhile", async ({
  world,
  phone,
}) => {
  const { bo, game } = await liveGame(world);
  const bos = await phone(bo, { path: mapPath(game) });
  await expect(pinOf(bos, bo)).toBeVisible();
  const title = bos.page.getByRole("dialog").getByRole("heading");
  await longPress(bos, 120, 200);
  await expect(title).toHaveText(/\d+ m away/);
  const onStillMap = await title.innerText();
  await bos.button("Close").click();

  await longPress(bos, 120, 200, () => bos.button("Zoom out").dispatchEvent("click"));
  await expect(title).toHaveText(onStillMap);
});
