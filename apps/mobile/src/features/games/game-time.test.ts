import { formatSpan, inGameZone, isBeforeItsDay, phoneTimeZone } from "./game-time";

const inParis = (startAt: string) => ({ startAt, timeZone: "Europe/Paris" });

test("the game's time is added only when the phone's clocks differ on that day", () => {
  expect(inGameZone(inParis("2027-07-04T08:00:00Z"), "Europe/Berlin")).toBeNull();
  // Lagos has no summer time, so it agrees with Paris in winter alone.
  expect(inGameZone(inParis("2027-01-10T08:00:00Z"), "Africa/Lagos")).toBeNull();
  expect(inGameZone(inParis("2027-07-04T08:00:00Z"), "Africa/Lagos")).toEqual({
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
  expect(inGameZone(inParis(startAt), "America/New_York")?.when).toContain(time);
});

test("a zone is named by its city, and one that the phone does not know is left out", () => {
  const startAt = "2027-01-10T08:00:00Z";
  const timeZone = "America/Argentina/Buenos_Aires";
  expect(inGameZone({ startAt, timeZone }, "UTC")?.city).toBe("Buenos Aires");
  expect(inGameZone({ startAt, timeZone: "Mars/Olympus" }, "UTC")).toBeNull();
});

test("the end's day is written only when it is not the start's", () => {
  const local = (day: number, hour: number) => new Date(2040, 0, day, hour).toISOString();
  const startAt = local(8, 20);
  expect(formatSpan({ startAt, endAt: local(8, 23) })).toBe("Sun 8 Jan 2040, 20:00 – 23:00");
  expect(formatSpan({ startAt, endAt: local(9, 2) })).toBe(
    "Sun 8 Jan 2040, 20:00 – Mon 9 Jan 2040, 02:00",
  );
});

test("the game's zone gives the end too, also when only the end differs from the phone's", () => {
  // Paris goes over to summer time during this night, and Lagos does not.
  const night = { ...inParis("2040-03-24T20:00:00Z"), endAt: "2040-03-25T04:00:00Z" };
  expect(inGameZone(night, "Africa/Lagos")?.when).toBe(
    "Sat 24 Mar 2040, 21:00 – Sun 25 Mar 2040, 06:00",
  );
});

test.each([
  ["America/Argentina/Buenos_Aires", "America/Argentina/Buenos_Aires"],
  ["GMT+0100", undefined],
  ["+01:00", undefined],
  ["Etc/Unknown", undefined],
])(
  "a phone in %s plans its games in %s, so the server never refuses the zone",
  (timeZone, sent) => {
    const options = jest.spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions");
    options.mockReturnValueOnce({ timeZone });
    expect(phoneTimeZone()).toBe(sent);
    options.mockRestore();
  },
);

test("a game's day begins at the phone's midnight, or when it goes live", () => {
  const game = { state: "planned", startAt: new Date(2027, 0, 10, 9).toISOString() };
  const midnight = new Date(2027, 0, 10).getTime();
  expect(isBeforeItsDay(game, midnight - 1)).toBe(true);
  expect(isBeforeItsDay(game, midnight)).toBe(false);
  expect(isBeforeItsDay({ ...game, state: "live" }, midnight - 1)).toBe(false);
});
