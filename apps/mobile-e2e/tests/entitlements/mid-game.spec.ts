import { expect, test } from "../../support";
import { expectPaywall, liveGameWithGuest, map } from "./support";

test("expiry mid-game stops one phone and shows a pause on the other, until resubscribing", async ({
  world,
  phone,
}) => {
  const { ana, bo, game } = await liveGameWithGuest(world);
  await bo.setEntitlement(true);
  const path = `/game/${game.id}/live`;
  const [anas, bos] = [await phone(ana, { path }), await phone(bo, { path })];
  await bos.walk(60);
  const pinOf = (p, { id }) => p.page.getByTestId(`pin-player-${id}`);
  await expect(pinOf(anas, bo)).toBeVisible();
  await expect(pinOf(bos, ana)).toBeVisible();
  await bos.button(/^Chat/).click();
  await bos.field("Message").fill("Half a thought");

  await bo.setEntitlement(true, new Date(Date.now() + 2000).toISOString());
  await expect(bos.text("Sharing stopped: access expired")).toBeVisible();
  await expect(bos.text("Sharing your location")).toHaveCount(0);
  await bos.button("Back").click();
  await expect(bos.text(/Your team sees you as paused/)).toBeVisible();
  await expect(pinOf(bos, ana)).toHaveCount(0);
  await bos.screenshot("access-lost");

  await expect(pinOf(anas, bo)).toHaveAccessibleName(/paused/i);
  await expect(anas.text(/subscri|expired/i)).toHaveCount(0);
  await anas.screenshot("access-lost-teammate");

  await bos.button("Resume").click();
  await expectPaywall(bos, "Subscribe to join the live game");
  await bos.button("Subscribe for €8.99").click();
  await expect(map(bos)).toBeVisible();
  await expect(pinOf(bos, ana)).toBeVisible();
  await bos.walk(20);
  await expect(pinOf(anas, bo)).not.toHaveAccessibleName(/paused/i);
  await bos.button(/^Chat/).click();
  await expect(bos.field("Message")).toHaveValue("Half a thought");
});
