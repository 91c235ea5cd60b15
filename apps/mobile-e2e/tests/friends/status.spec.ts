import { randomUUID } from "node:crypto";
import { expect, LYON, test } from "../../support";

test("a friend's status is locked without a subscription, and shown with one", async ({
  world,
  phone,
}) => {
  const [ana, ben, cy] = [
    await world.player("Ana"),
    await world.player("Ben"),
    await world.player("Cy"),
  ];
  await world.befriend(ana, cy);
  const { id: gameId } = await world.game(ben, { accepted: [ana], live: true });
  const fix = {
    ...LYON,
    accuracyM: 5,
    speedMps: 1.5,
    batteryPct: 12,
    charging: false,
    sharing: true,
  };
  const share = () =>
    ben.call("deliverEvent", {
      body: {
        event: "position",
        payload: { gameId, clientId: randomUUID(), recordedAt: new Date().toISOString(), ...fix },
      },
    });
  await share();
  const anas = await phone(ana, { path: "/home/friends" });
  const row = anas.button(/^Ben @/);

  await expect(row).toHaveText(/Friend$/);
  await anas.button(/See friends’ live status/).click();
  await anas.button(/Start free trial/).click();
  await share();
  await expect(row).toContainText(/Moving.*Low battery 12%.*5\.4 km\/h.*45\.7480, 4\.8470/);
  await expect(anas.button(/^Cy @/)).toHaveText(/Friend$/);
  await anas.screenshot("friend-status");

  await ana.setEntitlement(false);
  await expect(row).toHaveText(/Friend$/);
  await ana.setEntitlement(true);
  await expect(row).toContainText("Low battery");
  await row.click();
  await anas.button("Join them on the live map").click();
  await expect(anas.page.getByTestId(`pin-player-${ben.id}`)).toBeVisible();
});
