import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, toIso } from "@rtgo/shared";
import { answerGame, entitle, makeUser, planGame, serverForTests } from "@rtgo/testing";
import type { TestUser } from "@rtgo/testing";
import { mailsOf } from "../mail/support";

const server = serverForTests();
const warnings = async (user: TestUser) =>
  (await user.call("listNotices")).items.filter(({ kind }) => kind === "access_needed");
const inDays = (days: number) => toIso(server.clock.now() + days * DAY);

async function organizerWithAccess() {
  const organizer = await makeUser(server);
  await entitle(organizer);
  return organizer;
}

test("two days before, one notice goes to each player who will have no access, and to nobody else", async () => {
  const organizer = await organizerWithAccess();
  const cases = [
    ["never", 9, "subscribe"],
    ["granted", 6, "subscribe"],
    ["cancelled", 6, "store"],
    ["on_hold", 0, "store"],
    ["granted", 8, null],
    ["trial", 6, null],
  ] as const;
  const players: TestUser[] = [];
  for (const [status, days] of cases) {
    players.push(await makeUser(server));
    await players
      .at(-1)!
      .call("setLocalEntitlement", { body: { status, expiresAt: inDays(days) } });
  }
  const undecided = await makeUser(server);
  const game = await planGame(organizer, { accepted: players, invited: [undecided] });
  const seenByOrganizer = () => organizer.call("getGame", { params: { id: game.id } });
  const before = await seenByOrganizer();

  await server.advance(5 * DAY - HOUR);
  expect((await Promise.all(players.map(warnings))).flat()).toEqual([]);
  await server.advance(HOUR);
  await server.advance(HOUR);
  for (const [at, [, , remedy]] of cases.entries()) {
    const told = remedy ? [{ gameId: game.id, gameTitle: game.title, remedy, actor: null }] : [];
    expect(await warnings(players[at]!)).toMatchObject(told);
  }
  expect([await warnings(undecided), await warnings(organizer)]).toEqual([[], []]);
  expect(await seenByOrganizer()).toEqual(before);
});

test("someone who accepts later is told then, and only once however often they answer", async () => {
  const player = await makeUser(server);
  const game = await planGame(await organizerWithAccess(), {
    invited: [player],
    startAt: inDays(1),
  });
  for (const answer of ["accepted", "declined", "accepted"] as const) {
    await answerGame(player, game.id, answer);
    await server.advance(MINUTE);
    expect(await warnings(player)).toHaveLength(1);
  }
});

test("an organizer is told too, and the notice goes once they have access", async () => {
  const organizer = await makeUser(server);
  await planGame(organizer, { startAt: inDays(1) });
  await server.advance(MINUTE);
  expect(await warnings(organizer)).toHaveLength(1);
  await entitle(organizer);
  await server.advance(MINUTE);
  expect(await warnings(organizer)).toEqual([]);
});

test("nobody is told about a game that was cancelled", async () => {
  const [organizer, player] = [await organizerWithAccess(), await makeUser(server)];
  const { id } = await planGame(organizer, { accepted: [player] });
  await organizer.call("deleteGame", { params: { id } });
  await server.advance(6 * DAY);
  expect(await warnings(player)).toEqual([]);
});

test("the notice goes by mail once, with the way to get access", async () => {
  const player = await makeUser(server);
  await planGame(await organizerWithAccess(), { accepted: [player] });
  await server.advance(5 * DAY);
  await server.advance(HOUR);
  expect(await mailsOf(server, player, HOUR)).toMatchObject([
    {
      subject: "You’ll need access to play: Sunday skirmish",
      text: expect.stringContaining("subscri"),
    },
  ]);
});
