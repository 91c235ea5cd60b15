import { z } from "zod";
import { battlefieldIdSchema } from "../common/ids";

/** The when and where of a game: what an invitee says yes to. */
export const planSchema = z
  .object({
    startAt: z.string(),
    endAt: z.string().nullable(),
    battlefieldId: battlefieldIdSchema.nullable(),
    battlefieldName: z.string().nullable(),
  })
  .meta({ id: "Plan" });
export type Plan = z.infer<typeof planSchema>;

const PLAN_PARTS = ["startAt", "endAt", "battlefieldId"] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

export const changedParts = (before: Pick<Plan, PlanPart>, after: Pick<Plan, PlanPart>) =>
  PLAN_PARTS.filter((part) => before[part] !== after[part]);
