import { expect, test } from "../../support";
import { at, pathOf, readNotices, toastOf } from "../games/support";

test("a notice sent while the app was closed shows once, and opens its game", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  await readNotices(bo);
  const game = await world.game(ana, { invited: [bo] });
  const b = await phone(bo);
  await expect(toastOf(b)).toContainText("Ana invited you to “Sunday skirmish”");
  await b.screenshot("notice-toast");

  await b.page.reload();
  await expect(b.button("Notices, 1 unread")).toBeVisible();
  // Longer than the app holds a notice back, and shorter than a toast shows.
  await b.page.waitForTimeout(1500);
  expect(await toastOf(b).textContent()).toBe("");

  await ana.call("updateGame", { params: { id: game.id }, body: { startAt: at(9) } });
  await expect(toastOf(b)).toHaveText("Ana changed “Sunday skirmish”Open");
  await b.button("Notices, 2 unread").click();
  await expect(b.text("Start: was")).toBeVisible();
  await b.screenshot("notices");
  await b.button(/Ana invited you to/).click();
  await expect(b.page).toHaveURL(pathOf(game));
  await b.page.goto("/");
  await expect(b.button("Notices")).toBeVisible();
});

test("answering an invitation takes its notice off the screen and the bell", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  await readNotices(bo);
  await world.game(ana, { invited: [bo] });
  const b = await phone(bo);
  await expect(toastOf(b)).toContainText("Ana invited you");
  await expect(b.button("Notices, 1 unread")).toBeVisible();
  await b.button("Accept").click();
  await expect(b.text("You’re going")).toBeVisible();
  expect(await toastOf(b).textContent()).toBe("");
  await expect(b.button("Notices")).toBeVisible();
});

test("the organizer's answers arrive as one notice", async ({ world, phone }) => {
  const [ana, bo, cy] = await Promise.all(["Ana", "Bo", "Cy"].map((name) => world.player(name)));
  const game = await world.game(ana, { invited: [bo, cy] });
  await readNotices(ana);
  const a = await phone(ana);
  await world.answer(bo, game.id, "accepted");
  await expect(toastOf(a)).toContainText("Bo is going to “Sunday skirmish”");
  await world.answer(cy, game.id, "declined");
  await expect(toastOf(a)).toContainText("2 answers to “Sunday skirmish”: 1 going, 1 declined");
  await expect(a.button("Notices, 1 unread")).toBeVisible();
  await a.button("Open").click();
  await expect(a.page).toHaveURL(pathOf(game));
});

test("several notices about one game open that game, and Back returns to the one before", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const first = await world.game(ana, { invited: [bo] });
  const second = await world.game(ana, { title: "Night hike", invited: [bo] });
  await world.answer(bo, first.id, "declined");
  await readNotices(bo);
  const b = await phone(bo, { path: pathOf(first) });
  await expect(b.text("You declined")).toBeVisible();

  await b.setOffline(true);
  for (const days of [8, 9]) {
    await ana.call("updateGame", { params: { id: second.id }, body: { startAt: at(days) } });
  }
  await b.setOffline(false);
  await expect(toastOf(b)).toContainText("(+1 more)");
  await b.button("Open").click();
  await expect(b.page).toHaveURL(pathOf(second));
  await expect(b.button("Accept")).toBeVisible();
  await b.button("Back").click();
  await expect(b.page).toHaveURL(pathOf(first));
});
