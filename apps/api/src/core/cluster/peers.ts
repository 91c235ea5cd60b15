import { type GameId, MINUTE, systemClock } from "@rtgo/shared";

/** Far longer than word of a new follower takes to arrive. */
const REMEMBER_SKIPPED_MS = MINUTE;

/** Which games the other servers follow, so that positions go only where somebody listens. */
export function createPeers() {
  const gamesOf = new Map<string, Set<GameId>>();
  /** Oldest first. */
  const skippedAt = new Map<GameId, number>();

  function noteSkipped(gameId: GameId) {
    const now = systemClock.elapsed();
    skippedAt.delete(gameId);
    skippedAt.set(gameId, now);
    for (const [oldest, at] of skippedAt) {
      if (now - at < REMEMBER_SKIPPED_MS) return;
      skippedAt.delete(oldest);
    }
  }

  return {
    /** Answers the games whose events this peer may have missed, by following before word came. */
    follow(peer: string, gameIds: GameId[]): GameId[] {
      const followed = gamesOf.getOrInsertComputed(peer, () => new Set());
      for (const gameId of gameIds) followed.add(gameId);
      return gameIds.filter((gameId) => skippedAt.has(gameId));
    },
    unfollow: (peer: string, gameId: GameId) => void gamesOf.get(peer)?.delete(gameId),
    forget: (peer: string) => void gamesOf.delete(peer),
    /** Whether to send an event of this game. A "no" is remembered for `follow`. */
    want(gameId: GameId): boolean {
      for (const followed of gamesOf.values()) if (followed.has(gameId)) return true;
      noteSkipped(gameId);
      return false;
    },
  };
}
