import {
  ACTIVITY_TYPES,
  type BattlefieldFeature,
  type BattlefieldId,
  GAME_STATES,
  type GameId,
  type Place,
  type UserId,
} from "@rtgo/shared";
import { sql } from "drizzle-orm";
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../core/db/columns";
import { battlefields } from "../battlefields/schema";
import { users } from "../users/schema";

export const games = pgTable(
  "games",
  {
    id: uuid().primaryKey().defaultRandom().$type<GameId>(),
    /** Null once the organizer's account is deleted: the players keep their game. */
    organizerId: uuid()
      .references(() => users.id, { onDelete: "set null" })
      .$type<UserId>(),
    title: text().notNull(),
    activityType: text({ enum: ACTIVITY_TYPES }).notNull(),
    startAt: instant().notNull(),
    endAt: instant(),
    timeZone: text().notNull(),
    battlefieldId: uuid()
      .references(() => battlefields.id, { onDelete: "set null" })
      .$type<BattlefieldId>(),
    meetAt: instant(),
    meetingPoint: jsonb().$type<Place>(),
    notes: text(),
    places: integer(),
    answerBy: instant(),
    state: text({ enum: GAME_STATES }).notNull().default("planned"),
    liveStartedAt: instant(),
    liveEndedAt: instant(),
    clientId: text(),
    /** Counts edits, so that a calendar knows which copy of the game is the newer. */
    revision: integer().notNull().default(0),
    remindedAt: instant(),
    /** Null once the automatic reminder is sent, or when the start is too near for one. */
    reminderDueAt: instant(),
    /** The organizer deleted it once it was over. Its players keep it. */
    hiddenFromOrganizer: boolean().notNull().default(false),
  },
  (game) => [
    index().on(game.organizerId, game.startAt),
    index().on(game.battlefieldId),
    index().on(game.state, game.startAt),
    index()
      .on(game.reminderDueAt)
      .where(sql`${game.reminderDueAt} is not null`),
    unique().on(game.organizerId, game.clientId),
  ],
);

export type GameRow = typeof games.$inferSelect;

/** A column whose row is deleted with the game that it names. */
export const gameColumn = () =>
  uuid()
    .notNull()
    .references(() => games.id, { onDelete: "cascade" })
    .$type<GameId>();

/** The battlefield as it was when the game started. */
export const gameBattlefields = pgTable("game_battlefields", {
  gameId: gameColumn().primaryKey(),
  name: text().notNull(),
  centerLat: doublePrecision().notNull(),
  centerLng: doublePrecision().notNull(),
  features: jsonb().notNull().$type<BattlefieldFeature[]>(),
});

export const organizerMessages = pgTable(
  "organizer_messages",
  {
    gameId: gameColumn(),
    clientId: text().notNull(),
    seq: bigserial({ mode: "number" }),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  ({ gameId, clientId }) => [primaryKey({ columns: [gameId, clientId] })],
);

/** Raising a count locks its row, which puts a game's writers in commit order. */
export const liveCounters = pgTable("live_counters", {
  gameId: gameColumn().primaryKey(),
  seats: integer().notNull().default(0),
  markers: integer().notNull().default(0),
  messages: integer().notNull().default(0),
  /** Deleted accounts that took messages or markers with them. */
  erasures: integer().notNull().default(0),
});
