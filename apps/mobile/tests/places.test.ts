import {
  at,
  cardOf,
  expect,
  expectStored,
  pathOf,
  phone,
  readNotices,
  rowOf,
  toastOf,
  world,
} from "./support";

const players = (...names: string[]) => Promise.all(names.map((name) => world.player(name)));

async function askByLink(organizer, game, people) {
  const { token } = await organizer.call("putGameLink", { params: { id: game.id }, body: {} });
  for (const each of people) {
    await each.call("acceptLink", { params: { token }, body: { clientId: "asks" } });
  }
}

test("a full game has a waiting list, and giving up a place asks first and passes it on", async () => {
  const [ana, bo, cy] = await players("Ana", "Bo", "Cy");
  const game = await world.game(ana, { places: 1, accepted: [bo], invited: [cy] });
  await Promise.all([bo, cy].map(readNotices));
  const [b, c] = [await phone(bo, { path: pathOf(game) }), await phone(cy)];

  await expect(cardOf(c, game)).toContainText("Full");
  await c.button("Join waiting list").click();
  await expect(c.text("No. 1 on the waiting list")).toBeVisible();

  await b.button("Can’t go").click();
  await b.button("Keep my place").click();
  await expectStored(bo, game, { state: "accepted" });
  await b.button("Can’t go").click();
  await b.button("Give up my place").click();
  await expect(c.text("You’re going")).toBeVisible();
  await expect(toastOf(c)).toContainText("You have a place");

  await expect(b.text("You declined")).toBeVisible();
  await b.button("Undo").click();
  await expect(b.text("No. 1 on the waiting list")).toBeVisible();
});

test("an accept with no signal promises no place, and after the deadline it asks", async () => {
  const [ana, bo] = await players("Ana", "Bo");
  const game = await world.game(ana, { places: 24, invited: [bo] });
  await readNotices(bo);
  const b = await phone(bo);
  await expect(cardOf(b, game)).toContainText("24 of 24 places left");

  b.setOffline(true);
  await b.button("Accept").click();
  await expect(b.text("Asking for a place")).toBeVisible();
  await expect(b.text("You’re going")).toBeHidden();
  await ana.call("updateGame", { params: { id: game.id }, body: { answerBy: at(-1) } });
  b.setOffline(false);
  await expect(b.text("Waiting for approval")).toBeVisible();

  await b.restart(pathOf(game));
  await b.button("Withdraw request").click();
  await expectStored(bo, game, { state: "declined" });
});

test("a notice about the game on screen offers no Open, which would do nothing", async () => {
  const [ana, bo] = await players("Ana", "Bo");
  const game = await world.game(ana);
  const a = await phone(ana, { path: pathOf(game) });
  await expect(a.button("Invite by link")).toBeVisible();
  await askByLink(ana, game, [bo]);
  await expect(toastOf(a)).toContainText("asking to join");
  await expect(toastOf(a).button("Open")).toHaveCount(0);
});

test("the organizer refuses one, approves the rest in one tap, and lets one in", async () => {
  const [ana, bo, cy, di, ed] = await players("Ana", "Bo", "Cy", "Di", "Ed");
  const game = await world.game(ana, { places: 2 });
  await askByLink(ana, game, [bo, cy, di, ed]);
  await readNotices(ana);
  const a = await phone(ana);
  await expect(cardOf(a, game)).toContainText("4 asking to join");
  await cardOf(a, game).click();

  await a.button("Refuse Bo").click();
  await a.role("alertdialog").button("Refuse").click();
  await a.button("Approve all 3").click();
  await expect(toastOf(a)).toContainText("2 got a place. 1 joined the waiting list.");
  await expect(rowOf(a, ed)).toContainText("No. 1");
  await expect(rowOf(a, bo)).toBeHidden();

  await rowOf(a, ed).click();
  await a.button(/^Let in/).click();
  await expect(a.text("Going · 3")).toBeVisible();
});

test("the editor takes places as typed, and names what is wrong with them", async () => {
  const [ana, bo, cy] = await players("Ana", "Bo", "Cy");
  const game = await world.game(ana, { accepted: [bo, cy] });
  await readNotices(ana);
  const a = await phone(ana, { path: pathOf(game) });
  await a.button("Edit game").click();
  const places = a.field("Places (optional)");
  await places.fill("2.5");
  await a.button("Save").click();
  await expect(a.text("Use a whole number from 1 to 500")).toBeVisible();
  await places.fill("1");
  await expect(a.text("All 2 who accepted keep their places.")).toBeVisible();
  await places.fill(" 24 ");
  await a.button("Save").click();
  await expect(a.text("22 of 24 places left")).toBeVisible();
});

test("after a move the list agrees with Game detail, and an undo clears the bell", async () => {
  const [ana, bo, cy] = await players("Ana", "Bo", "Cy");
  const game = await world.game(ana, { accepted: [bo], invited: [cy] });
  await ana.call("updateGame", { params: { id: game.id }, body: { startAt: at(9) } });
  await Promise.all([ana, cy].map(readNotices));
  const [a, c] = [await phone(ana), await phone(cy)];
  for (const each of [a, c]) await expect(cardOf(each, game)).toContainText("1 to reconfirm");

  await c.button("Accept").click();
  await expect(a.button("Notices, 1 unread")).toBeVisible();
  await expect(cardOf(a, game)).toContainText("1 going");
  await c.button("Undo").click();
  await expect(a.button("Notices, 1 unread")).toBeHidden();
});
