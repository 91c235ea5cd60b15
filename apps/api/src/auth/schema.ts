import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../users/schema";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn(),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);

/** Holds the secret that a local server made for itself, so that a restart signs nobody out. */
export const localSecrets = pgTable("local_secrets", {
  name: text().primaryKey(),
  value: text().notNull(),
});
