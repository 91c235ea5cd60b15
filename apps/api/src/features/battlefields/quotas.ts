import { LIMITS } from "@rtgo/shared";
import { eq, sum } from "drizzle-orm";
import { theRow } from "../../core/db/rows";
import type { Quota } from "../users/quota";
import { battlefields } from "./schema";

export const BATTLEFIELD_QUOTAS: Quota[] = [
  {
    limit: "battlefieldsPerUser",
    message: `A user has at most ${LIMITS.battlefieldsPerUser} battlefields. Delete one first.`,
    used: ({ db }, userId) => db.$count(battlefields, eq(battlefields.ownerId, userId)),
  },
  {
    limit: "verticesPerUser",
    message: `A user's battlefields hold at most ${LIMITS.verticesPerUser} vertices in all`,
    async used({ db }, userId) {
      const rows = await db
        .select({ vertices: sum(battlefields.vertexCount) })
        .from(battlefields)
        .where(eq(battlefields.ownerId, userId));
      return Number(theRow(rows).vertices);
    },
  },
];
