import { Refusal } from "@rtgo/shared";
import type { Context } from "../../../core/context";
import { emitTo } from "../../../core/sockets/emit";
import type { Feeds } from "../broadcast/feeds";
import { isLapse, type SharingStops } from "../sharing/stop-sharing";
import type { Pass, PassWatcher } from "./passes";

/** What happens to a player's traffic when their access is being checked again, holds, or ends. */
export function createPassWatcher(ctx: Context, feeds: Feeds, stops: SharingStops): PassWatcher {
  const eachSocket = (action: "hold" | "release") => (pass: Pass) => {
    const followers = feeds.of(pass.gameId)?.followers;
    for (const socket of followers?.socketsOf(pass.userId) ?? [])
      followers?.[action](socket, "recheck");
  };

  return {
    unconfirmed: eachSocket("hold"),
    confirmed: eachSocket("release"),
    refused({ gameId, userId }, error) {
      if (isLapse(error)) stops.pause(gameId, userId);
    },
    lost({ gameId, userId }, error) {
      const sockets = feeds.evict(gameId, userId);
      if (!(error instanceof Refusal)) {
        // Nothing is known, so the phones reconnect and ask again.
        ctx.log.warn({ err: error }, "could not check a player's access");
        for (const socket of sockets) socket.conn.close();
        return;
      }
      if (error.code === "game_over") {
        for (const socket of sockets) emitTo(socket, "game:state", { gameId, state: "ended" });
        return;
      }
      if (isLapse(error)) {
        const payload = { gameId };
        ctx.publish("toUsers", { userIds: [userId], event: "entitlement:stopped", payload });
        stops.pause(gameId, userId);
        return;
      }
      for (const socket of sockets) emitTo(socket, "player:left", { gameId, userId });
      stops.hide(gameId, userId);
    },
  };
}
