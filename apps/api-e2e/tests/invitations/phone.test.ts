import { afterEach, expect, test } from "bun:test";
import { MINUTE } from "@rtgo/shared";
import {
  answerGame,
  connectPlayer,
  entitle,
  eventually,
  serverForTests,
  startFaultyLink,
  startPhone,
} from "@rtgo/testing";
import { invitedGame, noticesAbout, unfriend } from "./support";

const server = serverForTests();
const cleanups = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});

/** Bo's phone, with the invitation on its screen. */
async function setUp() {
  const scene = await invitedGame(server);
  const link = startFaultyLink(server);
  const phone = await startPhone(link, scene.bo);
  cleanups.push(async () => {
    await phone.kill();
    link.stop();
    expect(phone.errors).toEqual([]);
  });
  await phone.online();
  const card = await scene.bo.call("getGame", scene.onGame);
  const answerPath = `POST /invitations/${scene.params.id}/answer`;
  return {
    ...scene,
    link,
    phone,
    answerPath,
    answer: (given, reason?) => phone.account.invitations.answer(card, given, reason),
    undo: () => phone.account.invitations.undo(card.id),
    shown: () => phone.account.invitations.shown(card.invitation),
    sent: () => link.log.filter(({ name, isAnswer }) => !isAnswer && /answer$|undo$/.test(name)),
    async reconnect() {
      phone.device.network.set(true);
      await eventually(async () => {
        expect(await phone.account.invitations.deliver(card.id)).not.toBe("waiting");
      });
    },
  };
}

test("an answer with no signal shows at once, survives a killed app, and is sent", async () => {
  const { phone, answer, shown, reconnect, current } = await setUp();
  phone.device.network.set(false);
  await answer("declined", " Away ");
  await phone.launch();
  expect(shown()).toMatchObject({ state: "declined", declineReason: "Away", waiting: true });
  await reconnect();
  expect(await current()).toMatchObject({ state: "declined", declineReason: "Away" });
  expect(shown()).toMatchObject({ state: "declined", waiting: false });
});

test("a change of mind replaces an unsent answer, and Undo brings that one back", async () => {
  const { phone, answer, undo, reconnect, sent, current } = await setUp();
  phone.device.network.set(false);
  await answer("declined");
  await answer("accepted");
  await answer("declined");
  await undo();
  await reconnect();
  expect(await current()).toMatchObject({ state: "accepted", version: 2 });
  expect(sent()).toHaveLength(1);
});

test("an unsent answer that is undone leaves nothing to send", async () => {
  const { phone, answer, undo, shown, reconnect, sent } = await setUp();
  phone.device.network.set(false);
  await answer("accepted");
  await undo();
  expect(shown()).toMatchObject({ state: "invited", waiting: false });
  await reconnect();
  expect(sent()).toEqual([]);
});

test.each([
  ["a change of mind", "declined"],
  ["an undo", "invited"],
])("%s follows an answer whose reply was lost, and is not stale", async (_, state) => {
  const { phone, link, answerPath, answer, undo, reconnect, current } = await setUp();
  const lost = link.once("cut", { name: answerPath, isAnswer: true });
  await answer("accepted");
  await lost;
  phone.device.network.set(false);
  await (state === "declined" ? answer("declined") : undo());
  await reconnect();
  expect(await current()).toMatchObject({ state, version: 3 });
  expect(phone.account.invitations.refused.getState()).toEqual([]);
});

test("a double tap is one answer and one notice", async () => {
  const { ana, game, answer, reconnect, sent } = await setUp();
  await Promise.all([answer("accepted"), answer("accepted")]);
  await reconnect();
  expect(sent()).toHaveLength(1);
  expect(await noticesAbout(ana, game.id)).toHaveLength(1);
});

test.each(["invitation_removed", "game_over", "stale_answer"])(
  "an answer refused with %s is undone, and its reason outlives a killed app",
  async (code) => {
    const { ana, bo, game, params, onGame, phone, answer, shown, reconnect } = await setUp();
    phone.device.network.set(false);
    await answer("accepted");
    if (code === "invitation_removed") await ana.call("removeInvitee", { params });
    else if (code === "game_over") await ana.call("deleteGame", onGame);
    else await answerGame(bo, game.id, "declined");

    await reconnect();
    expect(phone.account.invitations.undoable.getState()[game.id]).toBeUndefined();
    await phone.launch();
    expect(shown()).toMatchObject({ state: "invited", waiting: false });
    const { refused, dismissRefusal } = phone.account.invitations;
    expect(refused.getState()).toMatchObject([{ gameTitle: game.title, error: { code } }]);
    dismissRefusal(game.id);
    expect(refused.getState()).toEqual([]);
  },
);

test("a refused undo is told apart from a refused answer, since the answer then stands", async () => {
  const { ana, bo, phone, answer, undo, shown, reconnect } = await setUp();
  await answer("accepted");
  await reconnect();
  await unfriend(ana, bo);
  await answer("declined");
  await reconnect();
  await undo();
  await reconnect();
  expect(shown().state).toBe("declined");
  expect(phone.account.invitations.refused.getState()).toMatchObject([
    { step: "undo", error: { code: "not_friends" } },
  ]);
});

test("a reason that was added on another phone shows on the one that declined", async () => {
  const { bo, params, phone, saying, answer, reconnect } = await setUp();
  await answer("declined");
  await reconnect();
  await server.advance(MINUTE);
  await bo.call("answerInvitation", saying("declined", 2, { reason: "Away" }));
  const fetched = await bo.call("getInvitation", { params });
  expect(phone.account.invitations.shown(fetched).declineReason).toBe("Away");
});

test("an accept that waited through a change of plan comes back as a question", async () => {
  const { phone, game, answer, shown, reconnect, postpone } = await setUp();
  phone.device.network.set(false);
  await answer("accepted");
  await postpone(1);
  await reconnect();
  expect(shown()).toMatchObject({ needsReconfirm: true, acceptedPlan: { startAt: game.startAt } });
});

test("Undo is offered for a minute", async () => {
  const { answer, undo, shown, reconnect } = await setUp();
  await answer("accepted");
  await reconnect();
  await server.advance(MINUTE);
  await undo();
  expect(shown().state).toBe("accepted");
});

test.each(["leaving", "removal"])(
  "accepting a live game shares nothing, and after joining, %s stops the GPS and clears the map",
  async (how) => {
    const { ana, bo, game, params, onGame, phone, answer, reconnect } = await setUp();
    await Promise.all([entitle(ana), entitle(bo)]);
    await ana.call("startGame", onGame);
    await answer("accepted");
    await reconnect();
    expect(phone.device.location.gpsOn).toBe(false);

    const organizer = await connectPlayer(server, ana, game.id);
    cleanups.push(() => organizer.socket.close());
    await organizer.join();
    await phone.account.live.join(game.id);
    await phone.moveTo({ lat: 45.7, lng: 4.8 });
    await organizer.sees({ lat: 45.7 });
    expect(phone.device.location.gpsOn).toBe(true);

    if (how === "leaving") phone.device.network.set(false);
    await (how === "leaving" ? answer("declined") : ana.call("removeInvitee", { params }));
    await eventually(() => expect(phone.device.location.gpsOn).toBe(false));
    await reconnect();
    await organizer.waitFor("player:left", ({ userId }) => userId === bo.id);
    expect((await organizer.snapshot()).positions).toEqual([]);
  },
);
