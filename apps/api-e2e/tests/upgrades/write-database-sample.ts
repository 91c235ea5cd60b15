// Dumps a small database, with what its server answered. Run it once a release.
import { join } from "node:path";
import { startPostgres, startTestServer } from "@rtgo/testing";
import { $ } from "bun";
import { version } from "../../../../package.json";
import { makeWorld } from "../privacy/world";
import { replay } from "./replay";

const postgres = await startPostgres();
const DATABASE_URL = await postgres.createDatabase();
const server = await startTestServer({ env: { DATABASE_URL } });
const { people, planned, live, battlefield, avatar, privateVoice } = await makeWorld(server);
const { organizer, member, teammate } = people;

const startAt = new Date(Date.parse(planned.startAt) + 3_600_000).toISOString();
await organizer.call("updateGame", { params: { id: planned.id }, body: { startAt } });
await member.call("reportUser", { body: { userId: teammate.id, reason: "spam" } });
const { token } = await member.call("getLocalOperatorToken");
const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
const body = JSON.stringify({ until: startAt });
await fetch(`${server.url}/operator/grants/${teammate.username}`, { method: "PUT", headers, body });

const OWN = [
  "getMe",
  "getEntitlement",
  "listFriends",
  "listBlocked",
  "listGames",
  "listInvitations",
  "listNotices",
];
const reads = [
  ...OWN.map((name) => ({ name })),
  ...["getGame", "getGameBattlefield", "getLiveSnapshot", "listMessages"].map((name) => ({
    name,
    params: { id: live.id },
  })),
  { name: "getGame", params: { id: planned.id } },
  { name: "getBattlefield", params: { id: battlefield.id } },
  ...[avatar, privateVoice].map((key) => ({ name: "getMedia", params: { key } })),
];
const users = [];
for (const { email, password, tokens } of [organizer, member, teammate]) {
  users.push({
    email,
    password,
    ...tokens,
    answers: await replay(server, tokens.accessToken, reads),
  });
}
const takenAt = server.clock.now();
await server.stop();

const dump = await $`pg_dump --inserts --no-owner ${DATABASE_URL}`.text();
await postgres.stop();
const sample = join(import.meta.dir, "fixtures/database", version);
// Comments and psql's own commands go, so that any driver can run it.
await Bun.write(`${sample}.sql`, dump.replace(/^(--.*|\\.*|)\n/gm, ""));
await Bun.write(`${sample}.json`, `${JSON.stringify({ takenAt, reads, users })}\n`);
