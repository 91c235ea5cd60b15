import { SECOND, systemClock } from "@rtgo/shared";
import pLimit from "p-limit";
import { Client, escapeIdentifier } from "pg";
import { createPacketReader, type Packet } from "./packets";

const CHECK_EVERY_MS = SECOND;
/** Counted in checks and not in time, so that a busy server does not blame its database. */
const MAX_UNANSWERED_CHECKS = 3;
const CONNECT_TIMEOUT_MS = 5 * SECOND;
const MIN_RETRY_MS = 50;
const MAX_RETRY_MS = SECOND;

interface Callbacks {
  /** The channels to listen on from the start of each connection. */
  channels(): string[];
  packet(packet: Packet): void;
  connected(): void;
  /** For `silentMs` before this, packets may already have been lost, either way. */
  lost(error: unknown, silentMs: number): void;
}

interface Session {
  query(text: string, values?: unknown[]): Promise<void>;
  end(): void;
}

export const listenTo = (channel: string) => `listen ${escapeIdentifier(channel)};`;
export const unlistenTo = (channel: string) => `unlisten ${escapeIdentifier(channel)};`;

/** One connection that runs queries in order, and ends at its first failure or silence. */
function openSession(
  connectionString: string,
  onPacket: Callbacks["packet"],
  onEnded: Callbacks["lost"],
): Session {
  const client = new Client({
    connectionString,
    application_name: "rtgo relay",
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  const inTurn = pLimit(1);
  const read = createPacketReader();
  let answeredAt = systemClock.elapsed();
  let unansweredChecks = 0;
  let checks: Timer | undefined;
  let ended = false;

  function end() {
    ended = true;
    clearInterval(checks);
    client.removeAllListeners("notification");
    void client.end();
    // A silent peer would never answer the goodbye.
    client.connection.stream.destroy();
  }

  function fail(error: unknown) {
    if (ended) return;
    end();
    onEnded(error, systemClock.elapsed() - answeredAt);
  }

  const query: Session["query"] = (text, values) =>
    inTurn(async () => {
      if (ended) return;
      await client.query(text, values);
      answeredAt = systemClock.elapsed();
      unansweredChecks = 0;
    }).catch(fail);

  function check() {
    if (inTurn.activeCount === 0) void query("select 1");
    else if (++unansweredChecks >= MAX_UNANSWERED_CHECKS) fail(new Error("No answer"));
  }

  client.on("error", fail).on("notification", ({ payload = "" }) => {
    const packet = read(payload);
    if (packet) onPacket(packet);
  });
  inTurn(async () => {
    await client.connect();
    if (!ended) checks = setInterval(check, CHECK_EVERY_MS);
  }).catch(fail);

  return { query, end };
}

/** The relay's own connection to PostgreSQL, which is opened again for as long as it is lost. */
export function keepConnected(connectionString: string, on: Callbacks) {
  let session: Session | undefined;
  let retryMs = MIN_RETRY_MS;
  let cancelRetry: (() => void) | undefined;
  let closed = false;

  async function connect() {
    const opened = openSession(connectionString, on.packet, (error, silentMs) => {
      session = undefined;
      if (closed) return;
      on.lost(error, silentMs);
      cancelRetry = systemClock.after(retryMs, () => void connect());
      retryMs = Math.min(2 * retryMs, MAX_RETRY_MS);
    });
    session = opened;
    await opened.query(on.channels().map(listenTo).join(""));
    if (session !== opened || closed) return;
    retryMs = MIN_RETRY_MS;
    on.connected();
  }
  void connect();

  return {
    /** Never throws. A query that does not run is covered by `lost` and the next `connected`. */
    query: async (text: string, values?: unknown[]) => session?.query(text, values),
    async close() {
      closed = true;
      cancelRetry?.();
      // Waits in line behind the last notifications.
      await session?.query("select 1");
      session?.end();
    },
  };
}
