import type { UserId } from "@rtgo/shared";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Context } from "../context";
import { games } from "../games/schema";
import { notices } from "../notices/schema";
import { sendNotice } from "../notices/send";
import type { FriendshipRow } from "./schema";

type Parties = Pick<FriendshipRow, "requesterId" | "addresseeId">;

export const announceRequest = (tx: Context, { requesterId, addresseeId }: Parties) =>
  sendNotice(tx, [addresseeId], { kind: "friend_request" }, { actorId: requesterId });

export const announceAcceptance = (tx: Context, { requesterId, addresseeId }: Parties) =>
  sendNotice(tx, [requesterId], { kind: "friend_accepted" }, { actorId: addresseeId });

/** Removes what is no longer true, so that asking again and again never fills an inbox. */
export async function retractNotices(tx: Context, { requesterId, addresseeId }: Parties) {
  await tx.db
    .delete(notices)
    .where(
      and(
        or(
          and(eq(notices.userId, addresseeId), eq(notices.actorId, requesterId)),
          and(eq(notices.userId, requesterId), eq(notices.actorId, addresseeId)),
        ),
        inArray(sql`${notices.content}->>'kind'`, ["friend_request", "friend_accepted"]),
      ),
    );
}

/** Those that the other user caused, and those about their games, which name no actor. */
export async function dropNoticesFrom(tx: Context, userId: UserId, otherId: UserId) {
  const theirGames = tx.db
    .select({ id: games.id })
    .from(games)
    .where(eq(games.organizerId, otherId));
  const theirs = or(eq(notices.actorId, otherId), inArray(notices.gameId, theirGames));
  await tx.db.delete(notices).where(and(eq(notices.userId, userId), theirs));
}
