import { DAY } from "../common/time";

/** How long before the answer deadline the automatic reminder goes. */
export const DEADLINE_REMINDER_LEAD_MS = DAY;

/** Null when there is no limit. The organizer can let in more players than there are places. */
export const placesLeftOf = (places: number | null, taken: number): number | null =>
  places === null ? null : Math.max(0, places - taken);

export const isPastDeadline = ({ answerBy }: { answerBy: string | Date | null }, now: number) =>
  Boolean(answerBy && new Date(answerBy).getTime() <= now);

export const answersByStart = (game: { startAt: string; answerBy: string | null }): boolean =>
  game.answerBy === null || Date.parse(game.answerBy) <= Date.parse(game.startAt);
