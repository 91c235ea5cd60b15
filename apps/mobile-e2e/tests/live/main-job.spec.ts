import { destination } from "@rtgo/shared";
import { expect, LYON, test } from "../../support";
import { expectMetresNorth, fact, pinOf } from "./live-map";

test("the main job: invite, accept, subscribe, and see a teammate walk 100 m", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana", { subscribed: true });
  const bo = await world.player("Bo");
  await world.befriend(ana, bo);
  const anas = await phone(ana, { at: destination(LYON, 180, 60) });
  const bos = await phone(bo, { batteryPct: 64 });

  await anas.button("Create game").click();
  await anas.field("Title").fill("Sunday skirmish");
  await anas.button("Save").click();
  await anas.button("Invite friends").click();
  await anas.page.getByRole("checkbox", { name: /Bo/ }).click();
  await anas.button("Invite 1 friend").click();

  await bos.button("Accept").click();
  await expect(anas.text("1 going")).toBeVisible();
  await anas.button("Start live").click();
  await anas.confirm("Start live");
  await expect(pinOf(anas, ana)).toBeVisible();

  await bos.button("Join live").first().click();
  await bos.button("Start free trial").click();
  await expect(pinOf(bos, ana)).toBeVisible();
  await expectMetresNorth(anas, ana, bo, 60);

  await bos.walk(100);
  await expectMetresNorth(anas, ana, bo, 160);
  await expect(pinOf(anas, bo)).toHaveAccessibleName("Bo, Moving, 5.0 km/h, Battery 64%");
  await anas.screenshot("main-job");
  await pinOf(anas, bo).click();
  await expect(fact(anas, "speed")).toContainText("5.0 km/h");
  await expect(fact(anas, "battery")).toContainText("64%");
});
