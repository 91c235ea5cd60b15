import { beforeAll, expect, test } from "bun:test";
import { DAY, toIso } from "@rtgo/shared";
import {
  answerGame,
  describeOnBothDatabases,
  entitle,
  makeLiveGame,
  planGame,
  type TestUser,
} from "@rtgo/testing";
import { kindsAbout, makeUsers } from "../invitations/support";

const fields = { title: "Raid", activityType: "airsoft", startAt: "2040-03-25T00:30:00Z" } as const;
const quarry = { name: "Quarry", centerLat: 45.7, centerLng: 4.8, features: [] };

describeOnBothDatabases("planning a game", (server) => {
  let ana: TestUser, bo: TestUser;
  beforeAll(async () => void ([ana, bo] = await makeUsers(server, "Ana", "Bo")));

  test("it keeps text as typed, and times in UTC beside the game's zone", async () => {
    const title = "<b>🌙</b> ليلة";
    const body = { ...fields, title: ` ${title} `, notes: " ", timeZone: " europe/paris " };
    const game = await ana.call("createGame", {
      body: { ...body, endAt: "2040-03-25T04:30:00+02:00" },
    });
    expect(game).toMatchObject({
      title,
      notes: null,
      state: "planned",
      organizerId: ana.id,
      timeZone: "Europe/Paris",
      endAt: "2040-03-25T02:30:00.000Z",
    });
  });

  test.each([
    ["title", " "],
    ["title", "x".repeat(61)],
    ["activityType", "chess"],
    ["startAt", "2040-03-25T10:00"],
    ["endAt", fields.startAt],
    ["notes", "x".repeat(501)],
    ["timeZone", "Mars/Olympus"],
    ["timeZone", "+01:00"],
  ])("a bad %s is refused by name, and changes nothing", async (field, value) => {
    const game = await ana.call("createGame", { body: fields });
    const input = {
      params: { id: game.id },
      body: { ...fields, title: "Changed", [field]: value },
    };
    for (const name of ["createGame", "updateGame"] as const) {
      expect(await ana.refusal(name, input)).toMatchObject({ status: 400, field });
    }
    expect(await ana.call("getGame", { params: input.params })).toEqual(game);
  });

  test("an edit leaves the fields that it does not name, and can't move the start past the end", async () => {
    const game = await planGame(ana, { ...fields, endAt: "2040-03-26T00:00:00Z", notes: "Hat" });
    const params = { id: game.id };
    expect(await ana.call("updateGame", { params, body: {} })).toEqual(game);
    const late = { startAt: "2040-03-27T00:00:00Z" };
    expect((await ana.refusal("updateGame", { params, body: late })).field).toBe("endAt");
    const cleared = await ana.call("updateGame", { params, body: { endAt: null, notes: null } });
    expect(cleared).toEqual({ ...game, endAt: null, notes: null });
  });

  test("a Save that is sent twice makes one game", async () => {
    const body = { ...fields, clientId: "save-1" };
    const [first, second] = await Promise.all([1, 2].map(() => ana.call("createGame", { body })));
    expect(second.id).toBe(first.id);
    expect((await bo.call("createGame", { body })).id).not.toBe(first.id);
  });

  test("someone else's battlefield can't be used", async () => {
    const { id: battlefieldId } = await bo.call("createBattlefield", { body: quarry });
    const input = { params: { id: (await planGame(ana)).id }, body: { ...fields, battlefieldId } };
    for (const name of ["createGame", "updateGame"] as const) {
      expect(await ana.refusal(name, input)).toMatchObject({ status: 404, field: "battlefieldId" });
    }
  });

  test("invitees see the battlefield as it is, and from the start on as it was then", async () => {
    const battlefield = { id: (await ana.call("createBattlefield", { body: quarry })).id };
    const params = {
      id: (await planGame(ana, { battlefieldId: battlefield.id, invited: [bo] })).id,
    };
    const rename = (name) => ana.call("updateBattlefield", { params: battlefield, body: { name } });
    const names = async () => [
      (await bo.call("getGameBattlefield", { params })).battlefield?.name,
      (await bo.call("getGame", { params })).battlefield?.name,
    ];
    await rename("Ridge");
    expect(await names()).toEqual(["Ridge", "Ridge"]);
    await entitle(ana);
    await ana.call("startGame", { params });
    await rename("Later");
    const detach = { params, body: { battlefieldId: null } };
    expect((await ana.refusal("updateGame", detach)).code).toBe("game_live");
    await ana.call("deleteBattlefield", { params: battlefield });
    expect(await names()).toEqual(["Ridge", "Ridge"]);
  });

  test("the calendar file keeps its id when the game moves, and a title stays text in it", async () => {
    const game = await planGame(ana, {
      ...fields,
      title: "A; b,\nEND:VEVENT",
      notes: "Hat\nEND:VEVENT",
      accepted: [bo],
    });
    const params = { id: game.id };
    const lines = async () =>
      (await (await bo.send("getGameCalendar", { params })).text()).split("\r\n");
    expect(await lines()).toContainValues([
      `UID:${game.id}`,
      "SEQUENCE:0",
      "DTSTART:20400325T003000Z",
      "DTEND:20400325T033000Z",
      String.raw`SUMMARY:A\; b\, END:VEVENT`,
      String.raw`DESCRIPTION:Hat\nEND:VEVENT`,
    ]);
    await ana.call("updateGame", { params, body: { startAt: "2040-04-01T08:00:00Z" } });
    expect(await lines()).toContainValues([
      `UID:${game.id}`,
      "SEQUENCE:1",
      "DTSTART:20400401T080000Z",
    ]);
    await ana.call("deleteGame", { params });
    expect(await lines()).toContainValues(["SEQUENCE:2", "STATUS:CANCELLED"]);
  });

  test("the lists page through every game once, in order, ties included", async () => {
    const [host, guest] = await makeUsers(server, "Host", "Guest");
    const made = [];
    for (const days of [3, 1, 2, 2, 2]) {
      const startAt = toIso(Math.floor(server.clock.now() / DAY + days) * DAY);
      made.push(await planGame(host, { startAt, invited: [guest] }));
    }
    const walk = async (user, name, query = {}, cursor?) => {
      const page = await user.call(name, { query: { ...query, limit: 2, cursor } });
      return [
        ...page.items,
        ...(page.nextCursor ? await walk(user, name, query, page.nextCursor) : []),
      ];
    };
    const keys = (games) => games.map(({ startAt, id }) => `${startAt} ${id}`);
    expect(keys(await walk(guest, "listGames", { view: "open" }))).toEqual(keys(made).sort());
    expect(keys(await walk(host, "listGames"))).toEqual(keys(made).sort().reverse());
    expect(new Set((await walk(guest, "listInvitations")).map(({ id }) => id)).size).toBe(5);
    await answerGame(guest, made[0].id, "accepted");
    expect(keys(await walk(guest, "listGames"))).toEqual(keys([made[0]]));
  });

  test("a deleted account's planned games are cancelled, its live ones end, and its places go", async () => {
    const [leaver] = await makeUsers(server, "Leaver");
    const planned = await planGame(leaver, { invited: [bo] });
    const live = await makeLiveGame(leaver, [bo]);
    const visited = await planGame(bo, { accepted: [leaver] });
    await leaver.call("deleteMe", { body: { username: leaver.username } });
    const games = [planned, live, visited].map(({ id }) => bo.call("getGame", { params: { id } }));
    expect(await Promise.all(games)).toMatchObject([
      { state: "cancelled", organizer: null },
      { state: "ended", organizer: null },
      { state: "planned", participants: [] },
    ]);
    expect(await kindsAbout(bo, planned.id)).toEqual(["game_cancelled"]);
  });
});
