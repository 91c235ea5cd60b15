import { type Clock, systemClock } from "@rtgo/shared";

export interface TestClock extends Clock {
  /** Lets time pass at once, and runs the timers that fall due. */
  advance(ms: number): void;
  /** Moves the wall clock alone, as someone changing a phone's date does. */
  skew(ms: number): void;
}

interface Timer {
  dueAt: number;
  task: () => void;
  disarm: () => void;
}

/** A clock that runs like the real one, and can also be moved. */
export function createTestClock(): TestClock {
  const timers = new Set<Timer>();
  let passed = 0;
  let wrongBy = 0;
  const elapsed = () => systemClock.elapsed() + passed;

  function fire(timer: Timer) {
    timer.disarm();
    if (timers.delete(timer)) timer.task();
  }

  function arm(timer: Timer) {
    timer.disarm();
    timer.disarm = systemClock.after(timer.dueAt - elapsed(), () => fire(timer));
  }

  return {
    now: () => systemClock.now() + passed + wrongBy,
    elapsed,
    after(delayMs, task) {
      const timer = { dueAt: elapsed() + delayMs, task, disarm() {} };
      timers.add(timer);
      arm(timer);
      return () => {
        timers.delete(timer);
        timer.disarm();
      };
    },
    advance(ms) {
      passed += ms;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) {
        if (timer.dueAt <= elapsed()) fire(timer);
        else if (timers.has(timer)) arm(timer);
      }
    },
    skew(ms) {
      wrongBy += ms;
    },
  };
}
