import { formatSpan, startInGameZone } from "./game-time";

const inParis = (startAt: string) => ({ startAt, timeZone: "Europe/Paris" });

test("the game's time is added only when the phone's clocks differ on that day", () => {
  expect(startInGameZone(inParis("2027-07-04T08:00:00Z"), "Europe/Berlin")).toBeNull();
  // Lagos has no summer time, so it agrees with Paris in winter alone.
  expect(startInGameZone(inParis("2027-01-10T08:00:00Z"), "Africa/Lagos")).toBeNull();
  expect(startInGameZone(inParis("2027-07-04T08:00:00Z"), "Africa/Lagos")).toEqual({
    city: "Paris",
    when: expect.stringMatching(/^Sun,? 4 Jul.*10:00$/),
  });
});

test.each([
  ["2027-03-28T00:30:00Z", "01:30"],
  ["2027-03-28T01:30:00Z", "03:30"],
  ["2027-10-31T00:30:00Z", "02:30"],
  ["2027-10-31T01:30:00Z", "02:30"],
  ["2027-01-09T23:00:00Z", "00:00"],
])("across a change of the clocks, %s is %s in Paris", (startAt, time) => {
  expect(startInGameZone(inParis(startAt), "America/New_York")?.when).toContain(time);
});

test("a zone is named by its city, and one that the phone does not know is left out", () => {
  const startAt = "2027-01-10T08:00:00Z";
  const timeZone = "America/Argentina/Buenos_Aires";
  expect(startInGameZone({ startAt, timeZone }, "UTC")?.city).toBe("Buenos Aires");
  expect(startInGameZone({ startAt, timeZone: "Mars/Olympus" }, "UTC")).toBeNull();
});

test("the end's day is written only when it is not the start's", () => {
  const local = (day: number, hour: number) => new Date(2040, 0, day, hour).toISOString();
  const startAt = local(8, 20);
  expect(formatSpan({ startAt, endAt: local(8, 23) })).toBe("Sun 8 Jan 2040, 20:00 – 23:00");
  expect(formatSpan({ startAt, endAt: local(9, 2) })).toBe(
    "Sun 8 Jan 2040, 20:00 – Mon 9 Jan 2040, 02:00",
  );
});
