import type { friendEndpoints, userSearchEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { listFriends } from "./list";
import { acceptRequests, answerRequest, requestFriend } from "./requests";
import { searchUsers } from "./search";

export const friendRoutes: Handlers<
  Omit<typeof friendEndpoints, "removeFriend"> & typeof userSearchEndpoints
> = {
  listFriends: ({ ctx, userId, query }) => listFriends(ctx, userId, query),
  requestFriend: ({ ctx, userId, body }) => requestFriend(ctx, userId, body.userId),
  acceptFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "accepted"),
  acceptFriends: ({ ctx, userId, body }) => acceptRequests(ctx, userId, body.ids),
  declineFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "declined"),
  searchUsers: ({ ctx, userId, query }) => searchUsers(ctx, userId, query),
};
