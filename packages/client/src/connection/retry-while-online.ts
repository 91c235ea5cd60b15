import type { Clock } from "@rtgo/shared";
import { retrying } from "../common/retrying";
import type { Connection } from "./connection";

/**
 * Wraps a fetch so that it never throws, and is tried again after a temporary failure for as long
 * as the socket is up. Once it is down, the next connect is the occasion to fetch.
 */
export type RetryWhileOnline = (fetch: () => Promise<unknown>) => () => Promise<void>;

export const createRetryWhileOnline =
  ({ store }: Connection, clock: Clock, report: (error: unknown) => void): RetryWhileOnline =>
  (fetch) => {
    const isOnline = () => store.getState().status === "online";
    const { run, cancel } = retrying(fetch, { clock, report, mayRetry: isOnline });
    store.subscribe(() => isOnline() || cancel());
    return run;
  };
