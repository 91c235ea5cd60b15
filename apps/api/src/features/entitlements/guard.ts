import {
  type Access,
  autoEndOf,
  type GameId,
  type GameNeed,
  isPlayer,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { Caller } from "../../core/tokens";
import { gameOver, visibleGame } from "../games/access";
import { requireEntitlement } from "./access";

export interface GameAccess {
  organizerId: UserId | null;
  liveStartedAt: Date | null;
  /** Holds until then, unless the bus reports a change of membership, game or entitlement. */
  validUntil: number;
}

/**
 * The one guard on everything gated in a game. It checks membership, then the game's state, then
 * the entitlement, so nobody is sent to the Paywall for a game that they couldn't enter anyway.
 */
export async function requireGameAccess(
  ctx: Context,
  userId: UserId,
  gameId: GameId,
  need: GameNeed,
): Promise<GameAccess> {
  const { game, invitation } = await visibleGame(ctx, userId, gameId);
  const { organizerId, liveStartedAt, state } = game;
  if (invitation && need === "start") {
    throw new Refusal("forbidden", "Only the organizer starts a game");
  }
  if (!isPlayer(invitation)) {
    throw new Refusal("forbidden", "Accept the invitation first", { reason: "not_going" });
  }
  if (state === "cancelled" || (state === "ended" && need !== "history")) throw gameOver(state);
  if (state === "planned" && need !== "start") {
    throw new Refusal("game_not_live", "This game has not started");
  }

  const entitledUntil = await requireEntitlement(ctx, userId);
  const endsAt = need === "live" ? autoEndOf(liveStartedAt) : Infinity;
  return { organizerId, liveStartedAt, validUntil: Math.min(entitledUntil, endsAt) };
}

/** Checks a REST call by the access that its endpoint declares. */
export async function requireAccess(
  ctx: Context,
  access: Access,
  { userId }: Caller,
  params: unknown,
) {
  const gameId = () => (params as { id: GameId }).id;
  if (access === "gated:account") await requireEntitlement(ctx, userId);
  else if (access === "gated:start") await requireGameAccess(ctx, userId, gameId(), "start");
  else if (access === "gated:live") await requireGameAccess(ctx, userId, gameId(), "live");
  else if (access === "gated:history") await requireGameAccess(ctx, userId, gameId(), "history");
}
