import type { GameId } from "@rtgo/shared";

export const PURPOSES = ["start", "join", "chat", "compass", "status"] as const;

/** What the user was trying to do. The Paywall's heading names it. */
export interface Intent {
  to: (typeof PURPOSES)[number];
  gameId?: GameId;
}
