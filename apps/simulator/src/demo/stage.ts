import type { Clock } from "@rtgo/shared";

/** What every part of the demo runs on. */
export interface Stage {
  /** A server in local mode. */
  url: string;
  clock: Clock;
  onError(error: unknown): void;
}

export interface Running {
  stop(): Promise<void>;
}
