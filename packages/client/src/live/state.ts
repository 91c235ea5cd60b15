import { type GameId, gameIdSchema, type Refusal, userIdSchema } from "@rtgo/shared";
import { z } from "zod";

const joinedSchema = z.object({
  gameId: gameIdSchema,
  organizerId: userIdSchema,
  liveStartedAt: z.string(),
  /** The user's choice. The GPS runs only if the phase and the permission allow it too. */
  wantsSharing: z.boolean(),
});

const waitingSchema = joinedSchema.omit({ liveStartedAt: true }).extend({ until: z.number() });

export const liveStateSchema = z.discriminatedUnion("phase", [
  z.object({ phase: z.literal("idle"), gameId: z.null() }),
  /** Opened with no signal near the start. Nothing is recorded until the server admits the player. */
  waitingSchema.extend({ phase: z.literal("waiting") }),
  joinedSchema.extend({ phase: z.literal("live") }),
  /** Access ran out. The game resumes when it returns. */
  joinedSchema.extend({ phase: z.literal("locked") }),
  z.object({ phase: z.literal("over"), gameId: gameIdSchema, why: z.enum(["ended", "removed"]) }),
]);
export type LiveState = z.infer<typeof liveStateSchema>;

export const IDLE: LiveState = { phase: "idle", gameId: null };

/** The ways in which the server takes a player out of a game. */
export type Interruption = "ended" | "removed" | "accessLost";

export type LiveEvent =
  | ({ type: "joined" } & z.infer<typeof joinedSchema>)
  | ({ type: "arrived" } & z.infer<typeof waitingSchema>)
  | { type: Interruption; gameId: GameId }
  | { type: "sharingChosen"; on: boolean }
  | { type: "left" };

export const isJoined = (state: LiveState) => state.phase === "live" || state.phase === "locked";

/** Whether the phone is in a game or waits to be, and so asks the server about it. */
export const followsGame = (state: LiveState) => isJoined(state) || state.phase === "waiting";

/** The whole life of a live game on the phone. An event that doesn't apply changes nothing. */
export function nextState(state: LiveState, event: LiveEvent): LiveState {
  switch (event.type) {
    case "joined": {
      const { gameId, organizerId, liveStartedAt, wantsSharing } = event;
      if (isJoined(state) && state.gameId === gameId) {
        return state.phase === "live" ? state : { ...state, phase: "live" };
      }
      return { phase: "live", gameId, organizerId, liveStartedAt, wantsSharing };
    }
    case "arrived": {
      const { gameId, organizerId, until, wantsSharing } = event;
      if (isJoined(state) && state.gameId === gameId) return state;
      return { phase: "waiting", gameId, organizerId, until, wantsSharing };
    }
    case "sharingChosen":
      return followsGame(state) ? { ...state, wantsSharing: event.on } : state;
    case "accessLost":
      if (state.phase === "waiting" && state.gameId === event.gameId) return IDLE;
      if (state.phase !== "live" || state.gameId !== event.gameId) return state;
      return { ...state, phase: "locked" };
    case "ended":
    case "removed":
      if (!followsGame(state) || state.gameId !== event.gameId) return state;
      return { phase: "over", gameId: event.gameId, why: event.type };
    case "left":
      return IDLE;
  }
}

const INTERRUPTIONS: Partial<Record<Refusal["code"], Interruption>> = {
  game_over: "ended",
  game_not_live: "ended",
  not_found: "removed",
  forbidden: "removed",
  invitation_removed: "removed",
  entitlement_required: "accessLost",
};

/** What a refused join or position says about the player's place in the game. */
export const interruptionOf = (refusal: Refusal) => INTERRUPTIONS[refusal.code];
