import { DAY, HOUR, toIso } from "@rtgo/shared";
import { befriend } from "./befriend";
import { entitle } from "./entitle";
import { answerGame, planGame } from "./games";
import { makeUser, type TestUser } from "./test-user";

export const LYON = { lat: 45.748, lng: 4.847 };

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

/** A whole hour in UTC, that many days from today. */
export const at = (days: number, hour = 9) =>
  toIso(Math.floor(Date.now() / DAY + days) * DAY + hour * HOUR);

export const pathOf = (game: { id: string }) => `/game/${game.id}`;

export const drawQuarry = (owner: TestUser, name = "Old quarry") =>
  owner.call("createBattlefield", {
    body: {
      name,
      centerLat: 45.85,
      centerLng: 4.85,
      features: [
        {
          id: "pit",
          kind: "area",
          name: "Pit",
          category: "zone",
          color: "#1264a3",
          coords: [
            [4.848, 45.849],
            [4.852, 45.849],
            [4.851, 45.851],
          ],
        },
      ],
    },
  });

/** So that no toast of the set-up's notices covers the screen. */
export const readNotices = (player: TestUser) => player.call("markNoticesRead", { body: {} });
