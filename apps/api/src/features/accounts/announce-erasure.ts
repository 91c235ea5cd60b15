import type { UserId } from "@rtgo/shared";
import { eq, inArray, or, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { askToRefresh, type Context } from "../../core/context";
import { messages } from "../chat/schema";
import { memberships } from "../games/membership";
import { liveCounters } from "../games/schema";
import { markers } from "../live/schema";

/** Tells the teams that hold a user's messages or markers. Call it before the user is deleted. */
export async function announceErasure(tx: Context, userId: UserId): Promise<void> {
  const touched = union(
    tx.db
      .select({ gameId: messages.gameId })
      .from(messages)
      .where(or(eq(messages.senderId, userId), eq(messages.recipientId, userId))),
    tx.db.select({ gameId: markers.gameId }).from(markers).where(eq(markers.creatorId, userId)),
  );
  const counted = await tx.db
    .update(liveCounters)
    .set({ erasures: sql`${liveCounters.erasures} + 1` })
    .where(inArray(liveCounters.gameId, touched))
    .returning({ gameId: liveCounters.gameId });

  const member = memberships(tx);
  for (const { gameId } of counted) {
    const team = await tx.db.select().from(member).where(eq(member.gameId, gameId));
    const userIds = team.flatMap((player) => player.userId ?? []);
    askToRefresh(tx, userIds, "erasure", gameId);
  }
}
