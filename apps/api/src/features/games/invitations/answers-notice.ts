import { meaningOf, type InvitationState } from "@rtgo/shared";
import { and, desc, eq, gte, ne, sql } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { notices } from "../../notices/schema";
import { sendNotice } from "../../notices/send";
import type { GameRow } from "../schema";
import { invitations } from "./schema";

/**
 * Replaces the organizer's unread notice of answers with one that sums up every answer since they
 * last looked. `answeredAt` is null after an undo, which only corrects an unread notice.
 */
export async function tellOrganizer(tx: Context, game: GameRow, answeredAt: Date | null) {
  if (!game.organizerId) return;
  const [unread] = await tx.db
    .delete(notices)
    .where(
      and(
        eq(notices.gameId, game.id),
        eq(notices.userId, game.organizerId),
        ne(notices.status, "read"),
        sql`${notices.content}->>'kind' = 'answers'`,
      ),
    )
    .returning();
  const since = unread?.content.kind === "answers" ? new Date(unread.content.since) : answeredAt;
  if (!since) return;

  const howMany = (state: InvitationState) =>
    sql<number>`(count(*) filter (where ${invitations.state} = ${state}) over ())::int`;
  const [latest] = await tx.db
    .select({
      inviteeId: invitations.inviteeId,
      state: invitations.state,
      accepted: howMany("accepted"),
      declined: howMany("declined"),
    })
    .from(invitations)
    .where(and(eq(invitations.gameId, game.id), gte(invitations.answeredAt, since)))
    .orderBy(desc(invitations.answeredAt))
    .limit(1);
  if (!latest) return;

  await sendNotice(
    tx,
    [game.organizerId],
    {
      kind: "answers",
      gameTitle: game.title,
      since: since.toISOString(),
      latest: meaningOf(latest).answer ?? "declined",
      accepted: latest.accepted,
      declined: latest.declined,
    },
    { gameId: game.id, actorId: latest.inviteeId },
  );
}
