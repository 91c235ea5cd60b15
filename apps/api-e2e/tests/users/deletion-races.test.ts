import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import {
  describeWithPostgres,
  eventually,
  makeUser,
  planGame,
  startTestServer,
} from "@rtgo/testing";
import { sql } from "drizzle-orm";

describeWithPostgres("a game that is created while its organizer is deleted", (postgres) =>
  describe("one server", () => {
    let server;
    beforeAll(async () => {
      server = await startTestServer({ env: { DATABASE_URL: await postgres.createDatabase() } });
    });
    afterAll(() => server.stop());

    const rowsOf = async (query) => (await server.ctx.db.execute(query)).rows;
    const someCallWaits = () =>
      eventually(async () =>
        expect(await rowsOf(sql`select from pg_locks where not granted`)).toHaveLength(1),
      );

    test("goes with the account if it came first", async () => {
      const ana = await makeUser(server);
      let deletion;
      await server.ctx.db.transaction(async (tx) => {
        // Stops the deletion just after it has wound up her games.
        await tx.execute(sql`select from sessions where user_id = ${ana.id} for update`);
        deletion = ana.call("deleteMe", { body: { username: ana.username } });
        await someCallWaits();
        await planGame(ana);
      });
      await deletion;
      expect(await rowsOf(sql`select state from games`)).toEqual([]);
    });

    test("is refused if it came second, and is no failure of the server", async () => {
      const ana = await makeUser(server);
      let creation;
      await server.ctx.db.transaction(async (tx) => {
        await tx.execute(sql`delete from users where id = ${ana.id}`);
        creation = planGame(ana).catch(({ code }) => code);
        await someCallWaits();
      });
      expect(await creation).toBe("not_found");
    });
  }),
);
