import { PLAN_IDS, type StoreState } from "@rtgo/shared";
import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { userColumn } from "../users/schema";

export const entitlements = pgTable("entitlements", {
  userId: userColumn().primaryKey(),
  storeState: text().$type<StoreState>(),
  plan: text({ enum: PLAN_IDS }),
  expiresAt: instant(),
  grantedUntil: instant(),
});
