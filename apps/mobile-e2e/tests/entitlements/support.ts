import { expect, type Phone } from "../../support";

const heading = (p: Phone, name: string) => p.page.getByRole("heading", { name });
export const map = (p: Phone) => p.page.getByTestId("map").filter({ visible: true });

export async function expectPaywall(p: Phone, title: string) {
  await expect(heading(p, title)).toBeVisible();
}

export { liveGameWithGuest } from "@rtgo/testing/scenes";
