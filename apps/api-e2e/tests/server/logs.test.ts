import { afterAll, expect, test } from "bun:test";
import { createLog } from "@rtgo/api";
import { makeTeam, startTestServer } from "@rtgo/testing";
import { sql } from "drizzle-orm";

let written = "";
const log = createLog({ LOG_LEVEL: "trace" }, { write: (line) => void (written += line) });
const server = await startTestServer({ log });
afterAll(() => server.stop());

test("a failed write is logged as one JSON line, without its text, place or token", async () => {
  const { ana } = await makeTeam(server);
  for (const table of ["messages", "markers", "games"]) {
    await server.ctx.db.execute(sql.raw(`alter table ${table} add check (false) not valid`));
  }
  const text = 'whisper\n    at whisper\n{"msg":"x"}';
  await ana.say(text);
  await ana.mark(text, { lat: 45.123456 });
  await ana.send("createGame", {
    body: { title: text, activityType: "airsoft", startAt: "2040-01-01T09:00:00Z" },
  });

  const lines = written.trim().split("\n");
  expect(lines.map((line) => JSON.parse(line).msg)).toEqual(Array(3).fill("call failed"));
  for (const secret of ["whisper", "45.123456", ana.tokens.accessToken]) {
    expect(written).not.toContain(secret);
  }
});
