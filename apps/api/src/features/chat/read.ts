import type { ChatMessage, GameId, Person } from "@rtgo/shared";
import { and, asc, desc, eq, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../core/context";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { messages } from "./schema";

const recipients = alias(users, "recipients");

const toMessage = (
  row: typeof messages.$inferSelect,
  sender: Person,
  recipient?: Person,
): ChatMessage => ({
  ...row,
  sender,
  recipient,
  channel: row.recipientId === null ? "public" : "private",
  kind: row.audioKey === null ? "text" : "voice",
  sentAt: row.sentAt.toISOString(),
  writtenAt: row.writtenAt?.toISOString(),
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
  const { id, username, displayName, avatarKey } = recipients;
  const rows = await ctx.db
    .select({
      message: messages,
      sender: personColumns,
      recipient: { id, username, displayName, avatarKey },
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .leftJoin(recipients, eq(recipients.id, messages.recipientId))
    .where(and(eq(messages.gameId, gameId), where))
    .orderBy((newestFirst ? desc : asc)(messages.seq))
    .limit(limit);
  return rows.map(({ message, sender, recipient }) =>
    toMessage(message, toPerson(sender), recipient ? toPerson(recipient) : undefined),
  );
}
