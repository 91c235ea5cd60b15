// `npm start`: the server in local mode, the web app and the demo, all in this one process.
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { parseConfig, startServer, StartupError } from "@rtgo/api";
import { systemClock } from "@rtgo/shared";
import { madeUpGround, startDemo } from "@rtgo/simulator";
import { buildWeb, WEB_DIR } from "./lib/bundle";
import { ROOT } from "./lib/run";

const parts = new AsyncDisposableStack();
let stopping: Promise<never> | undefined;
const stop = (code: number) => (stopping ??= parts.disposeAsync().then(() => process.exit(code)));
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stop(0));

async function demoMap(folder: string): Promise<string> {
  const path = join(folder, "made-up-ground.pmtiles");
  await Bun.write(path, madeUpGround());
  return path;
}

try {
  // Only these are read: a DATABASE_URL left in a .env must never get the demo's users.
  const { PORT, HOST, PUBLIC_URL, MAP_TILE_URL, MAP_ATTRIBUTION } = process.env;
  const { DATA_DIR = join(ROOT, ".data"), LOG_LEVEL = "warn" } = process.env;
  const MAP_FILE = process.env.MAP_FILE || (MAP_TILE_URL ? undefined : await demoMap(DATA_DIR));
  const settings = { PORT, HOST, MAP_FILE, MAP_TILE_URL, MAP_ATTRIBUTION, DATA_DIR, LOG_LEVEL };
  mkdirSync(WEB_DIR, { recursive: true });
  // The server starts first, so that a port in use is reported before the long build.
  const starting = startServer(
    parseConfig({ ...settings, APP_MODE: "local", PUBLIC_URL, WEB_DIR }),
  );
  // An early Ctrl-C waits for the start to finish, so that it leaves no half-made database.
  parts.defer(() =>
    starting.then(
      ({ stop: stopServer }) => stopServer(),
      () => {},
    ),
  );
  const server = await starting;
  if (!(await buildWeb())) throw new StartupError("The web app could not be built.");
  const onError = (err: unknown) => server.ctx.log.warn({ err }, "a simulated teammate failed");
  const demo = await startDemo({ url: server.url, clock: systemClock, onError });
  parts.defer(demo.stop);
  console.log(`\nOpen ${server.url} and choose "Continue with Facebook". Ctrl-C stops it.\n`);
  console.log(`To join a game by its link, open ${demo.linkUrl}\n`);
} catch (error) {
  // Ctrl-C also interrupts the build, which is no failure.
  if (!stopping) console.error(error instanceof StartupError ? error.message : error);
  await stop(1);
}
