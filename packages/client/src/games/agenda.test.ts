import { expect, test } from "bun:test";
import { HOUR, toIso } from "@rtgo/shared";
import { clashesWith, sectionOf } from "./agenda";

const at = (hour) => toIso(Date.UTC(2030, 0, 1) + hour * HOUR);
const entry = (start, end, invitation, more = {}) => ({
  game: {
    id: crypto.randomUUID(),
    state: "planned",
    startAt: at(start),
    endAt: end && at(end),
    liveStartedAt: null,
    ...more,
  },
  invitation,
});

test.each([
  ["one that the user organizes", entry(11, 12, null), true],
  ["one that they accepted", entry(8, 10.5, { state: "accepted" }), true],
  ["one with no end that began under 3 hours before", entry(7.1, null, null), true],
  ["one that begins under 3 hours after", entry(12.9, null, null), true],
  ["one with no end that began 3 hours before", entry(7, null, null), false],
  ["one that begins 3 hours after", entry(13, null, null), false],
  ["one that they have not answered", entry(10, 12, { state: "invited" }), false],
  ["one that they declined", entry(10, 12, { state: "declined" }), false],
])("whether a game with no end clashes with %s", (_, other, clashes) => {
  const own = entry(10, null, { state: "accepted" });
  expect(clashesWith(own.game, [own, other], Date.parse(at(0)))).toEqual(
    clashes ? [other.game] : [],
  );
});

test("an invitation is pending until a day after its game's time, and while the game is live", () => {
  const invited = { state: "invited" };
  const sectionAt = (hour, game) => sectionOf(game, Date.parse(at(hour)));
  expect([33.9, 34].map((hour) => sectionAt(hour, entry(10, null, invited)))).toEqual([
    "invitations",
    null,
  ]);
  expect([35.9, 36].map((hour) => sectionAt(hour, entry(10, 12, invited)))).toEqual([
    "invitations",
    null,
  ]);
  const late = entry(10, null, invited, { state: "live", liveStartedAt: at(30) });
  expect([53.9, 54].map((hour) => sectionAt(hour, late))).toEqual(["invitations", null]);
});
