import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import {
  answerGame,
  befriend,
  describeOnBothDatabases,
  invitationOf,
  planGame,
} from "@rtgo/testing";
import { addFriends, makeUsers, outcomeOf } from "./support";

describeOnBothDatabases("a game with 500 players", (server) => {
  test("takes no more, and an answer in it wakes the organizer and not the other players", async () => {
    const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
    for (const friend of [bo, cy]) await befriend(ana, friend);
    const { id: gameId } = await planGame(ana);
    const [first, second, ...crowd] = await addFriends(server, ana, LIMITS.playersPerGame - 2);
    const invite = (...inviteeIds) => ana.call("invite", { body: { gameId, inviteeIds } });

    const everyone = { body: { gameId, inviteeIds: [bo.id, cy.id, first, second, ...crowd] } };
    expect(await ana.refusal("invite", everyone)).toMatchObject({
      code: "limit_reached",
      reason: "playersPerGame",
    });
    expect((await invite(bo.id, cy.id, ...crowd)).items).toHaveLength(498);
    const lastPlace = await Promise.all([first, second].map((id) => outcomeOf(invite(id))));
    expect(lastPlace.sort()).toEqual(["limit_reached", "ok"]);

    const [organizer, onlooker] = [await ana.connect(), await cy.connect()];
    await answerGame(bo, gameId, "accepted");
    await organizer.waitFor("refresh", (refresh) => refresh.gameId === gameId);
    const params = { id: gameId };
    const moved = await ana.call("updateGame", {
      params,
      body: { startAt: "2040-01-01T10:00:00Z" },
    });
    await onlooker.waitFor("notice");
    await onlooker.emit("game:leave", { gameId });
    expect(onlooker.received("refresh")).toHaveLength(1);
    expect(moved.participants).toHaveLength(499);
    expect((await invitationOf(bo, gameId)).needsReconfirm).toBe(true);
    for (const { socket } of [organizer, onlooker]) socket.close();
  });
});
