import { type ChatMessage, type GameId, LIMITS } from "@rtgo/shared";
import { eq, gt } from "drizzle-orm";
import pLimit from "p-limit";
import type { Context } from "../../core/context";
import { liveCounters } from "../games/schema";
import { readMessages } from "./read";
import { messages } from "./schema";

/**
 * Delivers a game's new messages once each, in order. Numbers rise in commit order, so a message
 * that overtook another shows that the other can already be read from the database.
 */
export function createChatOrder(
  ctx: Context,
  gameId: GameId,
  deliver: (message: ChatMessage) => void,
) {
  let lastSeq = 0;

  async function begin() {
    const [counts] = await ctx.db
      .select()
      .from(liveCounters)
      .where(eq(liveCounters.gameId, gameId));
    lastSeq = counts?.messages ?? 0;
  }

  function pass(message: ChatMessage) {
    lastSeq = message.seq;
    deliver(message);
  }

  async function readOn() {
    const limit = LIMITS.maxPageItems;
    const missed = await readMessages(ctx, gameId, { where: gt(messages.seq, lastSeq), limit });
    missed.forEach(pass);
    if (missed.length === limit) await readOn();
  }

  const oneAtATime = pLimit(1);
  const ready = oneAtATime(begin);

  return {
    /** Messages committed before this settles are history, and are not delivered. */
    ready,
    catchUp: () => oneAtATime(readOn),
    offer: (message: ChatMessage) =>
      oneAtATime(async () => {
        if (message.seq === lastSeq + 1) pass(message);
        else if (message.seq > lastSeq) await readOn();
      }),
  };
}
