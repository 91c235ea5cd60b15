import type { friendEndpoints } from "@rtgo/shared";
import type { Handlers } from "../http/handlers";
import { listFriends } from "./list";
import { answerRequest, removeFriend, requestFriend } from "./requests";

export const friendRoutes: Handlers<typeof friendEndpoints> = {
  listFriends: ({ ctx, userId, query }) => listFriends(ctx, userId, query),
  requestFriend: ({ ctx, userId, body }) => requestFriend(ctx, userId, body.userId),
  acceptFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "accepted"),
  declineFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "declined"),
  removeFriend: ({ ctx, userId, params }) => removeFriend(ctx, userId, params.id),
};
