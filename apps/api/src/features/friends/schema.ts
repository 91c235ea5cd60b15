import { type FriendshipId, REPORT_REASONS, type UserId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { userColumn, users } from "../users/schema";

export const friendships = pgTable(
  "friendships",
  {
    id: uuid().primaryKey().defaultRandom().$type<FriendshipId>(),
    requesterId: userColumn(),
    addresseeId: userColumn(),
    state: text({ enum: ["pending", "accepted", "declined"] }).notNull(),
    createdAt: instant().notNull(),
    respondedAt: instant(),
  },
  ({ requesterId, addresseeId }) => [
    uniqueIndex("friendships_pair").on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index().on(requesterId, addresseeId),
    index().on(addresseeId, requesterId),
  ],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: userColumn(), blockedId: userColumn(), createdAt: instant().notNull() },
  ({ blockerId, blockedId }) => [
    primaryKey({ columns: [blockerId, blockedId] }),
    index().on(blockedId),
  ],
);

export const reports = pgTable(
  "reports",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    /** Null once the reporter's account is deleted. */
    reporterId: uuid()
      .references(() => users.id, { onDelete: "set null" })
      .$type<UserId>(),
    /** Not a foreign key, so that deleting an account does not clear its record. */
    reportedId: uuid().notNull().$type<UserId>(),
    /** As it was at the time of the report. */
    reportedUsername: text(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
  },
  ({ reporterId }) => [index().on(reporterId)],
);

export type FriendshipRow = typeof friendships.$inferSelect;
