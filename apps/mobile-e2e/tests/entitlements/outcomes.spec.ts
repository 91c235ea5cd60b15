import { expect, test } from "../../support";
import { choose, expectPaywall, heading, setTestStore, startTrial } from "./support";

const TITLE = "Play live with your team";

async function onPaywall(world, phone) {
  const ana = await world.player("Ana Reyes");
  const p = await phone(ana, { path: "/home/account" });
  await p.button("See plans").click();
  await expectPaywall(p, TITLE);
  return { ana, p };
}

test("plans that are slow or fail say so, and can be loaded again", async ({ world, phone }) => {
  const { p } = await onPaywall(world, phone);
  await setTestStore(p, { outcome: "Plans load slowly" });
  await expect(p.page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await p.screenshot("paywall-loading");
  await setTestStore(p, { outcome: "Plans fail to load" });
  await expect(p.text("Couldn’t load the plans")).toBeVisible();
  await p.screenshot("paywall-plans-failed");

  await p.setOffline(true);
  await setTestStore(p, { outcome: "Purchase succeeds" });
  await expect(p.text("No connection. Check your signal and try again.")).toBeVisible();
  await p.setOffline(false);
  await expect(async () => {
    if (await p.button("Try again").isVisible())
      await p.button("Try again").click({ timeout: 1000 });
    await expect(p.button("Start free trial")).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test("a cancelled purchase is silent, and a failed one offers a retry", async ({
  world,
  phone,
}) => {
  const { ana, p } = await onPaywall(world, phone);
  await setTestStore(p, { outcome: "Purchase is cancelled" });
  await startTrial(p);
  await expect(p.button("Start free trial")).toBeEnabled();
  await expect(p.page.getByRole("alert")).toHaveCount(0);

  await setTestStore(p, { outcome: "Purchase and restore fail" });
  await startTrial(p);
  await expect(p.text("The purchase didn’t go through")).toBeVisible();
  await p.screenshot("paywall-failed");
  expect((await ana.call("getEntitlement")).status).toBe("never");
  await setTestStore(p, { outcome: "Purchase succeeds" });
  await p.button("Try again").click();
  await expect(p.text("Free trial · 3-month plan")).toBeVisible();
});

test("a pending purchase waits, and closes the Paywall once approved", async ({ world, phone }) => {
  const { p } = await onPaywall(world, phone);
  await setTestStore(p, { outcome: "Purchase waits for approval" });
  await startTrial(p);
  await expect(p.text("Waiting for approval")).toBeVisible();
  await expect(p.page.getByRole("radio")).toHaveCount(0);
  await p.screenshot("paywall-pending");
  await setTestStore(p, { status: "Free trial" });
  await expect(heading(p, TITLE)).toHaveCount(0);
});

test("paid with no signal shows Activating through a restart, and then unlocks", async ({
  world,
  phone,
}) => {
  const { ana, p } = await onPaywall(world, phone);
  await expect(p.button("Start free trial")).toBeVisible();
  await p.setOffline(true);
  await startTrial(p);
  await expect(p.text(/^Activating$/)).toBeVisible();
  await p.screenshot("paywall-activating");
  await p.page.reload();
  await expect(p.text(/^Activating$/)).toBeVisible();
  await expect(p.button("Start free trial")).toHaveCount(0);
  await p.setOffline(false);
  await expect(p.text("You’re subscribed.")).toBeVisible();
  expect((await ana.call("getEntitlement")).status).toBe("trial");
});

test("restore says nothing found, expired, or restored", async ({ world, phone }) => {
  const { ana, p } = await onPaywall(world, phone);
  await p.button("Restore purchase").click();
  await expect(p.text("Nothing to restore")).toBeVisible();
  await p.screenshot("paywall-nothing-found");

  await setTestStore(p, { status: "Expired" });
  await p.button("Restore purchase").click();
  await expect(p.text("That subscription has expired")).toBeVisible();
  await p.screenshot("paywall-restore-expired");
  await expect(p.text(/months? free/)).toHaveCount(0);
  await p.button("Subscribe for €8.99").click();
  await expect(p.text("Subscribed · 3-month plan")).toBeVisible();

  // The server forgets the purchase, and the phone's store still has it.
  await ana.call("setLocalEntitlement", { body: { status: "never" } });
  await p.button("See plans").click();
  await p.button("Restore purchase").click();
  await expect(p.text("Subscription restored.")).toBeVisible();
});

test("restore refuses a purchase that unlocks another account", async ({ world, phone }) => {
  const { p } = await onPaywall(world, phone);
  await startTrial(p);
  await expect(p.text("You’re subscribed.")).toBeVisible();
  const storeAccount = await p.page.evaluate(() => localStorage.getItem("test-store"));

  const other = await phone(await world.player("Bo Lindqvist"), { path: "/subscribe" });
  await other.page.evaluate((kept) => localStorage.setItem("test-store", kept!), storeAccount);
  await other.button("Restore purchase").click();
  await expect(other.text("This subscription belongs to another account")).toBeVisible();
  await other.screenshot("paywall-taken");
});

test("a server with no store says so, and sells nothing", async ({ world, phone }) => {
  const ana = await world.player("Ana Reyes");
  const p = await phone(ana, { path: "/home/account" });
  const json = { store: "none", termsUrl: null, privacyUrl: null };
  await p.page.route("**/entitlement/terms", (route) => route.fulfill({ json }));
  await p.page.goto("/subscribe");
  await expect(p.text("Purchases aren’t available on this server")).toBeVisible();
  await expect(p.text(`@${ana.username}`)).toBeVisible();
  await expect(p.button(/Start free trial|Restore purchase|Test store/)).toHaveCount(0);
  await p.screenshot("paywall-unavailable");
});

test("the terms and the privacy notice open", async ({ world, phone }) => {
  const { p } = await onPaywall(world, phone);
  await p.page.getByRole("link", { name: "Terms of use" }).click();
  await expect(heading(p, "Payment and renewal")).toBeVisible();
  await p.screenshot("legal-terms");
  await p.button("Back").click();
  await p.page.getByRole("link", { name: "Privacy" }).click();
  await expect(heading(p, "Your position")).toBeVisible();
});

const DATE = String.raw`\d+ \w+ \d{4}`;
const STATUSES = [
  ["Waiting for approval", "has not approved your purchase yet"],
  ["Free trial", `Ends on ${DATE}. €23.99 is charged then`],
  ["Subscribed", `Renews on ${DATE}`],
  ["Cancelled", `Ends on ${DATE}. You won’t be charged again`],
  ["Payment problem", `Fix it in the store by ${DATE}`],
  ["On hold", "Your payment failed", "Fix payment"],
  ["Paused", "You paused your subscription", "Manage subscription"],
  ["Expired", `Your access ended on ${DATE}`, "Subscribe for €8.99"],
  ["Refunded", "Your purchase was refunded", "Subscribe for €8.99"],
  ["Access granted", `operator until ${DATE}`],
];

test("Account and the Paywall explain every status", async ({ world, phone }) => {
  const p = await phone(await world.player("Ana Reyes"), { path: "/home/account" });
  await expect(p.text("Deleting your account does not cancel your subscription")).toBeVisible();
  await p.screenshot("subscription-never");
  for (const [status, sentence, wayOn] of STATUSES) {
    const slug = status.toLowerCase().replaceAll(" ", "-");
    await p.button("Test store").click();
    await choose(p, "Your status", status);
    if (status === "Subscribed") await p.screenshot("test-store");
    await p.button("Back").click();
    await expect(p.text(new RegExp(sentence))).toBeVisible();
    await p.screenshot(`subscription-${slug}`);
    if (!wayOn) continue;
    await p.page.goto("/subscribe");
    await expect(p.text(new RegExp(sentence))).toBeVisible();
    await expect(p.button(wayOn)).toBeVisible();
    await p.screenshot(`paywall-${slug}`);
    await p.page.goto("/home/account");
  }
});
