import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { pageOf, pageQuerySchema } from "../common/fields";
import { friendshipIdSchema, userIdSchema } from "../common/ids";
import { LIMITS } from "../common/limits";
import { personSchema } from "../users/contract";

export const friendshipSchema = z
  .object({
    id: friendshipIdSchema,
    requesterId: userIdSchema,
    addresseeId: userIdSchema,
    state: z.enum(["pending", "accepted", "declined"]),
    createdAt: z.string(),
    respondedAt: z.string().nullable(),
    /** The one of the two who is not the caller. */
    person: personSchema,
  })
  .meta({ id: "Friendship" });
export type Friendship = z.infer<typeof friendshipSchema>;

export const friendListQuerySchema = pageQuerySchema.extend({
  state: z.enum(["pending", "accepted"]).optional(),
});
export type FriendListQuery = z.infer<typeof friendListQuerySchema>;

const onFriendship = { access: "free", params: z.object({ id: friendshipIdSchema }) } as const;

export const friendEndpoints = {
  listFriends: {
    method: "get",
    path: "/friends",
    summary: "Open requests in both directions, then friends, each by name",
    access: "free",
    query: friendListQuerySchema,
    response: pageOf(friendshipSchema),
    refreshOn: ["friends", "entitlement"],
  },
  requestFriend: {
    method: "post",
    path: "/friends",
    summary: "Send a friend request. Crossed requests become a friendship.",
    access: "free",
    rate: "invite",
    body: z.object({ userId: userIdSchema }),
    response: friendshipSchema,
  },
  acceptFriend: {
    ...onFriendship,
    method: "post",
    path: "/friends/{id}/accept",
    summary: "Accept a friend request",
    response: friendshipSchema,
  },
  acceptFriends: {
    method: "post",
    path: "/friends/accept",
    summary:
      "Accept several friend requests, oldest first, as far as the caller's list has room. " +
      "Any that is no longer open is skipped. Refused only if there is room for none.",
    access: "free",
    rate: "invite",
    body: z.object({ ids: z.array(friendshipIdSchema).min(1).max(LIMITS.friends) }),
    response: z.object({ accepted: z.number(), noRoomFor: z.number() }),
  },
  declineFriend: {
    ...onFriendship,
    method: "post",
    path: "/friends/{id}/decline",
    summary: "Decline a friend request",
    response: friendshipSchema,
  },
  removeFriend: {
    ...onFriendship,
    method: "delete",
    path: "/friends/{id}",
    summary: "Withdraw a request, or end a friendship",
  },
} as const satisfies EndpointTable;
