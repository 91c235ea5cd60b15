import { beforeAll, expect, test } from "bun:test";
import { HOUR } from "@rtgo/shared";
import {
  answerGame,
  describeOnBothDatabases,
  entitle,
  makeLiveGame,
  makeUser,
  planGame,
  type TestUser,
} from "@rtgo/testing";

describeOnBothDatabases("a game's life", (server) => {
  let ana: TestUser, bo: TestUser, cy: TestUser;
  beforeAll(async () => {
    [ana, bo, cy] = await Promise.all(["Ana", "Bo", "Cy"].map((name) => makeUser(server, name)));
    await entitle(ana);
  });

  const kindsFor = async (user: TestUser, gameId: string) =>
    (await user.call("listNotices")).items
      .filter((notice) => notice.gameId === gameId)
      .map(({ kind }) => kind);
  const idsIn = async (user: TestUser, view: "own" | "open" | "past") =>
    (await user.call("listGames", { query: { view } })).items.map(({ id }) => id);

  test("starting twice at once starts it once, with one notice", async () => {
    const params = { id: (await planGame(ana, { accepted: [bo] })).id };
    const [first, second] = await Promise.all([1, 2].map(() => ana.call("startGame", { params })));
    expect([first.state, second.liveStartedAt]).toEqual(["live", first.liveStartedAt]);
    expect(await kindsFor(bo, params.id)).toEqual(["game_started", "invited"]);
  });

  test("ending moves it to the past for the organizer and the players", async () => {
    const { id } = await makeLiveGame(ana, [bo]);
    expect(await idsIn(bo, "open")).toContain(id);
    const ended = await ana.call("endGame", { params: { id } });
    expect(ended).toMatchObject({ state: "ended", liveEndedAt: expect.any(String) });
    expect(await ana.call("endGame", { params: { id } })).toEqual(ended);
    for (const user of [ana, bo]) {
      expect(await idsIn(user, "past")).toContain(id);
      expect(await idsIn(user, "open")).not.toContain(id);
    }
  });

  test("deleting a planned game cancels it, and tells all but those who declined", async () => {
    const { id } = await planGame(ana, { invited: [bo, cy] });
    await answerGame(cy, id, "declined");
    expect((await ana.call("deleteGame", { params: { id } })).state).toBe("cancelled");
    expect(await kindsFor(bo, id)).toEqual(["game_cancelled", "invited"]);
    expect(await kindsFor(cy, id)).toEqual(["invited"]);
    expect((await bo.call("getGame", { params: { id } })).state).toBe("cancelled");
  });

  test("deleting an ended game takes it off the organizer's lists alone", async () => {
    const params = { id: (await makeLiveGame(ana, [bo])).id };
    await ana.call("endGame", { params });
    await ana.call("deleteGame", { params });
    expect(await idsIn(ana, "own")).not.toContain(params.id);
    expect(await idsIn(bo, "past")).toContain(params.id);
  });

  test("a move that its state rules out is refused with the cause", async () => {
    const params = { id: (await planGame(ana)).id };
    expect((await ana.refusal("endGame", { params })).code).toBe("game_not_live");
    await ana.call("startGame", { params });
    expect((await ana.refusal("deleteGame", { params })).code).toBe("game_live");
    await ana.call("endGame", { params });
    const over = { code: "game_over", reason: "ended" };
    expect(await ana.refusal("startGame", { params })).toMatchObject(over);
    expect(await ana.refusal("updateGame", { params, body: { title: "x" } })).toMatchObject(over);
  });

  test("only the organizer manages it, and to a stranger it does not exist", async () => {
    const params = { id: (await makeLiveGame(ana, [bo])).id };
    const managing = [
      "updateGame",
      "deleteGame",
      "startGame",
      "endGame",
      "remindInvitees",
    ] as const;
    for (const name of managing) {
      expect((await bo.refusal(name, { params, body: {} })).status).toBe(403);
      expect((await cy.refusal(name, { params, body: {} })).status).toBe(404);
    }
    expect((await bo.refusal("getLastPlayers", { params })).status).toBe(403);
    for (const name of ["getGame", "getGameBattlefield", "getGameCalendar"] as const) {
      expect((await cy.refusal(name, { params })).status).toBe(404);
    }
  });

  test("it ends by itself 24 hours after going live, also across downtime", async () => {
    const params = { id: (await makeLiveGame(ana, [bo])).id };
    await server.advance(23 * HOUR);
    expect((await bo.call("getGame", { params })).state).toBe("live");
    await server.restart(() => server.clock.advance(5 * HOUR));
    await server.runDueJobs();
    const { state, liveStartedAt, liveEndedAt } = await bo.call("getGame", { params });
    expect(state).toBe("ended");
    expect(Date.parse(liveEndedAt!) - Date.parse(liveStartedAt!)).toBe(24 * HOUR);
  });
});
