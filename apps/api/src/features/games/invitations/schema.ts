import {
  type AnswerPhone,
  INVITATION_STATES,
  type InvitationId,
  type InvitationState,
  type Plan,
} from "@rtgo/shared";
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../../core/db/columns";
import { userColumn } from "../../users/schema";
import { gameColumn } from "../schema";

/** How the invitation stood before the answer with this `clientId`. */
interface UndoPoint {
  clientId: string;
  state: InvitationState;
  declineReason: string | null;
  answeredAt: number | null;
  answeredOnVersion: number;
}

export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey().defaultRandom().$type<InvitationId>(),
    gameId: gameColumn(),
    inviteeId: userColumn(),
    state: text({ enum: INVITATION_STATES }).notNull(),
    version: integer().notNull().default(1),
    /** The game's recent plans, each with the version that brought it. The last is the present. */
    plans: jsonb().notNull().default([]).$type<{ version: number; plan: Plan }[]>(),
    seen: boolean().notNull().default(false),
    askedAgain: boolean().notNull().default(false),
    removedAfterDeclining: boolean().notNull().default(false),
    /** The version that the last removal made. Answer links from before it are dead. */
    removedAtVersion: integer().notNull().default(0),

    /** Orders a game's requests, and its waiting list. It outlasts a decline, for an undo. */
    queueOrder: integer().notNull().default(0),
    waitlistPosition: integer(),

    declineReason: text(),
    answeredAt: instant(),
    /** The version that the invitee was looking at, and the one that their answer made. */
    answeredOnVersion: integer().notNull().default(0),
    answerVersion: integer().notNull().default(0),
    /** The phones that gave the current answer, each with its latest turn. */
    answerPhones: jsonb().notNull().default([]).$type<AnswerPhone[]>(),
    undoPoint: jsonb().$type<UndoPoint>(),

    createdAt: instant().notNull().defaultNow(),
    updatedAt: instant().notNull(),
  },
  ({ gameId, inviteeId, state }) => [unique().on(gameId, inviteeId), index().on(inviteeId, state)],
);

export type InvitationRow = typeof invitations.$inferSelect;

/** The answers and undos already dealt with, so that one that is sent again changes nothing. */
export const answerReceipts = pgTable(
  "answer_receipts",
  {
    invitationId: uuid()
      .notNull()
      .references(() => invitations.id, { onDelete: "cascade" }),
    kind: text({ enum: ["answer", "undo"] }).notNull(),
    clientId: text().notNull(),
    seq: bigserial({ mode: "number" }),
  },
  ({ invitationId, kind, clientId }) => [primaryKey({ columns: [invitationId, kind, clientId] })],
);
