import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { pageOf, pageQuerySchema } from "../common/fields";
import { gameIdSchema } from "../common/ids";
import { LIMITS } from "../common/limits";
import { personSchema } from "../users/contract";
import { noticeContentSchema } from "./kinds";

export const noticeSchema = z
  .object({
    id: z.string(),
    gameId: gameIdSchema.nullable(),
    /** Who caused it. */
    actor: personSchema.nullable(),
    createdAt: z.string(),
    /** `shown` once a phone has announced it, and `read` once the user has looked. */
    status: z.enum(["new", "shown", "read"]),
  })
  .and(noticeContentSchema)
  .meta({ id: "Notice" });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeEndpoints = {
  listNotices: {
    method: "get",
    path: "/notices",
    summary: "The caller's notices, newest first",
    access: "free",
    query: pageQuerySchema.extend({ status: z.literal("new").optional() }),
    response: pageOf(noticeSchema).extend({
      /** On all pages together. */
      unreadCount: z.number().default(0),
    }),
    refreshOn: ["friends", "notices"],
  },
  markNoticesShown: {
    method: "post",
    path: "/notices/shown",
    summary: "Record that a phone has announced these notices, so that none does again",
    access: "free",
    body: z.object({ ids: z.array(z.guid()).min(1).max(LIMITS.maxPageItems) }),
  },
  markNoticesRead: {
    method: "post",
    path: "/notices/read",
    summary: "Mark the caller's notices as read: all, or those about one game",
    access: "free",
    body: z.object({ gameId: gameIdSchema.optional() }),
  },
} as const satisfies EndpointTable;
