import { expect, test } from "../../support";

test("requests are accepted, declined and withdrawn from the Friends tab", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const [ben, cy, dee] = [
    await world.player("Ben"),
    await world.player("Cy"),
    await world.player("Dee"),
  ];
  await world.befriend(ana, await world.player("Maximiliane von Hohenzollern-Sigmaringen"));
  for (const asker of [ben, cy]) await asker.call("requestFriend", { body: { userId: ana.id } });
  await ana.call("requestFriend", { body: { userId: dee.id } });
  const anas = await phone(ana, { path: "/home/friends" });
  await expect(anas.tab("Friends").getByLabel("2 waiting")).toBeVisible();
  await anas.screenshot("friends");

  await anas.button("Accept Ben").click();
  await expect(anas.button(/^Ben @.* Friend$/)).toBeVisible();
  await anas.button("Decline Cy").click();
  await anas.button(/^Dee @/).click();
  await anas.button("Withdraw request").click();

  await expect(anas.text(/^Pending$/)).toHaveCount(0);
  expect((await ben.call("listFriends")).items).toMatchObject([{ state: "accepted" }]);
  expect((await dee.call("listFriends")).items).toEqual([]);
});

test("the list opens with no signal, and a change says that it needs one", async ({
  world,
  phone,
}) => {
  const [ana, ben] = [await world.player("Ana"), await world.player("Ben")];
  await ben.call("requestFriend", { body: { userId: ana.id } });
  const anas = await phone(ana, { path: "/home/friends" });
  await expect(anas.button("Accept Ben")).toBeVisible();
  await anas.setOffline(true);
  await anas.page.reload();
  await anas.button("Accept Ben").click();
  await expect(anas.text("No connection.")).toBeVisible();
});

test("a friend can be reported, removed, blocked and unblocked", async ({ world, phone }) => {
  const [ana, ben, cy] = [
    await world.player("Ana"),
    await world.player("Ben"),
    await world.player("Cy"),
  ];
  await world.befriend(ana, ben, cy);
  const anas = await phone(ana, { path: "/home/friends" });

  await anas.button(/^Cy @/).click();
  await anas.screenshot("person-sheet");
  await anas.button("Remove friend").click();
  await anas.confirm("Remove friend");
  await expect(anas.text(`@${cy.username}`)).toHaveCount(0);

  await anas.button(/^Ben @/).click();
  await anas.button("Report").click();
  await anas.page.getByRole("radio", { name: "Spam" }).click();
  await anas.field("What happened? (optional)").fill("Sells things in chat");
  await anas.screenshot("report");
  await anas.button("Send report").click();
  await expect(anas.text("Report sent")).toBeVisible();

  await anas.button(/^Ben @/).click();
  await anas.button("Block").click();
  await anas.confirm("Block");
  await expect(anas.text("No friends yet")).toBeVisible();

  await anas.tab("Account").click();
  await anas.button("Blocked people").click();
  await anas.button("Unblock Ben").click();
  await expect(anas.text("You haven’t blocked anyone")).toBeVisible();
});
