import type { noticeEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { listNotices, markRead, markShown } from "./inbox";

export const noticeRoutes: Handlers<typeof noticeEndpoints> = {
  listNotices: ({ ctx, userId, query }) => listNotices(ctx, userId, query),
  markNoticesShown: ({ ctx, userId, body }) => markShown(ctx, userId, body.ids),
  markNoticesRead: ({ ctx, userId, body }) => markRead(ctx, userId, body.gameId),
};
