import { MINUTE } from "@rtgo/shared";
import type { CalendarEntry } from "./calendar-entry";

export const canCancelCalendarEntry: boolean = true;

async function download({ title, fetchFile }: CalendarEntry): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([await fetchFile()], { type: "text/calendar" }));
  link.download = `${title}.ics`;
  link.click();
  // Safari reads the address only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

export const addToCalendar = (entry: CalendarEntry) => download(entry).then(() => true);

/** A cancelled game's file cancels the entry that has its id. */
export const removeFromCalendar = download;
