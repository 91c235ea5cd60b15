import { DAY } from "@rtgo/shared";
import { and, eq, gt, sql, sum } from "drizzle-orm";
import { theRow } from "../../core/db/rows";
import type { Quota } from "../users/quota";
import { media } from "./schema";

/** By the day, since a sent recording can't be deleted to make room. */
export const UPLOAD_QUOTA: Quota = {
  limit: "uploadBytesPerDay",
  message: "A user stores at most 200 MB of files a day",
  async used({ db, clock }, userId) {
    const rows = await db
      .select({ bytes: sum(sql`octet_length(${media.content})`) })
      .from(media)
      .where(and(eq(media.ownerId, userId), gt(media.createdAt, new Date(clock.now() - DAY))));
    return Number(theRow(rows).bytes);
  },
};
