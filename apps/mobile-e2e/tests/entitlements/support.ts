import { expect, type Phone } from "../../support";

export const heading = (p: Phone, name: string) => p.page.getByRole("heading", { name });
export const map = (p: Phone) => p.page.getByTestId("map").filter({ visible: true });

export async function expectPaywall(p: Phone, title: string) {
  await expect(heading(p, title)).toBeVisible();
}

export const startTrial = (p: Phone) => p.button("Start free trial").click();

export async function choose(p: Phone, field: string, option: string) {
  await p.page.getByRole("button", { name: field }).click();
  await p.page.getByRole("dialog").getByRole("radio", { name: option, exact: true }).click();
  await expect(p.page.getByRole("button", { name: field })).toContainText(option);
}

/** From the Paywall or the Account tab, and back. */
export async function setTestStore(p: Phone, { status = "", outcome = "" }) {
  await p.button("Test store").click();
  if (status) await choose(p, "Your status", status);
  if (outcome) await choose(p, "What the store does next", outcome);
  await p.button("Back").click();
}

/** Bo has accepted Ana's live game, and has never subscribed. */
export async function liveGameWithGuest(world) {
  const [ana, bo] = [await world.player("Ana Reyes"), await world.player("Bo Lindqvist")];
  const game = await world.game(ana, { accepted: [bo], live: true });
  return { ana, bo, game };
}
