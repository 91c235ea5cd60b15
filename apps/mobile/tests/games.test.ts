import { setTimeout } from "node:timers/promises";
import {
  at,
  cardOf,
  drawQuarry,
  expect,
  pathOf,
  phone,
  readNotices,
  rowOf,
  toastOf,
  world,
  expectPath,
  loseNextAnswer,
} from "./support";

test("the form names what is wrong, keeps what was typed with no signal, and saves every field", async () => {
  const ana = await world.player("Ana");
  await drawQuarry(ana);
  const a = await phone(ana, { path: "/plan" });
  await a.field("Start").fill("2059-03-30T01:30");
  await a.field("End (optional)").fill("2059-03-30T01:00");
  await a.button("Save").click();
  await expect(a.text("Give the game a title.")).toBeVisible();
  await expect(a.text("The end must be after the start.")).toBeVisible();

  await a.field("Title").fill("  <b>Night</b> 🌙 ليلة ");
  await a.field("End (optional)").fill("2059-03-30T04:30");
  await a.button("Activity: Airsoft").click();
  await a.role("radio", "Hiking").click();
  await a.button("Battlefield (optional): None").click();
  await a.role("radio", "Old quarry").click();
  await a.field("Notes (optional)").fill("Bring a torch");
  a.setOffline(true);
  await a.button("Save").click();
  await expect(a.text("No connection.")).toBeVisible();
  a.setOffline(false);
  await a.button("Save").click();

  await expect(a.role("heading", "<b>Night</b> 🌙 ليلة")).toBeVisible();
  await expect(a.text("Sun 30 Mar 2059, 01:30 – 04:30")).toBeVisible();
  await expect(a.testId("battlefield-preview")).toBeVisible();
  // The clocks go forward that night, so these three hours are two.
  expect((await ana.call("listGames")).items).toMatchObject([
    {
      activityType: "hiking",
      startAt: "2059-03-30T00:30:00.000Z",
      endAt: "2059-03-30T02:30:00.000Z",
      timeZone: "Europe/Paris",
      notes: "Bring a torch",
    },
  ]);
});

test("the organizer invites last game's players, and is told who is no longer a friend", async () => {
  const [ana, bo, cy, di, eve] = await Promise.all(
    ["Ana", "Bo", "Cy", "Di", "Éve"].map((name) => world.player(name)),
  );
  await world.game(ana, { title: "Opener", startAt: at(1), accepted: [bo, cy] });
  const game = await world.game(ana, { invited: [di] });
  await world.befriend(ana, eve);
  await readNotices(ana);
  const a = await phone(ana, { path: `${pathOf(game)}/invite` });

  await a.field("Search friends").fill(" eve");
  await expect(a.role("checkbox")).toHaveText([/Éve/]);
  await a.field("Search friends").fill("");
  await expect(a.text(/^Invited$/)).toBeVisible();
  await a.role("checkbox", "Everyone from my last game").click();

  const [friendship] = (await cy.call("listFriends")).items;
  await cy.call("removeFriend", { params: { id: friendship.id } });
  await a.button("Invite 2 friends").click();
  await expect(a.text("Not invited, as you are no longer friends: Cy.")).toBeVisible();
  expect((await bo.call("listInvitations")).items).toHaveLength(2);
});

test("the organizer reminds, asks again, removes and cancels", async () => {
  const [ana, bo, cy] = await Promise.all(["Ana", "Bo", "Cy"].map((name) => world.player(name)));
  const game = await world.game(ana, { invited: [bo, cy] });
  await readNotices(ana);
  const a = await phone(ana, { path: pathOf(game) });
  await expect(rowOf(a, bo)).toContainText("Not seen yet");
  await a.button("Remind those who haven’t answered").click();
  await expect(toastOf(a)).toContainText("Reminded 2 people");
  await expect(a.text("You can send another from")).toBeVisible();

  await world.answer(cy, game.id, "declined", "Working");
  await expect(rowOf(a, cy)).toContainText("Declined: “Working”");
  await a.button("Dismiss").click();
  await rowOf(a, cy).click();
  await a.button(/^Ask again/).click();
  await expect(a.text("2 not answered")).toBeVisible();

  await rowOf(a, bo).click();
  await a.button("Remove from game").click();
  await a.button("Remove").click();
  await expect(rowOf(a, bo)).toBeHidden();

  await a.button("More actions").click();
  await a.button("Cancel game").click();
  await a.confirm("Cancel game");
  await expect(a.text("This game was cancelled")).toBeVisible();
  await expect(a.button("Start live")).toBeHidden();
  await a.button("Back").click();
  await expect(cardOf(a, game)).toContainText("Cancelled");
});

test("a Save whose answer was lost makes one game, with what was typed last", async () => {
  const ana = await world.player("Ana");
  const a = await phone(ana, { path: "/plan" });
  await a.field("Title").fill("First thought");
  loseNextAnswer("createGame");
  await a.button("Save").click();
  await expect(a.text("No connection.")).toBeVisible();
  await a.field("Title").fill("Second thought");
  await a.button("Save").click();
  await expect(a.button("Start live")).toBeVisible();
  expect((await ana.call("listGames")).items).toMatchObject([{ title: "Second thought" }]);
});

test("a notice sent while the app was closed shows once, and opens its game", async () => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  await readNotices(bo);
  const game = await world.game(ana, { invited: [bo] });
  const b = await phone(bo);
  await expect(toastOf(b)).toContainText("Ana invited you to “Sunday skirmish”");

  await b.restart();
  await expect(b.button("Notices, 1 unread")).toBeVisible();
  // Longer than the app holds a notice back, and shorter than a toast shows.
  await setTimeout(1500);
  expect(toastOf(b).textContent()).toBe("");

  await ana.call("updateGame", { params: { id: game.id }, body: { startAt: at(9) } });
  await expect(toastOf(b)).toHaveText("Ana changed “Sunday skirmish”Open");
  await b.button("Notices, 2 unread").click();
  await expect(b.text("Start: was")).toBeVisible();
  await b.button(/Ana invited you to/).click();
  await expectPath(b, pathOf(game));
  await b.restart("/");
  await expect(b.button("Notices")).toBeVisible();
});

test("answering an invitation takes its notice off the screen and the bell", async () => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  await readNotices(bo);
  await world.game(ana, { invited: [bo] });
  const b = await phone(bo);
  await expect(toastOf(b)).toContainText("Ana invited you");
  await expect(b.button("Notices, 1 unread")).toBeVisible();
  await b.button("Accept").click();
  await expect(b.text("You’re going")).toBeVisible();
  expect(toastOf(b).textContent()).toBe("");
  await expect(b.button("Notices")).toBeVisible();
});

test("the organizer's answers arrive as one notice", async () => {
  const [ana, bo, cy] = await Promise.all(["Ana", "Bo", "Cy"].map((name) => world.player(name)));
  const game = await world.game(ana, { invited: [bo, cy] });
  await readNotices(ana);
  const a = await phone(ana);
  await world.answer(bo, game.id, "accepted");
  await expect(toastOf(a)).toContainText("Bo is going to “Sunday skirmish”");
  await world.answer(cy, game.id, "declined");
  await expect(toastOf(a)).toContainText("2 answers to “Sunday skirmish”: 1 going, 1 declined");
  await expect(a.button("Notices, 1 unread")).toBeVisible();
  await a.button("Open").click();
  await expectPath(a, pathOf(game));
});

test("several notices about one game open that game, and Back returns to the one before", async () => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const first = await world.game(ana, { invited: [bo] });
  const second = await world.game(ana, { title: "Night hike", invited: [bo] });
  await world.answer(bo, first.id, "declined");
  await readNotices(bo);
  const b = await phone(bo, { path: pathOf(first) });
  await expect(b.text("You declined")).toBeVisible();

  b.setOffline(true);
  for (const days of [8, 9]) {
    await ana.call("updateGame", { params: { id: second.id }, body: { startAt: at(days) } });
  }
  b.setOffline(false);
  await expect(toastOf(b)).toContainText("(+1 more)");
  await b.button("Open").click();
  await expectPath(b, pathOf(second));
  await expect(b.button("Accept")).toBeVisible();
  await b.button("Back").click();
  await expectPath(b, pathOf(first));
});
