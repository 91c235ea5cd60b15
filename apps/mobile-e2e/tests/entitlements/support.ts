import { expect, type Phone } from "../../support";

const heading = (p: Phone, name: string) => p.page.getByRole("heading", { name });
export const map = (p: Phone) => p.page.getByTestId("map").filter({ visible: true });

export async function expectPaywall(p: Phone, title: string) {
  await expect(heading(p, title)).toBeVisible();
}

/** Bo has accepted Ana's live game, and has never subscribed. */
export async function liveGameWithGuest(world) {
  const [ana, bo] = [await world.player("Ana Reyes"), await world.player("Bo Lindqvist")];
  const game = await world.game(ana, { accepted: [bo], live: true });
  return { ana, bo, game };
}
