import { DAY, type UserId } from "@rtgo/shared";
import { and, gt, inArray, lt } from "drizzle-orm";
import type { Context } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { sentMails } from "./schema";

const KEPT_FOR_MS = 7 * DAY;

export type SentMail = typeof sentMails.$inferInsert;

export function sentInLastDay(ctx: Context, userIds: UserId[]): Promise<SentMail[]> {
  const { userId, organizerId, gameId, sentAt } = sentMails;
  return ctx.db
    .select({ userId, organizerId, gameId, sentAt })
    .from(sentMails)
    .where(and(inArray(userId, userIds), gt(sentAt, new Date(ctx.clock.now() - DAY))));
}

export async function recordSent(ctx: Context, mails: SentMail[]) {
  if (mails.length > 0) await ctx.db.insert(sentMails).values(mails);
}

export const forgetSentMails: Job = {
  name: "forget-sent-mails",
  everyMs: DAY,
  async run({ db, clock }) {
    await db.delete(sentMails).where(lt(sentMails.sentAt, new Date(clock.now() - KEPT_FOR_MS)));
  },
};
