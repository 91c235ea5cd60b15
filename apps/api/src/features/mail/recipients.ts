import { type Game, userIdSchema } from "@rtgo/shared";
import { and, eq, inArray, not, or, type SQL } from "drizzle-orm";
import type { Context } from "../../core/context";
import { emailLogins } from "../auth/schema";
import { isSuspended } from "../auth/suspended";
import { asOf } from "../games/access";
import { type InvitationRow, invitations } from "../games/invitations/schema";
import { toGames } from "../games/present";
import { games } from "../games/schema";
import { users } from "../users/schema";
import type { QueuedMail } from "./queue";

/** Stands for no viewer, so that a game's count of others going leaves nobody out. */
const NOBODY = userIdSchema.parse("00000000-0000-0000-0000-000000000000");

export interface MailedGame extends Game {
  revision: number;
}

export interface Recipient {
  to: string;
  game: MailedGame;
  /** Null for the organizer. */
  invitation: InvitationRow | null;
}

export async function loadGames(ctx: Context, which: SQL | undefined): Promise<MailedGame[]> {
  const rows = await ctx.db.select().from(games).where(which);
  const visible = rows.map((game) => ({ game: asOf(game, ctx.clock.now()), invitation: null }));
  const shown = await toGames(ctx, NOBODY, visible);
  return shown.map((game, at) => ({ ...game, revision: rows[at]?.revision ?? 0 }));
}

/** Reads how things stand now for all of these mails. One has no recipient if none wants it. */
export async function loadRecipients(ctx: Context, mails: QueuedMail[]) {
  const userIds = mails.map(({ userId }) => userId);
  const gameIds = [...new Set(mails.map(({ gameId }) => gameId))];
  const people = await ctx.db
    .select({ id: users.id, username: users.username, email: emailLogins.email })
    .from(users)
    .leftJoin(emailLogins, eq(emailLogins.userId, users.id))
    .where(and(inArray(users.id, userIds), users.wantsMail, not(isSuspended(users.id))));
  const invited = await ctx.db
    .select()
    .from(invitations)
    .where(and(inArray(invitations.gameId, gameIds), inArray(invitations.inviteeId, userIds)));
  const mayBeMailed = or(not(isSuspended(games.organizerId)), eq(games.state, "cancelled"));
  const mailedGames = await loadGames(ctx, and(inArray(games.id, gameIds), mayBeMailed));

  return ({ userId, gameId }: QueuedMail): Recipient | undefined => {
    const person = people.find(({ id }) => id === userId);
    const game = mailedGames.find(({ id }) => id === gameId);
    if (!person || !game) return undefined;
    // A Facebook account has no address. Local mode makes one up, so that the demo has mail.
    const madeUp = ctx.config.APP_MODE === "local" && `${person.username}@facebook.invalid`;
    const to = person.email ?? madeUp;
    const invitation = invited.find((row) => row.inviteeId === userId && row.gameId === gameId);
    return to ? { to, game, invitation: invitation ?? null } : undefined;
  };
}
