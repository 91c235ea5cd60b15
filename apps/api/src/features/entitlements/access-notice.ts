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
  return rows.filter((game) => expectedEnd(game) > now);
}

const willHaveAccess = ({ until, renews }: UserAccess, game: GameRow) =>
  renews || (until !== null && until > game.startAt.getTime());

function remedyFor(ctx: Context, { bought }: UserAccess) {
  if (!ctx.store) return "operator";
  return bought && isSubscribed(bought.status) ? "store" : "subscribe";
}

type Remedy = ReturnType<typeof remedyFor>;

/** Marks and tells in one transaction, so that each player gets exactly one notice for a game. */
const warn = (ctx: Context, game: GameRow, userIds: UserId[], remedy: Remedy) =>
  inTransaction(ctx, async (tx) => {
    const gameId = game.id;
    const marked = await tx.db
      .insert(accessWarnings)
      .values(userIds.map((userId) => ({ gameId, userId })))
      .onConflictDoNothing()
      .returning();
    const content = { kind: "access_needed", gameTitle: game.title, remedy } as const;
    await sendNotice(
      tx,
      marked.map(({ userId }) => userId),
      content,
      { gameId },
    );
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
  const unwarned: UserId[] = [];
  for (const { userId, warned, notice } of players) {
    if (!userId) continue;
    if (willHaveAccess(accessOf(userId), game)) {
      if (notice) await withdraw(ctx, game, userId);
    } else if (!warned) unwarned.push(userId);
  }
  for (const [remedy, userIds] of Map.groupBy(unwarned, (id) => remedyFor(ctx, accessOf(id)))) {
    await warn(ctx, game, userIds, remedy);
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
