import {
  type Answer,
  DAY,
  type GameId,
  type GameInput,
  type Invitation,
  toIso,
  type UserId,
} from "@rtgo/shared";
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

/** Each invitee's state, or their position on the waiting list, by name. */
export async function rosterOf(organizer: TestUser, id: GameId) {
  const { participants } = await organizer.call("getGame", { params: { id } });
  return Object.fromEntries(
    participants.map(({ person, state, invitation }) => [
      person.displayName,
      invitation?.waitlistPosition ?? state,
    ]),
  );
}

/** Ana's game of two places. Bo and Cy have them, Di and Ed wait, and Fay has not answered. */
export async function fullGame(server: TestServer, setUp = {}) {
  const [ana, bo, cy, di, ed, fay] = await makeUsers(server, "Ana", "Bo", "Cy", "Di", "Ed", "Fay");
  const accepted = [bo, cy, di, ed];
  const { id } = await planGame(ana, { places: 2, accepted, invited: [fay], ...setUp });
  const onGame = { params: { id } };
  return {
    ana,
    bo,
    cy,
    di,
    ed,
    fay,
    id,
    onGame,
    roster: () => rosterOf(ana, id),
    edit: (body: Partial<GameInput>) => ana.call("updateGame", { ...onGame, body }),
  };
}

/** Answers, and gives the way to take that answer back. */
export async function answerUndoably(user: TestUser, gameId: GameId, answer: Answer) {
  const { id, version } = await invitationOf(user, gameId);
  const [params, clientId] = [{ id }, crypto.randomUUID()];
  await user.call("answerInvitation", { params, body: { answer, version, clientId } });
  return () => user.call("undoAnswer", { params, body: { answerClientId: clientId } });
}

export const approve = (organizer: TestUser, id: GameId, asked: Invitation[], letIn?: boolean) =>
  organizer.call("approveRequests", {
    params: { id },
    body: { invitationIds: asked.map((invitation) => invitation.id), letIn },
  });
