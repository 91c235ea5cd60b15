import { DAY, expectedEnd, isSubscribed, SECOND, type UserId } from "@rtgo/shared";
import { and, eq, gt, lte, or } from "drizzle-orm";
import { askToRefresh, type Context, currentDate, inTransaction } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { memberships } from "../games/membership";
import { type GameRow, games } from "../games/schema";
import { noticesOfKind } from "../notices/inbox";
import { notices } from "../notices/schema";
import { sendNotice } from "../notices/send";
import { loadAccess, type UserAccess } from "./access";
import { accessWarnings } from "./schema";

const WARNING_MS = 2 * DAY;

async function gamesComingUp(ctx: Context): Promise<GameRow[]> {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .select()
    .from(games)
    .where(
      and(
        eq(games.state, "planned"),
        lte(games.startAt, new Date(now + WARNING_MS)),
        or(gt(games.startAt, new Date(now - DAY)), gt(games.endAt, currentDate(ctx))),
      ),
    );
  return rows.filter(
    ({ startAt, endAt }) =>
      expectedEnd({ startAt: startAt.toISOString(), endAt: endAt?.toISOString() ?? null }) > now,
  );
}

const willHaveAccess = ({ until, renews }: UserAccess, game: GameRow) =>
  renews || (until !== null && until > game.startAt.getTime());

function remedyFor(ctx: Context, { bought }: UserAccess) {
  if (!ctx.store) return "operator";
  return bought && isSubscribed(bought.status) ? "store" : "subscribe";
}

/** Marks and tells in one transaction, so that each player gets exactly one notice for a game. */
const warn = (ctx: Context, game: GameRow, userId: UserId, access: UserAccess) =>
  inTransaction(ctx, async (tx) => {
    const gameId = game.id;
    const marked = await tx.db
      .insert(accessWarnings)
      .values({ gameId, userId })
      .onConflictDoNothing()
      .returning();
    if (marked.length === 0) return;
    const content = { gameTitle: game.title, remedy: remedyFor(tx, access) } as const;
    await sendNotice(tx, [userId], { kind: "access_needed", ...content }, { gameId });
  });

/** Its mail goes with the notice, if it has not left yet. */
const withdraw = (ctx: Context, game: GameRow, userId: UserId) =>
  inTransaction(ctx, async (tx) => {
    await tx.db.delete(notices).where(noticesOfKind(userId, game.id, "access_needed"));
    askToRefresh(tx, [userId], "notices");
  });

async function warnPlayers(ctx: Context, game: GameRow) {
  const member = memberships(ctx);
  const players = await ctx.db
    .select({ userId: member.userId, warned: accessWarnings.userId, notice: notices.id })
    .from(member)
    .leftJoin(
      accessWarnings,
      and(eq(accessWarnings.gameId, game.id), eq(accessWarnings.userId, member.userId)),
    )
    .leftJoin(notices, noticesOfKind(accessWarnings.userId, game.id, "access_needed"))
    .where(eq(member.gameId, game.id));
  const accessOf = await loadAccess(
    ctx,
    players.flatMap(({ userId }) => userId ?? []),
  );
  for (const { userId, warned, notice } of players) {
    if (!userId) continue;
    const access = accessOf(userId);
    if (willHaveAccess(access, game)) {
      if (notice) await withdraw(ctx, game, userId);
    } else if (!warned) await warn(ctx, game, userId, access);
  }
}

/** One job finds them however they came to play, and however their access came to end. */
export const warnOfMissingAccess: Job = {
  name: "warn-of-missing-access",
  // Under the scheduler's minute, so that no round is skipped.
  everyMs: 30 * SECOND,
  async run(ctx) {
    for (const game of await gamesComingUp(ctx)) await warnPlayers(ctx, game);
  },
};
