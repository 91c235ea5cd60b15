import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import {
  accepted,
  connectPlayer,
  describeWithPostgres,
  eventually,
  makeTeam,
  makeUser,
  planGame,
  request,
  startTestServer,
} from "@rtgo/testing";
import { Client } from "pg";
import { query } from "../cluster/support";
import { addFriends } from "../invitations/support";

describeWithPostgres("a burst in one game", (postgres) => {
  /** Locks rows from outside, so that the whole burst is waiting at one time. */
  async function start(parts) {
    const DATABASE_URL = await postgres.createDatabase();
    const server = await startTestServer({ env: { DATABASE_URL, DATABASE_TIMEOUT_MS: "60000" } });
    parts.defer(server.stop);
    const outsider = parts.adopt(new Client(DATABASE_URL), (client) => client.end());
    await outsider.connect();
    const ask = (text, ...values) => query(DATABASE_URL, text, ...values);
    return {
      server,
      ask,
      other: await makeTeam(server),
      lock: (rows) => outsider.query(`begin; select from ${rows} for no key update`),
      unlock: () => outsider.query("commit"),
      waiting: () =>
        ask(`select from pg_stat_activity
          where wait_event_type = 'Lock' and datname = current_database()`),
    };
  }

  async function expectToPlayOn({ ana, bo }) {
    accepted(await bo.move({ lat: 45.761 }));
    await ana.sees({ lat: 45.761 });
    accepted(await bo.say("Still here"));
  }

  test("499 answers all succeed, and wait on one connection while another game plays on", async () => {
    await using parts = new AsyncDisposableStack();
    const { server, ask, other, lock, unlock, waiting } = await start(parts);
    const organizer = await makeUser(server);
    const { id: gameId } = await planGame(organizer);
    const inviteeIds = await addFriends(server, organizer, LIMITS.playersPerGame - 1);
    const { items } = await organizer.call("invite", { body: { gameId, inviteeIds } });
    await ask(
      `insert into sessions (id, user_id, refresh_hash, expires_at)
        select id, id, id, now() + '1 day' from unnest($1::uuid[]) id`,
      inviteeIds,
    );

    await lock(`games where id = '${gameId}'`);
    const answers = items.map(async ({ id, inviteeId, version }) => {
      const token = await server.ctx.tokens.signAccess({ userId: inviteeId, sessionId: inviteeId });
      const body = { answer: "accepted", version, clientId: id };
      const seen = request(server.url, "markInvitationsSeen", { body: { ids: [id] } }, token);
      const answered = request(server.url, "answerInvitation", { params: { id }, body }, token);
      return [(await seen).status, (await answered).status];
    });
    await eventually(async () => expect(await waiting()).not.toBeEmpty());
    await expectToPlayOn(other);
    expect(await waiting()).toHaveLength(1);

    await unlock();
    expect(await Promise.all(answers)).toEqual(items.map(() => [204, 200]));
    expect(
      await ask(
        "select from invitations where game_id = $1 and seen and state = 'accepted'",
        gameId,
      ),
    ).toHaveLength(499);
  });

  test("messages and markers wait on one connection each while another game plays on", async () => {
    await using parts = new AsyncDisposableStack();
    const { server, other, lock, unlock, waiting } = await start(parts);
    const { ana, gameId } = await makeTeam(server);
    accepted(await ana.say("First"));
    // A socket's events wait for each other, so a burst takes many sockets.
    const phones = await Promise.all(
      Array.from({ length: 24 }, () => connectPlayer(server, ana, gameId)),
    );

    await lock(`live_counters where game_id = '${gameId}'`);
    const acks = phones.map((phone, index) => (index % 2 ? phone.say("Go") : phone.mark("Here")));
    await eventually(async () => expect((await waiting()).length).toBeGreaterThan(1));
    await expectToPlayOn(other);
    expect(await waiting()).toHaveLength(2);

    await unlock();
    for (const ack of acks) accepted(await ack);
  });
});
