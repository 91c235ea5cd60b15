import type { UserId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { gameColumn } from "../games/schema";
import { userColumn, users } from "../users/schema";

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    gameId: gameColumn(),
    seq: integer().notNull(),
    senderId: userColumn(),
    /** Null in the public channel. */
    recipientId: uuid()
      .references(() => users.id, { onDelete: "cascade" })
      .$type<UserId>(),
    text: text(),
    audioKey: text(),
    durationS: integer(),
    sentAt: instant().notNull(),
    /** Null if the sender did not say. */
    writtenAt: instant(),
    clientId: text().notNull(),
  },
  (message) => [
    unique().on(message.gameId, message.seq),
    unique().on(message.senderId, message.gameId, message.clientId),
    index()
      .on(message.recipientId)
      .where(sql`${message.recipientId} is not null`),
    index()
      .on(message.audioKey)
      .where(sql`${message.audioKey} is not null`),
  ],
);
