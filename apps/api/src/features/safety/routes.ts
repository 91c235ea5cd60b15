import type { friendEndpoints, safetyEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { userNamed } from "../users/load";
import { blockUser, listBlocked, unblockUser } from "./blocks";
import { listReports, reportUser } from "./reports";
import { suspendUser, unsuspendUser } from "./suspension";
import { removeFriend } from "./unfriend";

export const safetyRoutes: Handlers<
  typeof safetyEndpoints & Pick<typeof friendEndpoints, "removeFriend">
> = {
  removeFriend: ({ ctx, userId, params }) => removeFriend(ctx, userId, params.id),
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
