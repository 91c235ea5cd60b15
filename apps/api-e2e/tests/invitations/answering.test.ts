import { describe, expect, test } from "bun:test";
import { MINUTE, toIso } from "@rtgo/shared";
import { answerGame, entitle, serverForTests } from "@rtgo/testing";
import { invitedGame, noticesAbout, outcomeOf } from "./support";

const server = serverForTests();

test("a free user accepts, leaves and accepts again, and a repeat changes nothing", async () => {
  const { bo, game } = await invitedGame(server);
  for (const [turn, answer] of (["accepted", "declined", "accepted"] as const).entries()) {
    const given = await answerGame(bo, game.id, answer);
    expect(given).toMatchObject({ state: answer, version: turn + 2, needsReconfirm: false });
    expect(await answerGame(bo, game.id, answer)).toEqual(given);
  }
});

test("an answer that is sent again after a later one changes nothing", async () => {
  const { bo, saying } = await invitedGame(server);
  const first = saying("accepted", 1);
  await bo.call("answerInvitation", first);
  const declined = await bo.call("answerInvitation", saying("declined", 2));
  expect(await bo.call("answerInvitation", first)).toEqual(declined);
});

test("a reason can follow its decline, and goes when the answer changes", async () => {
  const { bo, game } = await invitedGame(server);
  await answerGame(bo, game.id, "declined");
  const reasoned = await answerGame(bo, game.id, "declined", "Away");
  expect(reasoned).toMatchObject({ declineReason: "Away", version: 2 });
  expect((await answerGame(bo, game.id, "accepted", "Away")).declineReason).toBeNull();
});

test("a reason that is too long and a version that never was are refused by name", async () => {
  const { bo, saying, current } = await invitedGame(server);
  const long = saying("declined", 1, { reason: "x".repeat(141) });
  expect((await bo.refusal("answerInvitation", long)).field).toBe("reason");
  expect((await bo.refusal("answerInvitation", saying("accepted", 9))).field).toBe("version");
  expect((await current()).state).toBe("invited");
});

test("the invitee is told whether a removal, a cancellation or the end beat their accept", async () => {
  const removed = await invitedGame(server);
  await removed.ana.call("removeInvitee", { params: removed.params });
  const cancelled = await invitedGame(server);
  await cancelled.ana.call("deleteGame", cancelled.onGame);
  const ended = await invitedGame(server);
  await entitle(ended.ana);
  await ended.ana.call("startGame", ended.onGame);
  await ended.ana.call("endGame", ended.onGame);

  const refusals = [removed, cancelled, ended].map(({ bo, saying }) =>
    bo.refusal("answerInvitation", saying("accepted", 1)),
  );
  expect(await Promise.all(refusals)).toMatchObject([
    { status: 409, code: "invitation_removed" },
    { status: 409, code: "game_over", reason: "cancelled" },
    { status: 409, code: "game_over", reason: "ended" },
  ]);
});

describe("an answer made on an old version", () => {
  test("does not overwrite a newer, different answer, and agrees with the same one", async () => {
    const { bo, saying } = await invitedGame(server);
    const declined = await bo.call("answerInvitation", saying("declined", 1));
    expect((await bo.refusal("answerInvitation", saying("accepted", 1))).code).toBe("stale_answer");
    expect(await bo.call("answerInvitation", saying("declined", 1))).toEqual(declined);
  });

  test("is not made stale by an edit, a reminder or being seen", async () => {
    const { ana, bo, params, onGame, saying, postpone } = await invitedGame(server);
    await ana.call("remindInvitees", onGame);
    await bo.call("markInvitationsSeen", { body: { ids: [params.id] } });
    await postpone(1);
    const { version } = await bo.call("answerInvitation", saying("declined", 1));
    await postpone(2);
    expect((await bo.call("answerInvitation", saying("accepted", version))).state).toBe("accepted");
  });

  test("follows the same phone's earlier answer, and is not overtaken by it", async () => {
    const { bo, saying, current } = await invitedGame(server);
    const turn = (n: number) => ({ phone: { id: "pocket", turn: n } });
    await bo.call("answerInvitation", saying("accepted", 1, turn(1)));
    await bo.call("answerInvitation", saying("declined", 1, turn(3)));
    await bo.call("answerInvitation", saying("accepted", 1, turn(2)));
    expect((await current()).state).toBe("declined");
    const other = saying("accepted", 1, { phone: { id: "tablet", turn: 9 } });
    expect((await bo.refusal("answerInvitation", other)).code).toBe("stale_answer");
  });

  test("keeps each phone's order when a second phone gives the same answer in between", async () => {
    const { bo, saying, current } = await invitedGame(server);
    const say = (answer, id, turn) =>
      outcomeOf(bo.call("answerInvitation", saying(answer, 1, { phone: { id, turn } })));
    await say("accepted", "pocket", 2);
    await say("accepted", "tablet", 1);
    expect(await say("declined", "pocket", 1)).toBe("ok");
    expect(await current()).toMatchObject({ state: "accepted" });
    expect(await say("declined", "pocket", 3)).toBe("ok");
    expect(await say("accepted", "tablet", 2)).toBe("stale_answer");
  });
});

describe("undo", () => {
  test("goes back to unanswered, once, and takes back the organizer's unread notice", async () => {
    const { ana, bo, game, params, saying } = await invitedGame(server);
    await bo.call("answerInvitation", saying("accepted", 1, { clientId: "yes" }));
    const undo = { params, body: { answerClientId: "yes" } };
    const undone = await bo.call("undoAnswer", undo);
    expect(undone.state).toBe("invited");
    expect(await bo.call("undoAnswer", undo)).toEqual(undone);
    expect(await noticesAbout(ana, game.id)).toEqual([]);
  });

  test("brings back the earlier reason, and the question to reconfirm", async () => {
    const { bo, params, saying, postpone } = await invitedGame(server);
    const answerAndUndo = async (answer: "accepted" | "declined", version: number) => {
      const input = saying(answer, version);
      await bo.call("answerInvitation", input);
      return bo.call("undoAnswer", { params, body: { answerClientId: input.body.clientId } });
    };
    await bo.call("answerInvitation", saying("declined", 1, { reason: "Away" }));
    expect(await answerAndUndo("accepted", 2)).toMatchObject({
      state: "declined",
      declineReason: "Away",
    });
    await bo.call("answerInvitation", saying("accepted", 4));
    await postpone(1);
    const unconfirmed = { state: "accepted", needsReconfirm: true };
    expect(await answerAndUndo("declined", 6)).toMatchObject(unconfirmed);
    expect(await answerAndUndo("accepted", 8)).toMatchObject(unconfirmed);
  });

  test("that overtakes its answer cancels it", async () => {
    const { bo, params, saying } = await invitedGame(server);
    await bo.call("undoAnswer", { params, body: { answerClientId: "slow" } });
    const late = await bo.call("answerInvitation", saying("accepted", 1, { clientId: "slow" }));
    expect(late).toMatchObject({ state: "invited", version: 1 });
  });

  test("works from a phone whose clock is ahead", async () => {
    const { bo, params, saying } = await invitedGame(server);
    await bo.call("answerInvitation", saying("accepted", 1, { clientId: "yes" }));
    const body = { answerClientId: "yes", madeAt: toIso(server.clock.now() + 60 * MINUTE) };
    expect((await bo.call("undoAnswer", { params, body })).state).toBe("invited");
  });

  test("must be made just after the answer, though it may arrive much later", async () => {
    const { bo, params, saying } = await invitedGame(server);
    await bo.call("answerInvitation", saying("accepted", 1, { clientId: "yes" }));
    const madeAt = toIso(server.clock.now());
    await server.advance(6 * MINUTE);
    const body = { answerClientId: "yes" };
    expect((await bo.refusal("undoAnswer", { params, body })).code).toBe("undo_expired");
    const undone = await bo.call("undoAnswer", { params, body: { ...body, madeAt } });
    expect(undone.state).toBe("invited");
  });
});
