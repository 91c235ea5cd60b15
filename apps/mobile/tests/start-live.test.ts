import { DAY, MINUTE, toIso } from "@rtgo/shared";
import { expect, pathOf, phone, world } from "./support";

test.each([
  [21 * DAY, /^It isn’t due until .*, in .?21 days.?\./],
  [70 * MINUTE, /^It isn’t due until/],
  [50 * MINUTE, /^Everyone who hasn’t declined is notified\.$/],
])("Start live asks a subscriber, %d ms before the start: %s", async (leadMs, message) => {
  const ana = await world.player("Ana", { subscribed: true });
  const game = await world.game(ana, { startAt: toIso(Date.now() + leadMs) });
  const state = async () => (await ana.call("getGame", { params: { id: game.id } })).state;
  const anas = await phone(ana, { path: pathOf(game) });
  await expect(anas.button("Invite friends")).toHaveCount(1);

  await anas.button("Start live").click();
  await expect(anas.role("alertdialog").text(message)).toBeVisible();
  await anas.confirm("Cancel");
  await expect(anas.role("alertdialog")).toHaveCount(0);
  expect(await state()).toBe("planned");

  await anas.button("Start live").click();
  await anas.confirm("Start live");
  await expect(anas.testId("map")).toBeVisible();
  expect(await state()).toBe("live");
});
