import { randomUUID } from "node:crypto";
import { destination, toRadians, wrapLng } from "@rtgo/shared";
import { expect, longPress, LYON, test } from "../../support";

/** Magnetic north lies 3° east of true north in Lyon, and drifts by a degree in some six years. */
const DECLINATION_DEG = 3;

/** Gives the phone a compass, and returns how to turn it towards a true heading. */
async function fitCompass({ page }) {
  await page.context().grantPermissions(["accelerometer", "gyroscope", "magnetometer"]);
  const devtools = await page.context().newCDPSession(page);
  const type = "absolute-orientation";
  await devtools.send("Emulation.setSensorOverrideEnabled", { type, enabled: true });
  return async function face(headingDeg, tiltDeg = 0) {
    const yaw = toRadians(DECLINATION_DEG - headingDeg) / 2;
    const pitch = toRadians(tiltDeg) / 2;
    const quaternion = {
      x: Math.cos(yaw) * Math.sin(pitch),
      y: Math.sin(yaw) * Math.sin(pitch),
      z: Math.sin(yaw) * Math.cos(pitch),
      w: Math.cos(yaw) * Math.cos(pitch),
    };
    await devtools.send("Emulation.setSensorOverrideReadings", { type, reading: { quaternion } });
  };
}

const panelOf = ({ page }) => page.getByRole("region", { name: "Compass" });

/** Checks the angle at which the arrow is really drawn. */
async function expectArrow({ page }, expectedDeg) {
  const drawnDeg = () =>
    page.getByTestId("compass-arrow").evaluate((arrow) => {
      const { a, b } = new DOMMatrix(getComputedStyle(arrow.parentElement).transform);
      return (Math.atan2(b, a) * 180) / Math.PI;
    });
  await expect
    .poll(async () => Math.abs(wrapLng((await drawnDeg()) - expectedDeg)))
    .toBeLessThan(2);
}

test("Acceptance check 8: compass", async ({ world, phone }) => {
  const ana = await world.player("Ana");
  const game = await world.game(ana, { live: true });
  const p = await phone(ana, { path: `/game/${game.id}/live` });
  const face = await fitCompass(p);
  await expect(p.page.getByTestId(`pin-player-${ana.id}`)).toBeVisible();

  await longPress(p, 290, 200);
  await p.field("Name").fill("Flag");
  await p.button("Place marker").click();
  await p.button(/^Flag, /).click();
  await p.button("Point compass here").click();

  const markers = async () =>
    (await ana.call("getLiveSnapshot", { params: { id: game.id } })).markers;
  await expect.poll(markers).toHaveLength(1);
  const [flag] = await markers();
  const westOfFlag = (metres) => p.moveTo(destination(flag, 270, metres), { speedMps: 1.4 });

  await westOfFlag(120);
  await face(0);
  await expect(panelOf(p)).toContainText("120 m");
  await expect(panelOf(p)).toContainText("90° E");
  await expectArrow(p, 90);
  await expect(panelOf(p).getByRole("img", { name: "Target at 3 o’clock" })).toBeVisible();
  await p.screenshot("compass");

  await face(90, 45);
  await expectArrow(p, 0);
  await westOfFlag(60);
  await expect(panelOf(p)).toContainText("60 m");

  await westOfFlag(3);
  await expect(panelOf(p)).toContainText("You are here");
  await expect(p.page.getByTestId("compass-arrow")).toHaveCount(0);
  await p.screenshot("compass-arrived");
});

test("with no heading sensor, and sharing off, the compass still gives bearing and distance", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const game = await world.game(ana, { live: true });
  const mill = { name: "Old mill", category: "rally", ...destination(LYON, 225, 1500) };
  const payload = { gameId: game.id, clientId: randomUUID(), ...mill };
  await ana.call("deliverEvent", { body: { event: "marker:add", payload } });
  const p = await phone(ana, { path: `/game/${game.id}/live` });

  await p.button("Sharing on").click();
  await p.button("Compass").click();
  await p.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Old mill/ })
    .click();
  await expect(panelOf(p)).toContainText("No heading sensor");
  await expect(panelOf(p)).toContainText("1.5 km");
  await expect(panelOf(p)).toContainText("225° SW");
  await expectArrow(p, 225);
  await p.screenshot("compass-no-sensor");

  await p.walk(700, 225);
  await expect(panelOf(p)).toContainText("800 m");
  await p.button("Close compass").click();
  await expect(panelOf(p)).toHaveCount(0);
});
