import type { Game } from "@rtgo/shared";
import { isSameDay } from "date-fns/isSameDay";
import { formatDayTime, formatTime } from "../../format";

export const phoneTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Sun 10 Jan, 09:00 – 12:30", in the phone's zone. */
export function formatSpan({ startAt, endAt }: Pick<Game, "startAt" | "endAt">): string {
  if (!endAt) return formatDayTime(startAt);
  const end = isSameDay(startAt, endAt) ? formatTime(endAt) : formatDayTime(endAt);
  return `${formatDayTime(startAt)} – ${end}`;
}

const wallClock = (at: string, timeZone: string) =>
  new Intl.DateTimeFormat("en-GB", {
    timeZone,
    weekday: "short",
    day: "numeric",
    month: "short",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  }).format(new Date(at));

/** The start on the clocks of the game's zone, if they differ from the phone's on that day. */
export function startInGameZone(
  { startAt, timeZone }: Pick<Game, "startAt" | "timeZone">,
  phoneZone = phoneTimeZone(),
): { when: string; city: string } | null {
  try {
    const when = wallClock(startAt, timeZone);
    if (when === wallClock(startAt, phoneZone)) return null;
    return { when, city: timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ") };
  } catch {
    // An old phone does not know a zone that was named after it was made.
    return null;
  }
}
