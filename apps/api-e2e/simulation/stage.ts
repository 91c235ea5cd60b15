import { createLog, parseConfig } from "@rtgo/api";
import { startFaultyDatabase, startTestServer, type TestPostgres } from "@rtgo/testing";

export type Stage = Awaited<ReturnType<typeof startStage>>;

interface LogLine {
  level: "warn" | "error";
  msg: string;
  err?: { type?: string; code?: string; query?: string; message?: string };
}

/** The server that all seeds share. On PostgreSQL, its link to the database can fail too. */
export async function startStage(postgres?: TestPostgres) {
  const database = postgres && (await startFaultyDatabase(await postgres.createDatabase()));
  const logged: LogLine[] = [];
  const log = createLog(parseConfig({ APP_MODE: "local", LOG_LEVEL: "warn" }), {
    write: (line) => void logged.push(JSON.parse(line)),
  });
  const env = { DATABASE_URL: database?.url, DATABASE_TIMEOUT_MS: "1500" };
  const server = await startTestServer({ env, log });
  return { server, database, logged, stop: () => server.stop().finally(database?.stop) };
}
