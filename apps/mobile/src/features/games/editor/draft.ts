import type { ActivityType, BattlefieldId, Game } from "@rtgo/shared";
import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

const USUAL_START_HOUR = 10;

export interface Draft {
  title: string;
  activityType: ActivityType;
  startAt: string;
  endAt: string | null;
  battlefieldId: BattlefieldId | null;
  notes: string;
}

export const draftOf = (game: Game | undefined, now: number): Draft => ({
  title: game?.title ?? "",
  activityType: game?.activityType ?? "airsoft",
  startAt: game?.startAt ?? setHours(startOfDay(addDays(now, 1)), USUAL_START_HOUR).toISOString(),
  endAt: game?.endAt ?? null,
  battlefieldId: game?.battlefieldId ?? null,
  notes: game?.notes ?? "",
});

/** Only what was changed is sent, so that an edit made meanwhile on another phone is kept. */
export const changesBetween = (before: Draft, after: Draft): Partial<Draft> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof Draft]),
  );

export const trimmed = (draft: Draft): Draft => ({
  ...draft,
  title: draft.title.trim(),
  notes: draft.notes.trim(),
});
