import { randomUUID } from "node:crypto";
import { expect } from "../../support";
import { readNotices } from "../games/support";

export async function liveGameOfThree(world) {
  const names = ["Ana Reyes", "Bo Lindqvist", "Cy Okafor"];
  const [ana, bo, cy] = await Promise.all(
    names.map((name) => world.player(name, { subscribed: true })),
  );
  const game = await world.game(ana, { accepted: [bo, cy], live: true });

  // Or a toast of the set-up would cover the newest message.
  await Promise.all([ana, bo, cy].map(readNotices));

  async function send(sender, content, recipient?) {
    const address = recipient
      ? { channel: "private", recipientId: recipient.id }
      : { channel: "public" };
    const payload = { gameId: game.id, clientId: randomUUID(), ...content, ...address };
    const ack = await sender.call("deliverEvent", { body: { event: "chat:send", payload } });
    expect(ack).toMatchObject({ ok: true });
  }

  return {
    ana,
    bo,
    cy,
    game,
    send,
    say: (sender, text, recipient?) => send(sender, { kind: "text", text }, recipient),
    storedFor: async (reader) =>
      (await reader.call("listMessages", { params: { id: game.id } })).items,
  };
}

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
