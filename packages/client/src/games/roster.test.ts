import { expect, test } from "bun:test";
import { groupRoster } from "./roster";

const row = (name, state, more = {}) => ({
  person: { id: name, displayName: name },
  state,
  ...more,
});
const names = (group) => group.map(({ person }) => person.displayName);

test("names sort as people count, after the viewer's own", () => {
  const rows = ["Player 10", "Zoe", "émile", "Player 2", "Fay"].map((name) =>
    row(name, "accepted"),
  );
  expect(names(groupRoster(rows, "Zoe").going)).toEqual([
    "Zoe",
    "émile",
    "Fay",
    "Player 2",
    "Player 10",
  ]);
});

test("requests and the waiting list keep their order of arrival", () => {
  const waiting = (name, waitlistPosition) =>
    row(name, "waitlisted", { invitation: { waitlistPosition } });
  const groups = groupRoster([
    row("Zoe", "requested"),
    row("Al", "requested"),
    waiting("Bo", 10),
    waiting("Cy", 2),
  ]);
  expect([names(groups.requests), names(groups.waitlist)]).toEqual([
    ["Zoe", "Al"],
    ["Cy", "Bo"],
  ]);
});
