import type { Context } from "../context";

/** Periodic work. It acts on whatever is overdue, so it catches up after downtime. */
export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}
