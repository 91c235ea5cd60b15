import { DAY, HOUR } from "@rtgo/shared";
import { eq, inArray, lte } from "drizzle-orm";
import type { Job } from "../../../core/jobs/job";
import { games } from "../../games/schema";
import { seats } from "../schema";

const POSITIONS_KEPT_MS = 30 * DAY;
/** A seat's trail goes with it, and can be 17,000 fixes long. */
const SEATS_AT_A_TIME = 10;

export const purgePositions: Job = {
  name: "purge positions",
  everyMs: HOUR,
  async run({ db, clock }) {
    const overdue = db
      .select({ id: seats.id })
      .from(seats)
      .innerJoin(games, eq(games.id, seats.gameId))
      .where(lte(games.liveEndedAt, new Date(clock.now() - POSITIONS_KEPT_MS)))
      .limit(SEATS_AT_A_TIME);
    let purged;
    do
      purged = await db.delete(seats).where(inArray(seats.id, overdue)).returning({ id: seats.id });
    while (purged.length > 0);
  },
};
