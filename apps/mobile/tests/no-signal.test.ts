import { HOUR, toIso } from "@rtgo/shared";
import { APP_PATHS } from "../src/navigation/app-paths";
import { screensOf, TAB_PATHS } from "../src/navigation/registry";
import { eventually, expect, liveGameWithGuest, LYON, phone, type Phone, world } from "./support";

const map = (p: Phone) => p.testId("map");

test("with no signal, access that has run out says so, and the game opens once it is confirmed", async () => {
  const { ana, game } = await liveGameWithGuest(world);
  const expiresAt = toIso(Date.now() + HOUR);
  await ana.call("setLocalEntitlement", { body: { status: "cancelled", expiresAt } });
  const p = await phone(ana);
  await expect(p.button("Join live")).toBeVisible();
  await p.client().session.getState().account.gate.check();
  p.setOffline(true);
  p.clock.advance(2 * HOUR);
  await p.restart(`/game/${game.id}/live`);
  await expect(p.text("Your access needs checking")).toBeVisible();
  p.setOffline(false);
  await expect(map(p)).toBeVisible();
});

test("a wait for the start shows on every screen, and can be stopped", async () => {
  const ana = await world.player("Ana", { subscribed: true });
  await world.game(ana, { startAt: toIso(Date.now() + HOUR) });
  const p = await phone(ana);
  await expect(p.text("Sunday skirmish")).toBeVisible();
  await expect(p.button("Open the map")).toHaveCount(0);
  await p.client().session.getState().account.gate.check();
  p.setOffline(true);
  await p.button("Open the map").click();
  await expect(p.text(/^No signal. Nothing is recorded/)).toBeVisible();
  await expect(p.button("Place a marker")).toHaveCount(0);
  p.setOffline(false);
  await expect(p.text(/^Not started. Nothing is recorded/)).toBeVisible();
  await p.restart("/");
  await expect(p.text("Waiting to join the game")).toBeVisible();
  await p.button("Stop").click();
  await expect(p.text("Waiting to join the game")).toHaveCount(0);
});

test("a message and a marker that were refused during a lapse need only a retry", async () => {
  const { ana, game } = await liveGameWithGuest(world);
  const params = { id: game.id };
  const p = await phone(ana, { path: `/game/${game.id}/live` });
  await expect(p.text("Sharing your location")).toBeVisible();
  p.setOffline(true);
  const { live, chat, outbox } = p.client().session.getState().account;
  await live.addMarker({ name: "Flag", category: "rally", ...LYON });
  await chat.send({ kind: "text", gameId: game.id, thread: "public", text: "On my way" });
  await ana.setEntitlement(false);
  p.setOffline(false);
  await eventually(() => expect(outbox.size()).toBe(0));
  await ana.setEntitlement(true);

  await expect(p.text(/^Not sent: .*Flag/)).toBeVisible();
  await p.button("Try again").click();
  await p.button("Chat").click();
  await expect(p.text("On my way")).toBeVisible();
  await expect(p.text("This needs a subscription.")).toHaveCount(0);
  await p.role("button", /^Not sent/).click();
  await eventually(async () => {
    expect((await ana.call("listMessages", { params })).items).toHaveLength(1);
    expect((await ana.call("getLiveSnapshot", { params })).markers).toHaveLength(1);
  });
});

test.each(["live", "chat"])("a malformed link to a game's %s sells nothing", async (screen) => {
  const p = await phone(await world.player("Ana"), { path: `/game/not-a-game/${screen}` });
  await expect(p.text("This can’t be opened")).toBeVisible();
  await p.client().session.getState().account.gate.check();
  await expect(p.button("See plans")).toHaveCount(0);
  expect(p.path()).toBe(`/game/not-a-game/${screen}`);
});

test("the service worker answers for every screen's address", () => {
  const paths = [
    ...Object.values(TAB_PATHS),
    ...screensOf("screens").map(([, { path }]) => path ?? ""),
  ];
  expect(paths.filter((path) => !APP_PATHS.test(`/${path.replace(/^\//, "")}`))).toEqual([]);
});
