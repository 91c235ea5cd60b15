import { DAY, MINUTE, SECOND } from "@rtgo/shared";
import { createAdapter } from "@socket.io/postgres-adapter";
import { getTableName } from "drizzle-orm";
import { Client, Pool } from "pg";
import { relayPayloads } from "./schema";

interface Callbacks {
  listening(): void;
  deafened(): void;
  failed(error: unknown): void;
}

/**
 * Socket.IO's Postgres adapter, on two connections of its own. It never says when its listener
 * drops, and never gives a dead one back to its pool, so here it borrows one that is watched.
 */
export function connectAdapter(connectionString: string, on: Callbacks) {
  const settings = {
    connectionString,
    application_name: "rtgo relay",
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
  // One connection, so that notifications leave in order.
  const sender = new Pool({ ...settings, max: 1 });
  sender.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  let listener: Client | undefined;
  let closed = false;

  async function connect() {
    // The adapter tries again after a failure, even once it is closed.
    if (closed) return new Promise(() => {});
    const client = (listener = new Client(settings).on("error", () => {}));
    await client.connect();
    // The adapter's first and only query on it is LISTEN.
    client.once("drain", on.listening).once("end", on.deafened);
    return Object.assign(client, { release() {} });
  }

  const pool = { connect, query: sender.query.bind(sender) } as unknown as Pool;
  return {
    adapter: createAdapter(pool, {
      tableName: getTableName(relayPayloads),
      // At the default, a payload of exactly 8,000 bytes is lost.
      payloadThreshold: 7900,
      cleanupInterval: MINUTE,
      // The relay has a heartbeat of its own, which a lone server doesn't send.
      heartbeatInterval: DAY,
      errorHandler: on.failed,
    }),
    async close() {
      closed = true;
      // Waits in line behind the last notifications.
      await sender.query("select").catch(() => {});
      await Promise.all([sender.end(), listener?.removeAllListeners("end").end()]);
    },
  };
}
