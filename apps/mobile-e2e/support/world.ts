import { toIso } from "@rtgo/shared";
import {
  answerGame,
  befriend,
  entitle,
  makeUser,
  planGame,
  type TestUser,
} from "@rtgo/testing/scenes";

export type World = ReturnType<typeof createWorld>;
export type Player = Awaited<ReturnType<World["player"]>>;

type GameOptions = Parameters<typeof planGame>[1] & { live?: boolean };

/** Makes people, friendships and games through the API, so that a test taps only what it tests. */
export const createWorld = (url: string) => ({
  /** A user with a profile. Names repeat across tests on one server, and usernames do not. */
  async player(displayName: string, { subscribed = false } = {}) {
    const user = await makeUser({ url }, displayName);
    if (subscribed) await entitle(user);
    return {
      ...user,
      displayName,
      setEntitlement: (active: boolean, expiresAt?: string) =>
        user.call("setLocalEntitlement", { body: { active, expiresAt } }),
    };
  },

  async befriend(requester: TestUser, ...others: TestUser[]) {
    for (const other of others) await befriend(requester, other);
  },

  /** Guests are befriended first. `live` subscribes the organizer, and nobody else. */
  async game(organizer: TestUser, { live, ...setUp }: GameOptions = {}) {
    if (!live) return planGame(organizer, setUp);
    const { id } = await planGame(organizer, { startAt: toIso(Date.now()), ...setUp });
    await entitle(organizer);
    return organizer.call("startGame", { params: { id } });
  },

  answer: answerGame,
});
