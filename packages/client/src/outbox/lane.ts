import { type Clock, Refusal, SECOND } from "@rtgo/shared";
import { backoffMs } from "../common/backoff";
import { isRefusal, isTemporary } from "../common/failures";
import type { Entry } from "./chunks";

/** What a lane needs to know of a kind. */
export interface Sender {
  batchSize: number;
  maxTries?: number;
  retryForever?: boolean;
  send(entries: Entry[]): Promise<unknown>;
  /** Takes the entries out of the queue, as delivered or refused. */
  finish(entries: Entry[], refusal?: Refusal): void;
}

export interface Lane {
  /** In the order in which they were queued. */
  entries: Set<Entry>;
  /** Sends until the lane is empty or must wait. */
  run(): Promise<void>;
  /** Ends the wait after a failure, because the link may be back. A rate limit still holds. */
  hurry(): void;
  stop(): void;
}

interface LaneOptions {
  clock: Clock;
  canSend(): boolean;
  /** A try made while the system reports no network is not held against the item. */
  hasNetwork(): boolean;
  senderOf(entry: Entry): Sender | undefined;
  report(error: unknown): void;
}

/** An item that breaks the server this often would otherwise hold up its lane for ever. */
const MAX_SERVER_ERRORS = 8;

export function createLane({ clock, canSend, hasNetwork, senderOf, report }: LaneOptions): Lane {
  const entries = new Set<Entry>();
  let running: Promise<void> | null = null;
  let cancelRetry: (() => void) | null = null;
  // Times and not only timers, since a backgrounded app's timers stand still.
  let retryAt = 0;
  let limitedUntil = 0;
  let hurried = false;
  let failed = { entry: null as Entry | null, tries: 0, countedTries: 0, serverErrors: 0 };

  function nextBatch(first: Entry, size: number) {
    const batch: Entry[] = [];
    for (const entry of entries) {
      if (entry.kind !== first.kind || batch.push(entry) === size) break;
    }
    return batch;
  }

  /** The refusal that ends the item, or undefined to try it again. */
  function judge(entry: Entry, sender: Sender, error: unknown) {
    if (failed.entry !== entry) failed = { entry, tries: 0, countedTries: 0, serverErrors: 0 };
    failed.tries += 1;
    if (isRefusal(error, "unavailable")) return undefined;
    if (sender.retryForever) {
      if (!isTemporary(error)) report(error);
      return undefined;
    }
    if (!isTemporary(error)) {
      if (error instanceof Refusal) return error;
      report(error);
      return new Refusal("internal", "The item could not be sent");
    }
    if (isRefusal(error, "internal") && ++failed.serverErrors >= MAX_SERVER_ERRORS) return error;
    if (hasNetwork() && ++failed.countedTries >= (sender.maxTries ?? Infinity)) {
      return new Refusal("unavailable", "The item could not be sent");
    }
    return undefined;
  }

  function stop() {
    cancelRetry?.();
    cancelRetry = null;
  }

  async function attempt(first: Entry, sender: Sender) {
    const batch = nextBatch(first, sender.batchSize);
    stop();
    hurried = false;
    try {
      await sender.send(batch);
      sender.finish(batch);
    } catch (error) {
      const refusal = judge(first, sender, error);
      if (refusal) sender.finish(batch, refusal);
      else if (isRefusal(error, "rate_limited")) {
        limitedUntil = clock.now() + Math.max(1, error.body.retryAfterS ?? 0) * SECOND;
      } else if (!hurried) retryAt = clock.now() + backoffMs(failed.tries - 1);
    }
  }

  async function drain() {
    for (;;) {
      const [first] = entries;
      const sender = first && senderOf(first);
      if (!sender || !canSend()) break;
      const waitMs = Math.max(retryAt, limitedUntil) - clock.now();
      if (waitMs > 0) {
        cancelRetry ??= clock.after(waitMs, resume);
        break;
      }
      await attempt(first, sender).catch(report);
    }
    running = null;
  }

  // The timer overrules the times, which a correction of the clock can push far ahead.
  function resume() {
    stop();
    retryAt = 0;
    limitedUntil = 0;
    void run();
  }

  function run() {
    running ??= Promise.resolve().then(drain);
    return running;
  }

  return {
    entries,
    run,
    hurry() {
      hurried = true;
      retryAt = 0;
    },
    stop,
  };
}
