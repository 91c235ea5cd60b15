import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { type Config, StartupError } from "../config";

const DRAIN_MS = 10_000;

/** Starts listening, and returns the address to open. */
export async function listen(server: Server, { HOST, PORT }: Config): Promise<string> {
  await once(server.listen(PORT, HOST), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === "EADDRINUSE"
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another number.`
        : `Can't listen on ${HOST}:${PORT}: ${error.message}`,
    );
  });
  const host = HOST === "0.0.0.0" || HOST === "::" ? "localhost" : HOST;
  return `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Takes no new connection, and lets the calls under way finish. */
export async function drain(server: Server): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}
