import { expect, longPress, test } from "../../support";
import { expectPaywall, heading, liveGameWithGuest, map, startTrial } from "./support";

const JOIN = "Subscribe to join the live game";
const stateOf = async (player, { id }) => (await player.call("getGame", { params: { id } })).state;

test("Acceptance check 5: paywall on start", async ({ world, phone }) => {
  const ana = await world.player("Ana Reyes");
  const game = await world.game(ana);
  const p = await phone(ana, { path: `/game/${game.id}` });
  await p.button("Start live").click();

  await expectPaywall(p, "Subscribe to start your game");
  await expect(p.page.getByRole("radio")).toHaveText([
    /3 months.*1 month free.*€8\.99.*€3\.00 a month/,
    /6 months.*2 months free.*€14\.99.*€2\.50 a month/,
    /12 months.*3 months free.*€23\.99.*€2\.00 a month/,
  ]);
  await p.screenshot("paywall-plans");
  await p.button("Close").click();
  await expect(p.button("Start live")).toBeVisible();
  expect(await stateOf(ana, game)).toBe("planned");
});

test("after a purchase, Start live asks once more and then opens the map", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana Reyes");
  const game = await world.game(ana);
  const p = await phone(ana, { path: `/game/${game.id}` });
  await p.button("Start live").click();
  await p.page.getByRole("radio", { name: /^6 months/ }).click();
  await expect(p.text(/^Free until \d+ \w+ \d{4}, then €14\.99 every 6 months\.$/)).toBeVisible();
  await startTrial(p);

  const question = p.page.getByRole("alertdialog", { name: "Start the game now?" });
  await expect(question).toBeVisible();
  await p.screenshot("paywall-start-again");
  expect(await stateOf(ana, game)).toBe("planned");
  await question.getByRole("button", { name: "Start live" }).click();
  await expect(map(p)).toBeVisible();
  expect(await ana.call("getEntitlement")).toMatchObject({ status: "trial", plan: "p6m" });
});

test("Join live goes on to the map after a purchase", async ({ world, phone }) => {
  const { bo } = await liveGameWithGuest(world);
  const p = await phone(bo);
  await p.button("Join live").click();
  await expectPaywall(p, JOIN);
  await startTrial(p);
  await expect(p.text("Sharing your location")).toBeVisible();
  await expect(map(p)).toBeVisible();
});

test("Accept and join keeps the answer, and goes on after a purchase", async ({ world, phone }) => {
  const [ana, bo] = [await world.player("Ana Reyes"), await world.player("Bo Lindqvist")];
  await world.game(ana, { invited: [bo], live: true });
  const p = await phone(bo);
  await p.button(/^Accept and join/).click();
  await expectPaywall(p, JOIN);
  expect((await bo.call("listInvitations")).items[0].state).toBe("accepted");
  await startTrial(p);
  await expect(map(p)).toBeVisible();
});

test("a game that ends while the Paywall is open is said to have ended", async ({
  world,
  phone,
}) => {
  const { ana, bo, game } = await liveGameWithGuest(world);
  const p = await phone(bo, { path: `/game/${game.id}` });
  await p.button("Join live").click();
  await expectPaywall(p, JOIN);
  await ana.call("endGame", { params: { id: game.id } });
  await startTrial(p);
  await expect(p.text("This game has ended in the meantime.")).toBeVisible();
  await expect(map(p)).toHaveCount(0);
});

test("a link to the live map leads through the Paywall, and on to the compass", async ({
  world,
  phone,
}) => {
  const { bo, game } = await liveGameWithGuest(world);
  const p = await phone(bo, { path: `/game/${game.id}/live` });
  await expectPaywall(p, JOIN);
  await p.button("Close").click();
  await expect(p.button("See plans")).toBeVisible();
  await expect(p.button("Compass")).toHaveCount(0);
  await p.screenshot("locked-live-map");
  await p.button("See plans").click();
  await startTrial(p);

  await longPress(p, 120, 200);
  await p.button("Point compass here").click();
  await expect(p.page.getByRole("region", { name: "Compass" })).toBeVisible();
});

test("a link to chat leads through the Paywall to the messages", async ({ world, phone }) => {
  const { ana, bo, game } = await liveGameWithGuest(world);
  const message = { channel: "public", kind: "text", text: "Meet at the quarry" };
  const payload = { ...message, gameId: game.id, clientId: "first" };
  await ana.call("deliverEvent", { body: { event: "chat:send", payload } });
  const p = await phone(bo, { path: `/game/${game.id}/chat` });
  await expectPaywall(p, "Subscribe to chat with your team");
  await expect(p.page.getByText(message.text)).toHaveCount(0);
  await startTrial(p);
  await expect(p.text(message.text)).toBeVisible();
});

test("a link to somebody else's game shows no Paywall", async ({ world, phone }) => {
  const { game } = await liveGameWithGuest(world);
  const p = await phone(await world.player("Cy Okafor"), { path: `/game/${game.id}/live` });
  await expect(p.text("This no longer exists, or isn’t shared with you.")).toBeVisible();
  await expect(heading(p, JOIN)).toHaveCount(0);
});

test("the notice of a start leads through the Paywall to the map", async ({ world, phone }) => {
  const { bo } = await liveGameWithGuest(world);
  const p = await phone(bo, { path: "/inbox" });
  await p
    .button(/is live now/)
    .first()
    .click();
  await p.button("Join live").click();
  await expectPaywall(p, JOIN);
  await startTrial(p);
  await expect(map(p)).toBeVisible();
});

test("friends' status is locked, and shows after a purchase", async ({ world, phone }) => {
  const { ana, bo, game } = await liveGameWithGuest(world);
  const fix = {
    lat: 45.75,
    lng: 4.85,
    accuracyM: 5,
    batteryPct: 64,
    charging: false,
    sharing: true,
  };
  const payload = {
    ...fix,
    gameId: game.id,
    clientId: "first",
    recordedAt: new Date().toISOString(),
  };
  await ana.call("deliverEvent", { body: { event: "position", payload } });
  const p = await phone(bo, { path: "/home/friends" });
  await p.button(/See friends’ live status/).click();
  await expectPaywall(p, "Subscribe to see friends’ status");
  await expect(p.page.getByText("64%")).toHaveCount(0);
  await startTrial(p);
  await expect(p.text(/64\s?%/)).toBeVisible();
  await bo.setEntitlement(true, new Date(Date.now() + 1000).toISOString());
  await expect(p.button(/See friends’ live status/)).toBeVisible();
  await expect(p.text(/64\s?%/)).toHaveCount(0);
});

test("accepting offers the trial, and a game past the end of access warns", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana Reyes"), await world.player("Bo Lindqvist")];
  const game = await world.game(ana, { invited: [bo] });
  const p = await phone(bo, { path: `/game/${game.id}` });
  await p.button(/^Accept/).click();
  await expect(p.button("Try it free")).toBeVisible();
  await p.screenshot("trial-offer");
  await p.button("Try it free").click();
  await startTrial(p);
  await expect(p.text("You’re subscribed.")).toBeVisible();
  await expect(p.text("Playing live needs a subscription")).toHaveCount(0);

  const expiresAt = new Date(Date.parse(game.startAt) - 86_400_000).toISOString();
  await bo.call("setLocalEntitlement", { body: { status: "cancelled", expiresAt } });
  await expect(p.text("Your access ends before this game")).toBeVisible();
  await p.screenshot("access-ends-warning");
});
