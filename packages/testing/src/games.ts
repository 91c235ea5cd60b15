import {
  type Answer,
  DAY,
  type GameDetail,
  type GameId,
  type GameInput,
  toIso,
} from "@rtgo/shared";
import { befriend } from "./befriend";
import { entitle } from "./entitle";
import type { TestUser } from "./test-user";

interface GameSetUp extends Partial<GameInput> {
  invited?: TestUser[];
  accepted?: TestUser[];
}

export async function invitationOf(user: TestUser, gameId: GameId) {
  const { items } = await user.call("listInvitations", { query: { limit: 500 } });
  const invitation = items.find((item) => item.gameId === gameId);
  if (!invitation) throw new Error(`${user.username} was not invited to this game`);
  return invitation;
}

/** Answers the user's invitation as it stands now. */
export async function answerGame(user: TestUser, gameId: GameId, answer: Answer, reason?: string) {
  const { id, version } = await invitationOf(user, gameId);
  const body = { answer, version, reason, clientId: crypto.randomUUID() };
  return user.call("answerInvitation", { params: { id }, body });
}

/** A game a week from the server's now. Invitees who aren't yet the organizer's friends become so. */
export async function planGame(
  organizer: TestUser,
  { invited = [], accepted = [], ...fields }: GameSetUp = {},
): Promise<GameDetail> {
  const { serverTime } = await organizer.call("getServerInfo");
  const startAt = toIso(Date.parse(serverTime) + 7 * DAY);
  const { id } = await organizer.call("createGame", {
    body: {
      title: "Sunday skirmish",
      activityType: "airsoft",
      timeZone: "Europe/Paris",
      startAt,
      ...fields,
    },
  });

  const invitees = [...invited, ...accepted];
  if (invitees.length > 0) {
    const query = { state: "accepted", limit: 500 } as const;
    const { items } = await organizer.call("listFriends", { query });
    const friendIds = new Set(items.map(({ person }) => person.id));
    for (const user of invitees) if (!friendIds.has(user.id)) await befriend(organizer, user);
    const inviteeIds = invitees.map((user) => user.id);
    await organizer.call("invite", { body: { gameId: id, inviteeIds } });
  }
  for (const user of accepted) await answerGame(user, id, "accepted");
  return organizer.call("getGame", { params: { id } });
}

/** A live game whose organizer and `players` have all been given a year's access. */
export async function makeLiveGame(
  organizer: TestUser,
  players: TestUser[] = [],
  setUp: GameSetUp = {},
): Promise<GameDetail> {
  const accepted = [...players, ...(setUp.accepted ?? [])];
  const { id } = await planGame(organizer, { ...setUp, accepted });
  for (const user of [organizer, ...players]) await entitle(user);
  return organizer.call("startGame", { params: { id } });
}
