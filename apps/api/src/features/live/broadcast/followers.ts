import type { GameId, ServerEventName, ServerPayloads, UserId } from "@rtgo/shared";
import { emitTo } from "../../../core/sockets/emit";
import type { Rooms } from "../../../core/sockets/server";
import type { PlayerSocket } from "../../../core/sockets/types";

/** Why a socket is sent nothing for now: its snapshot is being read, or its pass is being checked again. */
type Hold = "joining" | "recheck";

interface Withheld {
  holds: Set<Hold>;
  events: [ServerEventName, ServerPayloads[ServerEventName]][];
}

const MAX_WITHHELD = 2000;

/** This server's sockets that follow one game. A socket on hold gets its events late, or never. */
export function createFollowers(rooms: Rooms, gameId: GameId) {
  const room = `game:${gameId}`;
  const everyone = rooms.to(room);
  const sockets = new Set<PlayerSocket>();
  /** Phones in a pocket. They stay out of the room, and are sent `chat` one by one. */
  const chatReaders = new Set<PlayerSocket>();
  const onHold = new Map<PlayerSocket, Withheld>();

  function withhold<Name extends ServerEventName>(
    socket: PlayerSocket,
    event: Name,
    payload: ServerPayloads[Name],
  ) {
    if (event !== "chat" && chatReaders.has(socket)) return;
    const { events } = onHold.get(socket) ?? {};
    if (!events) emitTo(socket, event, payload);
    // The phone reconnects, and takes a snapshot.
    else if (events.push([event, payload]) > MAX_WITHHELD) socket.conn.close();
  }

  const socketsOf = (...userIds: UserId[]) =>
    [...sockets].filter((socket) => userIds.includes(socket.data.userId));

  return {
    socketsOf,
    all: () => [...sockets],
    isEmpty: () => sockets.size === 0,

    add(socket: PlayerSocket, { chatOnly }: { chatOnly: boolean }) {
      sockets.add(socket);
      if (chatOnly) chatReaders.add(socket);
      else chatReaders.delete(socket);
    },

    remove(socket: PlayerSocket) {
      sockets.delete(socket);
      chatReaders.delete(socket);
      onHold.delete(socket);
      rooms.leave(socket, room);
    },

    hold(socket: PlayerSocket, hold: Hold) {
      const withheld = onHold.get(socket) ?? { holds: new Set(), events: [] };
      withheld.holds.add(hold);
      onHold.set(socket, withheld);
      rooms.leave(socket, room);
    },

    release(socket: PlayerSocket, hold: Hold) {
      const withheld = onHold.get(socket);
      if (!withheld?.holds.delete(hold) || withheld.holds.size > 0) return;
      onHold.delete(socket);
      if (!chatReaders.has(socket)) rooms.join(socket, room);
      for (const [event, payload] of withheld.events) emitTo(socket, event, payload);
    },

    send<Name extends ServerEventName>(event: Name, payload: ServerPayloads[Name]) {
      emitTo(everyone, event, payload);
      for (const socket of onHold.keys()) withhold(socket, event, payload);
      if (event !== "chat") return;
      for (const socket of chatReaders) if (!onHold.has(socket)) emitTo(socket, event, payload);
    },

    sendTo<Name extends ServerEventName>(
      userIds: UserId[],
      event: Name,
      payload: ServerPayloads[Name],
    ) {
      for (const socket of socketsOf(...userIds)) withhold(socket, event, payload);
    },
  };
}
