import { z } from "zod";
import { battlefieldIdSchema } from "../common/ids";
import { distanceM } from "../geo";
import { type Place, placeSchema } from "../places/contract";

/** The when and where of a game: what an invitee says yes to. Stored plans may lack the last three. */
export const planSchema = z
  .object({
    startAt: z.string(),
    endAt: z.string().nullable(),
    battlefieldId: battlefieldIdSchema.nullable(),
    battlefieldName: z.string().nullable(),
    battlefieldCenter: z.object({ lat: z.number(), lng: z.number() }).nullish(),
    meetAt: z.string().nullish(),
    meetingPoint: placeSchema.nullish(),
  })
  .meta({ id: "Plan" });
export type Plan = z.infer<typeof planSchema>;

interface PlannedGame extends Omit<Plan, "battlefieldName" | "battlefieldCenter"> {
  battlefield: { name: string; centerLat: number; centerLng: number } | null;
}

export function planOfGame(game: PlannedGame): Plan {
  const { startAt, endAt, meetAt, meetingPoint, battlefieldId, battlefield } = game;
  return {
    startAt,
    endAt,
    battlefieldId,
    battlefieldName: battlefield?.name ?? null,
    battlefieldCenter: battlefield && { lat: battlefield.centerLat, lng: battlefield.centerLng },
    meetAt,
    meetingPoint,
  };
}

/** A battlefield may be redrawn this far away and still be the same place. */
export const MAX_BATTLEFIELD_SHIFT_M = 1000;

type Comparable = Omit<Plan, "battlefieldName">;

/** How far the battlefield itself was moved between two plans. */
export function battlefieldShiftM(before: Comparable, after: Comparable): number {
  const [from, to] = [before.battlefieldCenter, after.battlefieldCenter];
  return from && to && before.battlefieldId === after.battlefieldId ? distanceM(from, to) : 0;
}

const samePlace = (a?: Place | null, b?: Place | null) =>
  a?.label === b?.label && a?.lat === b?.lat && a?.lng === b?.lng;

const DIFFERS = {
  startAt: (a, b) => a.startAt !== b.startAt,
  endAt: (a, b) => a.endAt !== b.endAt,
  meetAt: (a, b) => (a.meetAt ?? null) !== (b.meetAt ?? null),
  meetingPoint: (a, b) => !samePlace(a.meetingPoint, b.meetingPoint),
  battlefieldId: (a, b) => a.battlefieldId !== b.battlefieldId,
  battlefieldCenter: (a, b) => battlefieldShiftM(a, b) > MAX_BATTLEFIELD_SHIFT_M,
} satisfies Record<string, (a: Comparable, b: Comparable) => boolean>;
export type PlanPart = keyof typeof DIFFERS;

export const changedParts = (before: Comparable, after: Comparable) =>
  (Object.keys(DIFFERS) as PlanPart[]).filter((part) => DIFFERS[part](before, after));
