import { expect, type Phone, test, type World } from "../../support";
import { at, cardOf, drawQuarry, expectStored, pathOf, readNotices } from "../games/support";

const title = "Operation Winter Lantern: night assault on the northern mill";

/** Checks that every control is big enough for a thumb and inside the screen, and takes pictures. */
async function inspect(phone: Phone, name: string) {
  const misfits = () =>
    phone.page.getByRole("button").evaluateAll((buttons) =>
      buttons.flatMap((button) => {
        const { width, height, right } = button.getBoundingClientRect();
        const fits = width >= 44 && height >= 44 && right <= innerWidth;
        return fits || button.closest("[data-testid=battlefield-preview]") ? [] : button.outerHTML;
      }),
    );
  await expect.poll(misfits).toEqual([]);
  await phone.screenshot(name);
}

async function setUp(world: World) {
  const [ana, bo, ...others] = await Promise.all(
    ["Ana Villeneuve-Okonkwo", "Bo", "Cy", "Di", "Eli", "Fay", "Gus"].map((name) =>
      world.player(name),
    ),
  );
  const { id: battlefieldId } = await drawQuarry(ana);
  const details = {
    title,
    battlefieldId,
    timeZone: "Europe/Paris",
    startAt: at(3),
    endAt: at(3, 15),
  };
  return { ana, bo, others, details };
}

test("a card is enough to decide on, and Game detail adds the rest", async ({ world, phone }) => {
  const { ana, bo, others, details } = await setUp(world);
  const notes = "Park by the north gate. Eye protection is compulsory.";
  const game = await world.game(ana, { ...details, notes, invited: [bo], accepted: others });
  await bo.call("updateMe", { body: { homeLat: 45.75, homeLng: 4.85, homePlaceLabel: "Lyon" } });
  await readNotices(bo);
  const b = await phone(bo);

  const heard = cardOf(b, game).getByRole("button").first();
  await expect(heard).toHaveAccessibleName(
    /^Ana Villeneuve-Okonkwo invited you Operation.*mill \w+ \d+ \w+.*Starts in \d days Airsoft Old quarry Cy, Di, Eli and 2 others are going$/,
  );
  await inspect(b, "card");
  await heard.click();
  await expect(b.text(notes)).toBeVisible();
  await expect(b.text("11 km from your home area")).toBeVisible();
  await expect(b.page.getByTestId("battlefield-preview")).toBeVisible();
  await inspect(b, "detail-invited");
  await b.button("Accept").click();
  await expect(b.button("Try it free")).toBeVisible();
  await inspect(b, "detail-accepted");
});

test("a clash, a blocked player and the game's own zone are shown before accepting", async ({
  world,
  phone,
}) => {
  const { ana, bo, others, details } = await setUp(world);
  const game = await world.game(ana, { ...details, invited: [bo], accepted: [others[0]] });
  await world.game(bo, { title: "Family hike", startAt: at(3, 7) });
  await bo.call("blockUser", { body: { userId: others[0].id } });
  await readNotices(bo);
  const b = await phone(bo, { timezoneId: "America/New_York" });

  await expect(cardOf(b, game)).toContainText("Clashes with “Family hike”");
  await expect(cardOf(b, game)).toContainText("you share the map and the public chat with Cy");
  await expect(cardOf(b, game)).toContainText(/0[45]:00 – .*Paris time: .* 1[01]:00/);
  await inspect(b, "card-warnings");
  await b.button("Accept").click();
  await expect(b.text("You’re going")).toBeVisible();
  await inspect(b, "card-accepted");
});

test("reconfirming never stands in the way of Join", async ({ world, phone }) => {
  const { ana, bo, others, details } = await setUp(world);
  const [cy, di, eli] = others;
  const game = await world.game(ana, { ...details, accepted: [bo, cy], invited: [di, eli] });
  const params = { id: game.id };
  const { id: battlefieldId } = await drawQuarry(ana, "Pine ridge");
  await ana.call("updateGame", { params, body: { startAt: at(3, 11), battlefieldId } });
  await world.answer(cy, game.id, "accepted");
  await world.answer(eli, game.id, "declined", "Working that weekend");
  await Promise.all([ana, bo, di].map(readNotices));

  const a = await phone(ana, { path: pathOf(game) });
  for (const count of ["1 going", "1 to reconfirm", "1 not answered", "1 declined"]) {
    await expect(a.text(new RegExp(`^${count}$`))).toBeVisible();
  }
  await inspect(a, "detail-organizer");
  await a.text("Working that weekend").scrollIntoViewIfNeeded();
  await inspect(a, "detail-organizer-roster");

  const b = await phone(bo);
  await expect(b.page.getByLabel("Battlefield: was Old quarry, now Pine ridge")).toBeVisible();
  await inspect(b, "card-reconfirm");
  await ana.setEntitlement(true);
  await ana.call("startGame", { params });
  await b.button("Dismiss").click();
  await expect(b.button("Join live")).toBeVisible();
  await inspect(b, "tab-live");
  await b.button(/Operation/).click();
  await expect(b.button("Yes, still coming")).toBeVisible();
  await expect(b.button("Join live")).toBeVisible();
  await inspect(b, "detail-live-reconfirm");

  await readNotices(di);
  const d = await phone(di);
  await expect(d.button("Accept and join")).toBeVisible();
  await expect(d.text(/Started (just now|\d minutes? ago)/)).toBeVisible();
  await inspect(d, "card-live");
});

test("a game that is over says what happened, and offers no answer", async ({ world, phone }) => {
  const { ana, bo, details } = await setUp(world);
  const cancelled = await world.game(ana, { ...details, invited: [bo] });
  await ana.call("deleteGame", { params: { id: cancelled.id } });
  const ended = await world.game(ana, { title, accepted: [bo], live: true });
  await ana.call("endGame", { params: { id: ended.id } });
  const lapsed = await world.game(ana, { title, startAt: at(-2), invited: [bo] });
  const withdrawn = await world.game(ana, { title, invited: [bo] });
  await ana.call("removeInvitee", { params: { id: withdrawn.participants[0].invitation!.id } });
  const foreign = await world.game(ana);
  await readNotices(bo);

  const b = await phone(bo);
  await expect(cardOf(b, ended)).toContainText("Ended");
  await expect(b.page.getByRole("heading", { name: "Invitations" })).toBeHidden();
  await expect(b.tab("Games").getByLabel(/waiting/)).toBeHidden();

  for (const [name, game, outcome, buttons] of [
    ["cancelled", cancelled, "This game was cancelled", []],
    ["ended", ended, "This game has ended", ["Read the chat"]],
    ["never-started", lapsed, "This game never started", []],
    ["withdrawn", withdrawn, "This invitation was withdrawn", ["Back to games"]],
    ["foreign", foreign, "This game isn’t available", ["Back to games"]],
  ] as const) {
    await b.page.goto(pathOf(game));
    await expect(b.text(outcome)).toBeVisible();
    const labelled = b.page.getByRole("button").filter({ hasText: /\w/, hasNotText: "Pit" });
    await expect(labelled).toHaveText([...buttons]);
    await inspect(b, `detail-${name}`);
  }
});

test("a decline folds away, and comes back as a card when the organizer asks again", async ({
  world,
  phone,
}) => {
  const { ana, bo, details } = await setUp(world);
  const b = await phone(bo);
  await expect(b.text("No games yet")).toBeVisible();
  await inspect(b, "tab-empty");
  const game = await world.game(ana, { ...details, invited: [bo] });
  await expect(b.button("Decline")).toBeVisible();

  await b.setOffline(true);
  await b.button("Decline").click();
  await expect(b.text("Waiting to send")).toBeVisible();
  await inspect(b, "card-declined-waiting");
  await b.setOffline(false);
  await expectStored(bo, game, { state: "declined" });
  await b.page.reload();
  await b.button("Declined · 1").click();
  await inspect(b, "tab-declined");

  await ana.call("invite", { body: { gameId: game.id, inviteeIds: [bo.id] } });
  await expect(cardOf(b, game)).toContainText("Ana Villeneuve-Okonkwo is asking again");
  await inspect(b, "card-asked-again");
});

test("the organizer's screen follows the game from the reminder to the end", async ({
  world,
  phone,
}) => {
  const { ana, bo, others, details } = await setUp(world);
  const game = await world.game(ana, { ...details, invited: [bo], accepted: others });
  const lapsed = await world.game(ana, { title, startAt: at(-2), invited: [bo] });
  const params = { id: game.id };
  await ana.call("remindInvitees", { params });
  await ana.setEntitlement(true);
  await readNotices(ana);
  const a = await phone(ana, { path: pathOf(game) });
  await expect(a.text("You can send another from")).toBeVisible();
  await inspect(a, "organizer-reminded");

  await ana.call("startGame", { params });
  await expect(a.button("End game")).toBeVisible();
  await inspect(a, "organizer-live");
  await a.page.goto(pathOf(lapsed));
  await expect(a.text("Give it a new date")).toBeVisible();
  await inspect(a, "organizer-never-started");
  await ana.call("endGame", { params });
  await a.button("Back").click();
  await expect(cardOf(a, game)).toContainText("Ended");
  await inspect(a, "tab-past");
});
