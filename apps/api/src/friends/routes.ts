import type { friendEndpoints, safetyEndpoints, userSearchEndpoints } from "@rtgo/shared";
import { userNamed } from "../entitlements/grants";
import type { Handlers } from "../http/handlers";
import { suspendUser, unsuspendUser } from "../users/suspension";
import { blockUser, listBlocked, unblockUser } from "./blocks";
import { listFriends } from "./list";
import { listReports, reportUser } from "./reports";
import { answerRequest, removeFriend, requestFriend } from "./requests";
import { searchUsers } from "./search";

export const friendRoutes: Handlers<
  typeof friendEndpoints & typeof safetyEndpoints & typeof userSearchEndpoints
> = {
  listFriends: ({ ctx, userId, query }) => listFriends(ctx, userId, query),
  requestFriend: ({ ctx, userId, body }) => requestFriend(ctx, userId, body.userId),
  acceptFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "accepted"),
  declineFriend: ({ ctx, userId, params }) => answerRequest(ctx, userId, params.id, "declined"),
  removeFriend: ({ ctx, userId, params }) => removeFriend(ctx, userId, params.id),
  searchUsers: ({ ctx, userId, query }) => searchUsers(ctx, userId, query),
  listBlocked: ({ ctx, userId, query }) => listBlocked(ctx, userId, query),
  blockUser: ({ ctx, userId, body }) => blockUser(ctx, userId, body.userId),
  unblockUser: ({ ctx, userId, params }) => unblockUser(ctx, userId, params.userId),
  reportUser: ({ ctx, userId, body }) => reportUser(ctx, userId, body),
  listReports: ({ ctx, query }) => listReports(ctx, query),
  suspendUser: async ({ ctx, params, body }) =>
    suspendUser(ctx, await userNamed(ctx, params.username), body.note || null),
  unsuspendUser: async ({ ctx, params }) =>
    unsuspendUser(ctx, await userNamed(ctx, params.username)),
};
