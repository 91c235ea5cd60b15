import type { NewReport, Page, PageQuery, Report, UserId } from "@rtgo/shared";
import { desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { type Context, currentDate } from "../context";
import { readCursor, toPage } from "../db/paging";
import { toPerson } from "../users/person";
import { users } from "../users/schema";
import { lockPair } from "./pair";
import { reports } from "./schema";

export async function reportUser(
  ctx: Context,
  reporterId: UserId,
  { userId, ...report }: NewReport,
) {
  await ctx.limiter.spend("report", reporterId);
  await lockPair(ctx, [reporterId, userId], (tx) =>
    tx.db
      .insert(reports)
      .values({ ...report, reporterId, reportedId: userId, createdAt: currentDate(tx) }),
  );
  ctx.log.warn({ reason: report.reason }, "a user was reported");
}

export async function listReports(ctx: Context, query: PageQuery): Promise<Page<Report>> {
  const before = readCursor(query, z.int32());
  const [reporter, reported] = [alias(users, "reporter"), alias(users, "reported")];
  const rows = await ctx.db
    .select()
    .from(reports)
    .innerJoin(reporter, eq(reporter.id, reports.reporterId))
    .innerJoin(reported, eq(reported.id, reports.reportedId))
    .where(before === undefined ? undefined : lt(reports.id, before))
    .orderBy(desc(reports.id))
    .limit(query.limit + 1);
  const items = rows.map((row) => ({
    ...row.reports,
    reporter: toPerson(row.reporter),
    reported: toPerson(row.reported),
    createdAt: row.reports.createdAt.toISOString(),
  }));
  return toPage(items, query, ({ id }) => id);
}
