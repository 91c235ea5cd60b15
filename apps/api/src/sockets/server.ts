import type { Server as HttpServer } from "node:http";
import { LIMITS, SECOND } from "@rtgo/shared";
import { Server } from "socket.io";
import type { PlayerSocket, SocketServer } from "./types";

/** Room for the largest snapshot, and for minutes of the largest game. */
const MOST_UNREAD_BYTES = 2 * 1024 * 1024;

/** A phone that stops reading is dropped, and takes a snapshot when it is back. */
function dropIfBehind({ conn }: PlayerSocket) {
  let unread = 0;
  conn.on("packetCreate", ({ data }: { data?: string }) => {
    unread = conn.transport.writable ? 0 : unread + (data?.length ?? 0);
    if (unread > MOST_UNREAD_BYTES) conn.close(true);
  });
}

export function createSocketServer(http: HttpServer): SocketServer {
  const io: SocketServer = new Server(http, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    connectTimeout: 20 * SECOND,
  });
  io.on("connection", dropIfBehind);
  return io;
}

/** Closes the transports, after what they still have to send. Phones then reconnect unaided. */
export function closeSockets(io: SocketServer) {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
  io.engine.close();
}
