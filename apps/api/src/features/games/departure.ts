import { isOpen, type UserId } from "@rtgo/shared";
import { and, eq, isNull, ne, notExists, or, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../core/context";
import { lockGames } from "./access";
import { removeFromGame } from "./invitations/removal";
import { invitations } from "./invitations/schema";
import { cancel, finish } from "./lifecycle";
import { invitationThat } from "./membership";
import { games } from "./schema";

/** SQL: the games that the user organizes or is invited to. */
function gamesOf({ db }: Context, userId: UserId) {
  const organized = db.select({ id: games.id }).from(games).where(eq(games.organizerId, userId));
  const invited = db
    .select({ id: invitations.gameId })
    .from(invitations)
    .where(and(eq(invitations.inviteeId, userId), invitationThat("onRoster")));
  return sql`${games.id} = any(array(${organized} union all ${invited}))`;
}

async function leaveGames(tx: Context, userId: UserId, which: SQL | undefined) {
  for (const game of await lockGames(tx, which)) {
    if (!isOpen(game.state)) continue;
    if (game.organizerId !== userId) await removeFromGame(tx, game, userId, "remove");
    else if (game.state === "planned") await cancel(tx, game);
    else await finish(tx, game);
  }
}

/** Ends a user's live games, and takes them out of other people's. */
export const leaveLiveGames = (tx: Context, userId: UserId) =>
  leaveGames(tx, userId, and(gamesOf(tx, userId), eq(games.state, "live")));

/**
 * Cancels a user's planned games, ends their live ones, takes them out of other people's, and
 * deletes those that nobody else is in or has asked for. Call it before the account is deleted, in its transaction.
 */
export async function windUpGames(tx: Context, userId: UserId): Promise<void> {
  const theirs = gamesOf(tx, userId);
  await leaveGames(tx, userId, theirs);

  const otherInvitees = tx.db
    .select({ id: invitations.id })
    .from(invitations)
    .where(
      and(
        eq(invitations.gameId, games.id),
        ne(invitations.inviteeId, userId),
        invitationThat("onRoster"),
      ),
    );
  const noOtherOrganizer = or(isNull(games.organizerId), eq(games.organizerId, userId));
  await tx.db.delete(games).where(and(theirs, noOtherOrganizer, notExists(otherInvitees)));
}
