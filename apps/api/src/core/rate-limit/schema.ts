import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";

export const rateWindows = pgTable("rate_windows", {
  /** A hash, since the subject may be an e-mail or network address. */
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: instant().notNull(),
});
