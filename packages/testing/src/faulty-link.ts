import { type Clock, type Reading, unpackFixes } from "@rtgo/shared";
import type { ServerWebSocket } from "bun";

/** A REST call or its answer, or a socket event or its ack. */
export interface Crossing {
  to: "server" | "phone";
  /** `POST /auth/refresh`, or an event's name. An answer has its question's name. */
  name: string;
  isAnswer: boolean;
  /** As JSON. */
  body: string;
  /** For an answer, the body of what it answers. */
  question?: string;
}

/**
 * `cut` loses the message and closes the connection. `silence` loses it and everything after it
 * while the connection looks open. A number is a delay in milliseconds.
 */
export type Fate = "pass" | "cut" | "silence" | "duplicate" | number;

interface FaultyLink {
  url: string;
  clock: Clock;
  decide(crossing: Crossing): Fate;
  /** Gives the next matching message this fate, and settles when that has happened. */
  once(fate: Fate, matches: Partial<Crossing>): Promise<void>;
  /** Everything that reached the link, whatever its fate. */
  log: Crossing[];
  /** Socket traffic and REST bodies, without TCP, TLS and HTTP headers. */
  traffic: Record<Crossing["to"], { messages: number; bytes: number }>;
  /** While this is false, a new socket is silent from the start, and stays so. */
  answersHandshakes: boolean;
  cutSockets(): void;
  /** Closes the sockets that have gone silent, as the heartbeat would within 45 s. */
  cutSilentSockets(): void;
  stop(): void;
}

interface Pipe {
  path: string;
  upstream?: WebSocket;
  silent: boolean;
  /** By ack number. */
  asked: Map<string, Crossing>;
  /** Keeps each direction in order, as TCP does. */
  turns: Record<Crossing["to"], Promise<void>>;
}

/** The fixes that a phone sent in a crossing, or in its question, by socket or by REST. */
export function fixesSentIn({ name, body, question = body }: Crossing): Reading[] {
  if (name !== "fixes" && name !== "POST /live/events") return [];
  const sent = JSON.parse(question);
  const packed = name === "fixes" ? sent : sent.event === "fixes" && sent.payload;
  return packed ? unpackFixes(packed).fixes : [];
}

const EVENT_OR_ACK = /^4([23])(\d*)(\[.*)$/s;
const SILENCE_MS = 60_000;

/** A loopback proxy between one phone and a test server, which mistreats what a test tells it to. */
export function startFaultyLink(server: { url: string; clock: Clock }): FaultyLink {
  const sockets = new Set<ServerWebSocket<Pipe>>();
  const planned: { fate: Fate; matches: Partial<Crossing>; done(): void }[] = [];

  function count(to: Crossing["to"], text: string) {
    link.traffic[to].messages += 1;
    link.traffic[to].bytes += Buffer.byteLength(text);
  }

  function fateOf(crossing: Crossing): Fate {
    link.log.push(crossing);
    const index = planned.findIndex(({ matches }) => Bun.deepMatch(matches, crossing));
    const [plan] = index < 0 ? [] : planned.splice(index, 1);
    plan?.done();
    return plan?.fate ?? link.decide(crossing);
  }

  async function lose(fate: "cut" | "silence", { signal }: Request) {
    const abandoned = AbortSignal.any([signal, AbortSignal.timeout(SILENCE_MS)]);
    if (fate === "silence" && !signal.aborted) {
      await new Promise((resolve) => abandoned.addEventListener("abort", resolve));
    }
    return new Response(null, { status: 502 });
  }

  async function relayCall(request: Request) {
    const { pathname, search } = new URL(request.url);
    const { method, headers } = request;
    const name = `${method} ${pathname}`;
    const sent = method === "GET" ? undefined : Buffer.from(await request.arrayBuffer());
    const forward = () => fetch(server.url + pathname + search, { method, headers, body: sent });

    const question = String(sent ?? "");
    count("server", question);
    const there = fateOf({ to: "server", name, isAnswer: false, body: question });
    if (there === "cut" || there === "silence") return lose(there, request);
    if (typeof there === "number") await Bun.sleep(there);
    const [answer] = await Promise.all([forward(), there === "duplicate" && forward()]);
    const body = Buffer.from(await answer.arrayBuffer());

    count("phone", String(body));
    const back = fateOf({ to: "phone", name, isAnswer: true, body: String(body), question });
    if (back === "cut" || back === "silence") return lose(back, request);
    if (typeof back === "number") await Bun.sleep(back);
    const type = answer.headers.get("content-type") ?? "text/plain";
    return new Response(body, { status: answer.status, headers: { "content-type": type } });
  }

  function socketFate({ asked }: Pipe, to: Crossing["to"], packet: string): Fate {
    const [, type, ackId = "", list] = EVENT_OR_ACK.exec(packet) ?? [];
    if (!list) return "pass";
    const isAnswer = type === "3";
    const parts = JSON.parse(list);
    const question = isAnswer ? asked.get(ackId) : undefined;
    const name = question?.name ?? parts[0];
    const body = JSON.stringify(parts.at(-1));
    const crossing = { to, name, isAnswer, body, question: question?.body };
    if (!isAnswer && ackId) asked.set(ackId, crossing);
    return fateOf(crossing);
  }

  function relayPacket(phone: ServerWebSocket<Pipe>, to: Crossing["to"], packet: string) {
    const pipe = phone.data;
    count(to, packet);
    const fate = socketFate(pipe, to, packet);
    pipe.turns[to] = pipe.turns[to].then(async () => {
      if (fate === "cut") phone.terminate();
      if (fate === "cut" || fate === "silence") pipe.silent = true;
      if (typeof fate === "number") await Bun.sleep(fate);
      const receiver = to === "phone" ? phone : pipe.upstream;
      if (pipe.silent || receiver?.readyState !== WebSocket.OPEN) return;
      receiver.send(packet);
      if (fate === "duplicate") receiver.send(packet);
    });
  }

  const proxy = Bun.serve<Pipe>({
    hostname: "127.0.0.1",
    port: 0,
    fetch(request, self) {
      const { pathname, search } = new URL(request.url);
      const turns = { server: Promise.resolve(), phone: Promise.resolve() };
      const data = {
        path: pathname + search,
        silent: !link.answersHandshakes,
        asked: new Map(),
        turns,
      };
      if (self.upgrade(request, { data })) return undefined;
      return relayCall(request).catch(() => lose("cut", request));
    },
    websocket: {
      open(phone) {
        const upstream = new WebSocket(server.url.replace("http", "ws") + phone.data.path);
        upstream.addEventListener("message", ({ data }) => relayPacket(phone, "phone", data));
        upstream.addEventListener("close", () => phone.data.turns.phone.then(() => phone.close()));
        phone.data.upstream = upstream;
        sockets.add(phone);
      },
      message: (phone, packet) => relayPacket(phone, "server", String(packet)),
      close(phone) {
        sockets.delete(phone);
        void phone.data.turns.server.then(() => phone.data.upstream?.close());
      },
    },
  });

  const link: FaultyLink = {
    url: proxy.url.origin,
    clock: server.clock,
    decide: () => "pass",
    once: (fate, matches) => new Promise((done) => planned.push({ fate, matches, done })),
    answersHandshakes: true,
    log: [],
    traffic: { server: { messages: 0, bytes: 0 }, phone: { messages: 0, bytes: 0 } },
    cutSockets: () => sockets.forEach((phone) => phone.terminate()),
    cutSilentSockets: () => sockets.forEach((phone) => phone.data.silent && phone.terminate()),
    stop() {
      link.cutSockets();
      void proxy.stop(true);
    },
  };
  return link;
}
