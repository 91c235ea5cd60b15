import { afterAll, beforeAll, expect, test } from "bun:test";
import {
  accepted,
  describeWithPostgres,
  eventually,
  fixAt,
  invitationOf,
  makeTeam,
  planGame,
  type ServerProcess,
  setStatus,
  spawnServer,
  visitorOf,
} from "@rtgo/testing";
import { query } from "./support";

describeWithPostgres("two server processes", (postgres) => {
  let databaseUrl: string;
  let east: ServerProcess;
  let west: ServerProcess;

  beforeAll(async () => {
    databaseUrl = await postgres.createDatabase();
    const env = { DATABASE_URL: databaseUrl, RATE_LIMITS: "on" };
    [east, west] = await Promise.all([spawnServer(env), spawnServer(env)]);
  });
  afterAll(() => Promise.all([east.stop(), west.stop()]));

  test("starting together, they migrate once", async () => {
    const applied = await query(databaseUrl, "select hash from drizzle.__drizzle_migrations");
    expect(applied.length).toBeGreaterThan(0);
    expect(new Set(applied.map(({ hash }) => hash)).size).toBe(applied.length);
  });

  test("positions, pauses, markers and notices cross", async () => {
    const { ana, bo } = await makeTeam(east, west);
    await Promise.all([bo.move({ lat: 45.1 }), ana.move({ lat: 45.2 })]);
    const { seat } = await ana.sees({ lat: 45.1 });
    expect(ana.received("player").map(({ player }) => player)).toContainEqual(
      expect.objectContaining({ id: bo.id, seat }),
    );
    await bo.sees({ lat: 45.2 });
    await bo.sendEvent("sharing:off");
    await ana.sees({ lat: 45.1, sharing: false });

    const { marker } = accepted(await bo.mark("Flag"));
    expect(await ana.waitFor("marker")).toEqual(marker);
    const { id } = await planGame(ana, { invited: [bo] });
    await bo.waitFor("notice", (notice) => JSON.stringify(notice).includes(id));
  });

  test("chat from both arrives once and in order, whatever its length", async () => {
    const { ana, bo, cy, gameId } = await makeTeam(east, west);
    // Every third is longer than a NOTIFY may be.
    const texts = Array.from(
      { length: 30 },
      (_, i) => `${i} ${"\u0001🌲".repeat(i % 3 ? 1 : 490)}`,
    );
    await Promise.all([ana, bo, cy].flatMap((who) => texts.map((text) => who.say(text))));
    const all = { params: { id: gameId }, query: { afterSeq: 0, limit: 500 } };
    const { items } = await ana.call("listMessages", all);
    expect(items).toHaveLength(90);
    for (const who of [ana, bo])
      await eventually(() => expect(who.received("chat")).toEqual(items));
  });

  test("a loss of access made on one stops the socket on the other", async () => {
    const { ana, bo, gameId } = await makeTeam(east, west);
    const remote = await bo.connect(east);
    await remote.emit("game:join", { gameId });
    await remote.emit("position", { gameId, ...fixAt(Date.now()) });
    await setStatus(bo, "expired");
    await ana.sees({ sharing: false });

    await ana.say("Secret");
    const ack = await remote.emit("position", { gameId, ...fixAt(Date.now()) });
    expect(ack).toMatchObject({ error: { code: "entitlement_required" } });
    expect(await remote.waitFor("entitlement:stopped")).toEqual({ gameId });
    expect(remote.received("chat")).toEqual([]);
  });

  test("removal, sign-out and the game's end cross", async () => {
    const { ana, bo, cy, gameId } = await makeTeam(east, west);
    const remote = await cy.connect(west);
    await ana.call("removeInvitee", { params: { id: (await invitationOf(bo, gameId)).id } });
    await bo.waitFor("player:left");
    expect(await bo.move()).toMatchObject({ error: { code: "not_found" } });

    await ana.call("endGame", { params: { id: gameId } });
    await remote.waitFor("game:state", ({ state }) => state === "ended");
    await cy.call("logout", { body: cy.tokens });
    await eventually(() => expect(remote.socket.connected).toBe(false));
  });

  test("they share one count of wrong passwords", async () => {
    const body = { email: "nobody@example.org", password: "not the password" };
    const statuses = [];
    for (let i = 0; i < 11; i++) {
      statuses.push((await visitorOf(i % 2 ? east : west).refusal("login", { body })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });
});
