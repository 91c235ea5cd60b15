import { type GameId, MINUTE, Refusal, REMINDER_PAUSE_MS, SECOND, type UserId } from "@rtgo/shared";
import { eq, lte } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../../core/context";
import type { Job } from "../../../core/jobs/job";
import { sendNotice } from "../../notices/send";
import { forEachGame, inGameTransaction, lockOwnGame, requireOpen } from "../access";
import { inviteesOf } from "../invitees";
import { type GameRow, games } from "../schema";

async function remind(tx: Context, game: GameRow): Promise<number> {
  const userIds = await inviteesOf(tx, game, "awaitsAnswer");
  const subject = { gameId: game.id, actorId: game.organizerId };
  await sendNotice(tx, userIds, { kind: "reminder", gameTitle: game.title }, subject);
  return userIds.length;
}

export const remindInvitees = (ctx: Context, userId: UserId, id: GameId) =>
  inGameTransaction(ctx, id, "organizer", async (tx) => {
    const game = await lockOwnGame(tx, userId, id);
    requireOpen(game);
    const waitMs = (game.remindedAt?.getTime() ?? 0) + REMINDER_PAUSE_MS - tx.clock.now();
    if (waitMs > 0) {
      const retryAfterS = Math.ceil(waitMs / SECOND);
      throw new Refusal("reminded_recently", "A game has one reminder a day", { retryAfterS });
    }
    const reminded = await remind(tx, game);
    if (reminded > 0) {
      await tx.db
        .update(games)
        .set({ remindedAt: currentDate(tx) })
        .where(eq(games.id, id));
      askToRefresh(tx, [userId], "games", id);
    }
    return { reminded };
  });

export const sendDueReminders: Job = {
  name: "send-due-reminders",
  everyMs: MINUTE,
  run: (ctx) =>
    forEachGame(ctx, lte(games.reminderDueAt, currentDate(ctx)), async (tx, game) => {
      await tx.db.update(games).set({ reminderDueAt: null }).where(eq(games.id, game.id));
      // After a long downtime, the start may have passed.
      if (game.state === "planned" && game.startAt > currentDate(tx)) await remind(tx, game);
    }),
};
