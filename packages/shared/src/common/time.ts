export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of time on the server and the phone, so that tests can move it. */
export interface Clock {
  /** Wall time in epoch milliseconds. On a phone it can be wrong, and can jump. */
  now(): number;
  /** Milliseconds from an arbitrary start. Changing the wall clock does not move it. */
  elapsed(): number;
  /** Runs `task` once after `delayMs`, and returns a function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

// Timers overflow past this, and would fire at once.
const MAX_TIMER_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(delayMs, task) {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (remainingMs: number) => {
      timer =
        remainingMs > MAX_TIMER_MS
          ? setTimeout(wait, MAX_TIMER_MS, remainingMs - MAX_TIMER_MS)
          : setTimeout(task, Math.max(0, remainingMs));
    };
    wait(delayMs);
    return () => clearTimeout(timer);
  },
};

export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();
