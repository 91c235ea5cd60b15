// The newer API opens the dialog only from a calendar, which Android gives only with full access.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Linking, Platform } from "react-native";
import type { CalendarEntry } from "./calendar-entry";

/** From this version on, the dialog needs no permission. Android's never does. */
const MIN_IOS_WITHOUT_PERMISSION = 17;
const APPLE_EPOCH = Date.UTC(2001, 0, 1);

/** The app never reads the calendar, so on a phone the user deletes an entry. */
export const canCancelCalendarEntry: boolean = false;

/** Opens the system's dialog for a new event. False means that calendar access was refused. */
export async function addToCalendar(entry: CalendarEntry): Promise<boolean> {
  const mustAsk =
    Platform.OS === "ios" && parseInt(Platform.Version, 10) < MIN_IOS_WITHOUT_PERMISSION;
  if (mustAsk && !(await requestCalendarPermissionsAsync()).granted) return false;
  const { title, startDate, endDate, location, notes } = entry;
  await createEventInCalendarAsync({ title, startDate, endDate, location, notes });
  return true;
}

/** Opens the calendar app at the entry's time. */
export async function removeFromCalendar({ startDate }: CalendarEntry): Promise<void> {
  const at = startDate.getTime();
  await Linking.openURL(
    Platform.OS === "ios"
      ? `calshow:${Math.floor((at - APPLE_EPOCH) / 1000)}`
      : `content://com.android.calendar/time/${at}`,
  );
}
