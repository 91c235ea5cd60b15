import type { Clock } from "@rtgo/shared";
import { backoffMs } from "../common/backoff";
import { isTemporary } from "../common/failures";
import type { Connection } from "./connection";

/**
 * Wraps a fetch so that it never throws, and is tried again after a temporary failure for as long
 * as the socket is up. Once it is down, the next connect is the occasion to fetch.
 */
export type Insist = (fetch: () => Promise<unknown>) => () => Promise<void>;

export const createInsist =
  ({ store }: Connection, clock: Clock, report: (error: unknown) => void): Insist =>
  (fetch) => {
    let failures = 0;
    let cancelRetry = () => {};
    const isOnline = () => store.getState().status === "online";
    store.subscribe(() => isOnline() || cancelRetry());

    return async function run() {
      cancelRetry();
      try {
        await fetch();
        failures = 0;
      } catch (error) {
        report(error);
        cancelRetry();
        if (isTemporary(error) && isOnline()) cancelRetry = clock.after(backoffMs(failures++), run);
      }
    };
  };
