import { afterEach, expect, test } from "bun:test";
import {
  accepted,
  connectPlayer,
  createTestClock,
  describeWithPostgres,
  eventually,
  invitationOf,
  makeTeam,
  setStatus,
  startFaultyDatabase,
  startTestServer,
} from "@rtgo/testing";
import { Client } from "pg";
import { query } from "./support";

describeWithPostgres("the relay", (postgres) => {
  let parts = new AsyncDisposableStack();
  afterEach(async () => {
    await parts.disposeAsync();
    parts = new AsyncDisposableStack();
  });

  async function startOn(databaseUrl: string, clock = createTestClock()) {
    const link = parts.adopt(await startFaultyDatabase(databaseUrl), (each) => each.stop());
    const env = { DATABASE_URL: link.url, LOG_LEVEL: "silent" };
    const server = parts.adopt(await startTestServer({ env, clock }), (each) => each.stop());
    return { ...server, link };
  }

  /** Ana and Cy are on `east`, and Bo is on `west`. */
  async function startPair() {
    const databaseUrl = await postgres.createDatabase();
    const east = await startOn(databaseUrl);
    const west = await startOn(databaseUrl, east.clock);
    return { databaseUrl, east, west, ...(await makeTeam(east, west)) };
  }

  const loseReply = ({ link }: Awaited<ReturnType<typeof startOn>>, after: RegExp) =>
    link.once("cutReply", /^commit/, { after });

  test.each(["removal", "block"])(
    "a %s whose commit gets no reply puts the player out on every server",
    async (how) => {
      const { east, west, ana, bo, cy, gameId } = await startPair();
      const nearby = await connectPlayer(east, bo, gameId);
      await nearby.join();
      const { id } = await invitationOf(bo, gameId);

      void loseReply(east, /(update|insert into) "invitations"/);
      await (how === "removal"
        ? ana.refusal("removeInvitee", { params: { id } })
        : ana.refusal("blockUser", { body: { userId: bo.id } }));
      for (const socket of [bo, nearby]) await socket.waitFor("player:left");

      accepted(await cy.say("Secret"));
      accepted(await cy.move());
      await ana.sees({ lat: 45.76 });
      for (const socket of [bo, nearby, await connectPlayer(west, bo, gameId)]) {
        expect(await socket.sendEvent("game:join")).toMatchObject({ error: { code: "not_found" } });
        expect([socket.heard(), socket.seen()]).toEqual([[], []]);
      }
    },
  );

  test("a game's end whose commit gets no reply reaches every server", async () => {
    const { east, ana, bo, cy, gameId } = await startPair();
    void loseReply(east, /update "games"/);
    await ana.refusal("endGame", { params: { id: gameId } });
    for (const player of [bo, cy]) {
      await player.waitFor("game:state", ({ state }) => state === "ended");
      expect(await player.move()).toMatchObject({ error: { code: "game_over" } });
    }
  });

  test("a refund, a sign-out, a message and a marker outlive their commit's reply too", async () => {
    const { east, west, ana, bo, cy } = await startPair();
    void loseReply(east, /insert into "messages"/);
    expect((await cy.say("Hi")).ok).toBe(false);
    const { marker } = accepted(await cy.mark("Flag"));
    void loseReply(east, /update "markers"/);
    expect((await cy.sendEvent("marker:remove", { markerId: marker.id })).ok).toBe(false);
    for (const player of [ana, bo]) {
      await player.waitFor("marker", ({ deletedAt }) => deletedAt !== null);
      expect(player.heard()).toEqual(["Hi"]);
      expect(player.received("marker")).toHaveLength(2);
    }

    void loseReply(west, /"purchases"/);
    await expect(setStatus(bo, "refunded")).rejects.toThrow();
    await bo.waitFor("entitlement:stopped");

    void loseReply(east, /delete from "sessions"/);
    await cy.refusal("logout", { body: cy.tokens });
    await eventually(() => expect(cy.socket.connected).toBe(false));
  });

  test("nobody hears of a removal that was cut before its commit", async () => {
    const { east, ana, bo, gameId } = await startPair();
    const { id } = await invitationOf(bo, gameId);
    void east.link.once("cut", /^commit/, { after: /pg_notify/ });
    await ana.refusal("removeInvitee", { params: { id } });

    accepted(await ana.say("Still here"));
    await bo.waitFor("chat");
    expect([...ana.received("player:left"), ...bo.received("player:left")]).toEqual([]);
  });

  test("a kept pass admits no new join", async () => {
    const { databaseUrl, west, bo, gameId } = await startPair();
    await query(databaseUrl, "delete from purchases where user_id = $1", bo.id);
    const second = await connectPlayer(west, bo, gameId);
    expect(await second.sendEvent("game:join")).toMatchObject({
      error: { code: "entitlement_required" },
    });
  });

  test.each(["cut", "silence"] as const)(
    "after a %s of its LISTEN connection, a server trusts no old pass and sends what it missed",
    async (fault) => {
      const { west, ana, bo, cy, gameId } = await startPair();
      const lapsed = await connectPlayer(west, cy, gameId);
      await lapsed.join();

      west.link.decide = (statement) => (statement.startsWith("listen") ? "cut" : "pass");
      void west.link.once(fault, /^select 1$/);
      const UNAVAILABLE = { error: { code: "unavailable" } };
      await eventually(async () =>
        expect(await bo.sendEvent("game:join")).toMatchObject(UNAVAILABLE),
      );
      expect(await bo.move()).toMatchObject(UNAVAILABLE);
      await setStatus(cy, "refunded");
      accepted(await ana.say("Missed"));
      accepted(await ana.move({ lat: 45.761 }));
      west.link.decide = () => "pass";

      await lapsed.waitFor("entitlement:stopped");
      await bo.waitFor("chat", ({ text }) => text === "Missed");
      await bo.sees({ lat: 45.761 });
      await bo.waitFor("refresh", ({ topic }) => topic === "friends");
      await lapsed.settle();
      expect(lapsed.heard()).toEqual([]);

      accepted(await ana.say("Heard"));
      await bo.waitFor("chat", ({ text }) => text === "Heard");
      accepted(await bo.move());
    },
  );

  test("a position that could not be relayed reaches the other server all the same", async () => {
    const { east, ana, bo } = await startPair();
    accepted(await ana.move());
    await bo.sees({ lat: 45.76 });
    const struck = east.link.once("cut", /pg_notify/);
    accepted(await ana.move({ lat: 45.761 }));
    await struck;
    await bo.sees({ lat: 45.761 });
  });

  test("a server listens to a game only while it has a phone in it", async () => {
    const { west, bo, gameId } = await startPair();
    const unlistened = west.link.once("pass", new RegExp(`^unlisten "rtgo ${gameId}"`));
    await bo.sendEvent("game:leave");
    await unlistened;
  });

  test("a server whose LISTEN connection is silent sends a removed player nothing new after 2 s", async () => {
    const { west, ana, bo, cy, gameId } = await startPair();
    const neighbour = await connectPlayer(west, cy, gameId);
    await neighbour.join();
    await west.link.once("silence", /^select 1$/);
    await ana.call("removeInvitee", { params: { id: (await invitationOf(bo, gameId)).id } });

    await eventually(async () => accepted(await neighbour.say("Secret", { clientId: "secret" })));
    await bo.waitFor("player:left");
    await bo.settle();
    expect(bo.heard()).toEqual([]);
  });

  test("a position stored before word of a new follower came reaches that follower", async () => {
    const databaseUrl = await postgres.createDatabase();
    const east = await startOn(databaseUrl);
    const west = await startOn(databaseUrl, east.clock);
    const { ana, bo, gameId } = await makeTeam(east);
    accepted(await ana.move());
    const far = await connectPlayer(west, bo, gameId);
    await far.join();
    // The snapshot has it too, but nothing tells whether it was read in time.
    await far.sees({ lat: 45.76 });
  });

  test.each([
    { followsThere: false, channels: [] },
    { followsThere: true, channels: ["game"] },
  ])(
    "with a phone on the other server: $followsThere, positions go to $channels",
    async (expected) => {
      const databaseUrl = await postgres.createDatabase();
      const east = await startOn(databaseUrl);
      const west = await startOn(databaseUrl, east.clock);
      const { ana, bo, gameId } = await makeTeam(east);
      if (expected.followsThere) {
        const far = await connectPlayer(west, ana, gameId);
        await far.join();
        accepted(await far.say("Here"));
        await bo.waitFor("chat");
      }
      const listener = parts.adopt(new Client(databaseUrl), (each) => each.end());
      const heardOn: string[] = [];
      const marked = new Promise<void>((resolve) =>
        listener.on("notification", ({ channel, payload }) => {
          if (payload?.includes("seatsChanged")) heardOn.push(channel === "rtgo" ? "all" : "game");
          if (payload?.includes("the end")) resolve();
        }),
      );
      await listener.connect();
      await listener.query(`listen rtgo; listen "rtgo ${gameId}"`);

      await bo.move();
      await ana.sees({ lat: 45.76 });
      east.ctx.publish("sessionsEnded", { userId: bo.id, sessionIds: ["the end"] });
      await marked;
      expect(heardOn).toEqual([...expected.channels]);
    },
  );
});
