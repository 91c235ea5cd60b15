import { type Column, eq, sql } from "drizzle-orm";
import { suspensions } from "./schema";

/** SQL: whether the user in this column is suspended. */
export const isSuspended = (userId: Column) =>
  sql<boolean>`exists (select from ${suspensions} where ${eq(suspensions.userId, userId)})`;
