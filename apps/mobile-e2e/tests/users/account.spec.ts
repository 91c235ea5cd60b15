import { join } from "node:path";
import { expect, test } from "../../support";

const PHOTO = join(import.meta.dirname, "../../../mobile/assets/icon.png");

test("a profile gets a photo, a name and a home area", async ({ world, phone }) => {
  const ana = await world.player("Ana");
  const anas = await phone(ana, { path: "/home/account" });
  await expect(anas.text("Continuous background GPS drains the battery heavily")).toBeVisible();
  await anas.screenshot("account");
  await anas.button(/Edit profile/).click();

  const chooser = anas.page.waitForEvent("filechooser");
  await anas.button("Add photo").click();
  await (await chooser).setFiles(PHOTO);
  await expect(anas.button("Change photo")).toBeVisible();
  await anas.field("Display name").fill("Ana <b> 🌲");
  await anas.page.getByRole("switch", { name: "Discoverable by location" }).click();
  await anas.button("Save").click();
  await expect(anas.text("Choose a home area, or turn off")).toBeVisible();

  await anas.button("Back").click();
  await anas.button("Keep editing").click();
  await anas.button(/^Home area:/).click();
  await anas.field("Town or city").fill("saint etienne");
  await anas.button(/^Saint-Étienne Auvergne/).click();
  await anas.screenshot("profile-edit");
  await anas.button("Save").click();

  await expect(anas.text("Ana <b> 🌲")).toBeVisible();
  await expect(anas.page.getByTestId("avatar-photo")).toBeVisible();
  expect(await ana.call("getMe")).toMatchObject({
    discoverable: true,
    homeLat: 45.43,
    homeLng: 4.39,
  });
});
