// `npm start`: the server in local mode, the web app and the demo, all in this one process.
import { join } from "node:path";
import { parseConfig, startServer, StartupError } from "@rtgo/api";
import { buildWeb, WEB_DIR } from "./lib/bundle";
import { ROOT } from "./lib/run";

const parts = new AsyncDisposableStack();
let stopping: Promise<never> | undefined;
const stop = (code: number) => (stopping ??= parts.disposeAsync().then(() => process.exit(code)));
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop(0));

try {
  const defaults = { DATA_DIR: join(ROOT, ".data"), LOG_LEVEL: "warn" };
  // The server starts first, so that a port in use is reported before the long build.
  const server = await startServer(
    parseConfig({ ...defaults, ...process.env, APP_MODE: "local", WEB_DIR }),
  );
  parts.defer(server.stop);
  if (!(await buildWeb())) throw new StartupError("The web app could not be built.");
  console.log(`\nOpen ${server.url} and choose "Continue with Facebook". Ctrl-C stops it.\n`);
} catch (error) {
  // Ctrl-C also interrupts the build, which is no failure.
  if (!stopping) console.error(error instanceof StartupError ? error.message : error);
  await stop(1);
}
