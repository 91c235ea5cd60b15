import { type FriendshipId, REPORT_REASONS } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../users/schema";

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
    reporterId: userColumn(),
    reportedId: userColumn(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
  },
  ({ reporterId, reportedId }) => [index().on(reporterId), index().on(reportedId)],
);

export type FriendshipRow = typeof friendships.$inferSelect;
