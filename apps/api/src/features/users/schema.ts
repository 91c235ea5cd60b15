import type { UserId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom().$type<UserId>(),
    authSubject: text().notNull().unique(),
    username: text(),
    displayName: text().notNull().default(""),
    avatarKey: text(),
    discoverable: boolean().notNull().default(false),
    /** Mails about games. Codes for signing in always go. */
    wantsMail: boolean().notNull().default(true),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    homePlaceLabel: text(),
    createdAt: instant().notNull(),
  },
  (user) => [
    // The C collation lets this one index serve both uniqueness and prefix search.
    uniqueIndex("users_username").on(sql`(lower(${user.username}) collate "C")`),
    index("users_home")
      .on(user.homeLat, user.homeLng, user.id)
      .where(sql`${user.discoverable}`),
  ],
);

/** A column whose row is deleted with the account that it names. */
export const userColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" })
    .$type<UserId>();
