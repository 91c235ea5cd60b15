import { type Clock, type GameId, MINUTE, systemClock } from "@rtgo/shared";
import { type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Logger } from "pino";
import { type Bus, type BusEvent, gameOf, type Relay } from "../bus";
import { keepConnected, listenTo, unlistenTo } from "./connection";
import { type Packet, toParts } from "./packets";
import { createPeers } from "./peers";

/** Covers slow commits, and servers whose clocks differ. */
const CATCH_UP_MARGIN_MS = MINUTE;
/** A commit that nothing was heard of for this long was rolled back. */
const MAX_COMMIT_MS = 10 * MINUTE;

const COMMON_CHANNEL = "rtgo";
const channelOf = (gameId?: string) => (gameId ? `rtgo ${gameId}` : COMMON_CHANNEL);

/** What a server says of itself. `lostMs` is how long it was cut off, and so may have failed to send. */
type PeerMessage =
  | { says: "hello" | "here" | "following"; gameIds: GameId[]; lostMs?: number }
  | { says: "unfollowing"; gameId: GameId }
  | { says: "goodbye" };
type Message = BusEvent | PeerMessage;

interface Numbered {
  id: number;
  message: Message;
}

function notifyStatement(from: string, messages: Numbered[]): SQL {
  const rows = messages.flatMap(({ id, message }) => {
    const channel = channelOf("topic" in message ? gameOf(message) : undefined);
    return toParts({ from, id, json: JSON.stringify(message) }).map((part) => ({ channel, part }));
  });
  const channels = sql.param(rows.map(({ channel }) => channel));
  const parts = sql.param(rows.map(({ part }) => part));
  return sql`select pg_notify(channel, part)
    from unnest(${channels}::text[], ${parts}::text[]) as sent(channel, part)`;
}

interface RelayOptions {
  databaseUrl: string;
  bus: Bus;
  clock: Clock;
  log: Logger;
}

/**
 * Carries the bus between the servers on one PostgreSQL, by LISTEN and NOTIFY. Each live game has
 * a channel of its own. Settles once this server listens.
 */
export async function startRelay({ databaseUrl, bus, clock, log }: RelayOptions) {
  const self = crypto.randomUUID();
  const dialect = new PgDialect();
  const firstConnected = Promise.withResolvers<void>();
  const peers = createPeers();
  const followed = new Set<GameId>();
  /** This server's events that wait for their commit's reply or notification, whichever is first. */
  const uncommitted = new Map<number, { event: BusEvent; sentAt: number }>();
  let unsent: Numbered[] = [];
  let lastId = 0;
  let lostAt: number | undefined;

  function flush() {
    if (unsent.length === 0) return;
    const statement = dialect.sqlToQuery(notifyStatement(self, unsent));
    unsent = [];
    void connection.query(statement.sql, statement.params);
  }

  function send(message: Message) {
    if (unsent.push({ id: ++lastId, message }) === 1) queueMicrotask(flush);
  }

  function deliverCommitted(id: number) {
    const waiting = uncommitted.get(id);
    uncommitted.delete(id);
    if (waiting) bus.deliver(waiting.event);
  }

  function forgetRolledBack() {
    for (const [id, { sentAt }] of uncommitted) {
      if (systemClock.elapsed() - sentAt < MAX_COMMIT_MS) return;
      uncommitted.delete(id);
    }
  }

  function catchUp(lostMs: number) {
    const since = clock.now() - lostMs - CATCH_UP_MARGIN_MS;
    bus.deliver({ topic: "eventsMissed", payload: { since } });
  }

  function receive({ from, id, json }: Packet) {
    if (from === self) return deliverCommitted(id);
    const message = JSON.parse(json) as Message;
    if ("topic" in message) return bus.deliver(message);
    if (message.says === "unfollowing") return peers.unfollow(from, message.gameId);
    if (message.says !== "following") peers.forget(from);
    if (message.says === "goodbye") return;
    for (const gameId of peers.follow(from, message.gameIds)) {
      send({ topic: "seatsMissed", payload: { gameId } });
    }
    if (message.says === "hello") send({ says: "here", gameIds: [...followed] });
    if (message.lostMs !== undefined) catchUp(message.lostMs);
  }

  const connection = keepConnected(databaseUrl, {
    channels: () => [COMMON_CHANNEL, ...Array.from(followed, channelOf)],
    packet: receive,
    connected() {
      const lostMs = lostAt === undefined ? undefined : systemClock.elapsed() - lostAt;
      lostAt = undefined;
      send({ says: "hello", gameIds: [...followed], lostMs });
      if (lostMs !== undefined) {
        log.info("the relay between servers is connected again");
        catchUp(lostMs);
      }
      firstConnected.resolve();
    },
    lost(err, silentMs) {
      if (lostAt !== undefined) return;
      lostAt = systemClock.elapsed() - silentMs;
      log.warn({ err }, "the relay between servers lost its connection");
    },
  });

  const relay: Relay = {
    send(event) {
      if (event.topic !== "seatsChanged" || peers.want(event.payload.gameId)) send(event);
    },
    isUpToDate: connection.isUpToDate,
    async sendWithCommit(tx, events) {
      forgetRolledBack();
      const sentAt = systemClock.elapsed();
      const numbered = events.map((message) => ({ id: ++lastId, message }));
      for (const { id, message } of numbered) uncommitted.set(id, { event: message, sentAt });
      await tx.execute(notifyStatement(self, numbered));
      return () => numbered.forEach(({ id }) => deliverCommitted(id));
    },
    follow(gameId) {
      followed.add(gameId);
      send({ says: "following", gameIds: [gameId] });
      return connection.query(listenTo(channelOf(gameId)));
    },
    unfollow(gameId) {
      followed.delete(gameId);
      send({ says: "unfollowing", gameId });
      void connection.query(unlistenTo(channelOf(gameId)));
    },
  };
  bus.relayThrough(relay);

  await firstConnected.promise;
  return function stop() {
    send({ says: "goodbye" });
    flush();
    return connection.close();
  };
}
