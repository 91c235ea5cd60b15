import { expect, test } from "bun:test";
import { SECOND } from "@rtgo/shared";
import { eventually, serverForTests } from "@rtgo/testing";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

/** Bo's phone says that it has no network, and never takes it back. */
async function staleGame() {
  const game = await field.game();
  game.bo.device.network.mayBeStale = true;
  game.bo.device.network.set(false);
  expect(game.bo.account.connection.store.getState().status).toBe("offline");
  return game;
}

test.each([
  ["the return to the screen", ({ device }) => [false, true].forEach(device.foreground.set)],
  ["Retry", ({ account }) => account.connection.retry()],
  ["the wait between tries", () => server.clock.advance(20 * SECOND)],
])("a stale 'no network' is overcome by %s", async (_, occasion) => {
  const { bo } = await staleGame();
  occasion(bo);
  await bo.online();
});

test("calls, and positions from a pocket, get through a stale 'no network'", async () => {
  const { ana, bo } = await staleGame();
  expect(await bo.account.api.getMe()).toMatchObject({ id: bo.user.id });
  bo.device.foreground.set(false);
  await bo.walkTo(7);
  await eventually(() => expect(ana.sees(bo.user)?.lat).toBeCloseTo(north(7).lat, 5));
});
