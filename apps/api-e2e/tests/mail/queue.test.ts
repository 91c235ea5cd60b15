import { expect, test } from "bun:test";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "@rtgo/shared";
import { answerGame, entitle, invitationOf, planGame, serverForTests } from "@rtgo/testing";
import { invitedGame, makeUsers, noticesAbout } from "../invitations/support";
import { tablesHolding } from "../privacy/tables-holding";
import { mailsOf, subjectsOf } from "./support";

const server = serverForTests();
const INVITATION = "Invitation: Sunday skirmish";
const CHANGED = "Changed: Sunday skirmish";
const CANCELLED = "Cancelled: Sunday skirmish";

/** Bo has had his invitation by mail. */
async function mailedGame(setUp = {}) {
  const scene = await invitedGame(server, setUp);
  expect(await subjectsOf(server, scene.bo)).toEqual([INVITATION]);
  return { ...scene, later: async () => (await mailsOf(server, scene.bo)).slice(1) };
}

test("an invitation is mailed with the card's facts, on the clocks of the game's zone", async () => {
  const { bo } = await invitedGame(server, {
    startAt: "2099-07-05T16:30:00Z",
    timeZone: "America/Denver",
    notes: "Bring a lamp",
    places: 24,
  });
  const [mail, ...more] = await mailsOf(server, bo);
  expect(more).toEqual([]);
  expect(mail).toMatchObject({ to: bo.email, subject: INVITATION });
  for (const fact of [
    "Ana invited you",
    "5 Jul 2099",
    "10:30",
    "Airsoft",
    "24 places left",
    "Bring a lamp",
  ]) {
    expect(mail.text).toContain(fact);
  }
});

test("a connected app has two minutes to show a notice, and then no mail goes", async () => {
  const [ana, idle, watching] = await makeUsers(server, "Ana", "Idle", "Watching");
  const sockets = [await idle.connect(), await watching.connect()];
  await planGame(ana, { invited: [idle, watching] });
  expect(await subjectsOf(server, idle, 100 * SECOND)).toEqual([]);

  const { items } = await watching.call("listNotices");
  await watching.call("markNoticesShown", { body: { ids: items.map(({ id }) => id) } });
  await planGame(ana, { invited: [idle], title: "Later" });
  expect(await subjectsOf(server, idle, 21 * SECOND)).toEqual([INVITATION]);
  expect(await subjectsOf(server, watching, HOUR)).toEqual([]);
  for (const { socket } of sockets) socket.close();
});

test("quick edits make one mail, which asks a player to reconfirm", async () => {
  const { bo, game, postpone, later } = await mailedGame({ startAt: "2099-07-05T08:00:00Z" });
  await answerGame(bo, game.id, "accepted");
  for (const days of [1, 2, 3]) {
    await postpone(days);
    await server.advance(2 * SECOND);
  }
  const [mail, ...more] = await later();
  expect(more).toEqual([]);
  expect(mail.subject).toBe("Changed, please confirm: Sunday skirmish");
  expect(mail.text).toMatch(/time was .*5 Jul 2099[^]*When: .*8 Jul 2099/);
});

test("an edit just after inviting is part of the invitation", async () => {
  const { bo, postpone } = await invitedGame(server, { startAt: "2099-07-05T08:00:00Z" });
  await postpone(1);
  const [mail, ...more] = await mailsOf(server, bo);
  expect([mail.subject, more]).toEqual([INVITATION, []]);
  expect(mail.text).toContain("6 Jul 2099");
  expect(mail.text).not.toContain("changed");
});

test("a mail that is no longer true is dropped", async () => {
  const answered = await invitedGame(server);
  await answerGame(answered.bo, answered.game.id, "declined");
  const removed = await invitedGame(server);
  await removed.ana.call("removeInvitee", { params: removed.params });
  const cancelled = await invitedGame(server);
  await cancelled.ana.call("deleteGame", cancelled.onGame);
  const over = await invitedGame(server, { startAt: toIso(server.clock.now() + HOUR) });

  expect(await subjectsOf(server, over.bo, 5 * HOUR)).toEqual([]);
  expect(await subjectsOf(server, answered.bo)).toEqual([]);
  expect(await subjectsOf(server, removed.bo)).toEqual([]);
  expect(await subjectsOf(server, cancelled.bo)).toEqual([CANCELLED]);

  const { postpone, later } = await mailedGame();
  await postpone(1);
  await postpone(0);
  expect(await later()).toEqual([]);
});

test("a reminder and a second asking are mailed", async () => {
  const { ana, bo, game, onGame, invite, later } = await mailedGame();
  await ana.call("remindInvitees", onGame);
  await later();
  await answerGame(bo, game.id, "declined");
  await ana.call("invite", invite);
  expect((await later()).map(({ subject }) => subject)).toEqual([
    "Reminder: Sunday skirmish",
    "Invited again: Sunday skirmish",
  ]);
});

test("the organizer's messages are mailed, each one", async () => {
  const { ana, onGame, later } = await mailedGame();
  for (const text of ["Gate opens at 8", "Bring water"]) {
    await ana.call("sendOrganizerMessage", { ...onGame, body: { text, clientId: text } });
  }
  const [mail, ...more] = await later();
  expect([mail.subject, more]).toEqual(["Message from Ana: Sunday skirmish", []]);
  expect(mail.text).toMatch(/Gate opens at 8[^]*Bring water/);
});

test("a freed place is mailed to the first who waits", async () => {
  const [ana, bo, cy, di] = await makeUsers(server, "Ana", "Bo", "Cy", "Di");
  const game = await planGame(ana, { accepted: [bo, cy, di], places: 1 });
  await answerGame(bo, game.id, "declined");
  expect(await subjectsOf(server, cy)).toEqual(["You have a place: Sunday skirmish"]);
  expect(await subjectsOf(server, di)).toEqual([]);
});

test("requests reach the organizer in groups, and an approval reaches its requester", async () => {
  const [ana, ...late] = await makeUsers(server, "Ana", "Bo", "Cy", "Di", "Ed");
  const game = await planGame(ana, { invited: late, answerBy: toIso(server.clock.now() + HOUR) });
  await server.advance(2 * HOUR);
  const ask = (user) => answerGame(user, game.id, "accepted");
  await Promise.all(late.slice(0, 2).map(ask));
  expect(await subjectsOf(server, ana)).toEqual(["2 requests: Sunday skirmish"]);
  for (const user of late.slice(2)) {
    await ask(user);
    expect(await subjectsOf(server, ana, MINUTE)).toHaveLength(1);
  }

  const invitationIds = [(await invitationOf(late[0], game.id)).id];
  await ana.call("approveRequests", { params: { id: game.id }, body: { invitationIds } });
  expect(await subjectsOf(server, late[0])).toEqual([INVITATION, "You’re in: Sunday skirmish"]);
  expect((await subjectsOf(server, ana, 10 * MINUTE)).slice(1)).toEqual([
    "3 requests: Sunday skirmish",
  ]);
});

test("someone who only asked by the link is mailed no more than its preview", async () => {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  const meetingPoint = { label: "North gate", lat: 45, lng: 4 };
  const onGame = { params: { id: (await planGame(ana, { notes: "Code 77", meetingPoint })).id } };
  const { token } = await ana.call("putGameLink", { ...onGame, body: {} });
  await bo.call("acceptLink", { params: { token }, body: { clientId: "1" } });
  await ana.call("deleteGame", onGame);
  const [mail, ...more] = await mailsOf(server, bo);
  expect([mail.subject, more]).toEqual([CANCELLED, []]);
  expect(mail.text).not.toMatch(/North gate|Code 77|\/r\//);
  expect(await subjectsOf(server, ana)).toEqual([]);
});

test("a player who will have no access is mailed once, unless they get it first", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  await planGame(ana, { accepted: [bo, cy], startAt: toIso(server.clock.now() + 3 * DAY) });
  const { socket } = await cy.connect();
  await server.advance(DAY + MINUTE);
  await entitle(cy);
  await server.advance(MINUTE);
  expect(await subjectsOf(server, bo, HOUR)).toEqual([
    "You’ll need access to play: Sunday skirmish",
  ]);
  expect(await subjectsOf(server, cy)).toEqual([]);
  socket.close();
});

test("an organizer causes 10 mails a day to one person, and then only an accepted game's cancellation", async () => {
  const [ana, bo, cy] = await makeUsers(server, "Ana", "Bo", "Cy");
  const accepted = await planGame(ana, { accepted: [bo] });
  const games = [];
  for (let n = 0; n < 12; n++) games.push(await planGame(ana, { invited: [bo] }));
  expect(await subjectsOf(server, bo)).toEqual(Array(10).fill(INVITATION));

  for (const { id } of [games[0], accepted]) await ana.call("deleteGame", { params: { id } });
  await server.advance(MINUTE);
  await planGame(cy, { invited: [bo], title: "Another’s" });
  expect((await subjectsOf(server, bo)).slice(10)).toEqual([CANCELLED, "Invitation: Another’s"]);

  await server.advance(DAY);
  const startAt = toIso(server.clock.now() + 9 * DAY);
  await ana.call("updateGame", { params: { id: games[1].id }, body: { startAt } });
  expect((await subjectsOf(server, bo)).slice(12)).toEqual([CHANGED]);
});

test("the switch stops mails, also those already queued, and starts them again", async () => {
  const { bo, postpone } = await invitedGame(server);
  expect(await bo.call("updateMe", { body: { wantsMail: false } })).toMatchObject({
    wantsMail: false,
  });
  expect(await subjectsOf(server, bo)).toEqual([]);
  await bo.call("updateMe", { body: { wantsMail: true } });
  await postpone(1);
  expect(await subjectsOf(server, bo)).toEqual([CHANGED]);
});

test("a deleted organizer's words are in no mail, sent or waiting, and the cancellation goes", async () => {
  const { ana, bo, onGame } = await mailedGame({ notes: "gate code 8842" });
  await ana.call("updateMe", { body: { displayName: "Anastasia Q" } });
  const body = { text: "gate code 8842", clientId: "1" };
  await ana.call("sendOrganizerMessage", { ...onGame, body });
  await ana.call("deleteMe", { body: { username: ana.username } });
  expect(await subjectsOf(server, bo)).toEqual([CANCELLED]);
  expect(await tablesHolding(server, ["gate code 8842", "Anastasia Q", ana.id])).toEqual([]);

  await bo.call("deleteMe", { body: { username: bo.username } });
  expect(await tablesHolding(server, [bo.email, bo.id])).toEqual([]);
});

test("an answer that crosses the organizer's message leaves it unread, and mailed", async () => {
  const { ana, bo, game, onGame, later } = await mailedGame();
  const body = { text: "The gate has moved", clientId: "1" };
  await ana.call("sendOrganizerMessage", { ...onGame, body });
  await answerGame(bo, game.id, "accepted");
  expect(await noticesAbout(bo, game.id)).toMatchObject([
    { kind: "invited", status: "read" },
    { kind: "organizer_message", status: "new" },
  ]);
  expect(await later()).toMatchObject([{ subject: "Message from Ana: Sunday skirmish" }]);
});

test("a clock that jumps a year ahead and back parks no mail, and uses up no later day's", async () => {
  const [ana, bo] = await makeUsers(server, "Ana", "Bo");
  const plan = () => planGame(ana, { invited: [bo], startAt: "2099-07-05T08:00:00Z" });
  server.clock.skew(365 * DAY);
  for (let n = 0; n < 10; n++) await plan();
  expect(await subjectsOf(server, bo)).toHaveLength(10);
  await plan();
  server.clock.skew(-365 * DAY);
  expect(await subjectsOf(server, bo)).toHaveLength(11);
});
