import { expect } from "../../support";

export { liveGameOfThree } from "@rtgo/testing/scenes";

export async function openChat(phone, player, game, options = {}) {
  const p = await phone(player, { path: `/game/${game.id}/live`, ...options });
  await p.button(/^Chat/).click();
  await expect(p.field("Message")).toBeVisible();
  return p;
}

export async function write(p, text) {
  await p.field("Message").fill(text);
  await p.button("Send").click();
}

export async function openThread(p, name) {
  await p.button("Private message").click();
  await p.page.getByRole("dialog").getByRole("button", { name }).click();
}

/** Presses the microphone, and keeps it pressed once the timer has reached `seconds`. */
export async function holdFor(p, seconds) {
  await p.button("Record voice message").hover();
  await p.page.mouse.down();
  await timerReaches(p, seconds);
}

export async function timerReaches(p, seconds) {
  const shown = async () => Number((await p.page.getByRole("timer").innerText()).slice(2, 4));
  const polling = { intervals: [100], timeout: 15_000 + seconds * 1000 };
  await expect.poll(shown, polling).toBeGreaterThanOrEqual(seconds);
}
