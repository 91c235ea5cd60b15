import { expect, test } from "bun:test";
import { toIso } from "@rtgo/shared";
import { planGame, serverForTests } from "@rtgo/testing";
import * as fc from "fast-check";
import { holding, putLink } from "../links/support";
import { createModel } from "./places-model";
import { makeUsers, outcomeOf, rosterOf } from "./support";

const server = serverForTests();
const INVITED = ["A", "B", "C", "D"];
const NAMES = [...INVITED, "X", "Y"];

const someone = fc.constantFrom(...NAMES);
const move = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const moves = fc.array(
  fc.oneof(
    move(10, "accept", { name: someone }),
    move(5, "decline", { name: someone }),
    move(5, "undo", { name: someone }),
    move(5, "link", { name: someone, autoApprove: fc.boolean() }),
    move(3, "approve", { names: fc.shuffledSubarray(NAMES, { minLength: 1 }) }),
    move(2, "letIn", { name: someone }),
    move(1, "remove", { name: someone }),
    move(2, "setPlaces", { places: fc.constantFrom(1, 2, 3, null) }),
    move(2, "setDeadline", { passed: fc.boolean() }),
  ),
  { minLength: 20, maxLength: 30 },
);

test("accepts never exceed the places unless the organizer chose so, and all wait their turn", async () => {
  const [ana, ...players] = await makeUsers(server, "Ana", ...NAMES);
  const users = Object.fromEntries(NAMES.map((each, at) => [each, players[at]]));
  const reached = new Set();

  async function play(drawn, firstPlaces) {
    let places = firstPlaces;
    const game = await planGame(ana, { places, invited: INVITED.map((each) => users[each]) });
    const onGame = { params: { id: game.id } };
    const states = NAMES.map((each) => [each, INVITED.includes(each) ? "invited" : "none"]);
    const model = createModel(Object.fromEntries(states), places);
    const ids = Object.fromEntries(
      game.participants.map(({ person, invitation }) => [person.displayName, invitation.id]),
    );
    const paramsOf = (name) => ({ id: ids[name] ?? crypto.randomUUID() });
    /** The id of each person's last answer that changed something. */
    const lastAnswer = {};

    async function answering(name, send) {
      const read = () => users[name].call("getInvitation", { params: paramsOf(name) });
      const [earlier, clientId] = [ids[name] && (await read()), crypto.randomUUID()];
      const { id, state } = await send(clientId, earlier?.version ?? 0);
      ids[name] = id;
      if (state !== earlier?.state) lastAnswer[name] = clientId;
    }
    const say =
      (answer) =>
      ({ name }) =>
        answering(name, (clientId, version) =>
          users[name].call("answerInvitation", {
            params: paramsOf(name),
            body: { answer, version, clientId },
          }),
        );
    const approve = (names, letIn) =>
      ana.call("approveRequests", {
        ...onGame,
        body: { invitationIds: names.map((each) => paramsOf(each).id), letIn },
      });
    const edit = (body) => ana.call("updateGame", { ...onGame, body });
    const send = {
      accept: say("accepted"),
      decline: say("declined"),
      undo: ({ name }) =>
        users[name].call("undoAnswer", {
          params: paramsOf(name),
          body: { answerClientId: lastAnswer[name] ?? "none" },
        }),
      async link({ name, autoApprove }) {
        const link = holding(await putLink(ana, game.id, { autoApprove }));
        await answering(name, (clientId) =>
          users[name].call("acceptLink", { ...link, body: { clientId } }),
        );
      },
      approve: ({ names }) => approve(names, false),
      letIn: ({ name }) => approve([name], true),
      remove: ({ name }) => ana.call("removeInvitee", { params: paramsOf(name) }),
      setPlaces: (change) => edit({ places: (places = change.places) }),
      setDeadline: ({ passed }) => edit({ answerBy: passed ? toIso(server.clock.now()) : null }),
    };

    let goingBefore = 0;
    for (const each of drawn) {
      expect(await outcomeOf(send[each.type](each))).not.toBe("internal");
      model.apply(each);
      const roster = await rosterOf(ana, game.id);
      expect(roster, JSON.stringify(each)).toEqual(model.roster());

      const going = Object.values(roster).filter((state) => state === "accepted").length;
      if (going > goingBefore && each.type !== "letIn")
        expect(going).toBeLessThanOrEqual(places ?? going);
      goingBefore = going;
      for (const state of Object.values(roster)) reached.add(state);
      if (places && going > places) reached.add("over");
    }
  }

  const property = fc.asyncProperty(moves, fc.constantFrom(1, 2), play);
  await fc.assert(property, { seed: 13, numRuns: 10, endOnFailure: true });
  expect([...reached]).toContainValues(["accepted", "requested", "declined", 1, 2, "over"]);
});
