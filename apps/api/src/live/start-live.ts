import type { Bus } from "../bus";
import type { Context } from "../context";
import { createDispatcher, type Dispatch } from "../sockets/dispatcher";
import type { Sockets } from "../sockets/server";
import type { PlayerSocket } from "../sockets/types";
import { createEventHandlers } from "./event-handlers";
import { createFeeds } from "./feeds";
import { createPassWatcher } from "./pass-watcher";
import { createPasses } from "./passes";
import { createPositionIntake } from "./positions";
import { createSharingStops } from "./stop-sharing";
import { subscribeLive } from "./subscriptions";

interface Live {
  dispatch: Dispatch;
  /** Refuses new events, and answers those under way. */
  stop(): Promise<void>;
}

export function startLive(ctx: Context, bus: Bus, { io, rooms }: Sockets): Live {
  const feeds = createFeeds(ctx, rooms, bus);
  const intake = createPositionIntake(ctx, () => io.sockets.sockets.size);
  const stops = createSharingStops(ctx, intake);
  const passes = createPasses(ctx, createPassWatcher(ctx, feeds, stops));
  const dispatcher = createDispatcher(ctx, passes, createEventHandlers(ctx, passes, feeds, intake));
  subscribeLive(bus, io, passes, feeds, stops);
  bus.subscribe("sharingPhoneChanged", (player) => passes.doubt(player));
  bus.subscribe("relayChanged", ({ listening }) => dispatcher.trustPasses(listening));

  io.on("connection", (socket: PlayerSocket) => {
    socket.onAny(dispatcher.listenerFor(socket));
    socket.on("disconnect", () => {
      for (const gameId of socket.data.gameIds) feeds.unfollow(socket, gameId);
    });
  });

  return {
    dispatch: dispatcher.dispatch,
    async stop() {
      await Promise.all([dispatcher.drain(), intake.flush()]);
      await passes.stop();
      await stops.close();
    },
  };
}
