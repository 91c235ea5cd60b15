import { isTemporary } from "@rtgo/client";
import { shareRuns } from "@rtgo/shared";
import type { Running, Stage } from "./stage";

interface Routine extends Running {
  /** Runs it now, or once more after the run under way. */
  hurry(): void;
}

/** Runs `task` now and then every `everyMs`, one run at a time. A failed run is left to the next. */
export function startRoutine(stage: Stage, everyMs: number, task: () => Promise<void>): Routine {
  let stopped = false;
  let cancelTimer = () => {};

  const hurry = shareRuns(async () => {
    if (stopped) return;
    cancelTimer();
    cancelTimer = stage.clock.after(everyMs, hurry);
    await task().catch((error) => isTemporary(error) || stage.onError(error));
  });

  void hurry();
  return {
    hurry,
    stop() {
      stopped = true;
      cancelTimer();
      // This run does nothing, and ends after the one under way.
      return hurry();
    },
  };
}
