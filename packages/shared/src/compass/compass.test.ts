import { expect, test } from "bun:test";
import { destination } from "../geo";
import { arrowDeg, clockHour, compassPoint, guideTo, shortestTurnTo } from "./guidance";
import { headingFromOrientation, trueHeadingDeg } from "./heading";

const here = { lat: 45.76, lng: 4.84, accuracyM: 10 };

test("the arrow is the bearing less the heading", () => {
  const { bearingDeg, distanceM } = guideTo(here, destination(here, 90, 250));
  expect(distanceM).toBeCloseTo(250, 3);
  expect(arrowDeg(bearingDeg, 120)).toBeCloseTo(330, 3);
});

test("when the heading goes from 5° to 355° the arrow turns 10°, not 350°", () => {
  const before = arrowDeg(0, 5);
  expect(shortestTurnTo(before, arrowDeg(0, 355)) - before).toBe(10);
});

test("with a declination of 15° east the arrow still points at the target", () => {
  const facingTrueNorth = { magneticDeg: 345, trueDeg: null };
  expect(arrowDeg(0, trueHeadingDeg(facingTrueNorth, 15))).toBe(0);
});

test("a true heading from the system is not corrected twice", () => {
  expect(trueHeadingDeg({ magneticDeg: 345, trueDeg: 0 }, 15)).toBe(0);
});

test.each([
  ["flat", 0, 0],
  ["tilted 45° towards the user", 45, 0],
  ["tilted 45° away", -45, 0],
  ["rolled 45° to the side", 0, 45],
  ["upright", 90, 0],
  ["past upright", 110, 0],
])("the heading holds with the phone %s", (_, beta, gamma) => {
  expect(headingFromOrientation({ alpha: 270, beta, gamma })).toBeCloseTo(90, 6);
});

test("an upright phone's heading holds when the sensor trades alpha for gamma", () => {
  expect(headingFromOrientation({ alpha: 230, beta: 90, gamma: 40 })).toBeCloseTo(90, 6);
});

test("a target 3 m away with 10 m accuracy is reached, and one 30 m away is not", () => {
  expect(guideTo(here, destination(here, 10, 3)).arrived).toBe(true);
  expect(guideTo(here, destination(here, 10, 30)).arrived).toBe(false);
});

test("a fix with 3,000 m accuracy does not claim arrival from 800 m away", () => {
  expect(guideTo({ ...here, accuracyM: 3000 }, destination(here, 10, 800)).arrived).toBe(false);
});

test("directions are named by the nearest point and hour", () => {
  expect([0, 22, 23, 180, 337, 359.9].map(compassPoint)).toEqual(["n", "n", "ne", "s", "nw", "n"]);
  expect([0, 90, 200, 350].map(clockHour)).toEqual([12, 3, 7, 12]);
});
