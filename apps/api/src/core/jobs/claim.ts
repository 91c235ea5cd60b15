import { SECOND } from "@rtgo/shared";
import { and, eq, gt, lte, or } from "drizzle-orm";
import { type Context, currentDate } from "../context";
import type { Job } from "./job";
import { jobRuns } from "./schema";

type Period = Pick<Job, "name" | "everyMs">;

/** How far the clocks of two servers may differ before both run a job in one period. */
const MAX_CLOCK_SKEW_MS = 10 * SECOND;

/** Moves the job's next run forward. Of several servers, one wins, and is given the new time. */
export async function claim(ctx: Context, { name, everyMs }: Period): Promise<Date | undefined> {
  const nextRunAt = new Date(ctx.clock.now() + everyMs);
  const due = lte(jobRuns.nextRunAt, currentDate(ctx));
  // More than a period away, so it was set by a clock that has gone back since.
  const tooFar = gt(jobRuns.nextRunAt, new Date(nextRunAt.getTime() + MAX_CLOCK_SKEW_MS));
  const [won] = await ctx.db
    .insert(jobRuns)
    .values({ name, nextRunAt })
    .onConflictDoUpdate({
      target: jobRuns.name,
      set: { nextRunAt },
      setWhere: or(due, tooFar),
    })
    .returning();
  return won?.nextRunAt;
}

/** Runs `work` unless another server is running it, and tells which. It must end within the period. */
export async function withLease(ctx: Context, period: Period, work: () => Promise<void>) {
  const endsAt = await claim(ctx, period);
  if (!endsAt) return false;
  const isOurs = and(eq(jobRuns.name, period.name), eq(jobRuns.nextRunAt, endsAt));
  try {
    await work();
  } finally {
    await ctx.db.delete(jobRuns).where(isOurs);
  }
  return true;
}
