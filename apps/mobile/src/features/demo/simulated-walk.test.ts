import { createSimulatedDevice, DEMO_SITE } from "@rtgo/client";
import { destination, distanceM, SECOND, systemClock } from "@rtgo/shared";
import { withSimulatedWalk } from "./simulated-walk";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function setUp() {
  const real = createSimulatedDevice().location;
  const walk = withSimulatedWalk(real, systemClock);
  const fixes = [];
  walk.location.onFixes(async (batch) => void fixes.push(...batch));
  return { real, walk, fixes };
}

test("the walk takes the real GPS's place while it is on, and hands back", async () => {
  const { real, walk, fixes } = setUp();
  await walk.location.start();
  await walk.walkAround(DEMO_SITE);
  expect(real.gpsOn).toBe(false);
  jest.advanceTimersByTime(3 * SECOND);
  expect(fixes).toHaveLength(4);

  await walk.walkAround(null);
  expect(real.gpsOn).toBe(true);
  jest.advanceTimersByTime(3 * SECOND);
  expect(fixes).toHaveLength(4);
});

test("switching the walk never starts a GPS that sharing has left off", async () => {
  const { real, walk, fixes } = setUp();
  await walk.walkAround(DEMO_SITE);
  jest.advanceTimersByTime(3 * SECOND);
  await walk.walkAround(null);
  expect([real.gpsOn, fixes]).toEqual([false, []]);
});

test("it closes in on a marker at a walking pace", async () => {
  const { walk, fixes } = setUp();
  await walk.walkAround(DEMO_SITE);
  await walk.location.start();
  const marker = destination(DEMO_SITE, 45, 500);
  walk.store.getState().walker.headFor(marker);
  jest.advanceTimersByTime(10 * SECOND);
  expect(distanceM(fixes[0], marker) - distanceM(fixes.at(-1), marker)).toBeCloseTo(18, 1);
});
