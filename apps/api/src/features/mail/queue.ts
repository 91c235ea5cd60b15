import {
  DAY,
  type GameId,
  HOUR,
  MINUTE,
  type Notice,
  SECOND,
  toIso,
  type UserId,
} from "@rtgo/shared";
import { and, eq, exists, inArray, lt, lte, min, ne, or, sql } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { notices } from "../notices/schema";
import { isMailed } from "./kinds";
import { queuedMails } from "./schema";

/** A mail waits until its game has had no news for this long, so that quick edits make one. */
export const QUIET_MS = 5 * SECOND;
/** How long a connected app has to show the notice. */
const APP_GRACE_MS = 2 * MINUTE;
const FIRST_RETRY_MS = 10 * SECOND;
const MAX_RETRY_MS = 2 * MINUTE;
/** As long as mail servers themselves go on trying (RFC 5321, 4.5.4.1). */
const GIVE_UP_AFTER_MS = 5 * DAY;

/** No mail waits this long, so a later time was set by a clock that has gone back since. */
export const MAX_AHEAD_MS = HOUR;

/** All that waits for one person about one game. It makes one mail. */
export interface QueuedMail {
  userId: UserId;
  gameId: GameId;
  failures: number;
  /** Oldest first. */
  notices: Pick<typeof notices.$inferSelect, "id" | "content">[];
}

const ofItsNotice = and(
  eq(notices.userId, queuedMails.userId),
  eq(notices.id, queuedMails.noticeId),
);

/** Call it in the transaction that stores the notice. */
export async function queueMail(tx: Context, userIds: UserId[], { id, gameId, kind }: Notice) {
  if (!gameId || !isMailed(kind) || !tx.publicUrl()) return;
  const now = currentDate(tx);
  await tx.db
    .insert(queuedMails)
    .values(userIds.map((userId) => ({ userId, noticeId: id, gameId, queuedAt: now, dueAt: now })));
}

export async function waitForApps(ctx: Context, userIds: UserId[], { id, createdAt }: Notice) {
  await ctx.db
    .update(queuedMails)
    .set({ dueAt: new Date(Date.parse(createdAt) + APP_GRACE_MS) })
    .where(and(eq(queuedMails.noticeId, id), inArray(queuedMails.userId, userIds)));
}

function dueTimes({ db, clock }: Context) {
  const { userId, gameId, dueAt, queuedAt } = queuedMails;
  const quietAt = sql`max(${queuedAt}) + ${QUIET_MS} * interval '1 ms'`;
  const at = sql`greatest(min(${dueAt}), ${quietAt})`;
  const isTooFar = sql`${at} > ${toIso(clock.now() + MAX_AHEAD_MS)}`;
  return db
    .select({ userId, gameId, at: sql`case when ${isTooFar} then 'epoch' else ${at} end`.as("at") })
    .from(queuedMails)
    .groupBy(userId, gameId)
    .as("due");
}

/** Infinity while the queue is empty. */
export async function nextDueAt(ctx: Context): Promise<number> {
  const due = dueTimes(ctx);
  const earliest = min(due.at).mapWith(queuedMails.dueAt);
  const { at } = theRow(await ctx.db.select({ at: earliest }).from(due));
  return at?.getTime() ?? Infinity;
}

/** Drops what an app has shown meanwhile, and what is too old. */
export async function dropNeedless(ctx: Context) {
  const shown = ctx.db
    .select({ id: notices.id })
    .from(notices)
    .where(and(ofItsNotice, ne(notices.status, "new")));
  const tooOld = lt(queuedMails.queuedAt, new Date(ctx.clock.now() - GIVE_UP_AFTER_MS));
  await ctx.db.delete(queuedMails).where(or(exists(shown), tooOld));
}

export async function readDue(ctx: Context, limit: number): Promise<QueuedMail[]> {
  const { userId, gameId, failures } = queuedMails;
  const due = dueTimes(ctx);
  const first = ctx.db
    .select({ userId: due.userId, gameId: due.gameId })
    .from(due)
    .where(lte(due.at, currentDate(ctx).toISOString()))
    .orderBy(due.at)
    .limit(limit);
  const rows = await ctx.db
    .select({ userId, gameId, failures, notice: { id: notices.id, content: notices.content } })
    .from(queuedMails)
    .innerJoin(notices, ofItsNotice)
    .where(sql`(${userId}, ${gameId}) in ${first}`)
    .orderBy(notices.seq);
  return [...Map.groupBy(rows, (row) => row.userId + row.gameId).values()].map((group) => ({
    ...theRow(group),
    notices: group.map(({ notice }) => notice),
  }));
}

/** SQL: a table `chosen` with a row for each notice of these mails. */
function chosen(mails: (QueuedMail & { dueAt?: Date })[]) {
  const rows = mails.flatMap(({ userId, dueAt, failures, notices: told }) =>
    told.map(({ id }) => ({ user_id: userId, notice_id: id, due_at: dueAt, failures })),
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
    as chosen(user_id uuid, notice_id uuid, due_at timestamptz, failures int)`;
}

const isChosen = sql`${queuedMails.userId} = chosen.user_id and ${queuedMails.noticeId} = chosen.notice_id`;

export async function removeFromQueue(ctx: Context, mails: QueuedMail[]) {
  if (mails.length === 0) return;
  await ctx.db
    .delete(queuedMails)
    .where(sql`exists (select from ${chosen(mails)} where ${isChosen})`);
}

export type PostponedMail = QueuedMail & { dueAt: Date };

export async function postpone(ctx: Context, mails: PostponedMail[]) {
  if (mails.length === 0) return;
  await ctx.db
    .update(queuedMails)
    .set({
      dueAt: sql`chosen.due_at`,
      failures: sql`chosen.failures`,
      // One that is still too far ahead would be due again at once.
      queuedAt: sql`least(${queuedMails.queuedAt}, ${toIso(ctx.clock.now())})`,
    })
    .from(chosen(mails))
    .where(isChosen);
}

export function retryLater({ clock }: Context, mail: QueuedMail): PostponedMail {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** mail.failures, MAX_RETRY_MS);
  return { ...mail, failures: mail.failures + 1, dueAt: new Date(clock.now() + waitMs) };
}
