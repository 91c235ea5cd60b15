import { PLAN_IDS, type StoreState } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import { index, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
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
  },
  (purchase) => [
    index("purchases_user").on(purchase.userId),
    index("purchases_trials_to_warn")
      .on(purchase.expiresAt)
      .where(sql`${purchase.state} = 'trial' and ${purchase.trialNoticeAt} is null`),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;

export const grants = pgTable("grants", {
  userId: userColumn().primaryKey(),
  until: instant().notNull(),
});
