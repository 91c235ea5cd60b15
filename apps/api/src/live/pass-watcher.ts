import { Refusal } from "@rtgo/shared";
import type { Context } from "../context";
import type { Feeds } from "./feeds";
import type { Pass, PassWatcher } from "./passes";
import type { PositionIntake } from "./positions";
import { showPaused } from "./sharing";

/** What happens to a player's traffic when their access is in doubt, holds, or ends. */
export function createPassWatcher(ctx: Context, feeds: Feeds, intake: PositionIntake): PassWatcher {
  const eachSocket = (action: "hold" | "release") => (pass: Pass) => {
    const audience = feeds.of(pass.gameId)?.audience;
    for (const socket of audience?.socketsOf(pass.userId) ?? [])
      audience?.[action](socket, "doubt");
  };

  async function pause({ gameId, userId }: Pass) {
    // A fix that was let in just before would otherwise undo the pause.
    await intake.flush();
    await showPaused(ctx, gameId, userId);
  }

  return {
    doubted: eachSocket("hold"),
    confirmed: eachSocket("release"),
    lost(pass, error) {
      const { gameId, userId } = pass;
      const sockets = feeds.evict(gameId, userId);
      if (!(error instanceof Refusal)) {
        // Nothing is known, so the phones reconnect and ask again.
        ctx.log.warn({ err: error }, "could not check a player's access");
        for (const socket of sockets) socket.conn.close();
        return;
      }
      if (error.code === "game_over") {
        for (const socket of sockets) socket.emit("game:state", { gameId, state: "ended" });
        return;
      }
      if (error.code === "entitlement_required") {
        const payload = { gameId };
        ctx.publish("toUsers", { userIds: [userId], event: "entitlement:stopped", payload });
      } else for (const socket of sockets) socket.emit("player:left", { gameId, userId });
      pause(pass).catch((err) => ctx.log.error({ err }, "could not show a player as paused"));
    },
  };
}
