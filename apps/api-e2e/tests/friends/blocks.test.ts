import { expect, test } from "bun:test";
import {
  befriend,
  describeOnBothDatabases,
  makeUser,
  planGame,
  type TestUser,
} from "@rtgo/testing";

const block = (by: TestUser, whom: TestUser) => by.call("blockUser", { body: { userId: whom.id } });
const finds = async (who: TestUser, whom: TestUser) =>
  (await who.call("searchUsers", { query: { mode: "username", prefix: whom.username } })).items
    .length > 0;

describeOnBothDatabases("parting ways", (server) => {
  const pair = async () => [await makeUser(server, "Ana"), await makeUser(server, "Ben")] as const;

  test("a block takes the blocked person's notices away, and leaves the others", async () => {
    const [[ana, ben], cy] = [await pair(), await makeUser(server, "Cy")];
    await ben.call("deleteGame", { params: await planGame(ben, { invited: [ana] }) });
    await planGame(ben, { invited: [ana] });
    const shared = await planGame(cy, { invited: [ana], accepted: [ben] });
    await block(ana, ben);

    const { items } = await ana.call("listNotices");
    expect(items.map(({ gameId }) => gameId).filter(Boolean)).toEqual([shared.id]);
    expect(items.map(({ actor }) => actor?.id)).not.toContain(ben.id);
  });

  test("a block ends the friendship, and hides each from the other until it is lifted", async () => {
    const [ana, ben] = await pair();
    await befriend(ana, ben);
    await block(ana, ben);
    await block(ana, ben);
    await ben.call("unblockUser", { params: { userId: ana.id } });
    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ] as const) {
      expect((await one.call("listFriends")).items).toEqual([]);
      expect(await finds(one, other)).toBe(false);
      expect((await one.refusal("requestFriend", { body: { userId: other.id } })).status).toBe(404);
    }
    expect((await ana.call("listBlocked")).items).toMatchObject([{ id: ben.id }]);
    expect((await ben.call("listBlocked")).items).toEqual([]);

    await ana.call("unblockUser", { params: { userId: ben.id } });
    expect(await finds(ben, ana)).toBe(true);
    expect((await ana.call("listFriends")).items).toEqual([]);
  });

  test("a request that races a block does not survive it", async () => {
    const [ana, ben] = await pair();
    await Promise.all([ben.send("requestFriend", { body: { userId: ana.id } }), block(ana, ben)]);
    expect((await ana.call("listFriends")).items).toEqual([]);
    expect((await ana.call("listNotices")).items).toEqual([]);
  });

  test("unfriending withdraws open invitations, and a later block the accepted ones", async () => {
    const [ana, ben] = await pair();
    const params = await befriend(ana, ben);
    const games = [
      await planGame(ana, { invited: [ben] }),
      await planGame(ana, { accepted: [ben] }),
    ];
    const statuses = () =>
      Promise.all(games.map(async (game) => (await ben.send("getGame", { params: game })).status));
    await ben.call("removeFriend", { params });
    expect(await statuses()).toEqual([404, 200]);
    await block(ben, ana);
    expect(await statuses()).toEqual([404, 404]);
  });
});
