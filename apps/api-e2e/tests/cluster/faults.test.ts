import { expect, test } from "bun:test";
import {
  accepted,
  connectPlayer,
  describeWithPostgres,
  eventually,
  makeDataDir,
  makeTeam,
  type RawPlayer,
  removeFolder,
} from "@rtgo/testing";
import { processesForTests, query } from "./support";

const start = processesForTests();

/** Sends fixes and messages without pause until `fault` is over, and returns what was acked. */
async function underLoad(players: RawPlayer[], fault: () => Promise<unknown>) {
  const acked = { fixes: [] as string[], texts: [] as string[] };
  const state = { over: false };
  async function keepSending(list: string[], send: (id: string) => Promise<{ ok: boolean }>) {
    while (!state.over) {
      const id = crypto.randomUUID();
      const ack = await send(id).catch(() => undefined);
      if (ack?.ok) list.push(id);
      else await Bun.sleep(20);
    }
  }
  for (const player of players) {
    void keepSending(acked.fixes, (clientId) => player.move({ clientId }));
    void keepSending(acked.texts, (text) => player.say(text));
  }
  await eventually(() =>
    expect(Math.min(acked.fixes.length, acked.texts.length)).toBeGreaterThan(30),
  );
  await fault().finally(() => (state.over = true));
  return acked;
}

async function expectStored(databaseUrl: string, acked: { fixes: string[]; texts: string[] }) {
  const { fixes, texts } = structuredClone(acked);
  const count = async (table: string, column: string, ids: string[]) =>
    (await query(databaseUrl, `select 1 from ${table} where ${column} = any($1)`, ids)).length;
  expect(await count("positions", "client_id", fixes)).toBe(fixes.length);
  expect(await count("messages", "text", texts)).toBe(texts.length);
}

test("kill -9 under load loses no acknowledged message on PGlite", async () => {
  const DATA_DIR = await makeDataDir();
  const first = await start({ DATA_DIR });
  const { ana, bo, gameId } = await makeTeam(first);
  const acked = await underLoad([ana, bo], () => first.stop("SIGKILL"));

  const second = await start({ DATA_DIR, PORT: new URL(first.url).port });
  const page = await ana.call("listMessages", { params: { id: gameId }, query: { limit: 500 } });
  expect(page.items.map(({ text }) => text)).toEqual(
    expect.arrayContaining(acked.texts.slice(-400)),
  );
  await second.stop();
  await removeFolder(DATA_DIR);
});

describeWithPostgres("server faults", (postgres) => {
  async function startPair() {
    const DATABASE_URL = await postgres.createDatabase();
    const [east, west] = await Promise.all([start({ DATABASE_URL }), start({ DATABASE_URL })]);
    return { databaseUrl: DATABASE_URL, east, west, ...(await makeTeam(east, west)) };
  }

  test("killing one of two loses nothing acknowledged, and its phones go on through the other", async () => {
    const { databaseUrl, west, east, gameId, ana, bo } = await startPair();
    const acked = await underLoad([ana, bo], () => east.stop("SIGKILL"));
    await expectStored(databaseUrl, acked);

    const back = await connectPlayer(west, ana, gameId);
    await back.join();
    accepted(await back.move({ lat: 45.761 }));
    accepted(await back.say("Back"));
    await bo.sees({ lat: 45.761 });
    await bo.waitFor("chat", ({ text }) => text === "Back");
    expect(bo.heard()).toEqual(expect.arrayContaining(acked.texts));
  });

  test("SIGTERM under load answers all that it stored, and exits cleanly", async () => {
    const { databaseUrl, east, ana, cy } = await startPair();
    const acked = await underLoad([ana, cy], async () => expect(await east.stop()).toBe(0));
    await expectStored(databaseUrl, acked);
    expect(await query(databaseUrl, "select 1 from positions")).toHaveLength(acked.fixes.length);
    expect(await query(databaseUrl, "select 1 from messages")).toHaveLength(acked.texts.length);
  });

  test("a PostgreSQL crash loses nothing acknowledged, and the game resumes unaided", async () => {
    const { databaseUrl, ana, bo } = await startPair();
    const acked = await underLoad([ana, bo], () => postgres.crash().then(postgres.resume));
    await expectStored(databaseUrl, acked);

    // A feed that could not read during the crash drops its sockets, and phones join again.
    for (const { socket } of [ana, bo]) socket.connect();
    for (const player of [ana, bo]) await eventually(player.join);
    await eventually(async () => accepted(await bo.say("Back", { clientId: "back" })));
    await ana.waitFor("chat", ({ text }) => text === "Back");
    accepted(await bo.move({ lat: 45.761 }));
    await ana.sees({ lat: 45.761 });
  });
});
