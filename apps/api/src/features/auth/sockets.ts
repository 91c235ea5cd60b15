import { MINUTE, type UserId } from "@rtgo/shared";
import { sql } from "drizzle-orm";
import type { Bus } from "../../core/bus";
import type { Context } from "../../core/context";
import { toRefusal } from "../../core/http/refusals";
import { createRunningWork } from "../../core/running-work";
import type { PlayerSocket, SocketServer } from "../../core/sockets/types";
import { userRoom } from "../../core/sockets/users";
import { authenticate } from "./authenticate";
import { sessions } from "./schema";

/**
 * Lets in signed-in users alone, and cuts their sockets when their session ends. What it answers
 * waits for the handshakes under way.
 */
export function authenticateSockets(ctx: Context, bus: Bus, io: SocketServer) {
  /** Ids of sessions and accounts, for a handshake that read its session just before it ended. */
  const justEnded = new Set<string>();

  const handshakes = createRunningWork();

  async function identify(socket: PlayerSocket) {
    const { token } = socket.handshake.auth;
    const caller = await authenticate(ctx, typeof token === "string" ? token : "");
    await ctx.limiter.spend("connect", caller.userId);
    socket.data = { ...caller, gameIds: new Set() };
  }

  function cutIfEnded(socket: PlayerSocket | undefined) {
    if (!socket) return;
    const { sessionId, userId } = socket.data;
    if (justEnded.has(sessionId) || justEnded.has(userId)) socket.disconnect(true);
  }

  function end(userId: UserId, ids: string[]) {
    for (const id of ids) justEnded.add(id);
    setTimeout(() => ids.forEach((id) => justEnded.delete(id)), MINUTE).unref();
    const { adapter, sockets } = io.sockets;
    for (const id of adapter.rooms.get(userRoom(userId)) ?? []) cutIfEnded(sockets.get(id));
  }

  io.use((socket, next) => {
    handshakes.track(identify(socket)).then(
      () => next(),
      (error) => {
        const { message, body } = toRefusal(error, ctx.log);
        next(Object.assign(new Error(message), { data: body }));
      },
    );
  });

  io.on("connection", (socket) => {
    void socket.join(userRoom(socket.data.userId));
    cutIfEnded(socket);
  });

  bus.subscribe("sessionsEnded", ({ userId, sessionIds }) => end(userId, sessionIds));
  bus.subscribe("accountDeleted", ({ userId }) => end(userId, [userId]));
  bus.subscribe("eventsMissed", async () => {
    const sockets = [...io.sockets.sockets.values()];
    const ids = sql.param(sockets.map(({ data }) => data.sessionId));
    try {
      const rows = await ctx.db
        .select({ id: sessions.id })
        .from(sessions)
        .where(sql`${sessions.id} = any(${ids})`);
      const open = new Set(rows.map(({ id }) => id));
      for (const socket of sockets) if (!open.has(socket.data.sessionId)) socket.disconnect(true);
    } catch (err) {
      // Nothing is known, so the phones reconnect and are checked then.
      ctx.log.warn({ err }, "could not check the open sessions");
      for (const socket of sockets) socket.conn.close();
    }
  });
  return handshakes.settled;
}
