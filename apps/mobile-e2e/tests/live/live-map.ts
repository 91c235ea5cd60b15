import { randomUUID } from "node:crypto";
import { destination, toIso } from "@rtgo/shared";
import { expect, LYON, type Phone, type Player, type World } from "../../support";

export const mapPath = (game: { id: string }) => `/game/${game.id}/live`;

export const pinOf = (phone: Phone, player: Player) =>
  phone.page.getByTestId(`pin-player-${player.id}`);

export const fact = (phone: Phone, name: string) => phone.page.getByTestId(`fact-${name}`);

/** How far north of `from` the pin of `to` is drawn, measured against the map's own scale bar. */
async function metresNorth(phone: Phone, from: Player, to: Player) {
  const bar = phone.page.getByRole("img", { name: /^Scale/ });
  const [a, b, scale, length] = await Promise.all([
    pinOf(phone, from).boundingBox(),
    pinOf(phone, to).boundingBox(),
    bar.boundingBox(),
    bar.innerText(),
  ]);
  return (
    ((a!.y - b!.y) / scale!.width) * Number.parseFloat(length) * (length.endsWith("km") ? 1000 : 1)
  );
}

export const expectMetresNorth = (phone: Phone, from: Player, to: Player, metres: number) =>
  expect.poll(() => metresNorth(phone, from, to), { timeout: 10_000 }).toBeCloseTo(metres, -1);

/** Ana's live game, which Bo has accepted. Both are subscribed. */
export async function liveGame(world: World, fields = {}) {
  const [ana, bo] = await Promise.all([
    world.player("Ana"),
    world.player("Bo", { subscribed: true }),
  ]);
  return { ana, bo, game: await world.game(ana, { accepted: [bo], live: true, ...fields }) };
}

/** Sends as a player who has no screen open. */
export async function sendAs(player: Player, game: { id: string }, event, fields = {}) {
  const payload = { gameId: game.id, clientId: randomUUID(), ...fields };
  expect(await player.call("deliverEvent", { body: { event, payload } })).toMatchObject({
    ok: true,
  });
}

export const reportFrom = (
  player: Player,
  game: { id: string },
  bearing: number,
  metres: number,
  fields = {},
) =>
  sendAs(player, game, "position", {
    ...destination(LYON, bearing, metres),
    accuracyM: 5,
    speedMps: 0,
    batteryPct: 80,
    charging: false,
    recordedAt: toIso(Date.now()),
    sharing: true,
    ...fields,
  });
