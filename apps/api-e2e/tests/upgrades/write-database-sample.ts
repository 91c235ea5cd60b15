// Dumps a small database, with what its server answered. Run it once a release.
import { join } from "node:path";
import { startPostgres, startTestServer } from "@rtgo/testing";
import { $ } from "bun";
import { version } from "../../../../package.json";
import { makeWorld } from "../privacy/world";
import { mailsOf } from "../mail/support";
import { PUBLIC_URL, replay } from "./replay";

const postgres = await startPostgres();
const DATABASE_URL = await postgres.createDatabase();
const server = await startTestServer({ env: { DATABASE_URL, PUBLIC_URL } });
const world = await makeWorld(server);
const { people, planned, live, battlefield, avatar, privateVoice, link, mailed } = world;
const { organizer, member, teammate, asked, waiting, stranger } = people;

const startAt = new Date(Date.parse(planned.startAt) + 3_600_000).toISOString();
const params = { id: planned.id };
const meeting = {
  meetAt: planned.startAt,
  meetingPoint: { label: "Car park", lat: 45.7, lng: 4.8 },
};
await organizer.call("updateGame", { params, body: { startAt, ...meeting } });
await teammate.call("updateMe", { body: { wantsMail: false } });
// Some mails are sent, and the message's are left in the queue.
await mailsOf(server, member);
const queuedMail = { to: member.email, text: "Bring boots" };
await organizer.call("sendOrganizerMessage", {
  params,
  body: { text: queuedMail.text, clientId: "1" },
});
await member.call("reportUser", { body: { userId: teammate.id, reason: "spam" } });
const { token } = await member.call("getLocalOperatorToken");
const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
async function operate(path, body) {
  const request = { method: "PUT", headers, body: JSON.stringify(body) };
  const answer = await fetch(`${server.url}/operator/${path}`, request);
  if (!answer.ok) throw new Error(await answer.text());
}
await operate(`grants/${teammate.username}`, { until: startAt });
await operate("grant-to-all", { until: planned.startAt });
await operate(`suspensions/${stranger.username}`, { note: "Threats in chat" });

const OWN = [
  "getMe",
  "getEntitlement",
  "listFriends",
  "listBlocked",
  "listGames",
  "listInvitations",
  "listNotices",
  "listLinkRequests",
];
const reads = [
  ...OWN.map((name) => ({ name })),
  ...["getGame", "getGameBattlefield", "getLiveSnapshot", "listMessages"].map((name) => ({
    name,
    params: { id: live.id },
  })),
  { name: "getGame", params },
  { name: "getGameLink", params },
  { name: "getLinkPreview", params: { token: link.token } },
  { name: "getAnswerPage", params: { token: mailed.answer } },
  { name: "getUnsubscribePage", params: { token: mailed.unsubscribe } },
  { name: "getBattlefield", params: { id: battlefield.id } },
  ...[avatar, privateVoice].map((key) => ({ name: "getMedia", params: { key } })),
];
const users = [];
for (const { email, password, tokens } of [organizer, member, teammate, asked, waiting]) {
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
await Bun.write(`${sample}.json`, `${JSON.stringify({ takenAt, reads, users, queuedMail })}\n`);
