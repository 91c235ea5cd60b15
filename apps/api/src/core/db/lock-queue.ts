import { MINUTE, Refusal, systemClock } from "@rtgo/shared";
import pLimit, { type LimitFunction } from "p-limit";
import type { Db } from "./open";

/** Its caller has given up by then, and a queue must not outgrow an outage. */
const MAX_WAIT_MS = MINUTE;

/** By database handle, so servers share none, and an open transaction never waits behind others. */
const queuesByDb = new WeakMap<Db, Map<string, { limit: LimitFunction; size: number }>>();

/**
 * Runs this server's takers of one row lock one at a time. They wait here and not in PostgreSQL,
 * where each would hold one of the pool's few connections.
 */
export async function queueForLock<T>(db: Db, name: string, work: () => Promise<T>): Promise<T> {
  const queues = queuesByDb.getOrInsertComputed(db, () => new Map());
  const queue = queues.getOrInsertComputed(name, () => ({ limit: pLimit(1), size: 0 }));
  const queuedAt = systemClock.elapsed();
  queue.size += 1;
  try {
    return await queue.limit(() => {
      if (systemClock.elapsed() - queuedAt <= MAX_WAIT_MS) return work();
      throw new Refusal("unavailable", "The server is catching up. Try again.");
    });
  } finally {
    if (--queue.size === 0) queues.delete(name);
  }
}
