import { PLAN_IDS, type StoreState } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { gameColumn } from "../games/schema";
import { userColumn } from "../users/schema";

/** One row for each store subscription. Deleting its account frees it for another. */
export const purchases = pgTable(
  "purchases",
  {
    id: text().primaryKey(),
    userId: userColumn(),
    plan: text({ enum: PLAN_IDS }).notNull(),
    state: text().$type<StoreState>().notNull(),
    expiresAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Shown to the verifier again when the purchase runs out. Local mode's toggle has none. */
    proof: text(),
    storeAskedAt: instant(),
    storeAnsweredAt: instant(),
    trialNoticeAt: instant(),
    awaitsAcknowledgement: boolean().notNull().default(false),
  },
  (purchase) => [
    index("purchases_user").on(purchase.userId),
    index("purchases_trials_to_warn")
      .on(purchase.expiresAt)
      .where(sql`${purchase.state} = 'trial' and ${purchase.trialNoticeAt} is null`),
    index("purchases_to_acknowledge")
      .on(purchase.id)
      .where(sql`${purchase.awaitsAcknowledgement}`),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;

/** Purchases that a newer one took the place of. They never grant again, whoever brings them. */
export const replacedPurchases = pgTable("replaced_purchases", { id: text().primaryKey() });

export const grants = pgTable("grants", {
  userId: userColumn().primaryKey(),
  until: instant().notNull(),
});

/** The operator's grant to every account. It has one row at most. */
export const grantToAll = pgTable("grant_to_all", {
  id: boolean().primaryKey().default(true),
  until: instant().notNull(),
});

/** Who has been told that they will have no access at a game. */
export const accessWarnings = pgTable(
  "access_warnings",
  { gameId: gameColumn(), userId: userColumn() },
  ({ gameId, userId }) => [primaryKey({ columns: [gameId, userId] }), index().on(userId)],
);
