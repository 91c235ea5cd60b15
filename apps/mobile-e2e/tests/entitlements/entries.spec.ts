import { expect, test } from "../../support";
import { expectPaywall } from "./support";

const stateOf = async (player, { id }) => (await player.call("getGame", { params: { id } })).state;

test("Acceptance check 5: paywall on start", async ({ world, phone }) => {
  const ana = await world.player("Ana Reyes");
  const game = await world.game(ana);
  const p = await phone(ana, { path: `/game/${game.id}` });
  await p.button("Start live").click();

  await expectPaywall(p, "Subscribe to start your game");
  await expect(p.page.getByRole("radio")).toHaveText([
    /3 months.*1 month free.*€8\.99.*€3\.00 a month/,
    /6 months.*2 months free.*€14\.99.*€2\.50 a month/,
    /12 months.*3 months free.*€23\.99.*€2\.00 a month/,
  ]);
  await p.screenshot("paywall-plans");
  await p.button("Close").click();
  await expect(p.button("Start live")).toBeVisible();
  expect(await stateOf(ana, game)).toBe("planned");
});
