import type { GameId, UserId } from "@rtgo/shared";
import { and, eq, isNull, or } from "drizzle-orm";
import type { Context } from "../../core/context";
import { messages } from "./schema";

/** A private message reaches its two parties only. The organizer has no special view. */
export const readableBy = (userId: UserId) =>
  or(isNull(messages.recipientId), eq(messages.recipientId, userId), eq(messages.senderId, userId));

/** The game of a message that carries this audio to this user. The guard has yet to check them. */
export async function gameOfAudio(
  ctx: Context,
  audioKey: string,
  userId: UserId,
): Promise<GameId | undefined> {
  const [message] = await ctx.db
    .select({ gameId: messages.gameId })
    .from(messages)
    .where(and(eq(messages.audioKey, audioKey), readableBy(userId)))
    .limit(1);
  return message?.gameId;
}
