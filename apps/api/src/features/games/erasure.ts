import type { UserId } from "@rtgo/shared";
import { eq, inArray, sql } from "drizzle-orm";
import { askToRefresh, type Context } from "../../core/context";
import { invitations } from "./invitations/schema";
import { gameBattlefields, games, organizerMessages } from "./schema";

/**
 * Clears where an organizer's games took place, their notes and their messages. Players keep the
 * title and the time. The games must be locked and over.
 */
export async function eraseOrganizerDetails(tx: Context, organizerId: UserId): Promise<void> {
  const organized = eq(games.organizerId, organizerId);
  const gameIds = tx.db.select({ id: games.id }).from(games).where(organized);
  await tx.db.delete(gameBattlefields).where(inArray(gameBattlefields.gameId, gameIds));
  await tx.db.delete(organizerMessages).where(inArray(organizerMessages.gameId, gameIds));
  // The new revision makes a calendar replace its entry.
  await tx.db
    .update(games)
    .set({ notes: null, meetingPoint: null, revision: sql`${games.revision} + 1` })
    .where(organized);
  const invited = await tx.db
    .update(invitations)
    .set({ plans: [] })
    .where(inArray(invitations.gameId, gameIds))
    .returning({ id: invitations.inviteeId });
  askToRefresh(tx, [...new Set(invited.map(({ id }) => id))], "games");
}
