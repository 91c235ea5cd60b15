import { DAY, MINUTE } from "@rtgo/shared";
import { lte } from "drizzle-orm";
import { currentDate } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { facebookNonces, mailedCodes, sessions } from "./schema";

export const forgetExpiredSignIns: Job = {
  name: "forget-expired-sign-ins",
  everyMs: 15 * MINUTE,
  async run(ctx) {
    // A sign-up outlives its code, so that a stranger's later one is still seen as a rival.
    const dayAgo = new Date(ctx.clock.now() - DAY);
    await ctx.db.delete(mailedCodes).where(lte(mailedCodes.expiresAt, dayAgo));
    for (const table of [facebookNonces, sessions]) {
      await ctx.db.delete(table).where(lte(table.expiresAt, currentDate(ctx)));
    }
  },
};
