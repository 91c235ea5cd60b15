import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Linking, Platform } from "react-native";
import { addToCalendar, removeFromCalendar } from "./calendar";
import { directionsUrl } from "./directions";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const entry = { title: "Skirmish", startDate: new Date("2001-01-01T01:00:00Z") };
function runOn(OS, version) {
  jest.replaceProperty(Platform, "OS", OS);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}
afterEach(() => jest.clearAllMocks());

test.each([
  ["android", 34, true],
  ["ios", "17.0", true],
  ["ios", "16.7", false],
])("on %s %s, the dialog opens without calendar access: %s", async (os, version, opens) => {
  runOn(os, version);
  expect(await addToCalendar(entry)).toBe(opens);
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(opens ? 1 : 0);
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(opens ? 0 : 1);
});

test.each([
  ["ios", "calshow:3600", "https://maps.apple.com/?daddr=-33.500000,0.000000"],
  [
    "android",
    "content://com.android.calendar/time/978310800000",
    "geo:-33.500000,0.000000?q=-33.500000,0.000000(Gate%20north%20%26%20%232)",
  ],
])("%s opens its own calendar and maps", async (os, calendarUrl, mapsUrl) => {
  runOn(os, 18);
  await removeFromCalendar(entry);
  expect(Linking.openURL).toHaveBeenCalledWith(calendarUrl);
  expect(directionsUrl({ label: "Gate (north) & #2", lat: -33.5, lng: 1e-7 })).toBe(mapsUrl);
});
