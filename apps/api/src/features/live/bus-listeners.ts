import type { Bus } from "../../core/bus";
import { emitTo } from "../../core/sockets/emit";
import type { SocketServer } from "../../core/sockets/types";
import { userRoom } from "../../core/sockets/users";
import type { Feeds } from "./broadcast/feeds";
import type { Passes } from "./passes/passes";
import type { SharingStops } from "./sharing/stop-sharing";

/** Turns what happened, on any server, into what this server's players are sent or denied. */
export function subscribeLive(
  bus: Bus,
  io: SocketServer,
  passes: Passes,
  feeds: Feeds,
  stops: SharingStops,
) {
  bus.subscribe("seatsChanged", ({ gameId, changes }) => feeds.of(gameId)?.frames.add(changes));
  bus.subscribe("seatsMissed", ({ gameId }) => {
    const feed = feeds.of(gameId);
    return feed && feeds.keepUp(feed, feed.rereadSeats());
  });
  bus.subscribe("playerSeated", ({ gameId, player }) => feeds.of(gameId)?.showPlayer(player));
  bus.subscribe("markerChanged", (marker) =>
    feeds.of(marker.gameId)?.followers.send("marker", marker),
  );
  bus.subscribe("messageSent", (message) => {
    const feed = feeds.of(message.gameId);
    return feed && feeds.keepUp(feed, feed.chat.offer(message));
  });

  bus.subscribe("entitlementChanged", ({ userId }) => {
    passes.recheck({ userId });
    stops.pauseIfLapsed(userId);
  });

  bus.subscribe("grantToAllChanged", () => {
    passes.recheck({});
    stops.pauseIfLapsed();
  });

  bus.subscribe("gameStateChanged", ({ gameId, state }) => {
    if (state === "live") return;
    feeds.evict(gameId);
    passes.recheck({ gameId });
  });

  bus.subscribe("membershipChanged", ({ gameId, userId, member }) => {
    const feed = feeds.of(gameId);
    if (member) return feed && feeds.keepUp(feed, feed.rereadPlayer(userId));
    feeds.evict(gameId, userId);
    passes.recheck({ userId, gameId });
    stops.hide(gameId, userId);
    feed?.dropPlayer(userId);
    // Also to a phone that is in a pocket, and sends without following the game.
    emitTo(io.to(userRoom(userId)), "player:left", { gameId, userId });
    return undefined;
  });

  bus.subscribe("profileChanged", ({ userId }) => {
    for (const feed of feeds.all()) {
      if (feed.hasPlayer(userId)) void feeds.keepUp(feed, feed.rereadPlayer(userId));
    }
  });

  bus.subscribe("accountDeleted", ({ userId }) => {
    passes.recheck({ userId });
    for (const feed of feeds.all()) feed.dropPlayer(userId);
  });

  bus.subscribe("eventsMissed", ({ since }) => {
    passes.recheck({});
    for (const feed of feeds.all()) void feeds.keepUp(feed, feed.catchUp(since));
  });
}
