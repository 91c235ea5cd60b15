import type { Clock } from "@rtgo/shared";

const ROUND_MS = 25;
/** Fewer senders than this in a round gain nothing from waiting for each other. */
const CROWD = 4;

/**
 * Gathers a busy server's incoming messages into rounds. Handled one by one, each wakes the parsing
 * and checking code with cold caches, which costs more than the work. A quiet server adds no delay.
 */
export function createInbox(clock: Clock) {
  const senders = new Set<object>();
  let waiting: (() => void)[] = [];
  let crowded = false;
  let roundOpen = false;

  function flush() {
    const due = waiting;
    waiting = [];
    for (const handle of due) handle();
  }

  function closeRound() {
    crowded = senders.size >= CROWD;
    senders.clear();
    roundOpen = crowded;
    if (roundOpen) clock.after(ROUND_MS, closeRound);
    flush();
  }

  return {
    flush,
    receive(sender: object, handle: () => void) {
      senders.add(sender);
      if (!roundOpen) clock.after(ROUND_MS, closeRound);
      roundOpen = true;
      if (crowded) waiting.push(handle);
      else handle();
    },
  };
}
