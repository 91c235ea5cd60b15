import {
  type Ack,
  type AckResult,
  type ClientEventName,
  type ClientPayload,
  type ClientToServer,
  type Clock,
  type ErrorBody,
  type ServerEventName,
  type ServerPayloads,
  type ServerToClient,
} from "@rtgo/shared";
import { io, type Socket } from "socket.io-client";
import { createStore, type StoreApi } from "zustand/vanilla";
import { backoffMs } from "../common/backoff";
import { NoConnection, toRefusal } from "../common/failures";
import { createHooks } from "../common/hooks";
import type { Device } from "../ports";
import type { Api, Credentials } from "../rest/api";
import { isWorthTrying } from "./network";

/** `connecting` is only the first try. After a failure it is `offline` until one succeeds. */
export type ConnectionStatus = "connecting" | "online" | "offline";

type Send = <Name extends ClientEventName>(
  event: Name,
  payload: ClientPayload<Name>,
) => Promise<AckResult<Name>>;

export interface Connection {
  store: StoreApi<{ status: ConnectionStatus }>;
  on<Name extends ServerEventName>(
    event: Name,
    listener: (payload: ServerPayloads[Name]) => void,
  ): () => void;
  /** Runs after every connect. Whatever the server sent in between was missed. */
  onConnected(hook: () => unknown): () => void;
  /** Sends over the socket alone. Throws a `Refusal` or `NoConnection`. */
  emit: Send;
  /** The same, but over REST while no socket is up. */
  deliver: Send;
  /** Tries now instead of at the end of the wait. */
  retry(): void;
  /** The link is known to be back, so a try that began while it was silent is given up for a new one. */
  reconnect(): void;
  close(): void;
}

interface ConnectionOptions {
  baseUrl: string;
  api: Api;
  credentials: Credentials;
  device: Pick<Device, "network" | "foreground">;
  clock: Clock;
  timeoutMs: number;
  report(error: unknown): void;
}

function readAck<Name extends ClientEventName>(ack: Ack<Name>): AckResult<Name> {
  if (ack.ok) return ack;
  throw toRefusal(ack.error);
}

export function createConnection(options: ConnectionOptions): Connection {
  const { api, credentials, device, clock, timeoutMs } = options;
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: "connecting" }));
  const connected = createHooks(options.report);
  let token = "";
  let failures = 0;
  let attempts = 0;
  let justRenewed = false;
  let phase: "waiting" | "trying" | "closed" = "waiting";
  let cancelTimer = () => {};

  // Socket.IO's own reconnection gives up after a refused handshake, so one loop here does it all.
  const socket: Socket<ServerToClient, ClientToServer> = io(options.baseUrl, {
    transports: ["websocket"],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: timeoutMs,
    auth: (send) => send({ token }),
  });

  function connect() {
    if (phase !== "waiting") return;
    cancelTimer();
    if (!isWorthTrying(device.network)) return store.setState({ status: "offline" });
    phase = "trying";
    attempts += 1;
    token = credentials.accessToken();
    // The socket's timeout covers only the transport, not the handshake that follows.
    cancelTimer = clock.after(2 * timeoutMs, () => drop());
    socket.connect();
  }

  function drop(cause?: ErrorBody) {
    if (phase !== "trying") return;
    phase = "waiting";
    cancelTimer();
    socket.disconnect();
    cancelTimer = clock.after(backoffMs(failures++), connect);
    // A token that has run out is no outage, unless its successor is turned down too.
    const needsToken = cause?.code === "unauthenticated" && !justRenewed;
    justRenewed = needsToken;
    store.setState({ status: needsToken && failures === 1 ? "connecting" : "offline" });
    if (!needsToken) return;
    credentials.renew(token).then(connect, () => {
      justRenewed = false;
      if (phase === "waiting") store.setState({ status: "offline" });
    });
  }

  socket.on("connect", () => {
    cancelTimer();
    failures = 0;
    justRenewed = false;
    store.setState({ status: "online" });
    void connected.run();
  });
  socket.on("connect_error", (error: Error & { data?: ErrorBody }) => drop(error.data));
  socket.on("disconnect", (reason) => {
    // The server hangs up when the session ends. The next handshake finds that out.
    if (reason !== "io server disconnect" || phase !== "trying") return drop();
    phase = "waiting";
    store.setState({ status: "connecting" });
    cancelTimer = clock.after(0, connect);
  });

  const subscriptions = [
    device.network.onChange((hasNetwork) => (hasNetwork ? connect() : drop())),
    device.foreground.onChange((onScreen) => onScreen && connect()),
  ];

  const emit: Send = async (event, payload) => {
    if (!socket.connected) throw new NoConnection();
    const attempt = attempts;
    const ack: Ack<typeof event> = await (socket as Socket)
      .timeout(timeoutMs)
      .emitWithAck(event, payload)
      .catch(() => {
        // Socket.IO can take 45 s to notice a dead link. A missing ack tells sooner.
        if (attempt === attempts) drop();
        throw new NoConnection();
      });
    if (!ack.ok && ack.error.code === "unauthenticated" && attempt === attempts) drop(ack.error);
    return readAck(ack);
  };

  /** A call that began on a silent link would hold up its queue long after the link is back. */
  function unlessConnected<T>(call: Promise<T>): Promise<T | undefined> {
    return new Promise((resolve, reject) => {
      const giveUp = () => resolve(undefined);
      socket.once("connect", giveUp);
      void call.then(resolve, reject).finally(() => socket.off("connect", giveUp));
    });
  }

  return {
    store,
    on(event, listener) {
      socket.on(event, listener as never);
      return () => socket.off(event, listener as never);
    },
    onConnected: connected.add,
    emit,
    async deliver(event, payload) {
      if (socket.connected) return emit(event, payload);
      const ack = await unlessConnected(api.deliverEvent({ body: { event, payload } }));
      if (!ack) return emit(event, payload);
      connect();
      return readAck(ack as Ack<typeof event>);
    },
    retry: connect,
    reconnect() {
      if (!socket.connected) drop();
      connect();
    },
    close() {
      phase = "closed";
      cancelTimer();
      for (const unsubscribe of subscriptions) unsubscribe();
      socket.disconnect();
      store.setState({ status: "offline" });
    },
  };
}
