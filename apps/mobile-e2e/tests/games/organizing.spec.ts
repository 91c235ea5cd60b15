import { expect, test } from "../../support";
import { at, cardOf, drawQuarry, pathOf, readNotices, rowOf, toastOf } from "./support";

test("Acceptance check 3: creating a game", async ({ world, phone }) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  await world.befriend(ana, bo);
  const [a, b] = [await phone(ana), await phone(bo)];
  await expect(b.text("No games yet")).toBeVisible();

  await a.button("Create game").click();
  await a.field("Title").fill("Sunday skirmish");
  await a.button("Save").click();
  await a.button("Invite friends").click();
  await a.page.getByRole("checkbox", { name: "Bo" }).click();
  await a.button("Invite 1 friend").click();
  await expect(rowOf(a, bo)).toContainText("Seen");

  await expect(toastOf(b)).toContainText("Ana invited you to “Sunday skirmish”");
  await expect(b.tab("Games").getByLabel("1 waiting")).toBeVisible();
  await b.button("Accept").click();
  await expect(rowOf(a, bo)).toContainText("Accepted");
  await expect(b.tab("Games").getByLabel("1 waiting")).toBeHidden();
  await b.button(/Ana invited you/).click();
  await expect(rowOf(b, bo)).toContainText("Accepted");
});

test("the form names what is wrong, keeps what was typed with no signal, and saves every field", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  await drawQuarry(ana);
  const a = await phone(ana, { path: "/plan" });
  await a.field("Start").fill("2059-03-30T01:30");
  await a.field("End (optional)").fill("2059-03-30T01:00");
  await a.button("Save").click();
  await expect(a.text("Give the game a title.")).toBeVisible();
  await expect(a.text("The end must be after the start.")).toBeVisible();
  await a.screenshot("game-form-errors");

  await a.field("Title").fill("  <b>Night</b> 🌙 ليلة ");
  await a.field("End (optional)").fill("2059-03-30T04:30");
  await a.button("Activity: Airsoft").click();
  await a.page.getByRole("radio", { name: "Hiking" }).click();
  await a.button("Battlefield (optional): None").click();
  await a.page.getByRole("radio", { name: "Old quarry" }).click();
  await a.field("Notes (optional)").fill("Bring a torch");
  await a.setOffline(true);
  await a.button("Save").click();
  await expect(a.text("No connection.")).toBeVisible();
  await a.setOffline(false);
  await a.button("Save").click();

  await expect(a.page.getByRole("heading", { name: "<b>Night</b> 🌙 ليلة" })).toBeVisible();
  await expect(a.text("Sun 30 Mar 2059, 01:30 – 04:30")).toBeVisible();
  await expect(a.page.getByTestId("battlefield-preview")).toBeVisible();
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

test("the organizer invites last game's players, and is told who is no longer a friend", async ({
  world,
  phone,
}) => {
  const [ana, bo, cy, di, eve] = await Promise.all(
    ["Ana", "Bo", "Cy", "Di", "Éve"].map((name) => world.player(name)),
  );
  await world.game(ana, { title: "Opener", startAt: at(1), accepted: [bo, cy] });
  const game = await world.game(ana, { invited: [di] });
  await world.befriend(ana, eve);
  await readNotices(ana);
  const a = await phone(ana, { path: `${pathOf(game)}/invite` });

  await a.field("Search friends").fill(" eve");
  await expect(a.page.getByRole("checkbox")).toHaveText([/Éve/]);
  await a.field("Search friends").clear();
  await expect(a.text(/^Invited$/)).toBeVisible();
  await a.page.getByRole("checkbox", { name: "Everyone from my last game" }).click();
  await a.screenshot("invite-friends");

  const [friendship] = (await cy.call("listFriends")).items;
  await cy.call("removeFriend", { params: { id: friendship.id } });
  await a.button("Invite 2 friends").click();
  await expect(a.text("Not invited, as you are no longer friends: Cy.")).toBeVisible();
  expect((await bo.call("listInvitations")).items).toHaveLength(2);
});

test("the organizer reminds, asks again, removes and cancels", async ({ world, phone }) => {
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
  await a.screenshot("invitee-sheet");
  await a.button(/^Ask again/).click();
  await expect(a.text("2 not answered")).toBeVisible();

  await rowOf(a, bo).click();
  await a.button("Remove from game").click();
  await a.button("Remove").click();
  await expect(rowOf(a, bo)).toBeHidden();

  await a.button("Delete game").click();
  await a.button("Delete").click();
  await expect(a.text("This game was cancelled")).toBeVisible();
  await expect(a.button("Start live")).toBeHidden();
  await a.button("Back").click();
  await expect(cardOf(a, game)).toContainText("Cancelled");
});

test("a Save whose answer was lost makes one game, with what was typed last", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const a = await phone(ana, { path: "/plan" });
  await a.field("Title").fill("First thought");
  await a.page.route(
    (url) => url.pathname === "/games" && !url.search,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await a.button("Save").click();
  await expect(a.text("No connection.")).toBeVisible();
  await a.field("Title").fill("Second thought");
  await a.button("Save").click();
  await expect(a.button("Start live")).toBeVisible();
  expect((await ana.call("listGames")).items).toMatchObject([{ title: "Second thought" }]);
});
