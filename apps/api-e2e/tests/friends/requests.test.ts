import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import { befriend, describeOnBothDatabases, makeUser, type TestUser } from "@rtgo/testing";
import { sql } from "drizzle-orm";

const ask = (from: TestUser, to: TestUser) =>
  from.call("requestFriend", { body: { userId: to.id } });
const listOf = async (user: TestUser) => (await user.call("listFriends")).items;
const noticesOf = async (user: TestUser) =>
  (await user.call("listNotices")).items.map(({ kind }) => kind);

describeOnBothDatabases("friend requests", (server) => {
  const pair = async () => [await makeUser(server, "Ana"), await makeUser(server, "Ben")] as const;

  test("a request is pending for both until it is accepted, and each is told", async () => {
    const [ana, ben] = await pair();
    const params = await ask(ana, ben);
    expect(await listOf(ana)).toMatchObject([{ state: "pending", person: { id: ben.id } }]);
    expect(await listOf(ben)).toMatchObject([{ state: "pending", person: { id: ana.id } }]);
    expect(await noticesOf(ben)).toEqual(["friend_request"]);

    await ben.call("acceptFriend", { params });
    expect(await listOf(ana)).toMatchObject([{ state: "accepted" }]);
    expect(await noticesOf(ana)).toEqual(["friend_accepted"]);
    expect(JSON.stringify(await listOf(ana))).not.toContain(ben.email);
  });

  test("one call accepts several, and skips what is withdrawn, sent or someone else's", async () => {
    const [[ana, ben], [cy, dee], [eli, fay]] = [await pair(), await pair(), await pair()];
    const requests = [
      await ask(ben, ana),
      await ask(cy, ana),
      await ask(dee, ana),
      await ask(ana, eli),
      await ask(eli, fay),
    ];
    await dee.call("removeFriend", { params: requests[2] });
    const acceptAll = () =>
      ana.call("acceptFriends", { body: { ids: requests.map(({ id }) => id) } });

    expect(
      (await Promise.all([acceptAll(), acceptAll()])).map(({ accepted }) => accepted).sort(),
    ).toEqual([0, 2]);
    expect((await listOf(ana)).map(({ state }) => state)).toEqual([
      "pending",
      "accepted",
      "accepted",
    ]);
    expect(await listOf(fay)).toMatchObject([{ state: "pending" }]);
    expect(await Promise.all([ana, ben, cy, dee].map(noticesOf))).toEqual([
      [],
      ["friend_accepted"],
      ["friend_accepted"],
      [],
    ]);
  });

  test("a repeated request or answer changes nothing", async () => {
    const [ana, ben] = await pair();
    const params = await ask(ana, ben);
    expect(await ask(ana, ben)).toEqual(params);
    expect(await ben.call("acceptFriend", { params })).toEqual(
      await ben.call("acceptFriend", { params }),
    );
    expect((await ben.refusal("declineFriend", { params })).code).toBe("stale_answer");
    expect(await noticesOf(ana)).toHaveLength(1);
  });

  test("requests that cross become one friendship", async () => {
    const [ana, ben] = await pair();
    await Promise.all([ask(ana, ben), ask(ben, ana)]);
    expect(await listOf(ana)).toMatchObject([{ state: "accepted" }]);
  });

  test("only the one who was asked answers, and others can't tell that a request exists", async () => {
    const [ana, ben] = await pair();
    const stranger = await makeUser(server);
    const params = await ask(ana, ben);
    expect((await ana.refusal("acceptFriend", { params })).status).toBe(403);
    for (const name of ["acceptFriend", "declineFriend", "removeFriend"] as const) {
      expect((await stranger.refusal(name, { params })).status).toBe(404);
    }
  });

  test("a declined request leaves both lists, and either may ask again", async () => {
    const [ana, ben] = await pair();
    await ben.call("declineFriend", { params: await ask(ana, ben) });
    expect([await listOf(ana), await listOf(ben), await noticesOf(ana)]).toEqual([[], [], []]);
    expect(await ask(ben, ana)).toMatchObject({ state: "pending", requesterId: ben.id });
  });

  test("a withdrawn request takes its notice along, and can't be accepted", async () => {
    const [ana, ben] = await pair();
    const params = await ask(ana, ben);
    await ana.call("removeFriend", { params });
    expect(await noticesOf(ben)).toEqual([]);
    expect((await ben.refusal("acceptFriend", { params })).status).toBe(404);
  });

  test("nobody befriends themselves or someone who does not exist", async () => {
    const ana = await makeUser(server);
    const refusalFor = (userId: string) => ana.refusal("requestFriend", { body: { userId } });
    expect((await refusalFor(ana.id)).status).toBe(400);
    expect((await refusalFor(crypto.randomUUID())).status).toBe(404);
  });

  test("a full list refuses one more, and pages through requests and then friends", async () => {
    const [ana, ben] = await pair();
    const [cy, dee] = await pair();
    await server.ctx.db.execute(sql`
      with made as (
        insert into users (auth_subject, display_name, created_at)
        select 'crowd:' || n, 'Friend ' || n % 700, now() from generate_series(1, ${LIMITS.friends - 1}::int) n
        returning id
      )
      insert into friendships (requester_id, addressee_id, state, created_at)
      select id, ${ana.id}::uuid, 'accepted', now() from made`);
    await befriend(ana, ben);
    const full = { status: 409, code: "limit_reached", reason: "friends" };
    expect(await ana.refusal("requestFriend", { body: { userId: cy.id } })).toMatchObject(full);
    expect(await ana.refusal("acceptFriend", { params: await ask(dee, ana) })).toMatchObject(full);

    const ids = [(await ask(dee, ana)).id];
    expect(await ana.refusal("acceptFriends", { body: { ids } })).toMatchObject(full);

    const seen = [];
    let cursor: string | undefined;
    do {
      const page = await ana.call("listFriends", { query: { limit: 333, cursor } });
      seen.push(...page.items.map(({ person }) => person.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.slice(0, 2)).toEqual([dee.id, ben.id]);
    expect([seen.length, new Set(seen).size]).toEqual([LIMITS.friends + 1, LIMITS.friends + 1]);
  });
});
