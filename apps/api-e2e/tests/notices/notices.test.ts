import { expect, test } from "bun:test";
import { DAY, SECOND } from "@rtgo/shared";
import { answerGame, planGame, serverForTests } from "@rtgo/testing";
import { invitedGame, makeUsers, noticesAbout } from "../invitations/support";

const server = serverForTests();

test("an invitation reaches an open app as the same notice that is stored", async () => {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  const socket = await bo.connect();
  const { id } = await planGame(ana, { invited: [bo] });
  const pushed = await socket.waitFor("notice", ({ kind }) => kind === "invited");
  await socket.waitFor("refresh", ({ gameId }) => gameId === id);
  expect(pushed).toMatchObject({ gameTitle: "Sunday skirmish", actor: { displayName: "Ana" } });
  expect(await noticesAbout(bo, id)).toEqual([pushed]);
  socket.socket.close();
});

test("one user's marks leave the same notice new for another", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const { id: gameId } = await planGame(ana, { invited: [bo, cy] });
  const [{ id }] = await noticesAbout(bo, gameId);
  const newKinds = async (user) =>
    (await user.call("listNotices", { query: { status: "new" } })).items.map(({ kind }) => kind);
  await bo.call("markNoticesShown", { body: { ids: [id] } });
  expect(await newKinds(bo)).not.toContain("invited");
  expect(await newKinds(cy)).toContain("invited");

  await bo.call("markNoticesRead", { body: { gameId } });
  await bo.call("markNoticesShown", { body: { ids: [id] } });
  expect((await noticesAbout(bo, gameId))[0].status).toBe("read");
});

test("answers are grouped until the organizer looks, and a change of mind counts once", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const { id } = await planGame(ana, { accepted: [bo, cy], invited: [di] });
  await answerGame(bo, id, "declined");
  await ana.call("markNoticesRead", { body: {} });
  await server.advance(SECOND);
  await answerGame(di, id, "accepted");
  expect(await noticesAbout(ana, id)).toMatchObject([
    { accepted: 1, declined: 1, latest: "declined", actor: { id: bo.id }, status: "read" },
    { accepted: 1, declined: 0, latest: "accepted", actor: { id: di.id }, status: "new" },
  ]);
});

test("answering on one phone keeps the invitation from being announced on another", async () => {
  const { bo, game } = await invitedGame(server);
  await answerGame(bo, game.id, "accepted");
  expect(await noticesAbout(bo, game.id)).toMatchObject([{ kind: "invited", status: "read" }]);
});

test("the list pages newest first, and forgets a notice after 90 days", async () => {
  const { bo, game, postpone } = await invitedGame(server);
  await postpone(200);
  const first = await bo.call("listNotices", { query: { limit: 1 } });
  const second = await bo.call("listNotices", { query: { limit: 1, cursor: first.nextCursor } });
  expect([first.items[0].kind, second.items[0].kind]).toEqual(["game_changed", "invited"]);
  await server.advance(91 * DAY);
  expect(await noticesAbout(bo, game.id)).toEqual([]);
});
