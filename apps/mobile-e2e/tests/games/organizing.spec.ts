import { expect, test } from "../../support";
import { rowOf, toastOf } from "./support";

test("Acceptance check 3: creating a game", async ({ world, phone }) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  const [a, b] = [await phone(ana), await phone(bo)];
  await expect(b.text("No games yet")).toBeVisible();

  await a.button("Create game").click();
  await a.field("Title").fill("Sunday skirmish");
  await a.button("Save").click();
  await a.button("Invite friends").click();
  await a.page.getByRole("checkbox", { name: "Bo" }).click();
  await a.button("Invite 1 friend").click();
  await expect(rowOf(a, bo)).toContainText("Seen");

  await expect(toastOf(b)).toContainText("Ana invited you to “Sunday skirmish”");
  await expect(b.tab("Games").getByLabel("1 waiting")).toBeVisible();
  await b.button("Accept").click();
  await expect(a.text("Going · 1")).toBeVisible();
  await expect(b.tab("Games").getByLabel("1 waiting")).toBeHidden();
  await b.button(/Ana invited you/).click();
  await expect(rowOf(b, bo)).toContainText("(you)");
});
