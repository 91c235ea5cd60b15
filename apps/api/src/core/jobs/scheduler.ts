import { MINUTE } from "@rtgo/shared";
import pLimit from "p-limit";
import type { Context } from "../context";
import { claim } from "./claim";
import type { Job } from "./job";

interface Scheduler {
  runDue(): Promise<void>;
  stop(): Promise<void>;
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
