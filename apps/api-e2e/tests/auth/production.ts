import { afterAll, beforeAll } from "bun:test";
import {
  type Mailbox,
  startMailbox,
  startTestServer,
  type TestPostgres,
  type TestServer,
} from "@rtgo/testing";

export const PUBLIC_URL = "https://games.example.org";

export const productionSettings = async (postgres: TestPostgres, SMTP_URL: string) => ({
  APP_MODE: undefined,
  RATE_LIMITS: undefined,
  LOG_LEVEL: "silent",
  HOST: "127.0.0.1",
  DATABASE_URL: await postgres.createDatabase(),
  AUTH_SECRET: crypto.randomUUID(),
  PUBLIC_URL,
  SMTP_URL,
  MAIL_FROM: "Outdoor <codes@example.org>",
});

/** A production-mode server that mails its codes to an SMTP server on loopback. */
export function productionForTests(postgres: TestPostgres) {
  const running = {} as { server: TestServer; mailbox: Mailbox };
  beforeAll(async () => {
    running.mailbox = await startMailbox();
    running.server = await startTestServer({
      env: await productionSettings(postgres, running.mailbox.url),
    });
  });
  afterAll(async () => {
    await running.server.stop();
    await running.mailbox.stop();
  });
  return running;
}
