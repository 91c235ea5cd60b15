import {
  DAY,
  type GameId,
  type Notice,
  type Page,
  type PageQuery,
  type UserId,
} from "@rtgo/shared";
import { and, type Column, desc, eq, inArray, lt, ne, not, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import type { Job } from "../../core/jobs/job";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { notices } from "./schema";

const KEPT_FOR_MS = 90 * DAY;

const isOfKind = (kind: Notice["kind"]) => sql`${notices.content}->>'kind' = ${kind}`;

/** SQL: a user's notices of one kind about one game. */
export const noticesOfKind = (userId: UserId | Column, gameId: GameId, kind: Notice["kind"]) =>
  and(eq(notices.gameId, gameId), eq(notices.userId, userId), isOfKind(kind));

export async function listNotices(
  ctx: Context,
  userId: UserId,
  query: PageQuery & { status?: "new" },
): Promise<Page<Notice> & { unreadCount: number }> {
  const before = readCursor(query, z.int());
  const rows = await ctx.db
    .select({ notice: notices, actor: personColumns })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.actorId))
    .where(
      and(
        eq(notices.userId, userId),
        query.status && eq(notices.status, query.status),
        before === undefined ? undefined : lt(notices.seq, before),
      ),
    )
    .orderBy(desc(notices.seq))
    .limit(query.limit + 1);

  const page = toPage(rows, query, ({ notice }) => notice.seq);
  const items = page.items.map(({ notice: { id, gameId, status, createdAt, content }, actor }) => ({
    ...content,
    id,
    gameId,
    status,
    actor: actor && toPerson(actor),
    createdAt: createdAt.toISOString(),
  }));
  const unread = and(eq(notices.userId, userId), ne(notices.status, "read"));
  return { ...page, items, unreadCount: await ctx.db.$count(notices, unread) };
}

export async function markShown(ctx: Context, userId: UserId, ids: string[]): Promise<void> {
  await ctx.db
    .update(notices)
    .set({ status: "shown" })
    .where(and(eq(notices.userId, userId), inArray(notices.id, ids), eq(notices.status, "new")));
}

export async function markRead(
  ctx: Context,
  userId: UserId,
  gameId?: GameId,
  { except }: { except?: Notice["kind"] } = {},
): Promise<void> {
  const which = and(gameId && eq(notices.gameId, gameId), except && not(isOfKind(except)));
  await ctx.db
    .update(notices)
    .set({ status: "read" })
    .where(and(eq(notices.userId, userId), which, ne(notices.status, "read")));
}

export const forgetOldNotices: Job = {
  name: "forget-old-notices",
  everyMs: DAY,
  async run({ db, clock }) {
    await db.delete(notices).where(lt(notices.createdAt, new Date(clock.now() - KEPT_FOR_MS)));
  },
};
