import { randomUUID } from "node:crypto";
import { toIso } from "@rtgo/shared";
import { doubleTap, expect, test } from "../../support";

const sees = (locator) => () => locator.click({ trial: true });

test("double taps on the way to a live game neither buy a plan nor start it", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const game = await world.game(ana, { startAt: toIso(Date.now()) });
  const p = await phone(ana, { path: `/game/${game.id}` });
  const question = p.page.getByRole("alertdialog", { name: "Start the game now?" });
  const [start, trial] = [p.button("Start live"), p.button("Start free trial")];

  await p.button("Edit game").click();
  await p.field("Title").fill("Moved to the quarry");
  await doubleTap(p.button("Save"), { gapMs: 120, between: sees(start) });
  await doubleTap(start, { gapMs: 200, between: sees(trial) });
  await p.page.getByRole("radio", { name: /^6 months/ }).click();
  await doubleTap(trial, { gapMs: 300, between: sees(question) });

  await p.confirm("Cancel");
  expect(await ana.call("getEntitlement")).toMatchObject({ status: "trial", plan: "p6m" });
  const stored = await ana.call("getGame", { params: { id: game.id } });
  expect(stored).toMatchObject({ title: "Moved to the quarry", state: "planned" });
});

test("a double tap keeps a sheet open, and on Send starts no recording", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const game = await world.game(ana, { accepted: [bo], live: true });
  const p = await phone(ana, { path: `/game/${game.id}/live` });
  const sheet = p.page.getByRole("dialog");
  const microphone = p.button("Record voice message");
  await p.button(/^Chat/).click();

  await doubleTap(p.button("Private message"), {
    gapMs: 300,
    between: sees(sheet.getByRole("button", { name: "Bo" })),
  });
  await sheet.getByRole("button", { name: "Bo" }).click();
  await p.button("Private message").click();
  await sees(sheet.getByRole("button", { name: "Bo" }))();
  await p.page.mouse.click(100, 100);
  await expect(sheet).toBeHidden();

  for (const gapMs of [120, 300]) {
    await p.field("Message").fill(`Sent in ${gapMs}`);
    await doubleTap(p.button("Send"), { gapMs, between: sees(microphone) });
  }
  await expect(p.text(/^Sent in/)).toHaveCount(2);
  await expect(p.field("Message")).toBeVisible();
});

test("Enter twice signs up once", async ({ phone }) => {
  const p = await phone(null);
  const sent = [];
  await p.page.route("**/auth/register", (route) => void sent.push(route));
  await p.button("E-mail").click();
  await p.field("E-mail").fill(`${randomUUID()}@example.org`);
  await p.field("Password").fill("a long enough password");
  await p.field("Password").press("Enter");
  await p.field("Password").press("Enter");

  await expect.poll(() => sent.length).toBeGreaterThan(0);
  await sent[0].continue();
  await expect(p.field("Code")).toBeVisible();
  expect(sent).toHaveLength(1);
});
