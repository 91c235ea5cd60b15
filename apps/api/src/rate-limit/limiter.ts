import { type Clock, Refusal, SECOND } from "@rtgo/shared";
import { lte, sql } from "drizzle-orm";
import type { Config } from "../config";
import type { Db } from "../db/open";
import { theRow } from "../db/rows";
import { type Allowance, type AllowanceName, ALLOWANCES } from "./allowances";
import { rateWindows } from "./schema";

interface Window {
  used: number;
  endsAt: number;
}

export interface RateLimiter {
  /** Counts one use, and refuses past the allowance. Call it outside any transaction. */
  spend(name: AllowanceName, subject: string): Promise<void>;
  forgetEnded(): Promise<void>;
}

export function createRateLimiter(config: Config, db: Db, clock: Clock): RateLimiter {
  const windows = new Map<string, Window>();

  function countHere(key: string, now: number, windowMs: number): Window {
    let window = windows.get(key);
    if (!window || window.endsAt <= now) {
      window = { used: 0, endsAt: now + windowMs };
      windows.set(key, window);
    }
    window.used += 1;
    return window;
  }

  async function countShared(key: string, now: number, windowMs: number): Promise<Window> {
    const ended = lte(rateWindows.endsAt, new Date(now));
    const rows = await db
      .insert(rateWindows)
      .values({ key: Bun.SHA256.hash(key, "base64url"), used: 1, endsAt: new Date(now + windowMs) })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          used: sql`case when ${ended} then 1 else ${rateWindows.used} + 1 end`,
          endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
        },
      })
      .returning();
    const { used, endsAt } = theRow(rows);
    return { used, endsAt: endsAt.getTime() };
  }

  return {
    async spend(name, subject) {
      if (config.RATE_LIMITS === "off") return;
      const { most, windowMs, shared }: Allowance = ALLOWANCES[name];
      const key = `${name}:${subject}`;
      const now = clock.now();
      const window = shared ? await countShared(key, now, windowMs) : countHere(key, now, windowMs);
      if (window.used <= most) return;
      const retryAfterS = Math.ceil((window.endsAt - now) / SECOND);
      throw new Refusal("rate_limited", `Too many tries. Wait ${retryAfterS} s.`, {
        reason: name,
        retryAfterS,
      });
    },
    async forgetEnded() {
      const now = clock.now();
      for (const [key, window] of windows) if (window.endsAt <= now) windows.delete(key);
      await db.delete(rateWindows).where(lte(rateWindows.endsAt, new Date(now)));
    },
  };
}
