import { eventually, expect, expectStored, pathOf, phone, LYON, request, world } from "./support";

/** Ana and Ben both play in Cy's live game. */
async function sharedGame() {
  const [ana, ben, cy] = await Promise.all(
    ["Ana", "Ben", "Cy"].map((name) => world.player(name, { subscribed: true })),
  );
  const game = await world.game(cy, { title: "Night drill", accepted: [ana, ben], live: true });
  return { ana, ben, cy, game };
}

test("a block names the games that the two share, and offers to leave them", async () => {
  const { ana, ben, cy, game } = await sharedGame();
  const planned = await world.game(cy, { title: "Ridge hike", accepted: [ana, ben] });
  const other = await world.game(cy, { title: "Without Ben", accepted: [ana] });
  await world.befriend(ana, ben);
  const anas = await phone(ana, { path: "/home/friends" });
  await anas.button(/^Ben @/).click();
  await anas.button("Block").click();
  await anas.confirm("Block");

  await expect(anas.text("Ben can still see your position")).toBeVisible();
  await expect(anas.role("alertdialog").text(/Night drill[^]*Ridge hike/)).toBeVisible();
  await anas.confirm("Leave these 2 games");
  await expectStored(ana, game, { state: "declined" });
  await expectStored(ana, planned, { state: "declined" });
  await expectStored(ana, other, { state: "accepted" });
});

test("nothing is shared in a game with someone blocked until the user agrees", async () => {
  const { ana, ben, game } = await sharedGame();
  await ana.call("blockUser", { body: { userId: ben.id } });
  const seenByBen = async () => (await ben.call("getLiveSnapshot", { params: game })).positions;
  const anas = await phone(ana, { path: `${pathOf(game)}/live` });

  await expect(
    anas.text("Everyone in this game will see your position, Ben included."),
  ).toBeVisible();
  await anas.confirm("Don’t share");
  await anas.button("Sharing off").click();
  await anas.moveTo(LYON);
  expect(await seenByBen()).toEqual([]);
  await anas.confirm("Share my position");
  await expect(anas.button("Sharing on")).toBeVisible();
  await anas.moveTo(LYON);
  await eventually(async () => expect(await seenByBen()).toMatchObject([{ userId: ana.id }]));
});

test("a blocked person can be reported, and once suspended is told why at sign-in", async () => {
  const [ana, ben] = [await world.player("Ana"), await world.player("Ben")];
  await ana.call("blockUser", { body: { userId: ben.id } });
  const anas = await phone(ana, { path: "/home/account" });
  await anas.button("Blocked people").click();
  await anas.button("Report Ben").click();
  await anas.text("Harassment or threats").click();
  await anas.button("Send report").click();
  await expect(anas.text("Report sent")).toBeVisible();

  const { token } = await ana.call("getLocalOperatorToken");
  const suspension = { params: { username: ben.username }, body: { note: "Threats in chat" } };
  await request(process.env.TEST_SERVER_URL, "suspendUser", suspension, token);
  const bens = await phone(null);
  await bens.button("E-mail").click();
  await bens.role("radio", "Sign in").click();
  await bens.field("E-mail").fill(ben.email);
  await bens.field("Password").fill(ben.password);
  await bens.field("Password").fire("submitEditing");
  await expect(bens.text(/This account is suspended[^]*Threats in chat/)).toBeVisible();
});
