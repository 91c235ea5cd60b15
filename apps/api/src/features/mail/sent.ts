import { DAY, type UserId } from "@rtgo/shared";
import { and, between, inArray, lt } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { users } from "../users/schema";
import { MAX_AHEAD_MS } from "./queue";
import { sentMails } from "./schema";

const KEPT_FOR_MS = 7 * DAY;

export type SentMail = typeof sentMails.$inferInsert;

export function sentInLastDay(ctx: Context, userIds: UserId[]): Promise<SentMail[]> {
  const { userId, organizerId, gameId, sentAt } = sentMails;
  const now = ctx.clock.now();
  return ctx.db
    .select({ userId, organizerId, gameId, sentAt })
    .from(sentMails)
    .where(
      and(
        inArray(userId, userIds),
        between(sentAt, new Date(now - DAY), new Date(now + MAX_AHEAD_MS)),
      ),
    );
}

const usersOf = ({ userId, organizerId }: SentMail) =>
  organizerId ? [userId, organizerId] : [userId];

/** Leaves out those whose reader or organizer was deleted while the mail was on its way. */
export async function recordSent(ctx: Context, mails: SentMail[]) {
  if (mails.length === 0) return;
  await inTransaction(ctx, async ({ db }) => {
    const named = await db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, mails.flatMap(usersOf)))
      .orderBy(users.id)
      .for("key share");
    const existing = new Set(named.map(({ id }) => id));
    const kept = mails.filter((mail) => usersOf(mail).every((id) => existing.has(id)));
    if (kept.length > 0) await db.insert(sentMails).values(kept);
  });
}

export const forgetSentMails: Job = {
  name: "forget-sent-mails",
  everyMs: DAY,
  async run({ db, clock }) {
    await db.delete(sentMails).where(lt(sentMails.sentAt, new Date(clock.now() - KEPT_FOR_MS)));
  },
};
