import type { UserId } from "@rtgo/shared";
import { and, isNotNull, ne, sql } from "drizzle-orm";
import { users } from "../users/schema";
import { blocks } from "./schema";

/** SQL: the users whom any search may show to this one. */
export const findableBy = (userId: UserId) =>
  and(
    isNotNull(users.username),
    ne(users.id, userId),
    sql`${users.id} not in (
      select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
      union all
      select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}
    )`,
  );
