import { trueHeadingDeg } from "@rtgo/shared";
import { watchHeadingAsync } from "expo-location";
import { Magnetometer } from "expo-sensors";
import { watchHeading } from "./heading";

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn() }));
jest.mock("expo-sensors", () => ({ Magnetometer: { isAvailableAsync: jest.fn() } }));

const settle = () => new Promise((resolve) => setImmediate(resolve));
const remove = jest.fn();
const listener = jest.fn();

beforeEach(() => {
  Magnetometer.isAvailableAsync.mockResolvedValue(true);
  watchHeadingAsync.mockResolvedValue({ remove });
});

test.each([
  ["a true heading is used as it is", { trueHeading: 92.4, magHeading: 89.6 }, 92.4],
  ["-1 falls back on magnetic north and the declination", { trueHeading: -1, magHeading: 350 }, 5],
  ["Android's negative heading is a real one", { trueHeading: -9.5, magHeading: 4 }, 350.5],
])("%s", async (_, reported, expected) => {
  watchHeading(listener);
  await settle();
  watchHeadingAsync.mock.calls[0][0]({ ...reported, accuracy: 3 });
  expect(trueHeadingDeg(listener.mock.calls[0][0], 15)).toBeCloseTo(expected);
});

test("a phone with no magnetometer says so, where Android would stay silent", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(false);
  watchHeading(listener);
  await settle();
  expect(listener.mock.calls).toEqual([[null]]);
});

test("a watch that the system refuses reads as no heading", async () => {
  watchHeadingAsync.mockRejectedValue(new Error("Location permission is required"));
  watchHeading(listener);
  await settle();
  expect(listener.mock.calls).toEqual([[null]]);
});

test("closing the compass before the sensor has started still turns it off", async () => {
  watchHeading(listener)();
  await settle();
  expect(remove).toHaveBeenCalledTimes(1);
});
