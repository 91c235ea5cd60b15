import { z } from "zod";
import type { AccountScope } from "../account/scope";

const RECORD = "entitlement/latestTime";

/** The time, which goes on from where it was if the clock was set back while the app was closed. */
export function createLatestTime({ clock, records }: Pick<AccountScope, "clock" | "records">) {
  let latest = records.read(RECORD, z.number()) ?? 0;
  let setBackMs = 0;

  function now() {
    setBackMs = Math.max(setBackMs, latest - clock.now());
    latest = clock.now() + setBackMs;
    void records.write(RECORD, latest);
    return latest;
  }
  now();

  return {
    now,
    /** Call it once the server has set the clock. */
    trustClock() {
      [latest, setBackMs] = [0, 0];
      now();
    },
  };
}
