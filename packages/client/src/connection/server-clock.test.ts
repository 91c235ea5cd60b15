import { expect, test } from "bun:test";
import { DAY, HOUR, toIso } from "@rtgo/shared";
import { createSimulatedDevice } from "../simulated/device";
import { createManualClock } from "../simulated/manual-clock";
import { openRecords } from "../storage/records";
import { createServerClock } from "./server-clock";

async function setUp() {
  const device = createSimulatedDevice();
  const phone = createManualClock();
  const truth = phone.now();
  const open = async () =>
    createServerClock(phone, device.foreground, await openRecords(device.storage, "", () => {}))
      .clock;
  return { device, phone, truth, open };
}
const answering = (time) => async () => ({ serverTime: toIso(time) });

test.each([HOUR, -HOUR])("a phone that is off by %d ms learns it, and remembers", async (error) => {
  const { phone, truth, open } = await setUp();
  phone.skew(error);
  const clock = await open();
  await clock.setBy(answering(truth));
  expect(clock.now()).toBe(truth);
  expect(clock.fromPhoneTime(phone.now() - 500)).toBe(truth - 500);
  await Bun.sleep(0);
  expect((await open()).now()).toBe(truth);
});

test("a slow answer leaves a right clock alone", async () => {
  const { phone, truth, open } = await setUp();
  const clock = await open();
  await clock.setBy(async () => {
    phone.advance(12_000);
    return { serverTime: toIso(truth + 100) };
  });
  expect(clock.now()).toBe(truth + 12_000);
});

test.each([DAY, -DAY])("changing the date by %d ms on screen changes nothing", async (jump) => {
  const { phone, truth, open } = await setUp();
  const clock = await open();
  phone.skew(jump);
  expect(clock.now()).toBe(truth);
});

test("time that the phone spent asleep counts", async () => {
  const { device, phone, truth, open } = await setUp();
  const clock = await open();
  device.foreground.set(false);
  phone.skew(HOUR);
  device.foreground.set(true);
  expect(clock.now()).toBe(truth + HOUR);
});
