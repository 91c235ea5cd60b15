import { DAY, type GameId, toIso } from "@rtgo/shared";
import { invitationOf, makeUser, planGame, type TestServer, type TestUser } from "@rtgo/testing";

export const makeUsers = (server: TestServer, ...names: string[]) =>
  Promise.all(names.map((name) => makeUser(server, name)));

/** Ana has invited Bo, who has not answered. */
export async function invitedGame(server: TestServer, setUp = {}) {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  const game = await planGame(ana, { invited: [bo], ...setUp });
  const params = { id: (await invitationOf(bo, game.id)).id };
  const onGame = { params: { id: game.id } };
  return {
    ana,
    bo,
    game,
    params,
    onGame,
    invite: { body: { gameId: game.id, inviteeIds: [bo.id] } },
    current: () => bo.call("getInvitation", { params }),
    /** The input of an answer made on that version. */
    saying: (answer: "accepted" | "declined", version: number, more = {}) => ({
      params,
      body: { answer, version, clientId: crypto.randomUUID(), ...more },
    }),
    postpone: (days: number) =>
      ana.call("updateGame", {
        ...onGame,
        body: { startAt: toIso(Date.parse(game.startAt) + days * DAY) },
      }),
  };
}

/** Oldest first. */
export const noticesAbout = async (user: TestUser, gameId: GameId) =>
  (await user.call("listNotices")).items.filter((notice) => notice.gameId === gameId).reverse();

export const kindsAbout = async (user: TestUser, gameId: GameId) =>
  (await noticesAbout(user, gameId)).map(({ kind }) => kind);

export async function unfriend(user: TestUser, other: TestUser) {
  const { items } = await user.call("listFriends");
  const { id } = items.find(({ person }) => person.id === other.id)!;
  await user.call("removeFriend", { params: { id } });
}

/** `ok`, or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => "ok",
    (error) => error.code,
  );
