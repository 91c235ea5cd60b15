import { INVITATION_STATES, type InvitationId } from "@rtgo/shared";
import { index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant } from "../db/columns";
import { gameColumn } from "../games/schema";
import { userColumn } from "../users/schema";

export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey().defaultRandom().$type<InvitationId>(),
    gameId: gameColumn(),
    inviteeId: userColumn(),
    state: text({ enum: INVITATION_STATES }).notNull(),
    version: integer().notNull().default(1),
    updatedAt: instant().notNull(),
  },
  ({ gameId, inviteeId, state }) => [unique().on(gameId, inviteeId), index().on(inviteeId, state)],
);
