import { createLog, parseConfig, type Supplied } from "@rtgo/api";
import { startFaultyDatabase, startTestServer, type TestPostgres } from "@rtgo/testing";

export type Stage = Awaited<ReturnType<typeof startStage>>;

interface LogLine {
  level: "warn" | "error";
  msg: string;
  err?: { type?: string; code?: string; query?: string; message?: string };
}

/** Argon2 would take a good part of each seed's time. */
const plainPasswords: Supplied["passwords"] = {
  hash: async (password) => password,
  matches: async (password, known) => password === known,
};

/** The server that all seeds share. On PostgreSQL, its link to the database can fail too. */
export async function startStage(postgres?: TestPostgres) {
  const database = postgres && (await startFaultyDatabase(await postgres.createDatabase()));
  const logged: LogLine[] = [];
  const log = createLog(parseConfig({ APP_MODE: "local", LOG_LEVEL: "warn" }), {
    write: (line) => void logged.push(JSON.parse(line)),
  });
  const env = { DATABASE_URL: database?.url, DATABASE_TIMEOUT_MS: "1500" };
  const server = await startTestServer({ env, log, passwords: plainPasswords });
  return { server, database, logged, stop: () => server.stop().finally(database?.stop) };
}
