import { expect, test } from "../../support";
import { at, cardOf, expectStored, pathOf, readNotices } from "../games/support";

test("with no signal, Game detail is as new as the card that opened it", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const game = await world.game(ana, { accepted: [bo] });
  const b = await phone(bo, { path: pathOf(game) });
  await expect(b.text("Bo (you)")).toBeVisible();
  await b.button("Back").click();

  await ana.call("deleteGame", { params: { id: game.id } });
  await expect(cardOf(b, game)).toContainText("Cancelled");
  await b.setOffline(true);
  await cardOf(b, game).click();
  await expect(b.text("This game was cancelled")).toBeVisible();
  await expect(b.text("You’re going")).toBeHidden();
});

test("Join live waits for the acceptance that is still on its way", async ({ world, phone }) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo", { subscribed: true })];
  await world.game(ana, { invited: [bo], live: true });
  await readNotices(bo);
  const b = await phone(bo);
  await b.page.route("**/answer", (route) => route.abort());
  await b.button("Accept and join").click();
  await expect(b.text("You can join as soon as you have signal")).toBeVisible();

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await b.page.route("**/answer", (route) => released.then(() => route.continue()));
  await b.button("Join live").click();
  await expect(b.page).toHaveURL("/");
  release();
  await expect(b.text("Sharing your location")).toBeVisible();
});

test("a reconfirmation that can't be sent does not hold up Join live", async ({ world, phone }) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo", { subscribed: true })];
  const game = await world.game(ana, { accepted: [bo], live: true });
  await ana.call("updateGame", { params: { id: game.id }, body: { endAt: at(2) } });
  await readNotices(bo);
  const b = await phone(bo, { path: pathOf(game) });
  await b.page.route("**/answer", (route) => route.abort());
  await b.button("Yes, still coming").click();
  await b.button("Join live").click();
  await expect(b.text("Sharing your location")).toBeVisible();
  await expectStored(bo, game, { needsReconfirm: true });
});
