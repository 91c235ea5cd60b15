import {
  type ChatMessage,
  type chatSendSchema,
  type GameId,
  Refusal,
  type UserId,
} from "@rtgo/shared";
import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import { type Context, currentDate } from "../../core/context";
import { theRow } from "../../core/db/rows";
import type { GameAccess } from "../entitlements/guard";
import { isBlockedBetween } from "../friends/relations";
import { inCounterTransaction, raiseCount } from "../games/counters";
import { playsIn } from "../games/membership";
import { requireOwnUpload } from "../media/upload";
import { readMessages } from "./read";
import { messages } from "./schema";

interface Sender {
  userId: UserId;
  access: GameAccess;
}

type Sent = z.output<typeof chatSendSchema>;

/** A phone's clock may be wrong, so its word is held to the time that the game has been live. */
function writtenAtOf(ctx: Context, { access }: Sender, { writtenAt }: Sent) {
  if (!writtenAt) return null;
  const earliest = access.liveStartedAt?.getTime() ?? 0;
  return new Date(Math.min(Math.max(Date.parse(writtenAt), earliest), ctx.clock.now()));
}

async function checkRecipient(ctx: Context, gameId: GameId, senderId: UserId, recipientId: UserId) {
  const field = "recipientId";
  if (recipientId === senderId) {
    throw new Refusal("invalid_input", "recipientId: Choose another player", { field });
  }
  if (!(await playsIn(ctx, gameId, recipientId))) {
    throw new Refusal("not_found", "That player is not in this game", { field });
  }
  if (await isBlockedBetween(ctx, senderId, recipientId)) {
    throw new Refusal("forbidden", "You can't message this player", { field });
  }
}

/** Takes the game's next number in the same statement, so that numbers rise in commit order. */
async function insertMessage(ctx: Context, sender: Sender, sent: Sent) {
  const next = ctx.db.$with("next").as(raiseCount(ctx.db, sent.gameId, "messages"));
  const durationS = sent.kind === "voice" ? sent.durationS : null;
  await ctx.db
    .with(next)
    .insert(messages)
    .values({
      ...sent,
      senderId: sender.userId,
      durationS,
      writtenAt: writtenAtOf(ctx, sender, sent),
      seq: sql`(select * from ${next})`,
      sentAt: currentDate(ctx),
    })
    .onConflictDoNothing();
}

/** Sending the same `clientId` again answers the first message, and changes nothing. */
export async function sendMessage(ctx: Context, sender: Sender, sent: Sent): Promise<ChatMessage> {
  const senderId = sender.userId;
  const { gameId, recipientId, audioKey } = sent;
  const where = and(eq(messages.senderId, senderId), eq(messages.clientId, sent.clientId));
  const findStored = (within: Context) => readMessages(within, gameId, { where, limit: 1 });

  const [known] = await findStored(ctx);
  if (known) return known;
  if (recipientId) await checkRecipient(ctx, gameId, senderId, recipientId);
  return inCounterTransaction(ctx, gameId, "messages", async (tx) => {
    if (audioKey) await requireOwnUpload(tx, senderId, audioKey, "voice");
    await insertMessage(tx, sender, sent);
    const message = theRow(await findStored(tx));
    tx.publish("messageSent", message);
    return message;
  });
}
