import { DAY, MINUTE } from "@rtgo/shared";
import { and, eq, gt, inArray, isNull, lte } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { sendNotice } from "../notices/send";
import { purchases } from "./schema";

const WARNING_MS = 3 * DAY;
const BATCH = 200;

/** Marks and tells in one transaction, so that each trial gets exactly one notice. */
async function warnSome(tx: Context): Promise<number> {
  const now = currentDate(tx);
  const isDue = and(
    eq(purchases.state, "trial"),
    isNull(purchases.trialNoticeAt),
    gt(purchases.expiresAt, now),
    lte(purchases.expiresAt, new Date(now.getTime() + WARNING_MS)),
  );
  const some = tx.db.select({ id: purchases.id }).from(purchases).where(isDue).limit(BATCH);
  const warned = await tx.db
    .update(purchases)
    .set({ trialNoticeAt: now })
    .where(and(isDue, inArray(purchases.id, some)))
    .returning({ userId: purchases.userId, endsAt: purchases.expiresAt });
  for (const { userId, endsAt } of warned) {
    await sendNotice(tx, [userId], { kind: "trial_ending", endsAt: endsAt.toISOString() });
  }
  return warned.length;
}

export const warnOfEndingTrials: Job = {
  name: "warn-of-ending-trials",
  everyMs: 10 * MINUTE,
  async run(ctx) {
    while ((await inTransaction(ctx, warnSome)) === BATCH);
  },
};
