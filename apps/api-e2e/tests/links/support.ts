import type { GameId, LinkChange } from "@rtgo/shared";
import { makeUser, planGame, type TestServer, type TestUser } from "@rtgo/testing";

export const putLink = (organizer: TestUser, id: GameId, body: LinkChange = {}) =>
  organizer.call("putGameLink", { params: { id }, body });

export const holding = ({ token }: { token: string }) => ({
  params: { token },
  body: { clientId: crypto.randomUUID() },
});

/** Ana's game with a link, and Bo, who does not know her. */
export async function linkedGame(server: TestServer, setUp: Parameters<typeof planGame>[1] = {}) {
  const [ana, bo] = [await makeUser(server, "Ana"), await makeUser(server, "Bo")];
  const game = await planGame(ana, setUp);
  return { ana, bo, game, ofGame: { params: { id: game.id } }, link: await putLink(ana, game.id) };
}
