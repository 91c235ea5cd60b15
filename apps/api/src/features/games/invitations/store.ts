import {
  type GameId,
  type InvitationFacts,
  type InvitationId,
  isPlayer,
  LIMITS,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq, getTableColumns, or, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { type Context, currentDate } from "../../../core/context";
import { theRow } from "../../../core/db/rows";
import { inGameTransaction, lockGames } from "../access";
import { invitationThat } from "../membership";
import { type GameRow, games } from "../schema";
import { type InvitationRow, invitations } from "./schema";

/** Keeps within the number of values that a statement can take. Refused requests have no limit. */
const MAX_ROWS_PER_STATEMENT = 1000;

export const NO_ANSWER = {
  declineReason: null,
  answeredAt: null,
  answeredOnVersion: 0,
  answerVersion: 0,
  undoPoint: null,
} satisfies Partial<InvitationRow>;

export const factsOf = (game: GameRow, row: InvitationRow | undefined, friends: boolean) =>
  ({
    gameState: game.state,
    state: row?.state ?? "none",
    friends,
    askedAgain: row?.askedAgain ?? false,
    removedAfterDeclining: row?.removedAfterDeclining ?? false,
  }) satisfies InvitationFacts;

export const nextVersion = (ctx: Context, row: InvitationRow) => ({
  version: row.version + 1,
  updatedAt: currentDate(ctx),
});

/** An invitation is for its invitee and the organizer to see. */
export async function visibleInvitation(ctx: Context, userId: UserId, id: InvitationId) {
  const [found] = await ctx.db
    .select({ row: invitations })
    .from(invitations)
    .innerJoin(games, eq(games.id, invitations.gameId))
    .where(
      and(
        eq(invitations.id, id),
        or(eq(invitations.inviteeId, userId), eq(games.organizerId, userId)),
      ),
    );
  if (!found) throw new Refusal("not_found", "No such invitation");
  return found.row;
}

/** Reads the invitation again once its game is locked, since it may have moved meanwhile. */
export async function withLockedInvitation<T>(
  ctx: Context,
  userId: UserId,
  id: InvitationId,
  work: (tx: Context, game: GameRow, row: InvitationRow) => Promise<T>,
): Promise<T> {
  const { gameId, inviteeId } = await visibleInvitation(ctx, userId, id);
  return inGameTransaction(
    ctx,
    gameId,
    inviteeId === userId ? "others" : "organizer",
    async (tx) => {
      const game = theRow(await lockGames(tx, eq(games.id, gameId)));
      return work(tx, game, await visibleInvitation(tx, userId, id));
    },
  );
}

/** Writes any number of invitations. Their game must be locked. */
export async function saveInvitations(tx: Context, rows: (typeof invitations.$inferInsert)[]) {
  const proposed = Object.keys(getTableColumns(invitations))
    .filter((name) => !["id", "gameId", "inviteeId"].includes(name))
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
  const saved: InvitationRow[] = [];
  for (let from = 0; from < rows.length; from += MAX_ROWS_PER_STATEMENT) {
    const written = await tx.db
      .insert(invitations)
      .values(rows.slice(from, from + MAX_ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: invitations.id, set: Object.fromEntries(proposed) })
      .returning();
    saved.push(...written);
  }
  return saved;
}

/** Tells the live game that the invitee has joined or left the team. */
export const announceMembership = (tx: Context, row: InvitationRow) =>
  tx.publish("membershipChanged", {
    gameId: row.gameId,
    userId: row.inviteeId,
    member: isPlayer(row),
  });

export async function invitationOf(ctx: Context, gameId: GameId, inviteeId: UserId) {
  const [row] = await ctx.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.gameId, gameId), eq(invitations.inviteeId, inviteeId)));
  return row;
}

export const countInvitations = (ctx: Context, game: GameRow, which: SQL | undefined) =>
  ctx.db.$count(invitations, and(eq(invitations.gameId, game.id), which));

/** How many more invitees the game can have. */
export const roomForPlayers = async (ctx: Context, game: GameRow) =>
  LIMITS.playersPerGame - 1 - (await countInvitations(ctx, game, invitationThat("countsToLimit")));
