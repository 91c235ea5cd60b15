import { isTemporary } from "@rtgo/client";
import type { Running, Stage } from "./stage";

export interface Routine extends Running {
  /** Runs it now, or once more after the run under way. */
  hurry(): void;
}

/** Runs `task` now and then every `everyMs`, one run at a time. A failed run is left to the next. */
export function startRoutine(stage: Stage, everyMs: number, task: () => Promise<void>): Routine {
  let runs = Promise.resolve();
  let waiting = false;
  let stopped = false;
  let cancelTimer = () => {};

  async function run() {
    waiting = false;
    if (stopped) return;
    cancelTimer();
    cancelTimer = stage.clock.after(everyMs, hurry);
    await task().catch((error) => isTemporary(error) || stage.onError(error));
  }

  function hurry() {
    if (waiting) return;
    waiting = true;
    runs = runs.then(run);
  }

  hurry();
  return {
    hurry,
    stop() {
      stopped = true;
      cancelTimer();
      return runs;
    },
  };
}
