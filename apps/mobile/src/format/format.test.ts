import { formatDayTime, formatDistance, formatRelative, formatSeconds, formatSpeed } from ".";

test("a distance changes unit where its rounded value does", () => {
  expect([0, 85.4, 999.4, 999.6, 1240, 9960, 37_400].map(formatDistance)).toEqual([
    "0 m",
    "85 m",
    "999 m",
    "1.0 km",
    "1.2 km",
    "10 km",
    "37 km",
  ]);
});

test("a walking speed keeps its decimal and a driving speed drops it", () => {
  expect([0, 1.3, 17.2].map(formatSpeed)).toEqual(["0.0 km/h", "4.7 km/h", "62 km/h"]);
});

test("a length of 59.6 seconds reads as one minute", () => {
  expect([7, 59.6].map(formatSeconds)).toEqual(["0:07", "1:00"]);
});

test("a day names its year only when that is not this year", () => {
  const game = new Date(2027, 0, 10, 14, 30);
  expect(formatDayTime(game, new Date(2027, 0, 6))).toBe("Sun 10 Jan, 14:30");
  expect(formatDayTime(game, new Date(2026, 11, 30))).toBe("Sun 10 Jan 2027, 14:30");
});

test("a relative time says which way it lies", () => {
  expect(formatRelative("2027-01-09T10:00:00Z", "2027-01-06T10:00:00Z")).toBe("in 3 days");
  expect(formatRelative(0, 40_000)).toBe("40 seconds ago");
});
