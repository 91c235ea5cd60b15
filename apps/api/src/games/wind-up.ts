import type { UserId } from "@rtgo/shared";
import { and, eq, inArray, ne, sql } from "drizzle-orm";
import type { Context } from "../context";
import { removeFromGame } from "../invitations/removal";
import { invitations } from "../invitations/schema";
import { lockGames } from "./access";
import { cancel, finish } from "./lifecycle";
import { games } from "./schema";

/**
 * Cancels a user's planned games, ends their live ones and takes them out of other people's.
 * Call it before their account is deleted, in the same transaction.
 */
export async function windUpGames(tx: Context, userId: UserId): Promise<void> {
  const organized = tx.db.select({ id: games.id }).from(games).where(eq(games.organizerId, userId));
  const invited = tx.db
    .select({ id: invitations.gameId })
    .from(invitations)
    .where(and(eq(invitations.inviteeId, userId), ne(invitations.state, "removed")));
  const theirs = sql`${games.id} = any(array(${organized} union all ${invited}))`;

  for (const game of await lockGames(tx, and(theirs, inArray(games.state, ["planned", "live"])))) {
    if (game.organizerId !== userId) await removeFromGame(tx, game, userId, "remove");
    else if (game.state === "planned") await cancel(tx, game);
    else await finish(tx, game);
  }
}
