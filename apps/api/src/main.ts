import { parseConfig, StartupError } from "./config";
import { startServer } from "./start-server";

try {
  const server = await startServer(parseConfig(process.env));
  const { log, config } = server.ctx;
  log.info({ url: server.url, mode: config.APP_MODE }, "listening");

  let stopping: Promise<void> | undefined;
  const stop = () => void (stopping ??= server.stop().then(() => process.exit(0)));
  process.on("SIGTERM", stop).on("SIGINT", stop);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
