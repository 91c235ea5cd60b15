import type { GameId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { Db } from "../db/open";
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
