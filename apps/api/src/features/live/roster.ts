import type { GameId, Player, UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import { memberships } from "../games/membership";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { seats } from "./schema";

/** The players of a game with their seats, or `only` one of them. */
export async function readRoster(ctx: Context, gameId: GameId, only?: UserId) {
  const member = memberships(ctx);
  const rows = await ctx.db
    .select({ ...personColumns, seat: seats.seat, newest: seats.newest, heardAt: seats.heardAt })
    .from(member)
    .innerJoin(users, eq(users.id, member.userId))
    .leftJoin(seats, and(eq(seats.gameId, gameId), eq(seats.userId, users.id)))
    .where(and(eq(member.gameId, gameId), only && eq(member.userId, only)));
  return rows.map(({ seat, newest, heardAt, ...person }) => ({
    player: { ...toPerson(person), seat },
    newest,
    heardAt,
  }));
}

/** Undefined for someone who does not play in the game. */
export async function readPlayer(
  ctx: Context,
  gameId: GameId,
  userId: UserId,
): Promise<Player | undefined> {
  const [entry] = await readRoster(ctx, gameId, userId);
  return entry?.player;
}
