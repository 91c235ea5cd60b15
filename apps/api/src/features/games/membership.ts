import { type GameId, type StateFlag, statesWhere, type UserId } from "@rtgo/shared";
import { and, eq, inArray } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Context } from "../../core/context";
import { invitations } from "./invitations/schema";
import { games } from "./schema";

/** The invitations whose state has this meaning. */
export const invitationThat = (flag: StateFlag) => inArray(invitations.state, statesWhere(flag));

/** Who plays in which game, as a table: `isPlayer` for a query. */
export const memberships = (ctx: Context, alias = "memberships") =>
  unionAll(
    ctx.db.select({ gameId: games.id, userId: games.organizerId }).from(games),
    ctx.db
      .select({ gameId: invitations.gameId, userId: invitations.inviteeId })
      .from(invitations)
      .where(invitationThat("plays")),
  ).as(alias);

export async function playsIn(ctx: Context, gameId: GameId, userId: UserId): Promise<boolean> {
  const member = memberships(ctx);
  const rows = await ctx.db
    .select()
    .from(member)
    .where(and(eq(member.gameId, gameId), eq(member.userId, userId)));
  return rows.length > 0;
}
