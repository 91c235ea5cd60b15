import type { UserId } from "@rtgo/shared";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Context } from "../../core/context";
import { notices } from "../notices/schema";
import { sendNotice } from "../notices/send";
import type { FriendshipRow } from "./schema";

type Parties = Pick<FriendshipRow, "requesterId" | "addresseeId">;

export const announceRequest = (tx: Context, { requesterId, addresseeId }: Parties) =>
  sendNotice(tx, [addresseeId], { kind: "friend_request" }, { actorId: requesterId });

export const announceAcceptance = (tx: Context, addresseeId: UserId, requesterIds: UserId[]) =>
  sendNotice(tx, requesterIds, { kind: "friend_accepted" }, { actorId: addresseeId });

/** Removes what is no longer true, so that asking again and again never fills an inbox. */
export async function retractNotices(tx: Context, userId: UserId, otherIds: UserId[]) {
  await tx.db
    .delete(notices)
    .where(
      and(
        or(
          and(eq(notices.userId, userId), inArray(notices.actorId, otherIds)),
          and(inArray(notices.userId, otherIds), eq(notices.actorId, userId)),
        ),
        inArray(sql`${notices.content}->>'kind'`, ["friend_request", "friend_accepted"]),
      ),
    );
}
