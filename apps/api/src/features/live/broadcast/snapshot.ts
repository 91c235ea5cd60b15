import {
  type GameId,
  type LiveSnapshot,
  type Position,
  Refusal,
  toIso,
  type UserId,
} from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { games } from "../../games/schema";
import { readMarkers } from "../markers";
import { readRoster } from "../roster";
import type { Reading } from "../schema";

export const toPosition = (
  gameId: GameId,
  userId: UserId,
  newest: Reading,
  heardAt: Date,
): Position => ({
  userId,
  gameId,
  ...newest,
  recordedAt: toIso(newest.recordedAt),
  heardAt: heardAt.toISOString(),
});

export async function readSnapshot(ctx: Context, gameId: GameId): Promise<LiveSnapshot> {
  const { organizerId, liveStartedAt } = games;
  const [[game], roster, markers] = await Promise.all([
    ctx.db.select({ organizerId, liveStartedAt }).from(games).where(eq(games.id, gameId)),
    readRoster(ctx, gameId),
    readMarkers(ctx, gameId),
  ]);
  // Deleting the organizer's account ends the game.
  if (!game?.organizerId || !game.liveStartedAt) {
    throw new Refusal("game_over", "This game is over", { reason: "ended" });
  }
  return {
    serverTime: toIso(ctx.clock.now()),
    organizerId: game.organizerId,
    liveStartedAt: game.liveStartedAt.toISOString(),
    players: roster.map(({ player }) => player),
    positions: roster.flatMap(({ player, newest, heardAt }) =>
      newest && heardAt ? [toPosition(gameId, player.id, newest, heardAt)] : [],
    ),
    markers,
  };
}
