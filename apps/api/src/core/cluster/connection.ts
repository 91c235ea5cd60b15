import { SECOND, systemClock } from "@rtgo/shared";
import pLimit from "p-limit";
import { Client, escapeIdentifier } from "pg";
import { createPacketReader, type Packet } from "./packets";

const CHECK_EVERY_MS = SECOND;
/** Counted in checks and not in time, so that a busy server does not blame its database. */
const MAX_UNANSWERED_CHECKS = 3;
/** With no other query for this long, a check asks whether the connection still answers. */
const MAX_QUIET_MS = 3 * SECOND;
/** With the second that a fix waits for its frame, a removed player is out within 3 s. */
const UP_TO_DATE_MS = 1.75 * SECOND;
/** Asking this much sooner keeps a busy server's fixes from waiting, and so missing their beat. */
const ASK_AHEAD_MS = 0.35 * SECOND;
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
  /** Asks PostgreSQL unless it has just answered. It delivers notifications before any answer. */
  isUpToDate(): boolean | Promise<boolean>;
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
  let heardUpTo = -Infinity;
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
      const askedAt = systemClock.elapsed();
      await client.query(text, values);
      heardUpTo = askedAt;
      answeredAt = systemClock.elapsed();
      unansweredChecks = 0;
    }).catch(fail);

  let pinging: Promise<boolean> | undefined;
  const ping = () =>
    (pinging ??= query("select 1").then(() => {
      pinging = undefined;
      return !ended;
    }));

  function check() {
    if (inTurn.activeCount > 0) {
      if (++unansweredChecks >= MAX_UNANSWERED_CHECKS) fail(new Error("No answer"));
    } else if (systemClock.elapsed() - answeredAt >= MAX_QUIET_MS) void ping();
  }

  client.on("error", fail).on("notification", ({ payload = "" }) => {
    const packet = read(payload);
    if (packet) onPacket(packet);
  });
  inTurn(async () => {
    await client.connect();
    if (!ended) checks = setInterval(check, CHECK_EVERY_MS);
  }).catch(fail);

  function isUpToDate() {
    const leftMs = heardUpTo + UP_TO_DATE_MS - systemClock.elapsed();
    if (leftMs < ASK_AHEAD_MS) void ping();
    return leftMs > 0 || ping();
  }

  return { query, isUpToDate, end };
}

/** The relay's own connection to PostgreSQL, which is opened again for as long as it is lost. */
export function keepConnected(connectionString: string, on: Callbacks) {
  let session: Session | undefined;
  let retryMs = MIN_RETRY_MS;
  let cancelRetry: (() => void) | undefined;
  let listening = false;
  let closed = false;

  async function connect() {
    const opened = openSession(connectionString, on.packet, (error, silentMs) => {
      session = undefined;
      listening = false;
      if (closed) return;
      on.lost(error, silentMs);
      cancelRetry = systemClock.after(retryMs, () => void connect());
      retryMs = Math.min(2 * retryMs, MAX_RETRY_MS);
    });
    session = opened;
    await opened.query(on.channels().map(listenTo).join(""));
    if (session !== opened || closed) return;
    retryMs = MIN_RETRY_MS;
    listening = true;
    on.connected();
  }
  void connect();

  return {
    /** Never throws. A query that does not run is covered by `lost` and the next `connected`. */
    query: async (text: string, values?: unknown[]) => session?.query(text, values),
    isUpToDate: () => listening && (session?.isUpToDate() ?? false),
    async close() {
      closed = true;
      cancelRetry?.();
      // Waits in line behind the last notifications.
      await session?.query("select 1");
      session?.end();
    },
  };
}
