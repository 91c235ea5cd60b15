import type { Clock } from "@rtgo/shared";
import { backoffMs } from "./backoff";
import { isTemporary } from "./failures";

interface RetryOptions {
  clock: Clock;
  report(error: unknown): void;
  mayRetry(): boolean;
}

/** `run` never throws, and after a temporary failure it runs again, each time a little later. */
export function retrying(task: () => Promise<unknown>, { clock, report, mayRetry }: RetryOptions) {
  let failures = 0;
  let cancelRetry = () => {};

  async function run() {
    cancelRetry();
    try {
      await task();
      failures = 0;
    } catch (error) {
      report(error);
      cancelRetry();
      if (isTemporary(error) && mayRetry()) cancelRetry = clock.after(backoffMs(failures++), run);
    }
  }

  return { run, cancel: () => cancelRetry() };
}
