import { z } from "zod";
import { gameIdSchema } from "../common/ids";

export const ACTIVITY_TYPES = [
  "airsoft",
  "paintball",
  "hunting",
  "search_and_rescue",
  "boat_fishing",
  "hiking",
  "group_travel",
  "police",
  "fire",
  "military",
  "other",
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const GAME_STATES = ["planned", "live", "ended", "cancelled"] as const;
export type GameState = (typeof GAME_STATES)[number];

export const gameParamsSchema = z.object({ id: gameIdSchema });
