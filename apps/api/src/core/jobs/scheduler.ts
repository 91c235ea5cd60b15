import { MINUTE, SECOND } from "@rtgo/shared";
import { gt, lte, or } from "drizzle-orm";
import pLimit from "p-limit";
import { type Context, currentDate } from "../context";
import type { Job } from "./job";
import { jobRuns } from "./schema";

interface Scheduler {
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** How far the clocks of two servers may differ before both run a job in one period. */
const MAX_CLOCK_SKEW_MS = 10 * SECOND;

/** Moves the job's next run forward. Of several servers, one wins. */
async function claim(ctx: Context, { name, everyMs }: Job): Promise<boolean> {
  const nextRunAt = new Date(ctx.clock.now() + everyMs);
  const due = lte(jobRuns.nextRunAt, currentDate(ctx));
  // More than a period away, so it was set by a clock that has gone back since.
  const tooFar = gt(jobRuns.nextRunAt, new Date(nextRunAt.getTime() + MAX_CLOCK_SKEW_MS));
  const won = await ctx.db
    .insert(jobRuns)
    .values({ name, nextRunAt })
    .onConflictDoUpdate({
      target: jobRuns.name,
      set: { nextRunAt },
      setWhere: or(due, tooFar),
    })
    .returning();
  return won.length > 0;
}

export function startScheduler(ctx: Context, jobs: Job[]): Scheduler {
  const oneAtATime = pLimit(1);
  let stopped = false;
  let cancelTick = ctx.clock.after(0, tick);

  async function runRound() {
    if (stopped) return;
    await ctx.limiter.forgetEnded().catch((err) => ctx.log.error({ err }, "clean-up failed"));
    for (const job of jobs) {
      if (stopped) return;
      try {
        if (await claim(ctx, job)) await job.run(ctx);
      } catch (err) {
        ctx.log.error({ err, job: job.name }, "job failed");
      }
    }
  }

  const runDue = () => oneAtATime(runRound);

  function tick() {
    cancelTick = ctx.clock.after(MINUTE, tick);
    void runDue();
  }

  return {
    runDue,
    stop() {
      cancelTick();
      stopped = true;
      return oneAtATime(() => {});
    },
  };
}
