import { expect, test } from "bun:test";
import { INVITATION_STATES, meaningOf, stateOf, statesWhere, toWireState } from "./states";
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
    "invite from withdrawn_by_link",
    "accept from declined",
    "acceptLate from declined",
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

test("every state is read back from the wire as itself", () => {
  expect(INVITATION_STATES.map((state) => stateOf(toWireState(state)))).toEqual([
    ...INVITATION_STATES,
  ]);
});

test("only those with a place play, and nobody is told of changes to what they can't see", () => {
  expect(statesWhere("plays")).toEqual(["accepted"]);
  expect(statesWhere("seesGame")).toContainValues(statesWhere("toldOfChanges"));
  expect(statesWhere("seesGame")).toContainValues(statesWhere("toldOfNewStart"));
});

test("no move of their own shows the game to someone who came by the link", () => {
  const unseeing = ["none", ...INVITATION_STATES.filter((state) => !meaningOf({ state }).seesGame)];
  const ownMoves = Object.values(INVITATION_TABLE).filter(
    ({ by, from }) => by === "invitee" && from.some((state) => unseeing.includes(state)),
  );
  expect(ownMoves.map(({ to }) => to)).toEqual(["requested_by_link", "withdrawn_by_link"]);
  expect(unseeing).toContainValues(["requested_by_link", "withdrawn_by_link"]);
});
