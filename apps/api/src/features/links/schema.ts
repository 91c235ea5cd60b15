import { boolean, pgTable, text } from "drizzle-orm/pg-core";
import { gameColumn } from "../games/schema";

export const gameLinks = pgTable("game_links", {
  gameId: gameColumn().primaryKey(),
  /** Not hashed, since the organizer is shown the same link again. */
  token: text().notNull().unique(),
  autoApprove: boolean().notNull().default(false),
});

export type GameLinkRow = typeof gameLinks.$inferSelect;
