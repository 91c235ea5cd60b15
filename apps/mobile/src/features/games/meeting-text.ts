import type { Game } from "@rtgo/shared";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import { formatDayTime, formatTime } from "../../format";

/** "Meet at 09:30 · North gate", or null for a game with neither a meeting time nor point. */
export function wordMeeting({ startAt, meetAt, meetingPoint }: Game, t: TFunction): string | null {
  const place = meetingPoint?.label;
  if (!meetAt) return place ? t("games.meeting.place", { place }) : null;
  const when = isSameDay(meetAt, startAt)
    ? t("games.meeting.time", { time: formatTime(meetAt) })
    : t("games.meeting.dayTime", { dayTime: formatDayTime(meetAt) });
  return place ? t("games.meeting.whenAndWhere", { when, place }) : when;
}
