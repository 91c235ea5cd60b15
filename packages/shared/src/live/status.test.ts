import { expect, test } from "bun:test";
import { playerStatus } from "./status";

const now = Date.UTC(2027, 2, 14, 10);
const statusOf = ({ fixS = 0, heardS = fixS, ...rest }) =>
  playerStatus(
    {
      recordedAt: now - fixS * 1000,
      heardAt: now - heardS * 1000,
      sharing: true,
      speedMps: 1.4,
      batteryPct: 80,
      accuracyM: 5,
      ...rest,
    },
    now,
  );

test.each([
  [{ fixS: 60 }, { presence: "current", moving: true }],
  [{ fixS: 61 }, { presence: "stale", moving: false }],
  [{ fixS: 300 }, { presence: "stale" }],
  [{ fixS: 301 }, { presence: "lost" }],
  [
    { fixS: 600, heardS: 5 },
    { presence: "stale", fixAgeMs: 600_000 },
  ],
  [{ fixS: 600, sharing: false }, { presence: "paused" }],
  [{ fixS: -3 }, { presence: "current", fixAgeMs: 0 }],
  [{ speedMps: 0.5 }, { moving: false }],
  [{ speedMps: null }, { moving: false }],
  [{ batteryPct: 14 }, { lowBattery: true }],
  [{ batteryPct: 15 }, { lowBattery: false }],
  [{ batteryPct: null }, { lowBattery: false }],
  [{ accuracyM: 100 }, { imprecise: false }],
  [{ accuracyM: 101 }, { imprecise: true }],
])("a player with %j shows as %j", (facts, shown) => {
  expect(statusOf(facts)).toMatchObject(shown);
});
