import type { chatEndpoints, ChatMessage, GameId, Page, ParsedInput, UserId } from "@rtgo/shared";
import { and, eq, gt, isNotNull, isNull, lt, or } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { countErasures } from "../games/counters";
import { readMessages } from "./read";
import { messages } from "./schema";
import { readableBy } from "./visibility";

type Query = ParsedInput<typeof chatEndpoints.listMessages>["query"];

const above = (seq?: number) => (seq === undefined ? undefined : gt(messages.seq, seq));
const below = (seq?: number) => (seq === undefined ? undefined : lt(messages.seq, seq));

function inThread(userId: UserId, thread: Query["thread"]) {
  if (!thread) return undefined;
  if (thread === "public") return isNull(messages.recipientId);
  if (thread === "private") return isNotNull(messages.recipientId);
  const sent = (from: UserId, to: UserId) =>
    and(eq(messages.senderId, from), eq(messages.recipientId, to));
  return or(sent(userId, thread), sent(thread, userId));
}

export async function listMessages(
  ctx: Context,
  userId: UserId,
  gameId: GameId,
  query: Query,
): Promise<Page<ChatMessage> & { erasures: number }> {
  const newestFirst = query.afterSeq === undefined;
  const cursor = readCursor(query, z.int32());
  const where = and(
    readableBy(userId),
    inThread(userId, query.thread),
    above(query.afterSeq),
    below(query.beforeSeq),
    newestFirst ? below(cursor) : above(cursor),
  );
  // Read first, so that an erasure in between shows in the next answer.
  const erasures = await countErasures(ctx, gameId);
  const found = await readMessages(ctx, gameId, { where, newestFirst, limit: query.limit + 1 });
  return { ...toPage(found, query, ({ seq }) => seq), erasures };
}
