import { type GameId, isOpen, MINUTE, Refusal, type UserId } from "@rtgo/shared";
import { and, eq, not } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../core/context";
import type { Job } from "../../core/jobs/job";
import { sendNotice } from "../notices/send";
import { forEachGame, inGameTransaction, isLiveAt, lockOwnGame, requireOpen } from "./access";
import { snapshotBattlefield } from "./battlefield";
import { tellOfRequests } from "./invitations/requests-notice";
import { announceGame, inviteesOf, viewersOf } from "./invitees";
import { type GameRow, games } from "./schema";

type StateChange = Pick<GameRow, "state"> & Partial<GameRow>;

async function moveGame(tx: Context, game: GameRow, change: StateChange) {
  await tx.db
    .update(games)
    .set({ ...change, reminderDueAt: null })
    .where(eq(games.id, game.id));
  const userIds = await viewersOf(tx, game);
  tx.publish("gameStateChanged", { gameId: game.id, state: change.state, userIds });
  if (!isOpen(change.state)) await tellOfRequests(tx, game, "closed");
  await announceGame(tx, game);
}

async function tellInvitees(tx: Context, game: GameRow, kind: "game_started" | "game_cancelled") {
  const told = kind === "game_started" ? "toldOfStart" : "toldOfCancellation";
  const userIds = await inviteesOf(tx, game, told);
  // No actor, since the news must outlive an organizer who deletes their account.
  await sendNotice(tx, userIds, { kind, gameTitle: game.title }, { gameId: game.id });
}

export async function cancel(tx: Context, game: GameRow) {
  await moveGame(tx, game, { state: "cancelled", revision: game.revision + 1 });
  await tellInvitees(tx, game, "game_cancelled");
}

export const finish = (tx: Context, game: GameRow) =>
  moveGame(tx, game, { state: "ended", liveEndedAt: game.liveEndedAt ?? currentDate(tx) });

export const startGame = (ctx: Context, userId: UserId, id: GameId) =>
  inGameTransaction(ctx, id, "organizer", async (tx) => {
    const game = await lockOwnGame(tx, userId, id);
    requireOpen(game);
    if (game.state === "live") return;
    await snapshotBattlefield(tx, game);
    await moveGame(tx, game, { state: "live", liveStartedAt: currentDate(tx) });
    await tellInvitees(tx, game, "game_started");
  });

export const endGame = (ctx: Context, userId: UserId, id: GameId) =>
  inGameTransaction(ctx, id, "organizer", async (tx) => {
    const game = await lockOwnGame(tx, userId, id);
    if (game.state === "ended") return;
    requireOpen(game);
    if (game.state === "planned") throw new Refusal("game_not_live", "This game has not started");
    await finish(tx, game);
  });

export const deleteGame = (ctx: Context, userId: UserId, id: GameId) =>
  inGameTransaction(ctx, id, "organizer", async (tx) => {
    const game = await lockOwnGame(tx, userId, id);
    if (game.state === "live") throw new Refusal("game_live", "End the game before deleting it");
    if (game.state === "planned") return cancel(tx, game);
    await tx.db.update(games).set({ hiddenFromOrganizer: true }).where(eq(games.id, id));
    askToRefresh(tx, [userId], "games", id);
  });

export const endOverdueGames: Job = {
  name: "end-overdue-games",
  everyMs: MINUTE,
  run(ctx) {
    const overdue = and(eq(games.state, "live"), not(isLiveAt(ctx.clock.now())));
    return forEachGame(ctx, overdue, finish);
  },
};
