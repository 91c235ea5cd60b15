import { expect, test } from "bun:test";
import { SECOND, systemClock } from "@rtgo/shared";
import { eventually, serverForTests, startPhone } from "@rtgo/testing";
import { sql } from "drizzle-orm";
import { rowsOf } from "../live/stored";
import { fieldOn, north } from "./field";

const server = serverForTests();
const field = fieldOn(server);

const placeMany = (gameId, { user }, count) =>
  rowsOf(
    server,
    sql`insert into markers (game_id, creator_id, name, category, lat, lng, created_at, client_id)
      select ${gameId}, ${user.id}, 'M', 'rally', 1, 1, now(), n from generate_series(1, ${count}::int) n`,
  );
const hasMarkers = (phone, count) => eventually(() => expect(phone.markers()).toHaveLength(count));

test("the team shows before 2,000 markers, and what happens while they load is kept", async () => {
  const { gameId, ana, bo } = await field.game({ joined: false });
  await ana.walkTo(10);
  await placeMany(gameId, ana, 1999);
  const lost = bo.link.once("cut", { name: `GET /games/${gameId}/live`, isAnswer: true });
  const slow = bo.link.once(500, { name: `GET /games/${gameId}/live`, isAnswer: true });
  await bo.account.live.join(gameId);
  expect(bo.sees(ana.user)).toBeDefined();
  expect(bo.markers()).toEqual([]);

  await Promise.all([lost, slow]);
  await ana.account.live.addMarker({ name: "Late", category: "rally", ...north(0) });
  await hasMarkers(bo, 2000);
  expect(bo.markers().map(({ name }) => name)).toContain("Late");
});

test("markers stay on the map while a phone that joins again loads them", async () => {
  const { gameId, ana, bo } = await field.game({ joined: false });
  await placeMany(gameId, ana, 100);
  await bo.account.live.join(gameId);
  await hasMarkers(bo, 100);
  const counts = new Set();
  bo.account.live.markers.subscribe(({ length }) => counts.add(length));
  await rowsOf(server, sql`delete from markers where game_id = ${gameId} and client_id = '1'`);
  bo.link.cutSockets();
  await hasMarkers(bo, 99);
  expect([...counts]).toEqual([99]);
});

test("a team too large for the join's ack follows it", async () => {
  const { gameId, bo } = await field.game({ joined: false });
  await rowsOf(
    server,
    sql`with made as (
        insert into users (auth_subject, username, display_name, created_at)
        select 'crowd:' || n, 'crowd_' || n, 'Player', now() from generate_series(1, 98) n returning id)
      insert into invitations (game_id, invitee_id, state, updated_at)
      select ${gameId}, id, 'accepted', now() from made`,
  );
  await bo.account.live.join(gameId);
  await eventually(() => expect(Object.keys(bo.account.live.players.getState())).toHaveLength(100));
  const ack = bo.link.log.find(({ name, isAnswer }) => name === "game:join" && isAnswer);
  expect(JSON.parse(ack.body)).toMatchObject({ players: [], leftOut: ["team"] });
});

test("an answer is awaited for as long as its bytes arrive, and given up when they stop", async () => {
  let stallsAt = Infinity;
  async function* trickle() {
    yield '{"ok":true';
    for (let sent = 0; sent < 30; sent++) {
      await Bun.sleep(sent === stallsAt ? 5 * SECOND : 100);
      yield " ";
    }
    yield "}";
  }
  using slow = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch: () => new Response(trickle(), { headers: { "content-type": "application/json" } }),
  });
  const phone = await startPhone({ url: slow.url.origin, clock: systemClock }, null, {
    timeoutMs: 2 * SECOND,
  });
  expect(await phone.client.api.health()).toEqual({ ok: true });
  stallsAt = 0;
  await expect(phone.client.api.health()).rejects.toThrow();
  await phone.kill();
});

test("when a silent link is back, the next probe ends every wait that began on it", async () => {
  // No call or try to connect times out within the test.
  const { ana, bo } = await field.game({ timeoutMs: 600 * SECOND });
  bo.link.decide = () => "silence";
  bo.link.answersHandshakes = false;
  bo.link.cutSockets();
  await eventually(() => expect(bo.account.connection.store.getState().status).toBe("offline"));
  const stuck = bo.link.once("silence", { name: "POST /live/events" });
  void bo.walkTo(50);
  await stuck;
  bo.account.connection.retry();
  await Bun.sleep(100);

  bo.link.decide = () => "pass";
  bo.link.answersHandshakes = true;
  server.clock.advance(4 * SECOND);
  await eventually(() => expect(ana.sees(bo.user)?.lat).toBeCloseTo(north(50).lat, 4));
});
