import {
  type GameId,
  type LiveSnapshot,
  type Position,
  type Reading,
  Refusal,
  toIso,
  type UserId,
} from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../../core/context";
import { games } from "../../games/schema";
import { readMarkers } from "../markers";
import { readRoster } from "../roster";

/** With these, a brief snapshot is at most about 45 kB: three seconds at 128 kbit/s. */
const MAX_BRIEF_PLAYERS = 70;
const MAX_BRIEF_MARKERS = 40;

export function toBrief(whole: LiveSnapshot): LiveSnapshot {
  const brief = { ...whole, leftOut: [] as NonNullable<LiveSnapshot["leftOut"]> };
  if (whole.players.length > MAX_BRIEF_PLAYERS) {
    brief.players = [];
    brief.positions = [];
    brief.leftOut.push("team");
  }
  if (whole.markers.length > MAX_BRIEF_MARKERS) {
    brief.markers = [];
    brief.leftOut.push("markers");
  }
  return brief;
}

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
