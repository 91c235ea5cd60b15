import { expect, test } from "bun:test";
import { toIso } from "@rtgo/shared";
import {
  describeOnBothDatabases,
  eventually,
  makeLiveGame,
  makeUser,
  planGame,
  request,
  samplePicture,
  sampleVoice,
  type TestServer,
  type TestUser,
  visitorOf,
} from "@rtgo/testing";
import { sql } from "drizzle-orm";

const deleteAccount = (user: TestUser) =>
  user.call("deleteMe", { body: { username: user.username } });

async function tablesHolding(server: TestServer, texts: string[]): Promise<string[]> {
  const tables = await server.ctx.db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables where schemaname = 'public'`);
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.ctx.db
      .select({ text: sql`entry::text` })
      .from(sql`${sql.identifier(name)} entry`);
    if (texts.some((text) => JSON.stringify(rows).includes(text))) holding.push(name);
  }
  return holding;
}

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

  test("it leaves nothing of the user in any table", async () => {
    const [ana, ben, cy] = [
      await makeUser(server, "Zenobia"),
      await makeUser(server),
      await makeUser(server),
    ];
    const { id: gameId } = await makeLiveGame(ben, [ana]);
    await planGame(ana, { invited: [ben] });
    const photo = await ana.call("uploadMedia", { file: samplePicture() });
    const voice = await ana.call("uploadMedia", { file: sampleVoice() });
    await ana.call("updateMe", { body: { avatarUrl: `/media/${photo.key}` } });
    await ana.call("blockUser", { body: { userId: cy.id } });
    await ana.call("reportUser", { body: { userId: cy.id, reason: "spam" } });
    await ana.call("createBattlefield", {
      body: { name: "Hidden quarry", centerLat: 45, centerLng: 4, features: [] },
    });
    await visitorOf(server).call("requestPasswordReset", { body: ana });

    const socket = await ana.connect();
    const recordedAt = toIso(server.clock.now());
    for (const [event, fields] of [
      ["game:join", {}],
      [
        "position",
        { lat: 45.7, lng: 4.8, accuracyM: 5, charging: false, sharing: true, recordedAt },
      ],
      ["marker:add", { name: "Flag", category: "base", lat: 45.7, lng: 4.8 }],
      ["chat:send", { channel: "public", kind: "text", text: "Meet at the mill" }],
      [
        "chat:send",
        { channel: "private", recipientId: ben.id, kind: "voice", audioKey: voice.key },
      ],
    ] as const) {
      const ack = await socket.emit(event, { gameId, clientId: crypto.randomUUID(), ...fields });
      expect(ack).toMatchObject({ ok: true });
    }

    const traces = [
      ana.id,
      ana.username,
      "Zenobia",
      photo.key,
      voice.key,
      "Meet at the mill",
      "Hidden quarry",
    ];
    expect(await tablesHolding(server, traces)).toEqual(
      expect.arrayContaining(["users", "media", "messages", "mailed_codes", "battlefields"]),
    );
    await deleteAccount(ana);
    expect(await tablesHolding(server, traces)).toEqual([]);
    expect((await ben.call("getGame", { params: { id: gameId } })).state).toBe("live");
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
