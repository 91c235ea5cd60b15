import { type Clock, SECOND } from "@rtgo/shared";
import { z } from "zod";
import type { DeviceSignal } from "../ports";
import type { Records } from "../storage/records";

/** The server's time as well as the phone can tell it, whatever its own clock is set to. */
export interface ServerClock extends Clock {
  /** Turns a time read from the phone's own clock into the server's. */
  fromPhoneTime(epochMs: number): number;
  /** Makes a call whose answer carries the server's time, and corrects the clock with it. */
  setBy<Answer extends { serverTime: string }>(call: () => Promise<Answer>): Promise<Answer>;
}

const RECORD = "clock";
const SMALLEST_JUMP_MS = SECOND;

export function createServerClock(phone: Clock, foreground: DeviceSignal, records: Records) {
  let offsetMs = records.read(RECORD, z.number()) ?? 0;
  let lastDrift = phone.now() - phone.elapsed();
  let awake = foreground.current();

  function shift(byMs: number) {
    offsetMs += Math.round(byMs);
    void records.write(RECORD, offsetMs);
  }

  // `elapsed` stands still while a phone sleeps. So a wall clock that gains on it was changed
  // only if the app stayed on screen, while one that loses on it was changed for certain.
  function offset() {
    const drift = phone.now() - phone.elapsed();
    const jumpMs = drift - lastDrift;
    lastDrift = drift;
    if (jumpMs < -SMALLEST_JUMP_MS || (awake && jumpMs > SMALLEST_JUMP_MS)) shift(-jumpMs);
    return offsetMs;
  }

  const now = () => offset() + phone.now();

  const clock: ServerClock = {
    now,
    elapsed: () => phone.elapsed(),
    after: (delayMs, task) => phone.after(delayMs, task),
    fromPhoneTime: (epochMs) => epochMs + offset(),
    async setBy(call) {
      const askedAt = phone.elapsed();
      const answer = await call();
      // The answer is between no time and one round trip old, so a slow one corrects little.
      const earliest = Date.parse(answer.serverTime);
      const roundTripMs = phone.elapsed() - askedAt;
      const ahead = now() - earliest;
      if (ahead < 0) shift(-ahead);
      else if (ahead > roundTripMs) shift(roundTripMs / 2 - ahead);
      return answer;
    },
  };

  const stop = foreground.onChange((onScreen) => {
    offset();
    awake = onScreen;
  });
  return { clock, stop };
}
