import type { GameId, UserId } from "@rtgo/shared";
import {
  bigint,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { notices } from "../notices/schema";
import { userColumn, users } from "../users/schema";

/** Notices that wait to be mailed. A row holds no text, and is deleted with its notice. */
export const queuedMails = pgTable(
  "queued_mails",
  {
    userId: uuid().notNull().$type<UserId>(),
    noticeId: uuid().notNull(),
    gameId: uuid().notNull().$type<GameId>(),
    queuedAt: instant().notNull(),
    dueAt: instant().notNull(),
    failures: integer().notNull().default(0),
  },
  ({ userId, noticeId }) => [
    primaryKey({ columns: [userId, noticeId] }),
    foreignKey({
      name: "queued_mails_notice_fk",
      columns: [userId, noticeId],
      foreignColumns: [notices.userId, notices.id],
    }).onDelete("cascade"),
  ],
);

export interface MailCopy {
  to: string;
  subject: string;
  text: string;
  /** The HTML inside `<body>`. */
  body: string;
}

/** What the limits on mail count. */
export const sentMails = pgTable(
  "sent_mails",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userColumn(),
    organizerId: uuid()
      .references(() => users.id, { onDelete: "cascade" })
      .$type<UserId>(),
    gameId: uuid().notNull().$type<GameId>(),
    sentAt: instant().notNull(),
    /** Kept in local mode alone, where nothing is sent. */
    copy: jsonb().$type<MailCopy>(),
  },
  ({ userId, organizerId, sentAt }) => [index().on(userId, sentAt), index().on(organizerId)],
);
