import { MINUTE, SECOND, systemClock } from "@rtgo/shared";
import type { Bus, BusEvents, Topic } from "../bus";
import type { Context } from "../context";
import type { SocketServer } from "../sockets/types";
import { connectAdapter } from "./adapter";
import { createPeers, type Letter } from "./peers";

const HEARTBEAT_MS = 5 * SECOND;
/** Covers slow commits, and servers whose clocks differ. */
const CATCH_UP_MARGIN_MS = MINUTE;

type BusEvent = [Topic, BusEvents[Topic]];

/**
 * Carries the bus between the servers on one PostgreSQL. A server greets the others when it starts
 * to listen, and sends nothing more unless one answers. Settles once this server listens.
 */
export async function startRelay(ctx: Context, bus: Bus, io: SocketServer, databaseUrl: string) {
  const from = crypto.randomUUID();
  const firstListening = Promise.withResolvers<void>();
  let lastNumber = 0;
  let unsent: BusEvent[] = [];
  let lastSendFailed = false;
  let deafSince: number | undefined;
  let stopped = false;
  let cancelHeartbeat: (() => void) | undefined;

  const peers = createPeers(systemClock, {
    open({ events = "[]" }) {
      for (const [topic, payload] of JSON.parse(events) as BusEvent[]) bus.deliver(topic, payload);
    },
    met: () => queueMicrotask(send),
    missed,
  });

  function missed(forMs: number) {
    bus.deliver("eventsMissed", { since: ctx.clock.now() - forMs - CATCH_UP_MARGIN_MS });
  }

  function send(leaving?: true) {
    if (stopped) return;
    const events = unsent.length > 0 ? JSON.stringify(unsent) : undefined;
    unsent = [];
    io.serverSideEmit("letter", { from, number: ++lastNumber, events, leaving } satisfies Letter);
    keepBeating();
  }

  function keepBeating() {
    if (stopped || !(peers.any() || lastSendFailed)) return;
    cancelHeartbeat ??= systemClock.after(HEARTBEAT_MS, () => {
      cancelHeartbeat = undefined;
      lastSendFailed = false;
      send();
      peers.forgetSilent();
    });
  }

  const connection = connectAdapter(databaseUrl, {
    listening() {
      if (deafSince !== undefined) missed(systemClock.elapsed() - deafSince);
      deafSince = undefined;
      bus.deliver("relayChanged", { listening: true });
      send();
      firstListening.resolve();
    },
    deafened() {
      ctx.log.warn("the relay between servers lost its connection");
      deafSince ??= systemClock.elapsed();
      bus.deliver("relayChanged", { listening: false });
    },
    failed(err) {
      if (stopped) return;
      ctx.log.warn({ err }, "the relay between servers failed");
      lastSendFailed = true;
      keepBeating();
    },
  });
  io.adapter(connection.adapter);
  io.on("letter", peers.receive);

  bus.relayThrough((topic, payload) => {
    if (!peers.any()) lastNumber += 1;
    else if (unsent.push([topic, payload]) === 1) queueMicrotask(send);
  });

  await firstListening.promise;
  return async function stop() {
    if (peers.any()) send(true);
    stopped = true;
    cancelHeartbeat?.();
    peers.forgetAll();
    await io.sockets.adapter.close();
    await connection.close();
  };
}
