import {
  DAY,
  type GameId,
  LIMITS,
  type OrganizerMessage,
  Refusal,
  SECOND,
  type UserId,
} from "@rtgo/shared";
import { and, desc, eq, lt } from "drizzle-orm";
import { askToRefresh, type Context, currentDate } from "../../core/context";
import { sendNotice } from "../notices/send";
import { inGameTransaction, lockOwnGame, requireOpen } from "./access";
import { inviteesOf, viewersOf } from "./invitees";
import { organizerMessages } from "./schema";

const MAX_KEPT_MESSAGES = 20;

const newestFirst = (ctx: Context, gameId: GameId) =>
  ctx.db
    .select()
    .from(organizerMessages)
    .where(eq(organizerMessages.gameId, gameId))
    .orderBy(desc(organizerMessages.seq));

export async function organizerMessagesOf(ctx: Context, id: GameId): Promise<OrganizerMessage[]> {
  const rows = await newestFirst(ctx, id);
  return rows.map(({ clientId, text, sentAt }) => ({
    id: clientId,
    text,
    sentAt: sentAt.toISOString(),
  }));
}

function refuseIfOverLimit(ctx: Context, earlier: { sentAt: Date }[]) {
  const max = LIMITS.organizerMessagesPerDay;
  const waitMs = (earlier[max - 1]?.sentAt.getTime() ?? 0) + DAY - ctx.clock.now();
  if (waitMs <= 0) return;
  throw new Refusal("rate_limited", `At most ${max} messages a day to a game's invitees`, {
    reason: "organizerMessagesPerDay",
    retryAfterS: Math.ceil(waitMs / SECOND),
  });
}

export const sendOrganizerMessage = (
  ctx: Context,
  userId: UserId,
  gameId: GameId,
  { text, clientId }: { text: string; clientId: string },
) =>
  inGameTransaction(ctx, gameId, "organizer", async (tx) => {
    const game = await lockOwnGame(tx, userId, gameId);
    const earlier = await newestFirst(tx, gameId);
    if (earlier.some((message) => message.clientId === clientId)) return;
    requireOpen(game);
    if (game.state === "live") throw new Refusal("game_live", "A live game has its chat");
    refuseIfOverLimit(tx, earlier);

    const sentAt = currentDate(tx);
    await tx.db.insert(organizerMessages).values({ gameId, clientId, text, sentAt });
    const oldestKept = earlier[MAX_KEPT_MESSAGES - 2];
    if (oldestKept) {
      const { seq } = organizerMessages;
      await tx.db
        .delete(organizerMessages)
        .where(and(eq(organizerMessages.gameId, gameId), lt(seq, oldestKept.seq)));
    }
    await sendNotice(
      tx,
      await inviteesOf(tx, game, "toldOfChanges"),
      { kind: "organizer_message", gameTitle: game.title, text },
      { gameId, actorId: userId },
    );
    askToRefresh(tx, await viewersOf(tx, game), "games", gameId);
  });
