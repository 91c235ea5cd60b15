import { expect, test } from "bun:test";
import { DAY, toIso } from "@rtgo/shared";
import { entitle, makeUser, serverForTests, visitorOf } from "@rtgo/testing";
import { drawQuarry } from "@rtgo/testing/scenes";
import { sql } from "drizzle-orm";
import { approve, kindsAbout } from "../invitations/support";
import { tablesHolding } from "../privacy/tables-holding";
import { holding, linkedGame, putLink } from "./support";

const server = serverForTests();
const friendsOf = async (user) =>
  (await user.call("listFriends")).items.map(({ person, state }) => [person.id, state]);

async function expectDead(link, holder) {
  const params = { token: link.token };
  expect((await visitorOf(server).send("getLinkPreview", { params })).status).toBe(404);
  const page = await visitorOf(server).send("getLinkPage", { params });
  expect([page.status, await page.text()]).toEqual([
    404,
    expect.stringContaining("Ask the organizer"),
  ]);
  expect(await holder.refusal("acceptLink", holding(link))).toMatchObject({ code: "not_found" });
}

test("a game has one link, which stays the same and keeps its switch", async () => {
  const { ana, game, ofGame, link } = await linkedGame(server);
  expect(link).toEqual({
    token: expect.stringMatching(/^[\da-f]{32}$/),
    url: `${server.url}/i/${link.token}`,
    autoApprove: false,
  });
  const open = { ...link, autoApprove: true };
  expect(await putLink(ana, game.id, { autoApprove: true })).toEqual(open);
  expect(await (await ana.send("putGameLink", ofGame)).json()).toEqual(open);
  expect(await ana.call("getGameLink", ofGame)).toEqual({ link: open });
});

test("the preview holds the named facts, and no notes, place or other names", async () => {
  const { ana, ofGame, game, link } = await linkedGame(server, {
    notes: "gate code 4711",
    places: 3,
    accepted: [await makeUser(server, "Cyrielle")],
  });
  await ana.call("updateGame", { ...ofGame, body: { battlefieldId: (await drawQuarry(ana)).id } });
  const params = { token: link.token };
  expect(await visitorOf(server).call("getLinkPreview", { params })).toEqual({
    title: "Sunday skirmish",
    activityType: "airsoft",
    startAt: game.startAt,
    endAt: null,
    timeZone: "Europe/Paris",
    state: "planned",
    organizerName: "Ana",
    going: 1,
    placesLeft: 2,
    needsApproval: true,
  });
  const page = await (await visitorOf(server).send("getLinkPage", { params })).text();
  expect(page).toContain("1 going · 2 places left");
  expect(page).not.toMatch(/gate code|quarry|Cyrielle|45\.85/i);
  expect(page).not.toContain(game.id);
});

test("a link copied with the sentence's full stop still works, and one cut short does not", async () => {
  const { bo, link } = await linkedGame(server);
  expect((await fetch(`${link.url}).`)).status).toBe(200);
  await expectDead({ token: link.token.slice(0, -1) }, bo);
});

test("a stranger waits with only the preview, and approval makes a friend and a player", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  const linkedFor = async (user) =>
    (await user.call("getLinkedGame", { params: { token: link.token } })).gameId;
  expect([await linkedFor(ana), await linkedFor(bo)]).toEqual([game.id, null]);

  const asked = await bo.call("acceptLink", holding(link));
  expect(asked).toMatchObject({ state: "requested" });
  expect(await bo.call("acceptLink", holding(link))).toEqual(asked);
  expect(await linkedFor(bo)).toBe(game.id);
  expect(await bo.refusal("getGame", ofGame)).toMatchObject({ code: "not_found" });
  expect(await friendsOf(bo)).toEqual([]);

  await ana.call("deleteGameLink", ofGame);
  const request = await bo.call("getLinkRequest", ofGame);
  expect(request).toMatchObject({ invitation: asked, preview: { title: game.title } });
  expect(await bo.call("listLinkRequests")).toEqual({ items: [request] });

  await ana.call("approveRequests", { ...ofGame, body: { invitationIds: [asked.id] } });
  expect((await bo.call("getGame", ofGame)).invitation).toMatchObject({ state: "accepted" });
  expect(await friendsOf(bo)).toEqual([[ana.id, "accepted"]]);
  expect(await bo.call("listLinkRequests")).toEqual({ items: [] });
});

test("requests are listed in pages, soonest first, and not once their game is off", async () => {
  const cy = await makeUser(server, "Cy");
  const scenes = [];
  for (const days of [9, 3, 6]) {
    const scene = await linkedGame(server, {
      title: `In ${days}`,
      startAt: toIso(server.clock.now() + days * DAY),
    });
    await cy.call("acceptLink", holding(scene.link));
    scenes.push(scene);
  }
  await scenes[2].ana.call("deleteGame", scenes[2].ofGame);
  const first = await cy.call("listLinkRequests", { query: { limit: 1 } });
  const rest = await cy.call("listLinkRequests", { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ preview }) => preview.title)).toEqual([
    "In 3",
    "In 9",
  ]);
  expect((await cy.call("getLinkRequest", scenes[2].ofGame)).preview.state).toBe("cancelled");
});

test("someone already invited simply answers", async () => {
  const cy = await makeUser(server, "Cy");
  const { link } = await linkedGame(server, { invited: [cy] });
  expect(await cy.call("acceptLink", holding(link))).toMatchObject({ state: "accepted" });
});

test("with the switch on people come in at once, but not the refused or the blocked", async () => {
  const { ana, bo, game, link } = await linkedGame(server, { places: 1 });
  const [refused, blocked, late] = [
    await makeUser(server),
    await makeUser(server),
    await makeUser(server),
  ];
  const { id } = await refused.call("acceptLink", holding(link));
  await ana.call("removeInvitee", { params: { id } });
  await blocked.call("blockUser", { body: { userId: ana.id } });
  await putLink(ana, game.id, { autoApprove: true });

  for (const user of [refused, blocked]) {
    expect(await user.refusal("acceptLink", holding(link))).toMatchObject({
      code: "invitation_removed",
    });
  }
  expect(await bo.call("acceptLink", holding(link))).toMatchObject({ state: "accepted" });
  expect(await friendsOf(bo)).toEqual([[ana.id, "accepted"]]);
  expect(await late.call("acceptLink", holding(link))).toMatchObject({ state: "waitlisted" });
});

test("replacing kills the old link, and a retry does not replace the new one", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  const fresh = await putLink(ana, game.id, { replaces: link.token });
  expect(await putLink(ana, game.id, { replaces: link.token })).toEqual(fresh);
  await expectDead(link, bo);
  expect(await bo.call("acceptLink", holding(fresh))).toMatchObject({ state: "requested" });
});

test("a link that was turned off stays dead, and the next one asks first again", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  await putLink(ana, game.id, { autoApprove: true });
  await ana.call("deleteGameLink", ofGame);
  expect(await ana.call("getGameLink", ofGame)).toEqual({ link: null });
  expect(await putLink(ana, game.id)).toMatchObject({ autoApprove: false });
  await expectDead(link, bo);
});

const ENDINGS = {
  "is cancelled": ({ ana, ofGame }) => ana.call("deleteGame", ofGame),
  async "has ended"({ ana, ofGame }) {
    await entitle(ana);
    await ana.call("startGame", ofGame);
    await ana.call("endGame", ofGame);
  },
  "was never started": ({ ana, ofGame }) =>
    ana.call("updateGame", { ...ofGame, body: { startAt: toIso(server.clock.now() - 2 * DAY) } }),
  "loses its organizer": ({ ana }) => ana.call("deleteMe", { body: { username: ana.username } }),
};

for (const [ending, bringAbout] of Object.entries(ENDINGS)) {
  test(`a link dies when its game ${ending}`, async () => {
    const scene = await linkedGame(server);
    await bringAbout(scene);
    await expectDead(scene.link, scene.bo);
  });
}

test("a subscriber who has only asked gets nothing of the live game", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  for (const user of [ana, bo]) await entitle(user);
  await ana.call("startGame", ofGame);
  await bo.call("acceptLink", holding(link));
  for (const name of ["getLiveSnapshot", "listMessages", "getGameBattlefield", "getGameCalendar"]) {
    expect(await bo.refusal(name, ofGame)).toMatchObject({ code: "not_found" });
  }
  const raw = await bo.connect();
  expect(await raw.emit("game:join", { gameId: game.id })).toMatchObject({ ok: false });
  raw.socket.close();
});

test("a link lets someone into a live game for free, and not past the gate", async () => {
  const { ana, bo, game, ofGame } = await linkedGame(server);
  await entitle(ana);
  await ana.call("startGame", ofGame);
  const link = await putLink(ana, game.id, { autoApprove: true });
  expect(await bo.call("acceptLink", holding(link))).toMatchObject({ state: "accepted" });
  expect(await bo.refusal("getLiveSnapshot", ofGame)).toMatchObject({
    code: "entitlement_required",
  });
});

test("one who only asked hears of the cancellation when the organizer's account is deleted", async () => {
  const { ana, bo, game, link } = await linkedGame(server);
  await bo.call("acceptLink", holding(link));
  await ana.call("deleteMe", { body: { username: ana.username } });
  expect(await kindsAbout(bo, game.id)).toEqual(["game_cancelled"]);

  await bo.call("deleteMe", { body: { username: bo.username } });
  expect(await tablesHolding(server, [game.id])).toEqual([]);
});

test("a cancelled game no longer asks its organizer to approve", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  await bo.call("acceptLink", holding(link));
  expect(await kindsAbout(ana, game.id)).toEqual(["requests_waiting"]);
  await ana.call("deleteGame", ofGame);
  expect(await kindsAbout(ana, game.id)).toEqual([]);
});

test("a game can still be moved after thousands were refused at its link", async () => {
  const { ana, game, ofGame } = await linkedGame(server);
  await server.ctx.db.execute(sql`
    with made as (
      insert into users (auth_subject, created_at)
      select gen_random_uuid(), now() from generate_series(1, 4000) returning id
    )
    insert into invitations (game_id, invitee_id, state, updated_at)
    select ${game.id}, id, 'removed', now() from made`);
  const body = { startAt: "2099-01-01T10:00:00.000Z" };
  expect(await ana.call("updateGame", { ...ofGame, body })).toMatchObject(body);
});

test("approval asks to reconfirm only what the preview showed and has changed since", async () => {
  const { ana, bo, game, ofGame, link } = await linkedGame(server);
  const edit = (body) => ana.call("updateGame", { ...ofGame, body });
  const cy = await makeUser(server, "Cy");
  const early = await bo.call("acceptLink", holding(link));
  await edit({ startAt: "2099-01-01T10:00:00Z" });
  const late = await cy.call("acceptLink", holding(link));
  const meetingPoint = { label: "North gate", lat: 45, lng: 4 };
  await edit({ meetingPoint });
  expect((await approve(ana, game.id, [early, late])).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        id: early.id,
        acceptedPlan: expect.objectContaining({ startAt: game.startAt, meetingPoint }),
      }),
      expect.objectContaining({ id: late.id, needsReconfirm: false }),
    ]),
  );
});
