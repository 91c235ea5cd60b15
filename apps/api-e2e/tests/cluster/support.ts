import { afterEach } from "bun:test";
import type { Environment } from "@rtgo/api";
import { type ServerProcess, spawnServer } from "@rtgo/testing";
import { Client } from "pg";

/** Starts server processes that are killed when the test ends. */
export function processesForTests() {
  const started: Promise<ServerProcess>[] = [];
  afterEach(() =>
    Promise.allSettled(started.splice(0).map(async (each) => (await each).stop("SIGKILL"))),
  );
  return (env: Environment) => {
    const server = spawnServer(env);
    started.push(server);
    return server;
  };
}

export async function query(databaseUrl: string, text: string, ...values: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}
