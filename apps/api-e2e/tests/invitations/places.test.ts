import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, toIso } from "@rtgo/shared";
import {
  answerGame,
  connectPlayer,
  entitle,
  invitationOf,
  planGame,
  serverForTests,
} from "@rtgo/testing";
import {
  answerUndoably,
  approve,
  fullGame,
  invitedGame,
  kindsAbout,
  makeUsers,
  noticesAbout,
  unfriend,
} from "./support";

const server = serverForTests();
const inHours = (hours) => toIso(server.clock.now() + hours * HOUR);
const FULL = { Bo: "accepted", Cy: "accepted", Di: 1, Ed: 2, Fay: "invited" };

test("accepts fill the places, and then a waiting list in their order of arrival", async () => {
  const { ana, di, fay, id, onGame, roster } = await fullGame(server);
  expect(await roster()).toEqual(FULL);
  expect(await answerGame(di, id, "accepted")).toMatchObject({
    state: "waitlisted",
    waitlistPosition: 1,
  });
  const seen = await fay.call("getGame", onGame);
  expect(seen).toMatchObject({ places: 2, placesLeft: 0, waitlistLength: 2 });
  expect(seen.participants.map(({ person }) => person.displayName)).toEqual(["Bo", "Cy"]);
  expect(await noticesAbout(ana, id)).toMatchObject([
    { latest: "waitlisted", accepted: 2, waitlisted: 2, declined: 0 },
  ]);
});

const removing = async ({ ana, bo, id }) =>
  ana.call("removeInvitee", { params: { id: (await invitationOf(bo, id)).id } });

test.each([
  ["a decline", ({ bo, id }) => answerGame(bo, id, "declined")],
  ["a removal", removing],
  ["the organizer's block", ({ ana, bo }) => ana.call("blockUser", { body: { userId: bo.id } })],
  ["the player's block", ({ ana, bo }) => bo.call("blockUser", { body: { userId: ana.id } })],
  ["a deleted account", ({ bo }) => bo.call("deleteMe", { body: { username: bo.username } })],
  ["one more place", ({ edit }) => edit({ places: 3 })],
])("%s gives a place to the first who waits, and tells only them", async (_, freePlace) => {
  const scene = await fullGame(server);
  await freePlace(scene);
  expect(await scene.roster()).toMatchObject({ Cy: "accepted", Di: "accepted", Ed: 1 });
  expect(await kindsAbout(scene.di, scene.id)).toEqual(["invited", "place_given"]);
  expect(await kindsAbout(scene.ed, scene.id)).toEqual(["invited"]);
});

test("fewer places take nobody's, and no limit lets in all who wait", async () => {
  const { bo, id, edit, roster } = await fullGame(server);
  expect((await edit({ places: 1 })).placesLeft).toBe(0);
  expect(await roster()).toEqual(FULL);
  await answerGame(bo, id, "declined");
  expect(await roster()).toEqual({ ...FULL, Bo: "declined" });
  expect((await edit({ places: null })).placesLeft).toBeNull();
  expect(await roster()).toMatchObject({ Di: "accepted", Ed: "accepted" });
});

test("the organizer lets a chosen person in, past the places and the queue", async () => {
  const { ana, bo, ed, id, roster } = await fullGame(server);
  const waiting = [await invitationOf(ed, id)];
  await approve(ana, id, waiting);
  expect(await roster()).toEqual(FULL);
  await approve(ana, id, waiting, true);
  await approve(ana, id, waiting, true);
  expect(await kindsAbout(ed, id)).toEqual(["invited", "place_given"]);
  await answerGame(bo, id, "declined");
  expect(await roster()).toMatchObject({ Cy: "accepted", Ed: "accepted", Di: 1 });
});

test("an undo takes back no place that was given away, but keeps a turn in the queue", async () => {
  const { bo, di, fay, id, roster } = await fullGame(server);
  const undoLeaving = await answerUndoably(di, id, "declined");
  await answerGame(fay, id, "accepted");
  expect(await undoLeaving()).toMatchObject({ state: "waitlisted", waitlistPosition: 1 });

  const undoDecline = await answerUndoably(bo, id, "declined");
  await undoDecline();
  expect(await roster()).toEqual({ Cy: "accepted", Di: "accepted", Ed: 1, Fay: 2, Bo: 3 });
});

test("a decline made before the place was given still counts, and passes the place on", async () => {
  const { bo, di, id, roster } = await fullGame(server);
  const { id: invitationId, version } = await invitationOf(di, id);
  await answerGame(bo, id, "declined");
  await di.call("answerInvitation", {
    params: { id: invitationId },
    body: { answer: "declined", version, clientId: "late" },
  });
  expect(await roster()).toMatchObject({ Di: "declined", Ed: "accepted" });
});

test("one who gets a place after the game has moved is asked if they are still coming", async () => {
  const { bo, di, id, edit } = await fullGame(server);
  await edit({ startAt: inHours(500) });
  expect((await invitationOf(di, id)).needsReconfirm).toBe(false);
  await answerGame(bo, id, "declined");
  expect(await invitationOf(di, id)).toMatchObject({ state: "accepted", needsReconfirm: true });
});

test("an unfriending takes someone off the waiting list", async () => {
  const { ana, di, roster } = await fullGame(server);
  await unfriend(di, ana);
  expect(await roster()).toEqual({ Bo: "accepted", Cy: "accepted", Ed: 1, Fay: "invited" });
});

test("one who waits joins a live game once they have a place, and not before", async () => {
  const { ana, bo, di, id, onGame } = await fullGame(server);
  for (const user of [ana, di]) await entitle(user);
  await ana.call("startGame", onGame);
  const player = await connectPlayer(server, di, id);
  expect((await player.emit("game:join", { gameId: id })).error.code).toBe("forbidden");
  await answerGame(bo, id, "declined");
  expect((await player.emit("game:join", { gameId: id })).ok).toBe(true);
  expect(await kindsAbout(di, id)).not.toContain("game_started");
  player.socket.close();
});

test("after the deadline an accept asks, a decline works, and a player can reconfirm", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const { id } = await planGame(ana, { invited: [bo, cy], accepted: [di], answerBy: inHours(1) });
  const onGame = { params: { id } };
  await server.advance(HOUR);
  const late = await answerGame(bo, id, "accepted");
  expect(late).toMatchObject({ state: "requested", byLink: false });
  expect((await bo.call("getGame", onGame)).othersGoing.count).toBe(1);
  expect((await bo.call("listGames", { query: { view: "open" } })).items).toHaveLength(1);
  expect((await answerGame(cy, id, "declined")).state).toBe("declined");

  await ana.call("updateGame", { ...onGame, body: { startAt: inHours(500) } });
  expect(await answerGame(di, id, "accepted")).toMatchObject({
    state: "accepted",
    needsReconfirm: false,
  });
  expect((await approve(ana, id, [late])).items).toMatchObject([{ state: "accepted" }]);
  expect((await kindsAbout(bo, id)).at(-1)).toBe("request_approved");
});

test("those who wait or asked hear of a cancellation", async () => {
  const { ana, di, fay, id, onGame, edit } = await fullGame(server);
  await edit({ answerBy: inHours(0) });
  await answerGame(fay, id, "accepted");
  await ana.call("deleteGame", onGame);
  for (const user of [di, fay]) expect(await kindsAbout(user, id)).toContain("game_cancelled");
});

test("the automatic reminder comes a day before the deadline, and only then", async () => {
  const { ana, bo, game, onGame } = await invitedGame(server, { startAt: inHours(100) });
  await ana.call("updateGame", { ...onGame, body: { answerBy: inHours(30) } });
  await server.advance(6 * HOUR - 2 * MINUTE);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited"]);
  await server.advance(3 * MINUTE);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "reminder"]);
  await server.advance(3 * DAY);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "reminder"]);
});

test("bad places, and a deadline after the start, are refused by name", async () => {
  const { ana, onGame } = await invitedGame(server, { answerBy: inHours(48) });
  const fieldAtFault = async (body) => (await ana.refusal("updateGame", { ...onGame, body })).field;
  for (const places of [0, -1, 2.5, 501]) expect(await fieldAtFault({ places })).toBe("places");
  expect(await fieldAtFault({ answerBy: inHours(1000) })).toBe("answerBy");
  expect(await fieldAtFault({ startAt: inHours(24) })).toBe("answerBy");
});

test("every list and every viewer counts those who must reconfirm alike", async () => {
  const { ana, bo, cy, fay, id, onGame, edit } = await fullGame(server);
  await edit({ startAt: inHours(500) });
  await answerGame(bo, id, "accepted");
  const counted = async (user) =>
    (await user.call("listGames", { query: { view: "open" } })).items[0].othersGoing;
  for (const user of [ana, fay])
    expect(await counted(user)).toMatchObject({ count: 2, toReconfirm: 1 });
  expect(await counted(cy)).toMatchObject({ count: 1, toReconfirm: 0 });
  const { participants } = await fay.call("getGame", onGame);
  expect(participants.map(({ needsReconfirm }) => needsReconfirm)).toEqual([false, true]);
});

test("an undone answer leaves the organizer's notices, also those already read", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const { id } = await planGame(ana, { invited: [bo, cy] });
  const undo = await answerUndoably(bo, id, "accepted");
  await ana.call("markNoticesRead", { body: {} });
  await server.advance(1000);
  await answerGame(cy, id, "declined");
  const socket = await ana.connect();
  await undo();
  await socket.waitFor("refresh", ({ topic }) => topic === "notices");
  expect(await noticesAbout(ana, id)).toMatchObject([{ accepted: 0, declined: 1 }]);
  socket.socket.close();
});
