import { DAY, type GameId, toIso, type UserId } from "@rtgo/shared";
import { invitationOf, makeUser, planGame, type TestServer, type TestUser } from "@rtgo/testing";
import { sql } from "drizzle-orm";

export const makeUsers = (server: TestServer, ...names: string[]) =>
  Promise.all(names.map((name) => makeUser(server, name)));

/** Friends who never sign in, since hashing 500 passwords would take too long. */
export async function addFriends({ ctx: { db } }: TestServer, user: TestUser, count: number) {
  const { rows } = (await db.execute(sql`
    with made as (
      insert into users (auth_subject, display_name, created_at)
      select gen_random_uuid(), 'Player ' || n, now() from generate_series(1, ${count}) n
      returning id
    )
    insert into friendships (requester_id, addressee_id, state, created_at)
    select ${user.id}, id, 'accepted', now() from made
    returning addressee_id`)) as { rows: { addressee_id: UserId }[] };
  return rows.map((row) => row.addressee_id);
}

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
