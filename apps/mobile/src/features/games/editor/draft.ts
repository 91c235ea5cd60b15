import {
  answersByStart,
  type BattlefieldId,
  endsAfterStart,
  type Game,
  gameInputSchema,
  instantSchema,
  NOTES_LENGTH,
  placesSchema,
  typedText,
} from "@rtgo/shared";
import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

const USUAL_START_HOUR = 10;

/** The server's own rules, for a form in which every field has a value. */
export const draftSchema = gameInputSchema
  .pick({ title: true, activityType: true, startAt: true })
  .extend({
    endAt: instantSchema.nullable(),
    battlefieldId: z.custom<BattlefieldId | null>(),
    notes: typedText(0, NOTES_LENGTH),
    places: placesSchema.nullable(),
    answerBy: instantSchema.nullable(),
  })
  .refine(endsAfterStart, { path: ["endAt"] })
  .refine(answersByStart, { path: ["answerBy"] });
export type Draft = z.infer<typeof draftSchema>;

export const draftOf = (game: Game | undefined, now: number): Draft => ({
  title: game?.title ?? "",
  activityType: game?.activityType ?? "airsoft",
  startAt: game?.startAt ?? setHours(startOfDay(addDays(now, 1)), USUAL_START_HOUR).toISOString(),
  endAt: game?.endAt ?? null,
  battlefieldId: game?.battlefieldId ?? null,
  notes: game?.notes ?? "",
  places: game?.places ?? null,
  answerBy: game?.answerBy ?? null,
});
