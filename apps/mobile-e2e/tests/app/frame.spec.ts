import { expect, test } from "../../support";

test("the offline strip comes and goes with the signal, also after a cold start", async ({
  world,
  phone,
}) => {
  const ana = await phone(await world.player("Ana"), { keepsApp: true });
  await expect(ana.tab("Games")).toHaveAttribute("aria-selected", "true");
  await ana.setOffline(true);
  await expect(ana.text("You’re offline")).toBeVisible();

  await ana.page.reload();
  await ana.tab("Friends").click();
  await expect(ana.text("You’re offline")).toBeVisible();
  await ana.screenshot("app-offline");

  await ana.setOffline(false);
  await expect(ana.text("You’re offline")).toBeHidden();
});

test("a tab's address opens that tab, and an unknown one opens Games", async ({ world, phone }) => {
  const ana = await phone(await world.player("Ana"), { path: "/home/battlefields" });
  await expect(ana.tab("Battlefields")).toHaveAttribute("aria-selected", "true");
  await ana.page.goto("/no/such/page");
  await expect(ana.tab("Games")).toHaveAttribute("aria-selected", "true");
});

test("in a wide window the app keeps a phone's width", async ({ world, phone }) => {
  const ana = await phone(await world.player("Ana"), { viewport: { width: 1400, height: 900 } });
  expect(await ana.page.getByRole("tablist").boundingBox()).toMatchObject({ x: 485, width: 430 });
});

test("with large text on a small phone, a question shows both its answers", async ({
  world,
  phone,
}) => {
  const organizer = await world.player("Ana", { subscribed: true });
  const { id } = await world.game(organizer);
  const ana = await phone(organizer, {
    path: `/game/${id}`,
    viewport: { width: 360, height: 560 },
  });
  await ana.button("Start live").click();
  await ana.page.evaluate(() => {
    document.documentElement.style.fontSize = "200%";
    dispatchEvent(new Event("resize"));
  });
  await expect(ana.button("Cancel")).toBeInViewport({ ratio: 1 });
});
