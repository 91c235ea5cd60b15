import { type Player, readNotices, type World } from "./world";

/** Ana's live game, which Bo and Cy have accepted. All three are subscribed. */
export async function liveGameOfThree(world: World) {
  const subscriber = (name: string) => world.player(name, { subscribed: true });
  const [ana, bo, cy] = await Promise.all([
    subscriber("Ana Reyes"),
    subscriber("Bo Lindqvist"),
    subscriber("Cy Okafor"),
  ]);
  const game = await world.game(ana, { accepted: [bo, cy], live: true });

  // Or a toast of the set-up would cover the newest message.
  await Promise.all([ana, bo, cy].map(readNotices));

  async function send(sender: Player, content: object, recipient?: Player) {
    const address = recipient
      ? { channel: "private", recipientId: recipient.id }
      : { channel: "public" };
    const payload = { gameId: game.id, clientId: crypto.randomUUID(), ...content, ...address };
    const ack = await sender.call("deliverEvent", { body: { event: "chat:send", payload } });
    if (!ack.ok) throw new Error(`The message was refused: ${JSON.stringify(ack)}`);
  }

  return {
    ana,
    bo,
    cy,
    game,
    send,
    say: (sender: Player, text: string, recipient?: Player) =>
      send(sender, { kind: "text", text }, recipient),
    storedFor: async (reader: Player) =>
      (await reader.call("listMessages", { params: { id: game.id }, query: {} })).items,
  };
}

/** Bo has accepted Ana's live game, and has never subscribed. */
export async function liveGameWithGuest(world: World) {
  const [ana, bo] = [await world.player("Ana Reyes"), await world.player("Bo Lindqvist")];
  const game = await world.game(ana, { accepted: [bo], live: true });
  return { ana, bo, game };
}
