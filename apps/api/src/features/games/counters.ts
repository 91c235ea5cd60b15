import type { GameId } from "@rtgo/shared";
import { eq, sql } from "drizzle-orm";
import { type Context, inTransaction } from "../../core/context";
import { queueForLock } from "../../core/db/lock-queue";
import type { Db } from "../../core/db/open";
import { liveCounters } from "./schema";

type Counter = "seats" | "markers" | "messages";

/** Raises one of a game's counts. Other writers of the game wait until this one commits. */
export const raiseCount = (db: Db, gameId: GameId, counter: Counter) =>
  db
    .insert(liveCounters)
    .values({ gameId, [counter]: 1 })
    .onConflictDoUpdate({
      target: liveCounters.gameId,
      set: { [counter]: sql`${liveCounters[counter]} + 1` },
    })
    .returning({ count: liveCounters[counter] });

/** A transaction that will raise this count, and holds no connection until its turn. */
export const inCounterTransaction = <T>(
  ctx: Context,
  gameId: GameId,
  counter: Counter,
  work: (tx: Context) => Promise<T>,
): Promise<T> =>
  queueForLock(ctx.db, `counter/${gameId}/${counter}`, () => inTransaction(ctx, work));

export async function countErasures(ctx: Context, gameId: GameId): Promise<number> {
  const [counts] = await ctx.db.select().from(liveCounters).where(eq(liveCounters.gameId, gameId));
  return counts?.erasures ?? 0;
}
