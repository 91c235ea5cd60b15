import type { GameId, Notice, NoticeContent, UserId } from "@rtgo/shared";
import { bigserial, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { userColumn, users } from "../users/schema";

/** Named for the foreign key, and not imported, since games stand above notices. */
const games = pgTable("games", { id: uuid() });

export const notices = pgTable(
  "notices",
  {
    /** Shared by everyone who was sent the same notice, so that one event reaches them all. */
    id: uuid().notNull(),
    userId: userColumn(),
    seq: bigserial({ mode: "number" }),
    gameId: uuid()
      .references(() => games.id, { onDelete: "cascade" })
      .$type<GameId>(),
    actorId: uuid()
      .references(() => users.id, { onDelete: "cascade" })
      .$type<UserId>(),
    content: jsonb().notNull().$type<NoticeContent>(),
    status: text().notNull().default("new").$type<Notice["status"]>(),
    createdAt: instant().notNull(),
  },
  (notice) => [
    primaryKey({ columns: [notice.userId, notice.id] }),
    index().on(notice.userId, notice.seq),
    index().on(notice.gameId, notice.userId),
    index().on(notice.actorId),
    index().on(notice.createdAt),
  ],
);
