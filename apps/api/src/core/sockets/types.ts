import type { ClientToServer, GameId } from "@rtgo/shared";
import type { Server, Socket } from "socket.io";
import type { Caller } from "../tokens";

interface SocketData extends Caller {
  /** The games that this socket follows. */
  gameIds: Set<GameId>;
}

/** So that a bare `emit` does not compile. Events leave through `emitTo`, which parses them. */
type NoEvents = Record<never, never>;

export type SocketServer = Server<ClientToServer, NoEvents, NoEvents, SocketData>;
export type PlayerSocket = Socket<ClientToServer, NoEvents, NoEvents, SocketData>;
