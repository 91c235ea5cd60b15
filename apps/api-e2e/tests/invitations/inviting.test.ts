import { expect, test } from "bun:test";
import { DAY, HOUR, toIso } from "@rtgo/shared";
import { answerGame, befriend, planGame, serverForTests } from "@rtgo/testing";
import { fullGame, invitedGame, kindsAbout, makeUsers, unfriend } from "./support";

const server = serverForTests();

test("inviting ten friends of whom one is no longer a friend invites nine and names the one", async () => {
  const [ana, gone, ...nine] = await makeUsers(server, ..."ABCDEFGHIJK");
  for (const friend of [gone, ...nine]) await befriend(ana, friend);
  const { id: gameId } = await planGame(ana);
  await unfriend(gone, ana);
  const inviteeIds = [gone, ...nine].map(({ id }) => id);
  const { items, skipped } = await ana.call("invite", { body: { gameId, inviteeIds } });
  expect(items.map(({ inviteeId }) => inviteeId).sort()).toEqual(inviteeIds.slice(1).sort());
  expect(skipped).toEqual([{ userId: gone.id, code: "not_friends" }]);
});

test("a stranger, a pending friend, an unknown id and the organizer can't be invited", async () => {
  const [ana, stranger, pending] = await makeUsers(server, "Ana", "Stranger", "Pending");
  await ana.call("requestFriend", { body: { userId: pending.id } });
  const { id: gameId } = await planGame(ana);
  for (const id of [stranger.id, pending.id, crypto.randomUUID(), ana.id]) {
    const refusal = await ana.refusal("invite", { body: { gameId, inviteeIds: [id] } });
    expect(refusal.code).toBe("not_friends");
  }
});

test("inviting someone who is already in changes nothing", async () => {
  const { ana, bo, game, invite } = await invitedGame(server);
  const accepted = await answerGame(bo, game.id, "accepted");
  expect((await ana.call("invite", invite)).items).toEqual([accepted]);
  expect(await kindsAbout(bo, game.id)).toEqual(["invited"]);
});

test("only the organizer invites and removes, only the invitee answers, and others see nothing", async () => {
  const { ana, bo, game, params, invite, saying } = await invitedGame(server);
  const [cy] = await makeUsers(server, "Cy");
  await befriend(ana, cy);
  await ana.call("invite", { body: { gameId: game.id, inviteeIds: [cy.id] } });
  expect((await bo.refusal("invite", invite)).status).toBe(403);
  expect((await bo.refusal("removeInvitee", { params })).status).toBe(403);
  expect((await ana.refusal("answerInvitation", saying("accepted", 1))).status).toBe(403);
  for (const name of ["getInvitation", "removeInvitee", "answerInvitation"] as const) {
    const input = name === "answerInvitation" ? saying("accepted", 1) : { params };
    expect((await cy.refusal(name, input)).status).toBe(404);
  }
});

test("someone who declined is asked again once, and removing and inviting again counts", async () => {
  for (const viaRemoval of [
    [false, true],
    [true, false],
  ]) {
    const { ana, bo, game, params, invite, current } = await invitedGame(server);
    await answerGame(bo, game.id, "declined", "Busy");
    if (viaRemoval[0]) await ana.call("removeInvitee", { params });
    await ana.call("invite", invite);
    expect(await current()).toMatchObject({ state: "invited", declineReason: null, seen: false });

    await answerGame(bo, game.id, "declined");
    if (viaRemoval[1]) await ana.call("removeInvitee", { params });
    expect((await ana.refusal("invite", invite)).code).toBe("already_asked_again");
    expect(await kindsAbout(bo, game.id)).toEqual(["invited", "asked_again"]);
  }
});

test("a removed invitee is told, loses the game, and can be invited back", async () => {
  const { ana, bo, game, params, onGame, invite, current } = await invitedGame(server);
  await ana.call("removeInvitee", { params });
  await ana.call("removeInvitee", { params });
  expect(await kindsAbout(bo, game.id)).toEqual(["invited", "invitation_withdrawn"]);
  expect(await bo.refusal("getGame", onGame)).toMatchObject({
    status: 404,
    reason: "invitation_removed",
  });
  expect((await bo.call("listGames", { query: { view: "open" } })).items).toEqual([]);
  await ana.call("invite", invite);
  expect(await current()).toMatchObject({ id: params.id, state: "invited", version: 3 });
});

test.each([
  ["unfriend", "invited", "removed"],
  ["unfriend", "declined", "removed"],
  ["unfriend", "accepted", "accepted"],
  ["block", "invited", "removed"],
  ["block", "declined", "removed"],
  ["block", "accepted", "removed"],
] as const)("by either side, %s takes %s to %s, with no notice", async (how, from, to) => {
  for (const byOrganizer of [true, false]) {
    const { ana, bo, game, current } = await invitedGame(server);
    if (from !== "invited") await answerGame(bo, game.id, from);
    const [one, other] = byOrganizer ? [ana, bo] : [bo, ana];
    if (how === "block") await one.call("blockUser", { body: { userId: other.id } });
    else await unfriend(one, other);
    expect((await current()).state).toBe(to);
    // A block clears the blocker's notices from the other.
    const cleared = how === "block" && one === bo;
    expect(await kindsAbout(bo, game.id)).toEqual(cleared ? [] : ["invited"]);
  }
});

test("every way out of declined needs the friendship to stand", async () => {
  const { ana, bo, params, invite, saying } = await invitedGame(server);
  await bo.call("answerInvitation", saying("accepted", 1));
  await unfriend(bo, ana);
  await bo.call("answerInvitation", saying("declined", 2, { clientId: "no" }));
  const refusals = [
    await bo.refusal("answerInvitation", saying("accepted", 3)),
    await bo.refusal("undoAnswer", { params, body: { answerClientId: "no" } }),
    await ana.refusal("invite", invite),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill("not_friends"));
});

test("invitees see who is going, and never a reason or who has not answered", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const { id } = await planGame(ana, { accepted: [bo], invited: [cy, di] });
  await answerGame(cy, id, "declined", "  A private matter ");

  const seenByDi = await di.call("getGame", { params: { id } });
  expect(seenByDi.participants).toMatchObject([{ person: { id: bo.id }, invitation: null }]);
  expect(seenByDi.othersGoing).toMatchObject({ count: 1, first: [{ displayName: "Bo" }] });
  expect(JSON.stringify(seenByDi)).not.toMatch(new RegExp(`private matter|${cy.id}|example.org`));

  await di.call("markInvitationsSeen", { body: { ids: [seenByDi.invitation!.id] } });
  const { participants } = await ana.call("getGame", { params: { id } });
  expect(participants.map(({ invitation }) => invitation)).toMatchObject([
    { state: "accepted" },
    { state: "declined", declineReason: "A private matter" },
    { state: "invited", seen: true, version: 1 },
  ]);
});

test("a blocker is told of the blocked player in a third person's game, and not the reverse", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const params = { id: (await planGame(ana, { invited: [bo, cy] })).id };
  await bo.call("blockUser", { body: { userId: cy.id } });
  expect((await bo.call("getGame", { params })).blockedPlayers).toMatchObject([{ id: cy.id }]);
  expect((await cy.call("getGame", { params })).blockedPlayers).toEqual([]);
});

test("a blocker is told of a blocked player who waits, since a freed place lets them in unasked", async () => {
  const { bo, di, onGame } = await fullGame(server);
  await bo.call("blockUser", { body: { userId: di.id } });
  expect((await bo.call("getGame", onGame)).blockedPlayers).toMatchObject([{ id: di.id }]);
});

test("the last game's players are those who accepted the latest earlier game that was held", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const inDays = (days: number) => toIso(server.clock.now() + days * DAY + HOUR);
  const first = await planGame(ana, { startAt: inDays(0), accepted: [cy] });
  expect((await ana.call("getLastPlayers", { params: { id: first.id } })).userIds).toEqual([]);
  await planGame(ana, { title: "Last", startAt: inDays(1), accepted: [bo], invited: [cy] });
  const cancelled = await planGame(ana, { startAt: inDays(2), accepted: [cy] });
  await ana.call("deleteGame", { params: { id: cancelled.id } });
  const params = { id: (await planGame(ana)).id };
  expect(await ana.call("getLastPlayers", { params })).toEqual({ title: "Last", userIds: [bo.id] });
});
