import type { liveEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { readSnapshot, toBrief } from "./broadcast/snapshot";
import { listFriendStatuses } from "./friend-status";

export const liveRoutes: Handlers<typeof liveEndpoints> = {
  listFriendStatuses: ({ ctx, userId, query }) => listFriendStatuses(ctx, userId, query),
  async getLiveSnapshot({ ctx, params, query }) {
    const snapshot = await readSnapshot(ctx, params.id);
    return query.brief ? toBrief(snapshot) : snapshot;
  },
  deliverEvent: ({ ctx, userId, sessionId, body }) =>
    ctx.dispatch({ userId, sessionId }, body.event, body.payload),
};
