import { SECOND } from "@rtgo/shared";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { type Config, StartupError } from "../config";
import { createRunningWork } from "../running-work";
import type { Sockets } from "../sockets/server";
import type { HttpEnv } from "./mount";

const DRAIN_MS = 10 * SECOND;
/** An upload over a weak link can stall for a long time, and then go on. */
const IDLE_TIMEOUT_S = 120;

type Answer = (request: Request, env: HttpEnv["Bindings"]) => Promise<Response>;

function serve({ HOST, PORT }: Config, answer: Answer, sockets: Sockets) {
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
        answer(request, { peerAddress: server.requestIP(request)?.address }),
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
  // Bun stops waiting for a call once its caller has hung up.
  const calls = createRunningWork();
  const answer: Answer = (request, env) => calls.track(Promise.resolve(app.fetch(request, env)));
  const server = serve(config, answer, sockets);
  const host = config.HOST === "0.0.0.0" || config.HOST === "::" ? "localhost" : config.HOST;

  return {
    url: `http://${host.includes(":") ? `[${host}]` : host}:${server.port}`,
    /** Takes no new connection, and lets the calls under way finish. */
    async drain() {
      const overdue = Promise.withResolvers<void>();
      const deadline = setTimeout(() => overdue.resolve(server.stop(true)), DRAIN_MS);
      const stopped = server.stop();
      sockets.close();
      await Promise.race([stopped.then(calls.settled), overdue.promise]);
      clearTimeout(deadline);
    },
  };
}
