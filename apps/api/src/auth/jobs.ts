import { MINUTE } from "@rtgo/shared";
import { lte } from "drizzle-orm";
import { currentDate } from "../context";
import type { Job } from "../jobs/job";
import { facebookNonces, mailedCodes, sessions } from "./schema";

export const forgetExpiredSignIns: Job = {
  name: "forget-expired-sign-ins",
  everyMs: 15 * MINUTE,
  async run(ctx) {
    for (const table of [mailedCodes, facebookNonces, sessions]) {
      await ctx.db.delete(table).where(lte(table.expiresAt, currentDate(ctx)));
    }
  },
};
