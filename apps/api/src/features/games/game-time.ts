import type { Game } from "@rtgo/shared";

/** "Sun 10 Jan 2027, 09:00–12:30 CET", on the clocks of the game's zone. */
export function formatGameTime({
  startAt,
  endAt,
  timeZone,
}: Pick<Game, "startAt" | "endAt" | "timeZone">) {
  const format = new Intl.DateTimeFormat("en-GB", {
    weekday: "short",
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    timeZoneName: "short",
    timeZone,
  });
  return endAt
    ? format.formatRange(new Date(startAt), new Date(endAt))
    : format.format(new Date(startAt));
}
