import {
  DAY,
  HOUR,
  type NewReport,
  type Page,
  type PageQuery,
  type Report,
  REPORT_KEPT_DAYS,
  type UserId,
} from "@rtgo/shared";
import { desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { type Context, currentDate } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import type { Job } from "../../core/jobs/job";
import { lockPair } from "../friends/pair";
import { reports } from "../friends/schema";
import { loadPerson, toPerson } from "../users/person";
import { users } from "../users/schema";

export async function reportUser(
  ctx: Context,
  reporterId: UserId,
  { userId, ...report }: NewReport,
) {
  await ctx.limiter.spend("reportsPerDay", reporterId);
  await lockPair(ctx, [reporterId, userId], async (tx) => {
    const { username } = await loadPerson(tx, userId);
    await tx.db.insert(reports).values({
      ...report,
      reporterId,
      reportedId: userId,
      reportedUsername: username,
      createdAt: currentDate(tx),
    });
  });
  ctx.log.warn({ reason: report.reason }, "a user was reported");
}

const deletedUserOf = ({ reportedId, reportedUsername }: typeof reports.$inferSelect) => ({
  id: reportedId,
  username: reportedUsername,
  displayName: "",
  avatarKey: null,
});

export async function listReports(ctx: Context, query: PageQuery): Promise<Page<Report>> {
  const before = readCursor(query, z.int32());
  const [reporter, reported] = [alias(users, "reporter"), alias(users, "reported")];
  const rows = await ctx.db
    .select()
    .from(reports)
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .leftJoin(reported, eq(reported.id, reports.reportedId))
    .where(before === undefined ? undefined : lt(reports.id, before))
    .orderBy(desc(reports.id))
    .limit(query.limit + 1);
  const items = rows.map((row) => ({
    ...row.reports,
    reporter: row.reporter && toPerson(row.reporter),
    reported: toPerson(row.reported ?? deletedUserOf(row.reports)),
    reportedIsDeleted: row.reported === null,
    createdAt: row.reports.createdAt.toISOString(),
  }));
  return toPage(items, query, ({ id }) => id);
}

export const forgetOldReports: Job = {
  name: "forget-old-reports",
  everyMs: HOUR,
  async run({ db, clock }) {
    const oldestKept = new Date(clock.now() - REPORT_KEPT_DAYS * DAY);
    await db.delete(reports).where(lt(reports.createdAt, oldestKept));
  },
};
