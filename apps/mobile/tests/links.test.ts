import { randomUUID } from "node:crypto";
import { DAY } from "@rtgo/shared";
import { Linking, Share } from "react-native";
import { copyText } from "../src/native";
import {
  eventually,
  expect,
  expectPath,
  expectStored,
  pathOf,
  phone,
  type Phone,
  world,
} from "./support";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

async function linkedGame(setUp = {}, change = {}) {
  const ana = await world.player("Ana");
  const game = await world.game(ana, { notes: "Gate code 4711", ...setUp });
  const params = { id: game.id };
  const link = await ana.call("putGameLink", { params, body: change });
  const players = async () => (await ana.call("getGame", { params })).participants;
  return { ana, game, params, link, players, path: `/i/${link.token}` };
}

async function signIn(p: Phone, { email, password }) {
  await p.role("radio", "Sign in").click();
  await p.field("E-mail").fill(email);
  await p.field("Password").fill(password);
  await p.button("Sign in").click();
}

test("an accept survives sign-up and two restarts without the link, and waits for approval", async () => {
  const { ana, params, path, players } = await linkedGame();
  const fresh = await phone(null, { path });
  await expect(fresh.text("makes you and Ana friends")).toBeVisible();
  await fresh.button("Accept with e-mail").click();
  await fresh.field("E-mail").fill(`${randomUUID()}@example.org`);
  await fresh.field("Password").fill("correct horse");
  await fresh.button("Create account").click();
  await expect(fresh.field("Code")).toBeVisible();

  await fresh.restart("/");
  await expect(fresh.text("Accepting “Sunday skirmish”")).toBeVisible();
  await fresh.field("Code").fill("000000");
  await fresh.button("Confirm").click();
  await expect(fresh.field("Username")).toBeVisible();
  await fresh.restart("/");
  await fresh.field("Username").fill(`new_${randomUUID().slice(0, 8)}`);
  expect(await players()).toEqual([]);
  await fresh.button("Save").click();

  await expect(fresh.text("Waiting for approval")).toBeVisible();
  await fresh.text("Sunday skirmish").click();
  await expect(fresh.text("Waiting for Ana")).toBeVisible();
  const invitationIds = (await players()).map(({ invitation }) => invitation.id);
  await ana.call("approveRequests", { params, body: { invitationIds } });
  await expect(fresh.text("Gate code 4711")).toBeVisible();
  await expect(fresh.text("Waiting for Ana")).toBeHidden();
});

test("a link that arrives in an open, signed-out app lets a member sign in and come in", async () => {
  const { game, path } = await linkedGame({}, { autoApprove: true });
  const member = await world.player("Bo");
  const bo = await phone(null);
  await expect(bo.button("E-mail")).toBeVisible();
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  onLink({ url: `http://localhost:8080${path}` });
  await bo.button("Accept with e-mail").click();
  await signIn(bo, member);
  await expectStored(member, game, { state: "accepted" });
});

test.each([
  ["was cancelled", (p: Phone) => p.button("Cancel").click()],
  ["is over a day old", (p: Phone) => p.clock.skew(DAY + 1000)],
])("an accept that %s is not sent for whoever signs in", async (_, letGo) => {
  const { path, players } = await linkedGame();
  const shared = await phone(null, { path });
  await shared.button("Accept with e-mail").click();
  await letGo(shared);
  await signIn(shared, await world.player("Bo"));
  await expect(shared.button("Accept")).toBeVisible();
  expect(shared.client().session.getState().account.links.waiting.getState()).toEqual([]);
  expect(await players()).toEqual([]);
});

test("with no signal an accept promises nothing, and goes out after a restart", async () => {
  const { game, path } = await linkedGame();
  const member = await world.player("Bo");
  const bo = await phone(member, { path });
  await expect(bo.button("Accept")).toBeVisible();
  bo.setOffline(true);
  await bo.button("Accept").click();
  await expect(bo.text("No place is kept until then")).toBeVisible();
  await bo.restart("/");
  await expect(bo.text("Waiting to send")).toBeVisible();
  bo.setOffline(false);
  await expectStored(member, game, { state: "requested" });
});

test("a request can be withdrawn and made again, but not once it is refused", async () => {
  const { ana, game, path, players } = await linkedGame();
  const bo = await phone(await world.player("Bo"), { path });
  await bo.button("Accept").click();
  await expectPath(bo, pathOf(game));
  await bo.button("Withdraw request").click();
  await bo.confirm("Withdraw request");
  await expect(bo.text("No games yet")).toBeVisible();

  await bo.restart();
  await bo.button("Accept").click();
  await expect(bo.text("Waiting for Ana")).toBeVisible();
  const [{ invitation }] = await players();
  await ana.call("removeInvitee", { params: { id: invitation.id } });
  await expect(bo.text("Waiting for Ana")).toBeHidden();
  await bo.restart();
  await bo.button("Accept").click();
  await expect(bo.text("You can’t join this game by its link")).toBeVisible();
});

test("someone who waits sees that the game was cancelled, and its link is dead", async () => {
  const { ana, params, path } = await linkedGame();
  const bo = await phone(await world.player("Bo"), { path });
  await bo.button("Accept").click();
  await expect(bo.text("Waiting for Ana")).toBeVisible();
  await ana.call("deleteGame", { params });
  await expect(bo.text("This game was cancelled.")).toBeVisible();
  await expect(bo.button("Withdraw request")).toBeHidden();
  await bo.restart();
  await expect(bo.text("This link doesn’t work")).toBeVisible();
});

test("the link takes an invitee to the game, and answers nothing by itself", async () => {
  const guest = await world.player("Bo");
  const { game, path } = await linkedGame({ invited: [guest] });
  const bo = await phone(guest, { path });
  await expectPath(bo, pathOf(game));
  await expectStored(guest, game, { state: "invited" });
});

test("the organizer shares, opens up, replaces and turns off the link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const organizer = await world.player("Ana");
  const game = await world.game(organizer);
  const stored = async () =>
    (await organizer.call("getGameLink", { params: { id: game.id } })).link;
  const ana = await phone(organizer, { path: pathOf(game) });

  await ana.button("Invite by link").click();
  await ana.button("Share").click();
  const first = await stored();
  expect(first.autoApprove).toBe(false);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(first.url) });

  await expect(ana.text("will see everyone’s position")).toBeVisible();
  await ana.role("switch").click();
  await expect(ana.text("Anyone with the link can join")).toBeVisible();
  await ana.text("Replace link").click();
  await ana.confirm("Replace link");
  await expect(ana.text("Link replaced")).toBeVisible();
  await ana.button("Copy link").click();
  const second = await stored();
  expect(second.url).not.toBe(first.url);
  await eventually(() => expect(copyText).toHaveBeenCalledWith(second.url));

  ana.setOffline(true);
  await ana.text("Turn off link").click();
  await ana.confirm("Turn off link");
  await expect(ana.text("No connection.")).toBeVisible();
  await ana.button("QR code").click();
  await expect(ana.label("QR code of the link to Sunday skirmish")).toBeVisible();

  ana.setOffline(false);
  await ana.button("Back").click();
  await ana.button("Invite by link").click();
  await ana.text("Turn off link").click();
  await ana.confirm("Turn off link");
  await expect(ana.button("Create link")).toBeVisible();
  expect(await stored()).toBeNull();
});
