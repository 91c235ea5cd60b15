import { parseConfig, StartupError } from "./core/config";
import { startServer } from "./start-server";

/** Only committed work was acknowledged, so phones send again whatever an early exit cuts off. */
const SHUTDOWN_TIMEOUTS = 3;

try {
  const server = await startServer(parseConfig(process.env));
  const { log, config } = server.ctx;
  log.info({ url: server.url, mode: config.APP_MODE }, "listening");

  async function shutDown() {
    const timeoutMs = SHUTDOWN_TIMEOUTS * config.DATABASE_TIMEOUT_MS;
    setTimeout(() => {
      log.error({ timeoutMs }, "shutdown timed out");
      process.exit(1);
    }, timeoutMs);
    await server.stop();
    process.exit(0);
  }

  let stopping: Promise<void> | undefined;
  const stop = () => void (stopping ??= shutDown());
  process.on("SIGTERM", stop).on("SIGINT", stop);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
