import { MINUTE } from "@rtgo/shared";
import { lte } from "drizzle-orm";
import { type Context, currentDate } from "../context";
import type { Job } from "./job";
import { jobRuns } from "./schema";

interface Scheduler {
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Moves the job's next run forward. Of several servers, one wins. */
async function claim(ctx: Context, { name, everyMs }: Job): Promise<boolean> {
  const nextRunAt = new Date(ctx.clock.now() + everyMs);
  const won = await ctx.db
    .insert(jobRuns)
    .values({ name, nextRunAt })
    .onConflictDoUpdate({
      target: jobRuns.name,
      set: { nextRunAt },
      setWhere: lte(jobRuns.nextRunAt, currentDate(ctx)),
    })
    .returning();
  return won.length > 0;
}

export function startScheduler(ctx: Context, jobs: Job[]): Scheduler {
  let running = Promise.resolve();
  let cancelTick = ctx.clock.after(0, tick);

  async function runRound() {
    await ctx.limiter.forgetEnded().catch((err) => ctx.log.error({ err }, "clean-up failed"));
    for (const job of jobs) {
      try {
        if (await claim(ctx, job)) await job.run(ctx);
      } catch (err) {
        ctx.log.error({ err, job: job.name }, "job failed");
      }
    }
  }

  const runDue = () => (running = running.then(runRound));

  function tick() {
    cancelTick = ctx.clock.after(MINUTE, tick);
    void runDue();
  }

  return {
    runDue,
    stop() {
      cancelTick();
      return running;
    },
  };
}
