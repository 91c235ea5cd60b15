import type { Clock } from "@rtgo/shared";

const ROUND_MS = 200;
/** Fewer senders than this in a round gain little from waiting for each other. */
const CROWD = 20;

/**
 * Gathers a busy server's routine messages into rounds. Handled one by one, each wakes the parsing
 * and checking code with cold caches, which costs more than the work. A quiet server adds no delay.
 */
export function createInbox(clock: Clock) {
  const recentSenders = new Set<object>();
  const waitingSenders = new Set<object>();
  let waiting: (() => void)[] = [];
  let countedFrom = -Infinity;
  let crowded = false;
  let cancelWait: (() => void) | undefined;

  function flush() {
    cancelWait?.();
    cancelWait = undefined;
    const due = waiting;
    waiting = [];
    waitingSenders.clear();
    for (const handle of due) handle();
  }

  /** Needs no timer, which would wake a quiet server a second time for each message. */
  function count(sender: object) {
    const countedMs = clock.elapsed() - countedFrom;
    if (countedMs >= ROUND_MS) {
      crowded = recentSenders.size >= CROWD && countedMs < 2 * ROUND_MS;
      recentSenders.clear();
      countedFrom = clock.elapsed();
    }
    recentSenders.add(sender);
  }

  return {
    flush,
    receive(sender: object, isRoutine: boolean, handle: () => void) {
      if (isRoutine) count(sender);
      if (isRoutine && crowded) {
        waiting.push(handle);
        waitingSenders.add(sender);
        cancelWait ??= clock.after(ROUND_MS, flush);
        return;
      }
      // Each sender's messages keep their order.
      if (waitingSenders.has(sender)) flush();
      handle();
    },
  };
}
