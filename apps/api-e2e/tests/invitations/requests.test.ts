import { expect, test } from "bun:test";
import { LIMITS, toIso } from "@rtgo/shared";
import {
  answerGame,
  befriend,
  describeOnBothDatabases,
  invitationOf,
  makeUser,
  planGame,
  serverForTests,
} from "@rtgo/testing";
import { sql } from "drizzle-orm";
import { holding, linkedGame, putLink } from "../links/support";
import {
  addFriends,
  approve,
  fullGame,
  kindsAbout,
  makeUsers,
  noticesAbout,
  rosterOf,
} from "./support";

const server = serverForTests();
const ask = (user, link) => user.call("acceptLink", holding(link));
const friendsOf = async (user) =>
  (await user.call("listFriends", { query: { state: "accepted" } })).items.map(
    ({ person }) => person.displayName,
  );

test("approval makes the friendship and the acceptance together, once", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server, { notes: "Gate 4711" });
  await bo.call("requestFriend", { body: { userId: ana.id } });
  const request = await ask(bo, link);
  expect(request).toMatchObject({ state: "requested", byLink: true });
  expect(await friendsOf(ana)).toEqual([]);

  await Promise.all([approve(ana, game.id, [request]), approve(ana, game.id, [request])]);
  expect([await friendsOf(ana), await friendsOf(bo)]).toEqual([["Bo"], ["Ana"]]);
  expect(await bo.call("getGame", ofGame)).toMatchObject({
    notes: "Gate 4711",
    invitation: { state: "accepted", byLink: false, needsReconfirm: false },
  });
  expect(await noticesAbout(bo, game.id)).toMatchObject([
    { kind: "request_approved", waitlisted: false },
  ]);
  expect((await ana.call("listNotices")).items).toEqual([]);
});

test("no answer or undo shows the game to someone who only asked", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  await befriend(ana, bo);
  const { id, version } = await ask(bo, link);
  const params = { id };
  const say = (answer, clientId) =>
    bo.send("answerInvitation", { params, body: { answer, version, clientId } });
  const steps = [
    () => say("accepted", "yes"),
    () => ana.call("updateGame", { ...ofGame, body: { startAt: "2040-01-01T10:00:00Z" } }),
    () => say("declined", "no"),
    () => bo.send("undoAnswer", { params, body: { answerClientId: "no" } }),
    () => say("accepted", "again"),
    () => answerGame(bo, game.id, "accepted").catch(() => {}),
  ];
  for (const step of steps) {
    await step();
    expect(await bo.refusal("getGame", ofGame)).toMatchObject({ reason: "not_approved" });
    expect((await bo.call("listGames", { query: { view: "open" } })).items).toEqual([]);
  }
  expect(await kindsAbout(bo, game.id)).toEqual([]);
  expect(await rosterOf(ana, game.id)).toEqual({});
  expect((await ask(bo, link)).state).toBe("requested");
});

test("a request that is sent again after it was withdrawn stays withdrawn", async () => {
  const { bo, game, link } = await linkedGame(server);
  const call = holding(link);
  await bo.call("acceptLink", call);
  await answerGame(bo, game.id, "declined");
  expect(await bo.call("acceptLink", call)).toMatchObject({ state: "declined", byLink: true });
});

test("approvals take the places in the order of asking, and then join the waiting list", async () => {
  const { ana, id, edit, roster } = await fullGame(server);
  await edit({ places: 5 });
  const link = await putLink(ana, id);
  const [gus, hal, ida] = await makeUsers(server, "Gus", "Hal", "Ida");
  const asked = [await ask(ida, link), await ask(gus, link), await ask(hal, link)];
  const { participants, requestCount } = await ana.call("getGame", { params: { id } });
  expect(requestCount).toBe(3);
  expect(participants.slice(0, 3).map(({ person }) => person.id)).toEqual([ida.id, gus.id, hal.id]);

  await approve(ana, id, asked.toReversed());
  expect(await roster()).toMatchObject({ Ida: "accepted", Gus: 1, Hal: 2 });
  expect(await noticesAbout(hal, id)).toMatchObject([{ waitlisted: true }]);
  expect(await friendsOf(hal)).toEqual(["Ana"]);
});

test("the organizer has one notice of requests, which counts those that still wait", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  const cy = await makeUser(server, "Cy");
  const [first] = [await ask(bo, link), await ask(cy, link)];
  expect(await noticesAbout(ana, game.id)).toMatchObject([{ kind: "requests_waiting", count: 2 }]);
  await ana.call("removeInvitee", { params: { id: first.id } });
  expect(await noticesAbout(ana, game.id)).toMatchObject([{ count: 1 }]);
  await cy.call("deleteMe", { body: { username: cy.username } });
  expect(await noticesAbout(ana, game.id)).toEqual([]);
});

test("someone refused is told, makes no friend, and can neither ask again nor be approved", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  const request = await ask(bo, link);
  await ana.call("removeInvitee", { params: { id: request.id } });
  expect(await kindsAbout(bo, game.id)).toEqual(["request_refused"]);
  expect((await bo.refusal("acceptLink", holding(link))).code).toBe("invitation_removed");
  expect((await approve(ana, game.id, [request])).items).toMatchObject([{ state: "removed" }]);
  expect(await friendsOf(ana)).toEqual([]);
});

test("a link that lets people in still keeps to the places and the deadline", async () => {
  const { ana, id, edit } = await fullGame(server);
  const link = await putLink(ana, id, { autoApprove: true });
  const [gus, hal] = await makeUsers(server, "Gus", "Hal");
  expect(await ask(gus, link)).toMatchObject({ state: "waitlisted", waitlistPosition: 3 });
  await edit({ answerBy: toIso(server.clock.now()) });
  expect(await ask(hal, link)).toMatchObject({ state: "requested", byLink: true });
  expect([await friendsOf(gus), await friendsOf(hal)]).toEqual([["Ana"], []]);
});

test("one who asked hears of a cancellation", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  await ask(bo, link);
  await ana.call("deleteGame", ofGame);
  expect(await kindsAbout(bo, game.id)).toEqual(["game_cancelled"]);
});

test("an approval reaches no other game's requests, and no full friend list", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  const request = await ask(bo, link);
  const other = await planGame(ana);
  await expect(approve(ana, other.id, [request])).rejects.toMatchObject({ code: "not_found" });
  await addFriends(server, ana, LIMITS.friends);
  await expect(approve(ana, game.id, [request])).rejects.toMatchObject({ code: "limit_reached" });
  expect((await invitationOf(bo, game.id)).state).toBe("requested");
});

describeOnBothDatabases("500 requests", (large) => {
  test("take none of the players' room, and are approved at once as far as it goes", async () => {
    const { ana, bo, game, ofGame, link } = await linkedGame(large, { places: 24 });
    const first = await ask(bo, link);
    await large.ctx.db.execute(sql`
      with made as (
        insert into users (auth_subject, display_name, created_at)
        select gen_random_uuid(), 'Player ' || n, now()
        from generate_series(2, ${LIMITS.requestsPerGame}) n
        returning id
      )
      insert into invitations (game_id, invitee_id, state, plans, queue_order, updated_at)
      select game_id, made.id, state, plans, 1 + row_number() over (), now()
      from made, invitations where invitations.id = ${first.id}`);
    const [cy, di] = await makeUsers(large, "Cy", "Di");
    expect((await cy.refusal("acceptLink", holding(link))).reason).toBe("requestsPerGame");
    await befriend(ana, di);
    await ana.call("invite", { body: { gameId: game.id, inviteeIds: [di.id] } });

    const { participants } = await ana.call("getGame", ofGame);
    const everyone = participants.map(({ invitation }) => invitation);
    const { items } = await approve(ana, game.id, everyone);
    const sizes = Object.entries(Object.groupBy(items, ({ state }) => state));
    expect(Object.fromEntries(sizes.map(([state, all]) => [state, all.length]))).toEqual({
      invited: 1,
      accepted: 24,
      waitlisted: 474,
      requested: 2,
    });
    expect(items.flatMap(({ waitlistPosition }) => waitlistPosition ?? [])).toEqual(
      Array.from({ length: 474 }, (_, at) => at + 1),
    );
    await expect(approve(ana, game.id, everyone)).rejects.toMatchObject({
      body: { reason: "playersPerGame" },
    });

    const onlooker = await di.connect();
    await answerGame(bo, game.id, "declined");
    expect(await ana.call("getGame", ofGame)).toMatchObject({ placesLeft: 0, waitlistLength: 473 });
    await onlooker.emit("game:leave", { gameId: game.id });
    expect(onlooker.received("refresh")).toEqual([]);
    onlooker.socket.close();
  });
});
