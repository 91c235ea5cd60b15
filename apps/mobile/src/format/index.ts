import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameYear } from "date-fns/isSameYear";

/** An ISO string, epoch milliseconds or a date. All are shown in the phone's zone. */
type Moment = string | number | Date;

/** "14:30" */
export const formatTime = (at: Moment): string => format(at, "HH:mm");

/** "6 Jan 2027" */
export const formatDate = (at: Moment): string => format(at, "d MMM yyyy");

/** "Sun 10 Jan", with the year when it is not this one. */
export const formatDay = (at: Moment, now: Moment = Date.now()): string =>
  format(at, isSameYear(at, now) ? "EEE d MMM" : "EEE d MMM yyyy");

/** "Sun 10 Jan, 14:30" */
export const formatDayTime = (at: Moment, now?: Moment): string =>
  `${formatDay(at, now)}, ${formatTime(at)}`;

/** "in 3 days", "40 seconds ago" */
export const formatRelative = (at: Moment, now: Moment): string =>
  formatDistanceStrict(at, now, { addSuffix: true });

/** "0:07" */
export function formatSeconds(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

/** "85 m", "1.2 km", "37 km" */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  const km = Math.round(metres / 100) / 10;
  return km < 10 ? `${km.toFixed(1)} km` : `${Math.round(metres / 1000)} km`;
}

/** "4.7 km/h", "62 km/h" */
export function formatSpeed(metresPerSecond: number): string {
  const kmh = Math.round(metresPerSecond * 36) / 10;
  return `${kmh < 10 ? kmh.toFixed(1) : Math.round(kmh)} km/h`;
}

/** "AL" for "Ana Lopez" */
export function initials(name: string): string {
  const words = name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
