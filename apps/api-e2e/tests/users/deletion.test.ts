import { expect, test } from "bun:test";
import {
  describeOnBothDatabases,
  eventually,
  makeLiveGame,
  makeUser,
  planGame,
  request,
  type TestUser,
  visitorOf,
} from "@rtgo/testing";

const deleteAccount = (user: TestUser) =>
  user.call("deleteMe", { body: { username: user.username } });

describeOnBothDatabases("account deletion", (server) => {
  test("it needs the username, in any case", async () => {
    const ana = await makeUser(server, "Ana");
    expect((await ana.refusal("deleteMe", { body: { username: "ana" } })).field).toBe("username");
    await ana.call("deleteMe", { body: { username: ` ${ana.username.toUpperCase()} ` } });
    expect((await request(server.url, "getMe", {}, ana.tokens.accessToken)).status).toBe(401);
  });

  test("it cancels planned games with a notice, ends a live one, and drops the socket", async () => {
    const [ana, ben] = [await makeUser(server, "Ana"), await makeUser(server, "Ben")];
    const planned = await planGame(ana, { accepted: [ben] });
    const live = await makeLiveGame(ana, [ben]);
    const { socket } = await ana.connect();
    await deleteAccount(ana);

    expect((await ben.call("getGame", { params: planned })).state).toBe("cancelled");
    expect((await ben.call("getGame", { params: live })).state).toBe("ended");
    expect((await ben.call("listNotices")).items.map(({ kind }) => kind)).toContain(
      "game_cancelled",
    );
    expect((await ben.call("listFriends")).items).toEqual([]);
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test("the address and the username are free again afterwards", async () => {
    const [ana, ben] = [await makeUser(server), await makeUser(server)];
    await deleteAccount(ana);
    const visitor = visitorOf(server);
    await visitor.call("register", { body: ana });
    const { user } = await visitor.call("confirm", { body: { email: ana.email, code: "000000" } });
    expect(user.id).not.toBe(ana.id);
    expect((await ben.call("updateMe", { body: { username: ana.username } })).username).toBe(
      ana.username,
    );
  });
});
