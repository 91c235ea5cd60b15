import type { Ack, ClientEventName, ServerEventName, ServerPayloads } from "@rtgo/shared";
import { io, type Socket } from "socket.io-client";
import { eventually } from "./eventually";

/** A socket that follows none of the app's rules, and keeps all that it is sent. */
export interface RawSocket {
  socket: Socket;
  emit<Name extends ClientEventName>(event: Name, payload: unknown): Promise<Ack<Name>>;
  received<Name extends ServerEventName>(event: Name): ServerPayloads[Name][];
  /** The first such event that matches, whether it came already or comes later. */
  waitFor<Name extends ServerEventName>(
    event: Name,
    matches?: (payload: ServerPayloads[Name]) => boolean,
  ): Promise<ServerPayloads[Name]>;
}

export async function connectRawSocket(url: string, token: string): Promise<RawSocket> {
  const socket = io(url, {
    transports: ["websocket"],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const log: { event: string; payload: never }[] = [];
  socket.onAny((event, payload) => log.push({ event, payload: payload as never }));
  await new Promise<void>((resolve, reject) =>
    socket.once("connect", resolve).once("connect_error", reject),
  );

  const received = (event: string) =>
    log.filter((entry) => entry.event === event).map((entry) => entry.payload);
  return {
    socket,
    received,
    emit: (event, payload) => socket.timeout(15_000).emitWithAck(event as string, payload),
    waitFor: (event, matches = () => true) =>
      eventually(() => {
        const found = received(event).find(matches);
        if (found === undefined) throw new Error(`No matching "${event}" arrived`);
        return found;
      }),
  };
}
