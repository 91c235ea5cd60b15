import type { GameId } from "@rtgo/shared";
import type { DefaultEventsMap, Server, Socket } from "socket.io";
import type { Caller } from "../tokens";

interface SocketData extends Caller {
  /** The games that this socket follows. */
  gameIds: Set<GameId>;
}

type Events = DefaultEventsMap;

export type SocketServer = Server<Events, Events, Events, SocketData>;
export type PlayerSocket = Socket<Events, Events, Events, SocketData>;
