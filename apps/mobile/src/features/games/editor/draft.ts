import {
  answersByStart,
  type BattlefieldId,
  endsAfterStart,
  type Game,
  gameInputSchema,
  instantSchema,
  meetingPointSchema,
  meetsByStart,
  NOTES_LENGTH,
  placesSchema,
  typedText,
} from "@rtgo/shared";
import { addDays } from "date-fns/addDays";
import { addWeeks } from "date-fns/addWeeks";
import { differenceInWeeks } from "date-fns/differenceInWeeks";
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
    meetAt: instantSchema.nullable(),
    meetingPoint: meetingPointSchema.nullable(),
    notes: typedText(0, NOTES_LENGTH),
    places: placesSchema.nullable(),
    answerBy: instantSchema.nullable(),
  })
  .refine(endsAfterStart, { path: ["endAt"] })
  .refine(meetsByStart, { path: ["meetAt"] })
  .refine(answersByStart, { path: ["answerBy"] });
export type Draft = z.infer<typeof draftSchema>;

export const draftOf = (game: Game | undefined, now: number): Draft => ({
  title: game?.title ?? "",
  activityType: game?.activityType ?? "airsoft",
  startAt: game?.startAt ?? setHours(startOfDay(addDays(now, 1)), USUAL_START_HOUR).toISOString(),
  endAt: game?.endAt ?? null,
  battlefieldId: game?.battlefieldId ?? null,
  meetAt: game?.meetAt ?? null,
  meetingPoint: game?.meetingPoint ?? null,
  notes: game?.notes ?? "",
  places: game?.places ?? null,
  answerBy: game?.answerBy ?? null,
});

/** The same game on the same weekday and at the same hour, in the first later week that is to come. */
export function draftForNextTime(game: Game, now: number): Draft {
  const weeks = Math.max(0, differenceInWeeks(now, game.startAt)) + 1;
  const later = (at: string) => addWeeks(at, weeks).toISOString();
  const answerBy = game.answerBy && later(game.answerBy);
  return {
    ...draftOf(game, now),
    startAt: later(game.startAt),
    endAt: game.endAt && later(game.endAt),
    meetAt: game.meetAt && later(game.meetAt),
    // A deadline that has passed would make every answer wait for approval.
    answerBy: answerBy && Date.parse(answerBy) > now ? answerBy : null,
  };
}
