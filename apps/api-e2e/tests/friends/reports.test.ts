import { expect, test } from "bun:test";
import { join } from "node:path";
import { makeUser, serverForTests } from "@rtgo/testing";

const OPERATOR = join(import.meta.dir, "../../../api/src/operator/main.ts");
const server = serverForTests();

const listReports = () =>
  Bun.spawn([process.execPath, "--no-env-file", OPERATOR, "reports"], {
    env: { API_URL: server.url },
  }).stdout.text();

test("the operator, and no user, reads reports: newest first and one to a line", async () => {
  expect(await listReports()).toBe("No reports.\n");
  const [ana, ben] = [await makeUser(server, "Ana"), await makeUser(server, "Ben")];
  await ana.call("reportUser", { body: { userId: ben.id, reason: "spam" } });
  const details = "Two\nlines \u001b[2Jhere";
  await ben.call("reportUser", { body: { userId: ana.id, reason: "other", details } });

  expect((await listReports()).trim().split("\n")).toEqual([
    expect.stringContaining(
      `@${ben.username} reported @${ana.username} for other: Two lines  [2Jhere`,
    ),
    expect.stringContaining(`@${ana.username} reported @${ben.username} for spam`),
  ]);
  expect((await ana.refusal("listReports")).status).toBe(401);
  expect((await ben.call("listNotices")).items).toEqual([]);
});
