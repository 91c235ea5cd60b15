import type { liveEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { readSnapshot } from "./broadcast/snapshot";
import { listFriendStatuses } from "./friend-status";

export const liveRoutes: Handlers<typeof liveEndpoints> = {
  listFriendStatuses: ({ ctx, userId, query }) => listFriendStatuses(ctx, userId, query),
  getLiveSnapshot: ({ ctx, params }) => readSnapshot(ctx, params.id),
  deliverEvent: ({ ctx, userId, sessionId, body }) =>
    ctx.dispatch({ userId, sessionId }, body.event, body.payload),
};
