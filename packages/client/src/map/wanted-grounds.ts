import {
  autoEndOf,
  boundsSchema,
  DAY,
  expectedEnd,
  type Game,
  type GameBattlefield,
  isOpen,
  isPlayer,
  phaseOf,
} from "@rtgo/shared";
import { z } from "zod";
import { isSame } from "../common/changes";
import { areasToSave } from "./plan";

const KEEP_AFTER_GAME_MS = 7 * DAY;

/** One game's ground, from when it is wanted on the phone until it is deleted. */
export const groundSchema = z.object({
  keepUntil: z.number(),
  /** Changes when the game gets another battlefield or meeting point. */
  placeKey: z.string(),
  meetingPoint: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  areas: z.array(boundsSchema),
  /** The battlefield must be fetched before `areas` can be trusted. */
  needsAreas: z.boolean(),
  /** `reduced` when a limit left out some of the closest zoom. */
  saved: z
    .object({ fileId: z.string(), outcome: z.enum(["saved", "reduced", "outside"]) })
    .nullable(),
});
export type Ground = z.infer<typeof groundSchema>;

function endOf(game: Game): number {
  if (game.liveEndedAt) return Date.parse(game.liveEndedAt);
  return game.state === "live" ? autoEndOf(game.liveStartedAt) : expectedEnd(game);
}

/** What a fresh copy of a game means for its ground. Undefined when none is wanted. */
export function groundAfter(known: Ground | undefined, game: Game, now: number) {
  const { battlefieldId, battlefield } = game;
  const meetingPoint = game.meetingPoint && {
    lat: game.meetingPoint.lat,
    lng: game.meetingPoint.lng,
  };
  if (!isPlayer(game.invitation) || game.state === "cancelled") return undefined;
  const keepUntil = endOf(game) + KEEP_AFTER_GAME_MS;
  if (!isOpen(phaseOf(game, now))) return known && { ...known, keepUntil };
  if (!battlefield && !meetingPoint) return undefined;

  const placeKey = JSON.stringify([battlefieldId, battlefield, meetingPoint]);
  const needsAreas = known?.placeKey !== placeKey || known.needsAreas;
  return { areas: [], saved: null, ...known, keepUntil, placeKey, meetingPoint, needsAreas };
}

export function withBattlefield(ground: Ground, battlefield: GameBattlefield | null): Ground {
  const areas = areasToSave(battlefield, ground.meetingPoint);
  const hasMoved = !isSame(areas, ground.areas);
  return { ...ground, needsAreas: false, ...(hasMoved && { areas, saved: null }) };
}
