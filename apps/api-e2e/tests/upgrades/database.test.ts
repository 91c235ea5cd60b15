import { expect, test } from "bun:test";
import { basename, join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import {
  createTestClock,
  describeWithPostgres,
  makeTempFolder,
  removeFolder,
  startTestServer,
  visitorOf,
} from "@rtgo/testing";
import { Client } from "pg";
import { tablesHolding } from "../privacy/tables-holding";
import { mailsOf } from "../mail/support";
import { PUBLIC_URL, replay } from "./replay";

const FOLDER = join(import.meta.dir, "fixtures/database");
const RELEASES = [...new Bun.Glob("*.sql").scanSync(FOLDER)].map((name) => basename(name, ".sql"));
const dumpOf = (release) => Bun.file(join(FOLDER, `${release}.sql`)).text();

async function expectWhole(release, env) {
  const { takenAt, reads, users, queuedMail } = await Bun.file(
    join(FOLDER, `${release}.json`),
  ).json();
  const clock = createTestClock();
  clock.skew(takenAt - clock.now());
  const server = await startTestServer({ env: { ...env, PUBLIC_URL }, clock });
  try {
    for (const { email, password, accessToken, refreshToken, answers } of users) {
      expect(await replay(server, accessToken, reads)).toMatchObject(answers);
      expect((await visitorOf(server).send("login", { body: { email, password } })).ok).toBe(true);
      expect((await visitorOf(server).send("refresh", { body: { refreshToken } })).ok).toBe(true);
    }
    if (queuedMail) {
      const mails = await mailsOf(server, { email: queuedMail.to });
      expect(mails.at(-1).text).toContain(queuedMail.text);
    }
  } finally {
    await server.stop();
  }
}

test("the present release has a sample", async () => {
  expect(RELEASES).toContain((await import("../../../../package.json")).version);
});

test.each(RELEASES)("a database of release %s opens whole on PGlite", async (release) => {
  const DATA_DIR = await makeTempFolder();
  const pglite = new PGlite(join(DATA_DIR, "database"));
  await pglite.exec(await dumpOf(release));
  await pglite.close();
  // A PGlite on another major PostgreSQL can't open the folders that users already have.
  expect((await Bun.file(join(DATA_DIR, "database/PG_VERSION")).text()).trim()).toBe("19");
  await expectWhole(release, { DATA_DIR }).finally(() => removeFolder(DATA_DIR));
});

describeWithPostgres("on PostgreSQL", (postgres) => {
  test.each(RELEASES)("a database of release %s opens whole", async (release) => {
    const DATABASE_URL = await postgres.createDatabase();
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(await dumpOf(release)).finally(() => client.end());
    await expectWhole(release, { DATABASE_URL });
  });

  test("what a deleted organizer left in a database of 1.0.0 is cleared", async () => {
    const DATABASE_URL = await postgres.createDatabase();
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(await dumpOf("1.0.0"));
    await client.query(
      "delete from public.users where id in (select organizer_id from public.games)",
    );
    const left = await client
      .query("select name from public.game_battlefields")
      .finally(() => client.end());
    expect(left.rows).toEqual([{ name: "Quarry" }]);

    const server = await startTestServer({ env: { DATABASE_URL } });
    const found = await tablesHolding(server, ["Quarry", "gate code 4711", '""Flag""']).finally(
      server.stop,
    );
    expect(found).toEqual([]);
  });
});
