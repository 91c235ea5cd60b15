import { randomUUID } from "node:crypto";
import { DAY, toIso } from "@rtgo/shared";
import { makeUser } from "@rtgo/testing/user";

export type World = ReturnType<typeof createWorld>;
export type Player = Awaited<ReturnType<World["player"]>>;

/** Makes people, friendships and games through the API, so that a test taps only what it tests. */
export function createWorld(url: string) {
  /** A user with a profile. Names repeat across tests on one server, and usernames do not. */
  async function player(displayName: string, { subscribed = false } = {}) {
    const user = await makeUser({ url }, displayName);
    const { email, password } = user;

    async function request(method: string, path: string, body?: unknown) {
      const response = await fetch(url + path, {
        method: method.toUpperCase(),
        headers: {
          "content-type": "application/json",
          authorization: `Bearer ${user.tokens.accessToken}`,
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    }

    const setEntitlement = (active: boolean, expiresAt?: string) =>
      request("put", "/local/entitlement", { active, expiresAt });
    if (subscribed) await setEntitlement(true);
    const logIn = () => user.call("login", { body: { email, password } });
    return { ...user, displayName, request, setEntitlement, logIn };
  }

  async function befriend(requester: Player, ...others: Player[]) {
    for (const other of others) {
      const { id } = await requester.request("post", "/friends", { userId: other.id });
      await other.request("post", `/friends/${id}/accept`);
    }
  }

  async function answer(invitee: Player, gameId: string, reply: "accepted" | "declined") {
    const { items } = await invitee.request("get", "/invitations");
    const { id, version } = items.find((item: { gameId: string }) => item.gameId === gameId);
    const body = { answer: reply, version, clientId: randomUUID() };
    return invitee.request("post", `/invitations/${id}/answer`, body);
  }

  /** A game in three days. Guests are befriended first, and `live` subscribes the organizer. */
  async function game(organizer: Player, options: GameOptions = {}) {
    const { invited = [], accepted = [], live = false, ...fields } = options;
    const created = await organizer.request("post", "/games", {
      title: "Sunday skirmish",
      activityType: "airsoft",
      startAt: toIso(Date.now() + (live ? 0 : 3 * DAY)),
      ...fields,
    });
    const guests = [...invited, ...accepted];
    if (guests.length > 0) {
      await befriendOnce(organizer, guests);
      const inviteeIds = guests.map((guest) => guest.id);
      await organizer.request("post", "/invitations", { gameId: created.id, inviteeIds });
    }
    for (const guest of accepted) await answer(guest, created.id, "accepted");
    if (!live) return created;
    await organizer.setEntitlement(true);
    return organizer.request("post", `/games/${created.id}/start`);
  }

  async function befriendOnce(organizer: Player, guests: Player[]) {
    const { items } = await organizer.request("get", "/friends");
    const known = new Set(items.flatMap((link) => [link.requesterId, link.addresseeId]));
    await befriend(organizer, ...guests.filter((guest) => !known.has(guest.id)));
  }

  return { player, befriend, game, answer };
}

interface GameOptions {
  invited?: Player[];
  accepted?: Player[];
  live?: boolean;
  /** Any field of a game, such as `title` or `battlefieldId`. */
  [field: string]: unknown;
}
