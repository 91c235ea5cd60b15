import type { RefreshTopic, ServerEventName, ServerPayloads, UserId } from "@rtgo/shared";
import type { Bus } from "../bus";
import { emitTo } from "./emit";
import type { SocketServer } from "./types";

export const userRoom = (userId: UserId) => `user:${userId}`;

const MISSED_TOPICS: RefreshTopic[] = ["games", "friends", "entitlement"];

/** Sends users the events that are free, whichever game they follow. */
export function informUsers(bus: Bus, io: SocketServer) {
  function send<Name extends ServerEventName>(
    userIds: UserId[],
    event: Name,
    payload: ServerPayloads[Name],
  ) {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length > 0) emitTo(io.to(userIds.map(userRoom)), event, payload);
  }

  bus.subscribe("toUsers", ({ userIds, event, payload }) => send(userIds, event, payload));
  bus.subscribe("gameStateChanged", ({ userIds, ...change }) =>
    send(userIds, "game:state", change),
  );
  bus.subscribe("grantToAllChanged", () => emitTo(io, "refresh", { topic: "entitlement" }));
  bus.subscribe("eventsMissed", () => {
    for (const topic of MISSED_TOPICS) emitTo(io, "refresh", { topic });
  });
}
