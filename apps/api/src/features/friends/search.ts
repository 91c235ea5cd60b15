import {
  type FoundUser,
  type LatLng,
  type Page,
  Refusal,
  type UserId,
  usernameSchema,
  type UserSearch,
} from "@rtgo/shared";
import { and, eq, gt, gte, inArray, lt, ne, or, sql } from "drizzle-orm";
import type { Context } from "../../core/context";
import { readCursor, toPage } from "../../core/db/paging";
import { loadUser } from "../users/load";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { findableBy } from "./findable";
import { otherThan } from "./relations";
import { friendships } from "./schema";
import { searchNearby } from "./search-nearby";

const foldedUsername = sql`(lower(${users.username}) collate "C")`;

/** A range on the index rather than a pattern, so that `_` and `%` mean only themselves. */
async function searchByUsername(ctx: Context, userId: UserId, query: UserSearch) {
  const prefix = (query.prefix ?? "").replace(/^@(?=.)/, "").toLowerCase();
  const after = readCursor(query, usernameSchema);
  const rows = await ctx.db
    .select(personColumns)
    .from(users)
    .where(
      and(
        gte(foldedUsername, prefix),
        // The tilde sorts after every character of a username.
        lt(foldedUsername, `${prefix}~`),
        after ? gt(foldedUsername, after) : undefined,
        findableBy(userId),
      ),
    )
    .orderBy(foldedUsername)
    .limit(query.limit + 1);
  const placeless = rows.map((row) => ({ ...row, homePlaceLabel: null, distanceKm: null }));
  return toPage(placeless, query, ({ username }) => username?.toLowerCase());
}

async function centerOf(
  ctx: Context,
  userId: UserId,
  { mode, lat, lng }: UserSearch,
): Promise<LatLng> {
  if (mode === "place" && lat !== undefined && lng !== undefined) return { lat, lng };
  const { homeLat, homeLng } = await loadUser(ctx, userId);
  if (homeLat !== null && homeLng !== null) return { lat: homeLat, lng: homeLng };
  throw new Refusal("invalid_input", "mode: Set a home area first", { field: "mode" });
}

async function friendshipsWith(ctx: Context, userId: UserId, others: UserId[]) {
  const { id, state, requesterId, addresseeId } = friendships;
  const rows = await ctx.db
    .select({ otherId: otherThan(userId), friendship: { id, state, requesterId } })
    .from(friendships)
    .where(
      and(
        ne(state, "declined"),
        or(
          and(eq(requesterId, userId), inArray(addresseeId, others)),
          and(eq(addresseeId, userId), inArray(requesterId, others)),
        ),
      ),
    );
  return new Map(rows.map(({ otherId, friendship }) => [otherId, friendship]));
}

export async function searchUsers(
  ctx: Context,
  userId: UserId,
  query: UserSearch,
): Promise<Page<FoundUser>> {
  const { items, nextCursor } =
    query.mode === "username"
      ? await searchByUsername(ctx, userId, query)
      : await searchNearby(ctx, userId, await centerOf(ctx, userId, query), query);
  const known = await friendshipsWith(
    ctx,
    userId,
    items.map(({ id }) => id),
  );
  return {
    nextCursor,
    items: items.map((row) => ({
      ...toPerson(row),
      homePlaceLabel: row.homePlaceLabel,
      distanceKm: row.distanceKm,
      friendship: known.get(row.id) ?? null,
    })),
  };
}
