import { type Clock, Refusal, SECOND } from "@rtgo/shared";
import { backoffMs } from "../common/backoff";
import { isRefusal, isTemporary } from "../common/failures";
import type { Entry } from "./chunks";

/** What a lane needs to know of a kind. */
export interface Sender {
  batchSize: number;
  mostTries?: number;
  send(entries: Entry[]): Promise<unknown>;
  /** Takes the entries out of the queue, as delivered or refused. */
  finish(entries: Entry[], refusal?: Refusal): void;
}

export interface Lane {
  /** In the order in which they were queued. */
  entries: Set<Entry>;
  /** Sends until the lane is empty or must wait. */
  run(): Promise<void>;
  /** The same, unless it is waiting after a failure. */
  nudge(): void;
  stop(): void;
}

interface LaneOptions {
  clock: Clock;
  canSend(): boolean;
  senderOf(entry: Entry): Sender | undefined;
  report(error: unknown): void;
}

/** An item that breaks the server this often would otherwise hold up its lane for ever. */
const MOST_SERVER_ERRORS = 8;

export function createLane({ clock, canSend, senderOf, report }: LaneOptions): Lane {
  const entries = new Set<Entry>();
  let running: Promise<void> | null = null;
  let cancelRetry: (() => void) | null = null;
  let askedAgain = false;
  let heldUntil = -Infinity;
  let failed = { entry: null as Entry | null, tries: 0, serverErrors: 0 };

  function nextBatch(first: Entry, size: number) {
    const batch: Entry[] = [];
    for (const entry of entries) {
      if (entry.kind !== first.kind || batch.push(entry) === size) break;
    }
    return batch;
  }

  /** The refusal that ends the item, or undefined to try it again. */
  function judge(entry: Entry, sender: Sender, error: unknown) {
    if (failed.entry !== entry) failed = { entry, tries: 0, serverErrors: 0 };
    if (!isTemporary(error)) {
      if (error instanceof Refusal) return error;
      report(error);
      return new Refusal("internal", "The item could not be sent");
    }
    if (isRefusal(error, "internal") && ++failed.serverErrors >= MOST_SERVER_ERRORS) return error;
    if (++failed.tries >= (sender.mostTries ?? Infinity)) {
      return new Refusal("unavailable", "The item could not be sent");
    }
    return undefined;
  }

  async function drain() {
    while (canSend()) {
      if (clock.elapsed() < heldUntil) return retryIn(heldUntil - clock.elapsed());
      const [first] = entries;
      const sender = first && senderOf(first);
      if (!sender) return;
      const batch = nextBatch(first, sender.batchSize);
      askedAgain = false;
      try {
        await sender.send(batch);
        sender.finish(batch);
      } catch (error) {
        const refusal = judge(first, sender, error);
        if (refusal) sender.finish(batch, refusal);
        else if (isRefusal(error, "rate_limited")) {
          heldUntil = clock.elapsed() + Math.max(1, error.body.retryAfterS ?? 0) * SECOND;
        } else if (!askedAgain) return retryIn(backoffMs(failed.tries - 1));
      }
    }
  }

  function retryIn(delayMs: number) {
    if (canSend()) cancelRetry = clock.after(delayMs, run);
  }

  function stop() {
    cancelRetry?.();
    cancelRetry = null;
  }

  function run() {
    stop();
    askedAgain = true;
    running ??= Promise.resolve()
      .then(drain)
      .catch(report)
      .finally(() => {
        running = null;
        // An entry can arrive between the end of the loop and this callback.
        if (askedAgain && !cancelRetry && hasWork()) void run();
      });
    return running;
  }

  function hasWork() {
    const [first] = entries;
    return canSend() && first !== undefined && senderOf(first) !== undefined;
  }

  return { entries, run, stop, nudge: () => void (cancelRetry ?? run()) };
}
