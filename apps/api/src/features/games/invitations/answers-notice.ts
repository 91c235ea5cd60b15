import { meaningOf } from "@rtgo/shared";
import { and, desc, eq, gte, lt, ne, not, type SQL, sql } from "drizzle-orm";
import { askToRefresh, type Context } from "../../../core/context";
import { noticesOfKind } from "../../notices/inbox";
import { notices } from "../../notices/schema";
import { sendNotice } from "../../notices/send";
import { invitationThat } from "../membership";
import type { GameRow } from "../schema";
import { invitations } from "./schema";

const sinceOf = ({ content }: typeof notices.$inferSelect) =>
  content.kind === "answers" ? [new Date(content.since)] : [];

/** Requests have a notice of their own. Null when no answer from that time stands. */
async function sumUp(tx: Context, game: GameRow, since: Date, until?: Date) {
  const { answeredAt } = invitations;
  const howMany = (which: SQL) => sql<number>`(count(*) filter (where ${which}) over ())::int`;
  const [latest] = await tx.db
    .select({
      inviteeId: invitations.inviteeId,
      state: invitations.state,
      all: howMany(sql`true`),
      accepted: howMany(invitationThat("holdsPlace")),
      waitlisted: howMany(invitationThat("awaitsPlace")),
    })
    .from(invitations)
    .where(
      and(
        eq(invitations.gameId, game.id),
        invitationThat("onRoster"),
        not(invitationThat("awaitsApproval")),
        gte(answeredAt, since),
        until && lt(answeredAt, until),
      ),
    )
    .orderBy(desc(answeredAt))
    .limit(1);
  if (!latest) return null;

  const { all, accepted, waitlisted } = latest;
  const { awaitsPlace, answer } = meaningOf(latest);
  const content = {
    kind: "answers",
    gameTitle: game.title,
    since: since.toISOString(),
    latest: awaitsPlace ? "waitlisted" : (answer ?? "declined"),
    accepted,
    waitlisted,
    declined: all - accepted - waitlisted,
  } as const;
  return { content, actorId: latest.inviteeId };
}

/** Replaces the organizer's unread notice with one that sums up every answer since they looked. */
export async function announceAnswer(tx: Context, game: GameRow, answeredAt: Date | null) {
  if (!game.organizerId) return;
  const unread = await tx.db
    .delete(notices)
    .where(and(noticesOfKind(game.organizerId, game.id, "answers"), ne(notices.status, "read")))
    .returning();
  const since = unread.flatMap(sinceOf)[0] ?? answeredAt;
  const summary = since && (await sumUp(tx, game, since));
  if (!summary) return;
  const { content, actorId } = summary;
  await sendNotice(tx, [game.organizerId], content, { gameId: game.id, actorId });
}

/** Takes the answer given at that time out of the notice that told of it, read or not. */
export async function retractAnswer(tx: Context, game: GameRow, answeredAt: Date | null) {
  if (!game.organizerId || !answeredAt) return;
  const ofAnswers = noticesOfKind(game.organizerId, game.id, "answers");
  const all = await tx.db.select().from(notices).where(ofAnswers).orderBy(notices.seq);
  const times = all.flatMap(sinceOf);
  const at = times.findLastIndex((since) => since <= answeredAt);
  const [notice, since, until] = [all[at], times[at], times[at + 1]];
  if (!notice || !since) return;

  const summary = await sumUp(tx, game, since, until);
  const thatOne = and(ofAnswers, eq(notices.seq, notice.seq));
  if (summary) await tx.db.update(notices).set(summary).where(thatOne);
  else await tx.db.delete(notices).where(thatOne);
  askToRefresh(tx, [game.organizerId], "notices");
}
