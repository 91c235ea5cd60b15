import { afterAll, beforeAll, expect, test } from "bun:test";
import {
  answerGame,
  describeWithPostgres,
  invitationOf,
  makeUser,
  planGame,
  spawnServer,
} from "@rtgo/testing";
import { answerUndoably, approve, kindsAbout, outcomeOf, rosterOf } from "../invitations/support";
import { holding, putLink } from "../links/support";

const ROUNDS = 4;

describeWithPostgres("places, raced for on two servers", (postgres) => {
  let servers, ana, players;
  /** Every other one uses the second server. Ana uses the first. */
  const makePlayers = (count) =>
    Promise.all(
      Array.from({ length: count }, (_, at) => makeUser(servers[(at + 1) % 2], `P${at}`)),
    );

  beforeAll(async () => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    servers = await Promise.all([spawnServer(env), spawnServer(env)]);
    ana = await makeUser(servers[0], "Ana");
    players = await makePlayers(8);
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  async function expectSettled(id, going, waiting) {
    const states = Object.values(await rosterOf(ana, id));
    expect(states.filter((state) => state === "accepted")).toHaveLength(going);
    expect(states.filter(Number.isInteger).sort()).toEqual(
      Array.from({ length: waiting }, (_, at) => at + 1),
    );
  }

  test("eight accepts at once take three places, and five turns", async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = await planGame(ana, { places: 3, invited: players });
      await Promise.all(players.map((user) => answerGame(user, id, "accepted")));
      await expectSettled(id, 3, 5);
    }
  });

  test("places freed at once go to those who waited, each told once, and not to latecomers", async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [accepted, invited] = [players.slice(0, 6), players.slice(6)];
      const { id } = await planGame(ana, { places: 2, accepted, invited });
      await Promise.all([
        ...invited.map((user) => answerGame(user, id, "accepted")),
        ...accepted.slice(0, 2).map((user) => answerGame(user, id, "declined")),
        ana.call("updateGame", { params: { id }, body: { places: 3 } }),
      ]);
      await expectSettled(id, 3, 3);
      expect((await invitationOf(players[5], id)).waitlistPosition).toBe(1);
      for (const user of players.slice(2, 5)) {
        expect(await kindsAbout(user, id)).toEqual(["invited", "place_given"]);
      }
    }
  });

  test("an undo, an accept and the link race for one place, and one gets it", async () => {
    const [bo, cy, di] = players;
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = await planGame(ana, { places: 1, accepted: [bo], invited: [cy] });
      const link = await putLink(ana, id, { autoApprove: true });
      const undo = await answerUndoably(bo, id, "declined");
      const { id: invitationId, version } = await invitationOf(cy, id);
      const body = { answer: "accepted", version, clientId: "yes" };
      await Promise.all([
        undo(),
        cy.call("answerInvitation", { params: { id: invitationId }, body }),
        di.call("acceptLink", holding(link)),
      ]);
      await expectSettled(id, 1, 2);
    }
  });

  test("an approval that crosses a block or a deleted account leaves them no place and no friend", async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [blocker, stayer, leaver] = await makePlayers(3);
      const { id } = await planGame(ana, { places: 1 });
      const link = await putLink(ana, id);
      const asked = [];
      for (const user of [blocker, leaver, stayer]) {
        asked.push(await user.call("acceptLink", holding(link)));
      }
      const calls = [
        () => approve(ana, id, asked),
        () => blocker.call("blockUser", { body: { userId: ana.id } }),
        () => leaver.call("deleteMe", { body: { username: leaver.username } }),
      ];
      if (round % 2) calls.reverse();
      expect(await Promise.all(calls.map((call) => outcomeOf(call())))).toEqual(["ok", "ok", "ok"]);
      expect(await rosterOf(ana, id)).toEqual({ P1: "accepted" });
      expect((await blocker.call("listFriends")).items).toEqual([]);
    }
  });

  test("two organizers who come in by each other's links at once become friends once", async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const pair = await makePlayers(2);
      const links = await Promise.all(
        pair.map(async (user) => putLink(user, (await planGame(user)).id, { autoApprove: true })),
      );
      const results = await Promise.all(
        pair.map((user, at) => user.call("acceptLink", holding(links[1 - at]))),
      );
      expect(results).toMatchObject([{ state: "accepted" }, { state: "accepted" }]);
      expect((await pair[0].call("listFriends")).items).toHaveLength(1);
    }
  });
});
