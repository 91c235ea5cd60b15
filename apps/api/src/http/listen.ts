import { SECOND } from "@rtgo/shared";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { type Config, StartupError } from "../config";
import type { Sockets } from "../sockets/server";
import type { HttpEnv } from "./mount";

const DRAIN_MS = 10 * SECOND;
/** An upload over a weak link can stall for a long time, and then go on. */
const IDLE_TIMEOUT_S = 120;

function serve({ HOST, PORT }: Config, app: OpenAPIHono<HttpEnv>, sockets: Sockets) {
  try {
    return Bun.serve({
      hostname: HOST,
      port: PORT,
      development: false,
      reusePort: false,
      idleTimeout: IDLE_TIMEOUT_S,
      websocket: sockets.websocket,
      fetch: (request, server) =>
        sockets.answer(request, server) ??
        app.fetch(request, { peerAddress: server.requestIP(request)?.address }),
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === "EADDRINUSE"
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another number.`
        : `Can't listen on ${HOST}:${PORT}: ${message}`,
    );
  }
}

/** Serves REST and the sockets on one port. */
export function listen(config: Config, app: OpenAPIHono<HttpEnv>, sockets: Sockets) {
  const server = serve(config, app, sockets);
  const host = config.HOST === "0.0.0.0" || config.HOST === "::" ? "localhost" : config.HOST;

  return {
    url: `http://${host.includes(":") ? `[${host}]` : host}:${server.port}`,
    /** Takes no new connection, and lets the calls under way finish. */
    async drain() {
      const deadline = setTimeout(() => void server.stop(true), DRAIN_MS);
      const stopped = server.stop();
      sockets.close();
      await stopped;
      clearTimeout(deadline);
    },
  };
}
