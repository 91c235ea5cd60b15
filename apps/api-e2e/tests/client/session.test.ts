import { afterEach, expect, test } from "bun:test";
import { NoConnection } from "@rtgo/client";
import { MINUTE, SECOND } from "@rtgo/shared";
import {
  befriend,
  eventually,
  makeUser,
  serverForTests,
  startFaultyLink,
  startPhone,
} from "@rtgo/testing";

const server = serverForTests();
const REFRESH = "POST /auth/refresh";
let phone;
let link;

async function signIn(name = "Ana") {
  const user = await makeUser(server, name);
  link = startFaultyLink(server);
  phone = await startPhone(link, user);
  await phone.online();
  return user;
}

afterEach(async () => {
  await phone.kill();
  link.stop();
});

const refreshes = () => link.log.filter(({ name, to }) => name === REFRESH && to === "server");
const sessionOf = () => phone.client.session.getState();
const friendsQuery = () => phone.account.queries.paged("listFriends");
const cachedFriends = () => phone.account.queryClient.getQueryData(friendsQuery().queryKey);
const storedText = () => JSON.stringify([...phone.device.storage.entries]);

test("five calls that get 401 together cause one refresh, and all succeed", async () => {
  const ana = await signIn();
  await server.advance(16 * MINUTE);
  const profiles = await Promise.all(Array.from({ length: 5 }, () => phone.account.api.getMe()));
  expect(profiles.map(({ id }) => id)).toEqual(Array(5).fill(ana.id));
  expect(refreshes()).toHaveLength(1);
});

test("a token that expired during an outage is refreshed once, and the socket returns", async () => {
  await signIn();
  phone.device.network.set(false);
  expect(phone.account.connection.store.getState().status).toBe("offline");
  await server.advance(16 * MINUTE);
  phone.device.network.set(true);
  await phone.online();
  await phone.account.api.getMe();
  expect(refreshes()).toHaveLength(1);
});

test("the session survives a lost refresh answer, also when the repeat comes an hour later", async () => {
  const ana = await signIn();
  phone.device.network.set(false);
  await server.advance(16 * MINUTE);
  const lost = link.once("cut", { name: REFRESH, isAnswer: true });
  phone.device.network.set(true);
  await lost;
  await phone.kill();
  await server.advance(60 * MINUTE);
  await phone.launch();
  expect((await phone.account.api.getMe()).id).toBe(ana.id);
});

test("a refused refresh token signs the user out, and says that the session expired", async () => {
  await signIn();
  const { data } = JSON.parse(phone.device.secrets.entries.get("rtgo.session"));
  await phone.client.api.logout({ body: data });
  await phone.client.session
    .getState()
    .account?.api.getMe()
    .catch(() => {});
  await eventually(() => expect(sessionOf()).toMatchObject({ status: "signedOut", expired: true }));
  await eventually(() => expect(phone.device.secrets.entries.size).toBe(0));
});

test("a cold start with no signal opens the account and its lists", async () => {
  const ana = await signIn();
  await befriend(ana, await makeUser(server, "Bo"));
  await phone.account.queryClient.fetchInfiniteQuery(friendsQuery());
  phone.device.network.set(false);
  await server.advance(60 * MINUTE);
  await phone.launch();

  expect(phone.account.user.getState().displayName).toBe("Ana");
  expect(cachedFriends().pages[0].items[0].person.displayName).toBe("Bo");
  await expect(phone.account.api.getMe()).rejects.toBeInstanceOf(NoConnection);
  expect(sessionOf().status).toBe("signedIn");
});

test("a change on the server makes the cached list stale", async () => {
  const ana = await signIn();
  await eventually(async () => {
    await phone.account.queryClient.fetchInfiniteQuery(friendsQuery());
    expect(phone.account.queryClient.getQueryState(friendsQuery().queryKey).isInvalidated).toBe(
      false,
    );
  });
  await befriend(ana, await makeUser(server, "Bo"));
  await eventually(async () => {
    const { pages } = await phone.account.queryClient.fetchInfiniteQuery(friendsQuery());
    expect(pages[0].items).toHaveLength(1);
  });
});

test("a locked keychain signs nobody out, and the account opens once it is unlocked", async () => {
  await signIn();
  phone.device.secrets.locked = true;
  await phone.launch();
  expect(sessionOf().status).toBe("loading");
  phone.device.secrets.locked = false;
  server.clock.advance(MINUTE);
  await eventually(() => expect(sessionOf().status).toBe("signedIn"));
});

test.each(["", "{", '{"v":1,"data":[7]}', '{"v":99,"data":{}}'])(
  "with every stored record replaced by %j the app still opens, and repairs its profile",
  async (damage) => {
    const ana = await signIn();
    await phone.account.queryClient.fetchInfiniteQuery(friendsQuery());
    await phone.kill();
    const { entries } = phone.device.storage;
    for (const key of entries.keys()) entries.set(key, damage);
    await phone.launch();
    expect(phone.account.user.getState().username).toBe(ana.username);
    await eventually(() => expect(phone.account.user.getState().displayName).toBe("Ana"));
    expect(phone.errors).toEqual([]);
  },
);

test("the next account inherits nothing, and the last one's calls and token are dead", async () => {
  const ana = await signIn();
  await befriend(ana, await makeUser(server, "Zelda"));
  await phone.account.queryClient.fetchInfiniteQuery(friendsQuery());
  const { api } = phone.account;
  const { data } = JSON.parse(phone.device.secrets.entries.get("rtgo.session"));
  await phone.client.signOut();
  expect(storedText()).not.toContain("Zelda");

  const { email, password } = await makeUser(server, "Bo");
  await phone.client.signIn(await phone.client.api.login({ body: { email, password } }));
  expect(cachedFriends()).toBeUndefined();
  await expect(api.getMe()).rejects.toBeInstanceOf(NoConnection);
  const headers = { authorization: `Bearer ${data.accessToken}` };
  await eventually(async () =>
    expect((await fetch(`${server.url}/users/me`, { headers })).status).toBe(401),
  );
});

test.each([
  ["the signal returns", () => phone.device.network.set(true)],
  [
    "the app next opens",
    async () => {
      await phone.kill();
      phone.device.network.set(true);
      await phone.launch();
    },
  ],
])(
  "a sign-out with no signal keeps no refresh token, and ends the session once %s",
  async (_, later) => {
    await signIn();
    const { data } = JSON.parse(phone.device.secrets.entries.get("rtgo.session"));
    phone.device.network.set(false);
    await phone.client.signOut();
    expect(JSON.stringify([...phone.device.secrets.entries])).not.toContain(data.refreshToken);

    await server.advance(60 * MINUTE);
    await later();
    await eventually(() => expect(phone.device.secrets.entries.size).toBe(0));
    await expect(phone.client.api.refresh({ body: data })).rejects.toMatchObject({
      code: "unauthenticated",
    });
  },
);

test("a sign-out that is lost on a weak signal is sent again", async () => {
  await signIn();
  const { data } = JSON.parse(phone.device.secrets.entries.get("rtgo.session"));
  const lost = link.once("cut", { name: "POST /auth/logout", to: "server" });
  await phone.client.signOut();
  await lost;
  await eventually(async () => {
    await server.advance(SECOND);
    expect(phone.device.secrets.entries.size).toBe(0);
  });
  await expect(phone.client.api.refresh({ body: data })).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("deleting the account leaves nothing on the phone", async () => {
  const { username } = await signIn();
  await phone.account.api.deleteMe({ body: { username } });
  await phone.client.signOut({ accountDeleted: true });
  expect([...phone.device.storage.entries, ...phone.device.secrets.entries]).toEqual([]);
});

test("a sign-in that waits its turn behind a crowd outlasts the usual timeout", async () => {
  const user = await makeUser(server);
  link = startFaultyLink(server);
  void link.once(1200, { name: "POST /auth/login" });
  phone = await startPhone(link, user, { timeoutMs: 1000 });
  expect(sessionOf().status).toBe("signedIn");
});

test("a refusal carries its code and field, also when a file was asked for", async () => {
  await signIn();
  const { api } = phone.account;
  await expect(api.updateMe({ body: { username: "x" } })).rejects.toMatchObject({
    body: { code: "invalid_input", field: "username" },
  });
  const key = `${crypto.randomUUID()}.m4a`;
  await expect(api.getMedia({ params: { key } })).rejects.toMatchObject({ code: "not_found" });
});

test("an uploaded picture can be downloaded again", async () => {
  await signIn();
  const png =
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";
  const { api } = phone.account;
  const { key } = await api.uploadMedia({ file: new Blob([Buffer.from(png, "base64")]) });
  const { type, bytes } = await api.getMedia({ params: { key } });
  expect(type).toStartWith("image/");
  expect(bytes.length).toBeGreaterThan(20);
});
