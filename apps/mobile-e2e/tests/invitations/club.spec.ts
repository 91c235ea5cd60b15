import { type Mailbox, startMailbox } from "@rtgo/testing/mailbox";
import { answerGame, at, makeUser, pathOf, planGame } from "@rtgo/testing/scenes";
import { test as base, expect, type Phone } from "../../support";
import { startServer } from "../../support/server";

const test = base.extend<object, { mailbox: Mailbox }>({
  mailbox: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { scope: "worker" },
  ],
  server: [
    async ({ mailbox }, use) => {
      const server = await startServer("packages/testing/src/serve-production.ts", {
        SMTP_URL: mailbox.url,
      });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

/** Counts every tap from now on, those on fields included, across pages and reloads. */
async function countTaps({ page }: Phone) {
  const taps = { count: 0 };
  await page.exposeFunction("countTap", () => taps.count++);
  const listen = `addEventListener("pointerdown", () => countTap(), true)`;
  await page.addInitScript(listen);
  await page.evaluate(listen);
  return taps;
}

test("a club's Sunday: forty come in by one link, and a freed place is answered from its mail", async ({
  server,
  mailbox,
  phone,
}) => {
  const organizer = await makeUser(server, "Ana", mailbox.codeFor);
  const game = await planGame(organizer, {
    places: 24,
    startAt: at(7),
    endAt: at(7, 15),
    notes: "Gate code 4711",
  });
  const ana = await phone(organizer, {
    path: pathOf(game),
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const organizerTaps = await countTaps(ana);

  await ana.button("Invite by link").click();
  await expect(ana.button("Copy link")).toBeVisible();
  await ana.screenshot("link-sheet");
  await ana.button("Copy link").click();
  await expect(ana.text("Link copied")).toBeVisible();
  const url = await ana.page.evaluate(() => navigator.clipboard.readText());
  await ana.button("Close").click();

  async function ask(howMany: number) {
    const members = await Promise.all(
      Array.from({ length: howMany }, () => makeUser(server, "Member", mailbox.codeFor)),
    );
    const request = { params: { token: url.split("/").at(-1) }, body: { clientId: "first" } };
    await Promise.all(members.map((member) => member.call("acceptLink", request)));
    return members;
  }
  const [early] = await ask(24);

  const email = "bo@example.org";
  const bo = await phone(null, { path: url });
  const newcomerTaps = await countTaps(bo);
  await expect(bo.text("24 places left")).toBeVisible();
  await bo.screenshot("link-page");
  await bo.page.getByRole("link", { name: "Join this game" }).click();
  await expect(bo.text("makes you and Ana friends")).toBeVisible();
  await bo.screenshot("link-signed-out");
  await bo.button("Accept with e-mail").click();
  await bo.field("E-mail").fill(email);
  await bo.field("Password").click();
  await bo.page.keyboard.type("correct horse");
  await bo.button("Create account").click();

  // The browser drops the tab while its owner looks for the code.
  await expect(bo.field("Code")).toBeFocused();
  await bo.page.reload();
  await expect(bo.field("Code")).toBeFocused();
  await bo.screenshot("link-code");
  await bo.page.keyboard.type(mailbox.codeFor(email));
  await bo.button("Confirm").click();
  await expect(bo.field("Username")).toBeFocused();
  await bo.page.keyboard.type("ridge_bo");
  await bo.button("Save").click();

  await expect(bo.text("Waiting for Ana")).toBeVisible();
  await expect(bo.text("Gate code")).toBeHidden();
  expect(newcomerTaps.count).toBeLessThanOrEqual(6);
  await bo.screenshot("link-waiting");

  await ask(15);
  await ana.button("Approve all 40").click();
  await expect(ana.text("24 going")).toBeVisible();
  expect(organizerTaps.count).toBeLessThanOrEqual(4);
  await expect(bo.text("No. 1 on the waiting list")).toBeVisible();
  await expect(bo.text("Gate code 4711")).toBeVisible();

  await bo.close();
  await answerGame(early, game.id, "declined");
  const placeMail = async () =>
    (await mailbox.parsedMailsTo(email)).find(({ subject }) =>
      subject.includes("You have a place"),
    );
  await expect.poll(placeMail, { timeout: 30_000 }).toBeDefined();

  const reader = await phone(null, { path: /http\S+\/r\/\S+/.exec((await placeMail()).text)[0] });
  await expect(reader.text("You’re going.")).toBeVisible();
  await reader.text("Can’t go").click();
  await reader.button("Give up my place").click();
  await expect(reader.text("You’ve said that you can’t go.")).toBeVisible();
  await expect(ana.text("2 declined")).toBeVisible();
  await expect(ana.text("14 waiting")).toBeVisible();
});
