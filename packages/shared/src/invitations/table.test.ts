import { expect, test } from "bun:test";
import { INVITATION_STATES } from "./states";
import { INVITATION_TABLE, obstacleTo } from "./table";

const usual = {
  gameState: "planned",
  friends: true,
  askedAgain: false,
  removedAfterDeclining: false,
};

const allowedMoves = (facts) =>
  Object.keys(INVITATION_TABLE).flatMap((action) =>
    ["none", ...INVITATION_STATES]
      .filter((state) => obstacleTo(action, { ...usual, state, ...facts }) === null)
      .map((state) => `${action} from ${state}`),
  );

const lostWith = (facts) => allowedMoves({}).filter((move) => !allowedMoves(facts).includes(move));

test("a live game allows what a planned one does, and one that is over allows nothing", () => {
  expect(allowedMoves({ gameState: "live" })).toEqual(allowedMoves({}));
  expect(allowedMoves({ gameState: "ended" })).toEqual([]);
  expect(allowedMoves({ gameState: "cancelled" })).toEqual([]);
});

test("without the friendship, nobody is invited and nobody comes back from declined", () => {
  expect(lostWith({ friends: false })).toEqual([
    "invite from none",
    "invite from removed",
    "accept from declined",
    "undo from declined",
    "askAgain from declined",
  ]);
});

test("asking again uses up only itself, and inviting someone who had declined", () => {
  expect(lostWith({ askedAgain: true })).toEqual(["askAgain from declined"]);
  const facts = { ...usual, state: "removed", askedAgain: true, removedAfterDeclining: true };
  expect(obstacleTo("invite", facts)).toBe("already_asked_again");
});

test("a removed invitee learns of the removal, and not of what became of the game", () => {
  const facts = { ...usual, state: "removed", gameState: "cancelled" };
  expect(obstacleTo("accept", facts)).toBe("invitation_removed");
});
