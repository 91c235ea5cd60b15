// A production server on a PostgreSQL of its own, for runners on Node. They give it `SMTP_URL`.
import { parseConfig, startServer } from "@rtgo/api";
import { startPostgres } from "./postgres";
import { cheapPasswords } from "./test-server";

const { PORT, WEB_DIR, SMTP_URL } = process.env;
await using parts = new AsyncDisposableStack();
const postgres = parts.adopt(await startPostgres(), (started) => started.stop());
const config = parseConfig({
  PORT,
  WEB_DIR,
  SMTP_URL,
  HOST: "127.0.0.1",
  PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  DATABASE_URL: await postgres.createDatabase(),
  AUTH_SECRET: crypto.randomUUID(),
  MAIL_FROM: "Outdoor club <games@example.org>",
  LOG_LEVEL: "error",
});
const server = await startServer(config, { passwords: cheapPasswords });
parts.defer(server.stop);
console.log(server.url);

// The input ends with the runner.
await new Promise((resolve) => {
  process.on("SIGTERM", resolve);
  process.stdin.on("end", resolve).resume();
});
await parts.disposeAsync();
process.exit(0);
