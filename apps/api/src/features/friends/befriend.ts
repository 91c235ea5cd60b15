import { LIMITS, Refusal, type UserId } from "@rtgo/shared";
import { and, count, eq, inArray, ne } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { askToRefresh, type Context, currentDate } from "../../core/context";
import { retractNotices } from "./notices";
import { friendshipsOf, otherThan } from "./relations";
import { friendships } from "./schema";

export const tooManyFriends = () =>
  new Refusal("limit_reached", `At most ${LIMITS.friends} friends and sent requests`, {
    reason: "friends",
  });

/** How many more friends each can have. A sent request holds a place in its sender's list. */
export async function roomForFriends(ctx: Context, userIds: UserId[]) {
  const { requesterId, addresseeId, state } = friendships;
  const held = unionAll(
    ctx.db
      .select({ userId: requesterId })
      .from(friendships)
      .where(and(inArray(requesterId, userIds), ne(state, "declined"))),
    ctx.db
      .select({ userId: addresseeId })
      .from(friendships)
      .where(and(inArray(addresseeId, userIds), eq(state, "accepted"))),
  ).as("held");
  const rows = await ctx.db
    .select({ userId: held.userId, taken: count() })
    .from(held)
    .groupBy(held.userId);
  const taken = new Map(rows.map((row) => [row.userId, row.taken]));
  return (userId: UserId) => LIMITS.friends - (taken.get(userId) ?? 0);
}

/**
 * Makes each of `otherIds` the user's friend, in their order, as far as both lists have room.
 * All must be locked, and none blocked. Returns those who are friends afterwards.
 */
export async function befriend(tx: Context, userId: UserId, otherIds: UserId[]) {
  const between = (ids: UserId[]) => and(friendshipsOf(userId), inArray(otherThan(userId), ids));
  const rows = await tx.db
    .select({ otherId: otherThan(userId), state: friendships.state, by: friendships.requesterId })
    .from(friendships)
    .where(between(otherIds));
  const known = new Map(rows.map((row) => [row.otherId, row]));
  const roomOf = await roomForFriends(tx, [userId, ...otherIds]);

  let ownRoom = roomOf(userId);
  const friends = new Set<UserId>();
  const added: UserId[] = [];
  for (const otherId of otherIds) {
    const { state, by } = known.get(otherId) ?? {};
    if (state !== "accepted") {
      const needs = (id: UserId) => (state === "pending" && by === id ? 0 : 1);
      if (ownRoom < needs(userId) || roomOf(otherId) < needs(otherId)) continue;
      ownRoom -= needs(userId);
      added.push(otherId);
    }
    friends.add(otherId);
  }
  if (added.length === 0) return friends;

  const now = currentDate(tx);
  const accepted = { state: "accepted", respondedAt: now } as const;
  await tx.db.update(friendships).set(accepted).where(between(added));
  const fresh = added
    .filter((otherId) => !known.has(otherId))
    .map((addresseeId) => ({ ...accepted, requesterId: userId, addresseeId, createdAt: now }));
  if (fresh.length > 0) await tx.db.insert(friendships).values(fresh);
  await retractNotices(tx, userId, added);
  askToRefresh(tx, [userId, ...added], "friends");
  return friends;
}
