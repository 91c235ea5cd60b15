import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, toIso } from "@rtgo/shared";
import { answerGame, planGame, serverForTests } from "@rtgo/testing";
import { invitedGame, kindsAbout, makeUsers } from "./support";

const server = serverForTests();
const inHours = (hours: number) => toIso(server.clock.now() + hours * HOUR);

test("a reminder goes to those who haven't answered, at most once a day", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const { id } = await planGame(ana, { invited: [bo, cy], accepted: [di] });
  await answerGame(cy, id, "declined");
  expect(await ana.call("remindInvitees", { params: { id } })).toEqual({ reminded: 1 });
  await server.advance(23 * HOUR);
  const refusal = await ana.refusal("remindInvitees", { params: { id } });
  expect(refusal.code).toBe("reminded_recently");
  await server.advance(refusal.retryAfterS! * 1000);
  await ana.call("remindInvitees", { params: { id } });
  expect(await kindsAbout(bo, id)).toEqual(["invited", "reminder", "reminder"]);
  for (const user of [cy, di]) expect(await kindsAbout(user, id)).toEqual(["invited"]);
});

test("one reminder goes out by itself 48 hours before the start", async () => {
  const { ana, bo, game, onGame } = await invitedGame(server, { startAt: inHours(50) });
  await server.advance(2 * HOUR - 2 * MINUTE);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited"]);
  await ana.call("updateGame", { ...onGame, body: { title: "Renamed" } });
  await server.advance(3 * MINUTE);
  await ana.call("updateGame", { ...onGame, body: { title: "Renamed again" } });
  await server.advance(DAY);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "reminder"]);
});

test("it follows a moved start, and is sent late after downtime", async () => {
  const { bo, game, postpone } = await invitedGame(server, { startAt: inHours(50) });
  await postpone(2);
  await server.advance(DAY);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "game_changed"]);
  await server.restart(() => server.clock.advance(2 * DAY));
  await server.runDueJobs();
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "game_changed", "reminder"]);
});

test("none is sent for a game planned at short notice, cancelled, or already past", async () => {
  const soon = await invitedGame(server, { startAt: inHours(40) });
  const cancelled = await invitedGame(server, { startAt: inHours(100) });
  const missed = await invitedGame(server, { startAt: inHours(52) });
  await cancelled.ana.call("deleteGame", cancelled.onGame);
  await server.advance(HOUR);
  await server.advance(60 * HOUR);
  for (const { bo, game } of [soon, cancelled, missed]) {
    expect(await kindsAbout(bo, game.id)).not.toContain("reminder");
  }
});

test("an unanswered invitation stops being pending a day after the game's end, or its start", async () => {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  await planGame(ana, { title: "No end", startAt: inHours(1), invited: [bo] });
  await planGame(ana, { title: "Long", startAt: inHours(2), endAt: inHours(9), invited: [bo] });
  const pendingAfter = async (hours: number) => {
    await server.advance(hours * HOUR);
    const { items } = await bo.call("listGames", { query: { view: "open" } });
    return items.map(({ title }) => title);
  };
  expect(await pendingAfter(24.9)).toEqual(["No end", "Long"]);
  expect(await pendingAfter(0.2)).toEqual(["Long"]);
  expect(await pendingAfter(8)).toEqual([]);
  expect((await ana.call("listGames", { query: { view: "past" } })).items).toHaveLength(2);
});
