import type { RefreshTopic, UserId } from "@rtgo/shared";
import type { Bus } from "../bus";
import type { SocketServer } from "./types";

export const userRoom = (userId: UserId) => `user:${userId}`;

const MISSED_TOPICS: RefreshTopic[] = ["games", "friends", "entitlement"];

/** Sends users the events that are free, whichever game they follow. */
export function informUsers(bus: Bus, io: SocketServer) {
  function send(userIds: UserId[], event: string, payload: unknown) {
    // With no room named, Socket.IO would send to everyone.
    if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
  }

  bus.subscribe("toUsers", ({ userIds, event, payload }) => send(userIds, event, payload));
  bus.subscribe("gameStateChanged", ({ userIds, ...change }) =>
    send(userIds, "game:state", change),
  );
  bus.subscribe("grantToAllChanged", () => void io.emit("refresh", { topic: "entitlement" }));
  bus.subscribe("eventsMissed", () => {
    for (const topic of MISSED_TOPICS) io.emit("refresh", { topic });
  });
}
