import { index, pgTable, text } from "drizzle-orm/pg-core";
import { bytes, instant } from "../../core/db/columns";
import { userColumn } from "../users/schema";

export const media = pgTable(
  "media",
  {
    /** Ends in the extension of its format, which players go by. */
    key: text().primaryKey(),
    ownerId: userColumn(),
    kind: text({ enum: ["picture", "voice"] }).notNull(),
    contentType: text().notNull(),
    content: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (file) => [index().on(file.ownerId)],
);

export type MediaKind = typeof media.$inferSelect.kind;
