import { pathOf } from "@rtgo/testing/scenes";
import { expect, test } from "../../support";
import { colorsIn } from "../../support/map";

test.use({ serverScript: "scripts/start.ts" });

const DEMO_SITE = { lat: 45.8035, lng: 4.937 };
const WOOD = "#bcdcaa";
const TRACK = "#6b3410";

test("accepting a game saves its ground, which then opens with no signal", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const body = { name: "Wood", centerLat: DEMO_SITE.lat, centerLng: DEMO_SITE.lng, features: [] };
  const { id: battlefieldId } = await ana.call("createBattlefield", { body });
  const game = await world.game(ana, { invited: [bo], battlefieldId });

  // From the list, so that no map has been drawn and no tile is in the browser's own cache.
  const bos = await phone(bo, { keepsApp: true });
  await bos.button("Accept").click();
  await expect
    .poll(() => bos.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('outcome\\":\\"saved');
  const devtools = await bos.page.context().newCDPSession(bos.page);
  await devtools.send("Network.clearBrowserCache");
  await bos.setOffline(true);
  await bos.page.goto(pathOf(game));

  await expect(bos.text("Map saved for offline")).toBeVisible();
  const preview = bos.page.getByTestId("battlefield-preview");
  await expect(preview).toContainText("Made-up ground");
  await preview.scrollIntoViewIfNeeded();
  const colors = async () => [...new Set(await colorsIn(bos.page, (await preview.boundingBox())!))];
  await expect.poll(colors).toEqual(expect.arrayContaining([WOOD, TRACK]));
  await bos.screenshot("map-offline");
});
