import type { StateFlag, UserId } from "@rtgo/shared";
import { and, eq } from "drizzle-orm";
import { askToRefresh, type Context } from "../../core/context";
import { invitations } from "./invitations/schema";
import { invitationThat } from "./membership";
import type { GameRow } from "./schema";

/** With more invitees than this, each fetching the game on each answer would be a storm. */
const MAX_LIVE_ROSTER = 30;

const organizerOf = ({ organizerId }: GameRow) => (organizerId ? [organizerId] : []);

export async function inviteesOf(ctx: Context, game: GameRow, flag: StateFlag): Promise<UserId[]> {
  const rows = await ctx.db
    .select({ id: invitations.inviteeId })
    .from(invitations)
    .where(and(eq(invitations.gameId, game.id), invitationThat(flag)));
  return rows.map(({ id }) => id);
}

/** Everyone who can see the game. */
export async function viewersOf(ctx: Context, game: GameRow): Promise<UserId[]> {
  const invitees = await inviteesOf(ctx, game, "seesGame");
  return [...organizerOf(game), ...invitees];
}

/** After a change to the game itself, which also shows in the preview of those who have asked. */
export async function announceGame(ctx: Context, game: GameRow) {
  const invitees = await inviteesOf(ctx, game, "onRoster");
  askToRefresh(ctx, [...organizerOf(game), ...invitees], "games", game.id);
}

/** The organizer and those concerned always hear of it, and in a small game everyone does. */
export async function announceRoster(ctx: Context, game: GameRow, concerned: UserId[]) {
  const others = await ctx.db
    .select({ id: invitations.inviteeId })
    .from(invitations)
    .where(and(eq(invitations.gameId, game.id), invitationThat("seesGame")))
    .limit(MAX_LIVE_ROSTER + 1);
  const onlookers = others.length > MAX_LIVE_ROSTER ? [] : others.map(({ id }) => id);
  const userIds = new Set([...organizerOf(game), ...concerned, ...onlookers]);
  askToRefresh(ctx, [...userIds], "games", game.id);
}
