import { expect, test } from "bun:test";
import { destination } from "@rtgo/shared";
import { createManualClock } from "../simulated/manual-clock";
import { createTracker } from "./tracker";

const BASE = { lat: 45.76, lng: 4.84 };

function setUp() {
  const phone = createManualClock();
  const startedAt = phone.now();
  const sent = [];
  const tracker = createTracker({
    clock: { ...phone, fromPhoneTime: (time) => time },
    onFix() {},
    send: (fix, isRepeat) =>
      sent.push({ ...fix, isRepeat, s: (fix.recordedAt - startedAt) / 1000 }),
  });
  let metres = 0;
  const fix = (speedMps, rest = {}) => ({
    ...destination(BASE, 0, (metres += speedMps)),
    accuracyM: 5,
    speedMps,
    headingDeg: null,
    takenAt: phone.now(),
    ...rest,
  });
  function go(seconds, speedMps) {
    for (let second = 0; second < seconds; second++) {
      tracker.take([fix(speedMps)]);
      phone.advance(1000);
    }
  }
  return { phone, tracker, sent, fix, go, seconds: () => sent.map(({ s }) => s) };
}

test("a walker is sent every 5 s, and a still player every 30 s", () => {
  const { go, seconds } = setUp();
  go(12, 1.4);
  go(65, 0);
  expect(seconds()).toEqual([0, 5, 10, 15, 45, 75]);
});

test("a still player who starts to move is sent at once", () => {
  const { go, seconds } = setUp();
  go(12, 0);
  go(6, 1.4);
  expect(seconds()).toEqual([0, 12, 17]);
});

test("a batch is thinned by the times of its fixes, in whatever order it comes", () => {
  const { phone, tracker, fix, seconds } = setUp();
  const batch = Array.from({ length: 16 }, () => {
    const taken = fix(1.4);
    phone.advance(1000);
    return taken;
  });
  tracker.take(batch.reverse());
  expect(seconds()).toEqual([0, 5, 10, 15]);
});

test("a fix that was held back goes out when it is due, though the GPS says no more", () => {
  const { phone, go, seconds } = setUp();
  go(3, 1.4);
  phone.advance(3000);
  expect(seconds()).toEqual([0, 2]);
});

test("the same cached fix is repeated every 30 s with its real time", () => {
  const { phone, tracker, sent, fix } = setUp();
  const cached = fix(1.4);
  for (let second = 0; second <= 600; second++) {
    tracker.take([cached]);
    phone.advance(1000);
  }
  expect(sent).toHaveLength(21);
  expect(sent.slice(1).every(({ s, isRepeat }) => s === 0 && isRepeat)).toBe(true);
});

test("a fix at 0, 0, one that is no number, and one older than the last are ignored", () => {
  const { phone, tracker, fix, go, seconds } = setUp();
  go(1, 0);
  phone.advance(10_000);
  tracker.take([fix(2, { lat: 0, lng: 0 }), fix(2, { lat: NaN })]);
  tracker.take([fix(2, { takenAt: phone.now() - 60_000 })]);
  expect(seconds()).toEqual([0]);
});

test("a fix dated tomorrow counts as taken now, and holds up none after it", () => {
  const { phone, tracker, fix, go, seconds } = setUp();
  tracker.take([fix(1.4, { takenAt: phone.now() + 86_400_000 })]);
  phone.advance(5000);
  go(1, 1.4);
  expect(seconds()).toEqual([0, 5]);
});

test("a runner's zero is believed at once, and Android's only until the phone has clearly moved", () => {
  const { phone, tracker, fix, go, sent } = setUp();
  const takeAfter5s = (taken) => {
    phone.advance(5000);
    tracker.take([{ ...taken, takenAt: phone.now() }]);
    return sent.at(-1).speedMps;
  };
  go(1, 3.5);
  expect(takeAfter5s(fix(17, { speedMps: 0 }))).toBe(0);
  expect(takeAfter5s(fix(4, { speedMps: 0 }))).toBe(0);
  expect(takeAfter5s(fix(20, { speedMps: 0 }))).toBeCloseTo(4);
});

test("a wild fix is never sent, and a real jump goes out as two fixes once the second agrees", () => {
  const { phone, tracker, fix, go, seconds } = setUp();
  const far = () => fix(0, destination(BASE, 90, 38_000));
  go(5, 1.4);
  tracker.take([far()]);
  phone.advance(1000);
  go(1, 1.4);
  expect(seconds()).toEqual([0, 4]);
  tracker.take([far()]);
  phone.advance(1000);
  tracker.take([far()]);
  expect(seconds()).toEqual([0, 4, 7, 8]);
});

test("nothing more is sent after a reset", () => {
  const { phone, tracker, go, seconds } = setUp();
  go(2, 1.4);
  tracker.reset();
  phone.advance(120_000);
  expect(seconds()).toEqual([0]);
});
