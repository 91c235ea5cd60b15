import type { Server as HttpServer } from "node:http";
import { LIMITS, SECOND } from "@rtgo/shared";
import { Server } from "socket.io";
import type { SocketServer } from "./types";

export function createSocketServer(http: HttpServer): SocketServer {
  return new Server(http, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    connectTimeout: 20 * SECOND,
  });
}

/** Closes the transports, after what they still have to send. Phones then reconnect unaided. */
export function closeSockets(io: SocketServer) {
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
  io.engine.close();
}
