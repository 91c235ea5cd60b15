import {
  mediaKeyOf,
  type ProfileChange,
  Refusal,
  roundHomeDegrees,
  type User,
  type UserId,
} from "@rtgo/shared";
import { and, DrizzleQueryError, eq, ne, sql } from "drizzle-orm";
import { askToRefresh, type Context, inTransaction } from "../../core/context";
import { friendshipsOf, otherThan } from "../friends/relations";
import { friendships } from "../friends/schema";
import { media } from "../media/schema";
import { requireOwnUpload } from "../media/upload";
import { loadUser, toUser } from "../users/load";
import { lockUser } from "../users/lock";
import { users } from "../users/schema";

function homeColumns({ homeLat, homeLng }: ProfileChange) {
  if (homeLat === undefined || homeLng === undefined) return {};
  if (homeLat === null || homeLng === null) return { homePlaceLabel: null };
  return { homeLat: roundHomeDegrees(homeLat), homeLng: roundHomeDegrees(homeLng) };
}

/** A display name that was only the username follows it. */
function nameColumns({ username, displayName }: ProfileChange) {
  if (!username || displayName) return {};
  return {
    displayName: sql<string>`case when ${users.displayName} in ('', ${users.username})
      then ${username} else ${users.displayName} end`,
  };
}

/** Their open apps show the name and the picture in lists of friends and in games. */
async function refreshFriends(tx: Context, userId: UserId) {
  const friends = await tx.db
    .select({ id: otherThan(userId) })
    .from(friendships)
    .where(and(friendshipsOf(userId), ne(friendships.state, "declined")));
  const friendIds = friends.map(({ id }) => id);
  askToRefresh(tx, friendIds, "friends");
  askToRefresh(tx, [userId, ...friendIds], "games");
}

/** Checks the new picture, and deletes the one that it replaces. */
async function replaceAvatar(tx: Context, userId: UserId, avatarUrl: string | null) {
  const avatarKey = avatarUrl && mediaKeyOf(avatarUrl);
  const before = await lockUser(tx, userId);
  if (avatarKey) await requireOwnUpload(tx, userId, avatarKey, "picture");
  if (before?.avatarKey && before.avatarKey !== avatarKey) {
    await tx.db.delete(media).where(eq(media.key, before.avatarKey));
  }
  return { avatarKey };
}

function explainClash(error: unknown): never {
  const cause = error instanceof DrizzleQueryError && (error.cause as { constraint?: string });
  if (!cause || cause.constraint !== "users_username") throw error;
  throw new Refusal("username_taken", "That username is taken", { field: "username" });
}

export function updateProfile(ctx: Context, userId: UserId, change: ProfileChange): Promise<User> {
  if (Object.keys(change).length === 0) return loadUser(ctx, userId);
  return inTransaction(ctx, async (tx) => {
    const { avatarUrl, ...fields } = change;
    const avatar = avatarUrl === undefined ? {} : await replaceAvatar(tx, userId, avatarUrl);
    const [row] = await tx.db
      .update(users)
      .set({ ...fields, ...avatar, ...nameColumns(change), ...homeColumns(change) })
      .where(eq(users.id, userId))
      .returning()
      .catch(explainClash);
    tx.publish("profileChanged", { userId });
    askToRefresh(tx, [userId], "profile");
    if (change.username || change.displayName || avatarUrl !== undefined) {
      await refreshFriends(tx, userId);
    }
    return toUser(row);
  });
}
