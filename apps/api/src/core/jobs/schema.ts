import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";

export const jobRuns = pgTable("job_runs", {
  name: text().primaryKey(),
  nextRunAt: instant().notNull(),
});
