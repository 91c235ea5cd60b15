import { type GameId, type GameNeed, LONGEST_LIVE_MS, Refusal, type UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { games } from "../games/schema";
import { invitations } from "../invitations/schema";
import { requireEntitlement } from "./access";

export interface Admission {
  organizerId: UserId | null;
  liveStartedAt: Date | null;
  /** Holds until then, unless the bus reports a change of membership, game or entitlement. */
  validUntil: number;
}

/**
 * The one guard on everything gated in a game. It checks membership, then the game's state, then
 * the entitlement, so nobody is sent to the Paywall for a game that they couldn't enter anyway.
 */
export async function admit(
  ctx: Context,
  userId: UserId,
  gameId: GameId,
  need: GameNeed,
): Promise<Admission> {
  const [game] = await ctx.db
    .select({
      organizerId: games.organizerId,
      state: games.state,
      liveStartedAt: games.liveStartedAt,
      answer: invitations.state,
    })
    .from(games)
    .leftJoin(invitations, and(eq(invitations.gameId, games.id), eq(invitations.inviteeId, userId)))
    .where(eq(games.id, gameId));

  const organizes = game?.organizerId === userId;
  if (!game || (!organizes && (game.answer === null || game.answer === "removed"))) {
    throw new Refusal("not_found", "No such game");
  }
  if (!organizes && need === "start")
    throw new Refusal("forbidden", "Only the organizer starts a game");
  if (!organizes && game.answer !== "accepted")
    throw new Refusal("forbidden", "Accept the invitation first");

  const { organizerId, liveStartedAt } = game;
  const autoEndAt = liveStartedAt ? liveStartedAt.getTime() + LONGEST_LIVE_MS : Infinity;
  const state = game.state === "live" && autoEndAt <= ctx.clock.now() ? "ended" : game.state;
  if (state === "cancelled" || (state === "ended" && need !== "history")) {
    throw new Refusal("game_over", "This game is over", { reason: state });
  }
  if (state === "planned" && need !== "start")
    throw new Refusal("game_not_live", "This game has not started");

  const entitledUntil = await requireEntitlement(ctx, userId);
  const validUntil = need === "live" ? Math.min(entitledUntil, autoEndAt) : entitledUntil;
  return { organizerId, liveStartedAt, validUntil };
}
