import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { pageOf, pageQuerySchema } from "../common/fields";
import { gameParamsSchema } from "../games/contract";
import { liveSnapshotSchema, positionSchema } from "./contract";
import { CLIENT_EVENTS, type ClientEventName } from "./events";

export const liveEndpoints = {
  listFriendStatuses: {
    method: "get",
    path: "/friends/status",
    summary: "The newest position of each friend who is in a live game with the caller",
    access: "gated:account",
    query: pageQuerySchema,
    response: pageOf(positionSchema),
    refreshOn: ["friends", "entitlement"],
  },
  getLiveSnapshot: {
    method: "get",
    path: "/games/{id}/live",
    summary: "The players, the newest position of each, and the markers",
    access: "gated:live",
    params: gameParamsSchema,
    query: z.object({ brief: z.literal("true").optional() }),
    response: liveSnapshotSchema,
    refreshOn: ["erasure"],
  },
  deliverEvent: {
    method: "post",
    path: "/live/events",
    summary: "Send a socket event with no socket, as the background task does. Answers its ack.",
    access: "gated:content",
    body: z.object({
      event: z.enum(Object.keys(CLIENT_EVENTS) as ClientEventName[]),
      payload: z.unknown(),
    }),
    response: z.looseObject({ ok: z.boolean() }),
  },
} as const satisfies EndpointTable;
