import type { FoundUser, UserId } from "@rtgo/shared";

export type FriendshipRef = NonNullable<FoundUser["friendship"]>;

export const RELATIONS = ["incoming", "outgoing", "accepted"] as const;

/** How a friendship looks from the user's side. */
export function relationOf({ state, requesterId }: FriendshipRef, userId: UserId) {
  if (state === "accepted") return "accepted";
  return requesterId === userId ? "outgoing" : "incoming";
}
