import { expect, LYON, type Phone, type Player, test } from "../../support";

const rowOf = (phone: Phone, { username }: Player) =>
  phone.page.getByRole("listitem").filter({ hasText: `@${username}`, visible: true });

const settle = (player: Player, lat: number, lng: number, label: string, discoverable = true) =>
  player.call("updateMe", {
    body: { discoverable, homeLat: lat, homeLng: lng, homePlaceLabel: label },
  });

test("Acceptance check 2: finding friends by place", async ({ world, phone }) => {
  const [ana, ben] = [await world.player("Ana"), await world.player("Ben")];
  const [hidden, far] = [await world.player("Hidden"), await world.player("Far")];
  await settle(ana, 45.77, 4.88, "Villeurbanne, France");
  await settle(hidden, LYON.lat, LYON.lng, "Lyon, France", false);
  await settle(far, 45.52, 4.87, "Vienne, France");
  const anas = await phone(ana, { path: "/home/friends" });
  const bens = await phone(null);

  await bens.button("E-mail").click();
  await bens.page.getByRole("radio", { name: "Sign in" }).click();
  await bens.field("E-mail").fill(ben.email);
  await bens.field("Password").fill(ben.password);
  await bens.button("Sign in").click();
  await bens.tab("Friends").click();
  await expect(bens.text("No friends yet")).toBeVisible();
  await bens.button("Find friends").first().click();
  await bens.page.getByRole("radio", { name: "Near a place" }).click();
  await bens.button(/^Place:/).click();
  await bens.field("Town or city").fill("Lyon");
  await expect(bens.button(/^Lyon Auvergne/)).toBeVisible();
  await bens.screenshot("place-search");
  await bens.button(/^Lyon Auvergne/).click();
  await bens.button(/^Within:/).click();
  await bens.page.getByRole("radio", { name: "10 km", exact: true }).click();

  await expect(rowOf(bens, ana)).toContainText("Villeurbanne · 4 km");
  await expect(rowOf(bens, hidden)).toHaveCount(0);
  await expect(rowOf(bens, far)).toHaveCount(0);
  await bens.screenshot("find-by-place");
  await rowOf(bens, ana).getByRole("button", { name: "Add Ana" }).click();

  await expect(rowOf(bens, ana)).toContainText("Pending");
  await expect(rowOf(anas, ben)).toContainText("Pending");
  await bens.button("Back").click();
  await expect(bens.text("Sent requests")).toBeVisible();
  await expect(rowOf(bens, ana)).toContainText("Pending");
});
