import { LIMITS, type Person, type Report } from "@rtgo/shared";
import { refuseArguments } from "./arguments";
import type { Command } from "./command";

/** A user's text could otherwise move the terminal's cursor, or pass for another report. */
const onOneLine = (text: string) => text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, " ");

const nameOf = ({ id, username }: Person) => (username ? `@${username}` : id);

function describe(report: Report): string {
  const { createdAt, reporter, reported, reportedIsDeleted, reason, details } = report;
  const by = reporter ? nameOf(reporter) : "a deleted account";
  const about = nameOf(reported) + (reportedIsDeleted ? " (deleted)" : "");
  const summary = `${createdAt} ${by} reported ${about} for ${reason}`;
  return details ? `${summary}: ${onOneLine(details)}` : summary;
}

export const reports: Command = {
  usage: "",
  summary: "List what users have reported, newest first",
  async *run(args, call) {
    refuseArguments(args);
    let cursor: string | undefined;
    do {
      const page = await call("listReports", { query: { cursor, limit: LIMITS.maxPageItems } });
      if (!cursor && page.items.length === 0) yield "No reports.";
      yield* page.items.map(describe);
      cursor = page.nextCursor;
    } while (cursor);
  },
};
