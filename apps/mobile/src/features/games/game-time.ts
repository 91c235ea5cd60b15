import type { Game } from "@rtgo/shared";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import { formatDay, formatDayTime, formatTime } from "../../format";

type Timed = Pick<Game, "startAt" | "endAt">;

/** A phone whose clock was set by hand or by the network may know only an offset, like GMT+0100. */
export function phoneTimeZone(): string | undefined {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return /^(?!Etc\/Unknown)[A-Za-z]+\//.test(timeZone) ? timeZone : undefined;
}

/** Whether the game is still to start, on a later day of the phone's calendar. */
export const isBeforeItsDay = ({ state, startAt }: Pick<Game, "state" | "startAt">, now: number) =>
  state === "planned" && now < startOfDay(startAt).getTime();

/** "Sun 10 Jan, 09:00 – 12:30", in the phone's zone. */
export function formatSpan({ startAt, endAt }: Timed): string {
  if (!endAt) return formatDayTime(startAt);
  const end = isSameDay(startAt, endAt) ? formatTime(endAt) : formatDayTime(endAt);
  return `${formatDayTime(startAt)} – ${end}`;
}

/** Asks only for digits, since each phone's Intl words and punctuates a date in its own way. */
function wallClock(at: string, timeZone: string | undefined) {
  const digits = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat("en-GB", { ...options, timeZone })
      .format(new Date(at))
      .match(/\d+/g)
      ?.map(Number) ?? [];
  const [day, month = 1, year = 0] = digits({ day: "2-digit", month: "2-digit", year: "numeric" });
  const time = digits({ hour: "2-digit", minute: "2-digit", hourCycle: "h23" });
  return {
    // At noon, which no change of the phone's own clocks skips.
    day: formatDay(new Date(year, month - 1, day, 12)),
    time: time.map((part) => String(part).padStart(2, "0")).join(":"),
  };
}

function spanIn({ startAt, endAt }: Timed, timeZone: string | undefined): string {
  const start = wallClock(startAt, timeZone);
  const from = `${start.day}, ${start.time}`;
  if (!endAt) return from;
  const end = wallClock(endAt, timeZone);
  return `${from} – ${end.day === start.day ? end.time : `${end.day}, ${end.time}`}`;
}

/** The start and end on the clocks of the game's zone, if either differs from the phone's. */
export function inGameZone(
  game: Timed & Pick<Game, "timeZone">,
  phoneZone?: string,
): { when: string; city: string } | null {
  const { timeZone } = game;
  try {
    const when = spanIn(game, timeZone);
    if (when === spanIn(game, phoneZone)) return null;
    return { when, city: timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ") };
  } catch {
    // An old phone does not know a zone that was named after it was made.
    return null;
  }
}
