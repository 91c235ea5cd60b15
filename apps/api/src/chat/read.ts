import type { ChatMessage, GameId, Person } from "@rtgo/shared";
import { and, asc, desc, eq, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { messages } from "./schema";

const toMessage = (row: typeof messages.$inferSelect, sender: Person): ChatMessage => ({
  ...row,
  sender,
  channel: row.recipientId === null ? "public" : "private",
  kind: row.audioKey === null ? "text" : "voice",
  sentAt: row.sentAt.toISOString(),
});

interface Selection {
  where: SQL | undefined;
  limit: number;
  newestFirst?: boolean;
}

export async function readMessages(
  ctx: Context,
  gameId: GameId,
  { where, limit, newestFirst }: Selection,
): Promise<ChatMessage[]> {
  const rows = await ctx.db
    .select({ message: messages, sender: personColumns })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.gameId, gameId), where))
    .orderBy((newestFirst ? desc : asc)(messages.seq))
    .limit(limit);
  return rows.map(({ message, sender }) => toMessage(message, toPerson(sender)));
}
