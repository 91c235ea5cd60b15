import { isOpen, type UserId } from "@rtgo/shared";
import { and, eq, isNull, ne, notExists, or, sql } from "drizzle-orm";
import type { Context } from "../context";
import { removeFromGame } from "../invitations/removal";
import { invitations } from "../invitations/schema";
import { lockGames } from "./access";
import { cancel, finish } from "./lifecycle";
import { invitationThat } from "./membership";
import { games } from "./schema";

/**
 * Cancels a user's planned games, ends their live ones, takes them out of other people's, and
 * deletes those that nobody else can see. Call it before the account is deleted, in its transaction.
 */
export async function windUpGames(tx: Context, userId: UserId): Promise<void> {
  const standing = invitationThat("seesGame");
  const organized = tx.db.select({ id: games.id }).from(games).where(eq(games.organizerId, userId));
  const invited = tx.db
    .select({ id: invitations.gameId })
    .from(invitations)
    .where(and(eq(invitations.inviteeId, userId), standing));
  const theirs = sql`${games.id} = any(array(${organized} union all ${invited}))`;

  for (const game of await lockGames(tx, theirs)) {
    if (!isOpen(game.state)) continue;
    if (game.organizerId !== userId) await removeFromGame(tx, game, userId, "remove");
    else if (game.state === "planned") await cancel(tx, game);
    else await finish(tx, game);
  }

  const otherInvitees = tx.db
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(eq(invitations.gameId, games.id), ne(invitations.inviteeId, userId), standing));
  const noOtherOrganizer = or(isNull(games.organizerId), eq(games.organizerId, userId));
  await tx.db.delete(games).where(and(theirs, noOtherOrganizer, notExists(otherInvitees)));
}
