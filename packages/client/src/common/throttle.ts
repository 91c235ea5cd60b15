import type { Clock } from "@rtgo/shared";

/** Runs `work` at once, and then at most once in each pause, by the injected clock. */
export function createThrottle(clock: Clock, pauseMs: number, work: () => void) {
  let due = false;
  let cancelPause: (() => void) | null = null;

  function runIfDue() {
    cancelPause = due ? clock.after(pauseMs, runIfDue) : null;
    if (!due) return;
    due = false;
    work();
  }

  return {
    request() {
      due = true;
      if (!cancelPause) runIfDue();
    },
    stop: () => cancelPause?.(),
  };
}
