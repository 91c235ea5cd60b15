import { type Clock, Refusal, SECOND } from "@rtgo/shared";
import { and, eq, gt, lte, or, sql } from "drizzle-orm";
import type { Config } from "../config";
import type { Db } from "../db/open";
import { theRow } from "../db/rows";
import { type Allowance, type AllowanceName, ALLOWANCES } from "./allowances";
import { rateWindows } from "./schema";

interface Window {
  used: number;
  endsAt: number;
}

interface Counted extends Window {
  refund(): Promise<void>;
}

export interface Charge {
  name: AllowanceName;
  subject: string;
  /** One unless given. */
  uses?: number;
}

export interface RateLimiter {
  /** Counts one use, and refuses past the allowance. Call it outside any transaction. */
  spend(name: AllowanceName, subject: string): Promise<void>;
  /** The same, but gives every charge back if one is refused or `work` fails. */
  spendOn<T>(charges: Charge[], work: () => Promise<T>): Promise<T>;
  forgetEnded(): Promise<void>;
}

/** A window that ends after this was opened by a clock that has gone back since. */
const latestEnd = (now: number, windowMs: number) => now + 2 * windowMs;

export function createRateLimiter(config: Config, db: Db, clock: Clock): RateLimiter {
  // Two maps, since joining a key for each fix costs more than counting it.
  const windowsOf = new Map<AllowanceName, Map<string, Window>>();

  function countHere(
    name: AllowanceName,
    subject: string,
    uses: number,
    windowMs: number,
  ): Counted {
    const now = clock.now();
    const windows = windowsOf.getOrInsertComputed(name, () => new Map());
    const known = windows.get(subject);
    const isOpen = known && known.endsAt > now && known.endsAt <= latestEnd(now, windowMs);
    const window = isOpen ? known : { used: 0, endsAt: now + windowMs };
    if (!isOpen) windows.set(subject, window);
    window.used += uses;
    return {
      used: window.used,
      endsAt: window.endsAt,
      refund: async () => void (window.used -= uses),
    };
  }

  async function countShared(key: string, uses: number, windowMs: number): Promise<Counted> {
    const now = clock.now();
    const { endsAt } = rateWindows;
    const ended = or(lte(endsAt, new Date(now)), gt(endsAt, new Date(latestEnd(now, windowMs))));
    const rows = await db
      .insert(rateWindows)
      .values({
        key: Bun.SHA256.hash(key, "base64url"),
        used: uses,
        endsAt: new Date(now + windowMs),
      })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          used: sql`excluded.used + case when ${ended} then 0 else ${rateWindows.used} end`,
          endsAt: sql`case when ${ended} then excluded.ends_at else ${endsAt} end`,
        },
      })
      .returning();
    const window = theRow(rows);
    async function refund() {
      await db
        .update(rateWindows)
        .set({ used: sql`${rateWindows.used} - ${uses}` })
        .where(and(eq(rateWindows.key, window.key), eq(rateWindows.endsAt, window.endsAt)));
    }
    return { used: window.used, endsAt: window.endsAt.getTime(), refund };
  }

  function count({ name, subject, uses = 1 }: Charge) {
    const { windowMs, shared }: Allowance = ALLOWANCES[name];
    return shared
      ? countShared(`${name}:${subject}`, uses, windowMs)
      : countHere(name, subject, uses, windowMs);
  }

  function refuseIfOver(name: AllowanceName, { used, endsAt }: Window) {
    const { most, counts }: Allowance = ALLOWANCES[name];
    if (used <= most) return;
    const retryAfterS = Math.ceil((endsAt - clock.now()) / SECOND);
    const cause = counts ? `At most ${most} ${counts}` : "Too many tries";
    throw new Refusal("rate_limited", `${cause}. Wait ${retryAfterS} s.`, {
      reason: name,
      retryAfterS,
    });
  }

  return {
    async spend(name, subject) {
      if (config.RATE_LIMITS === "on") refuseIfOver(name, await count({ name, subject }));
    },
    async spendOn(charges, work) {
      if (config.RATE_LIMITS === "off") return work();
      const spent: Counted[] = [];
      try {
        for (const charge of charges) {
          const counted = await count(charge);
          spent.push(counted);
          refuseIfOver(charge.name, counted);
        }
        return await work();
      } catch (error) {
        // A refund that fails must not hide why the work did.
        await Promise.allSettled(spent.map(({ refund }) => refund()));
        throw error;
      }
    },
    async forgetEnded() {
      const now = clock.now();
      for (const windows of windowsOf.values()) {
        for (const [subject, { endsAt }] of windows) if (endsAt <= now) windows.delete(subject);
      }
      await db.delete(rateWindows).where(lte(rateWindows.endsAt, new Date(now)));
    },
  };
}
