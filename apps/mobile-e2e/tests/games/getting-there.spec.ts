import { expect, test } from "../../support";
import { at, cardOf, drawQuarry, pathOf, readNotices, toastOf } from "./support";

const small = { viewport: { width: 360, height: 640 } };

test("a meeting point is put on the map, and the invitee gets directions to it", async ({
  world,
  phone,
}) => {
  const [ana, bo, cy] = await Promise.all(["Ana", "Bo", "Cy"].map((name) => world.player(name)));
  const { id: battlefieldId } = await drawQuarry(ana);
  const notes = "Rules at www.example.org/rules. Late? Call 06 12 34 56 78.";
  const times = { startAt: at(3), meetAt: at(3, 8.5) };
  const game = await world.game(ana, { ...times, battlefieldId, notes, invited: [bo, cy] });
  const a = await phone(ana, { path: `/plan/${game.id}` });
  await a.button("Meeting point (optional): None").click();
  await a.screenshot("meeting-ways");
  await a.button("Choose on the map").click();
  const dialog = a.page.getByRole("dialog", { name: "Meeting point" });
  await expect(dialog.getByTestId("pin-feature-pit")).toBeVisible();
  await dialog.getByTestId("map").click({ position: { x: 120, y: 200 } });
  await expect(dialog.getByTestId("pin-meeting-point")).toBeVisible();
  await a.screenshot("meeting-map");
  await a.button("Meet here").dblclick();
  await a.field("Name of the meeting point").fill("North car park");
  await a.screenshot("meeting-form");
  await a.button("Save").click();
  await a.button("Message invitees").click();
  await a.field("Message").fill("The ford is flooded, so come by the bridge.");
  await a.screenshot("organizer-message");
  await a.button("Send message").dblclick();
  await expect(a.text("Your messages")).toBeAttached();
  await a.screenshot("organizer-detail");
  await a.button("More actions").click();
  await a.screenshot("organizer-more");
  await a.button("Plan again").click();
  await a.button("Save").click();
  await expect(a.button("Invite 2 friends")).toBeVisible();
  await a.screenshot("plan-again");

  await readNotices(bo);
  const b = await phone(bo);
  await expect(cardOf(b, game)).toContainText("North car park");
  await b.screenshot("meeting-card");
  await b.page.goto(pathOf(game));
  await expect(b.page.getByRole("link")).toHaveText(["www.example.org/rules", "06 12 34 56 78"]);
  await b.screenshot("meeting-detail");
  await b.page.evaluate(() => (window.open = (url) => void (document.title = url)));
  await b.button("Directions").click();
  await expect(b.page).toHaveTitle(/45\.8\d{5},4\.8\d{5}/);
});

test("a card counts as seen once it is scrolled into view, and no toast covers its answer", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const games = [];
  for (const days of [1, 2, 3, 4, 5])
    games.push(await world.game(ana, { startAt: at(days), invited: [bo] }));
  const seen = async () =>
    (await bo.call("listInvitations")).items.map((each) => each.seen).reverse();
  const b = await phone(bo, small);

  await expect(toastOf(b)).toContainText("Ana invited you");
  const toast = await toastOf(b).boundingBox();
  const accept = await cardOf(b, games[0])
    .getByRole("button", { name: "Accept", exact: true })
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThan(accept.y);

  await expect.poll(async () => (await seen())[0]).toBe(true);
  expect((await seen()).slice(3)).toEqual([false, false]);
  await cardOf(b, games[4]).scrollIntoViewIfNeeded();
  await expect.poll(async () => (await seen())[4]).toBe(true);
});
