import {
  type Ack,
  type ClientEventName,
  type Clock,
  decodePositionFrame,
  type GameId,
  packFixes,
  type Reading,
  toIso,
} from "@rtgo/shared";
import { eventually } from "./eventually";
import { makeLiveGame } from "./games";
import type { RawSocket } from "./raw-socket";
import { makeUser, type TestUser } from "./test-user";

interface Host {
  url: string;
  clock: Pick<Clock, "now">;
}

/** The result in an ack. Throws for a refusal. */
export function accepted<Name extends ClientEventName>(ack: Ack<Name>) {
  if (!ack.ok) throw new Error(`Refused with ${ack.error.code}: ${ack.error.message}`);
  return ack as Extract<Ack<Name>, { ok: true }>;
}

export const fixAt = (recordedAt: number, fields: object = {}) => ({
  clientId: crypto.randomUUID(),
  lat: 45.76,
  lng: 4.84,
  accuracyM: 5,
  speedMps: 1.4,
  headingDeg: 90,
  batteryPct: 80,
  charging: false,
  recordedAt: toIso(recordedAt),
  sharing: true,
  ...fields,
});

/** The payload of a `fixes` event, with the values of `fixAt` where none are given. */
export const packedAt = (gameId: GameId, recordedAt: number, ...fixes: Partial<Reading>[]) =>
  packFixes({
    gameId,
    takeOver: false,
    fixes: (fixes.length > 0 ? fixes : [{}]).map((fix) => ({
      ...fixAt(recordedAt),
      recordedAt,
      ...fix,
    })),
  });

export type RawPlayer = Awaited<ReturnType<typeof connectPlayer>>;

/** A raw socket, with each event of one game a short call. It has not joined yet. */
export async function connectPlayer(host: Host, user: TestUser, gameId: GameId) {
  const raw: RawSocket = await user.connect(host);
  const send = <Name extends ClientEventName>(event: Name, fields: object = {}) =>
    raw.emit(event, { gameId, clientId: crypto.randomUUID(), ...fields });
  const seen = () =>
    raw.received("position").flatMap((frame) => decodePositionFrame(frame).positions);

  return {
    ...user,
    ...raw,
    sendEvent: send,
    join: async () => accepted(await send("game:join")),
    move: (fields: object = {}) => send("position", fixAt(host.clock.now(), fields)),
    say: (text: string, fields: object = {}) =>
      send("chat:send", { channel: "public", kind: "text", text, ...fields }),
    mark: (name: string, fields: object = {}) =>
      send("marker:add", { name, category: "rally", lat: 45.7, lng: 4.8, ...fields }),
    snapshot: () => user.call("getLiveSnapshot", { params: { id: gameId }, query: {} }),
    /** Every position that frames have brought. */
    seen,
    heard: () => raw.received("chat").map(({ text }) => text),
    /** Waits for a frame with a position that has these values. */
    sees: (fields: object) =>
      eventually(() => {
        const found = seen().find((position) => Bun.deepMatch(fields, position));
        if (!found) throw new Error(`No frame had ${JSON.stringify(fields)}`);
        return found;
      }),
    /** A round trip: whatever the server sent before it has arrived. */
    settle: () => raw.emit("game:leave", { gameId: crypto.randomUUID() }),
  };
}

/** A live game that Ana organizes and all three have joined. Bo uses `other`, if it is given. */
export async function makeTeam(host: Host, other: Host = host) {
  const [organizer, second, third] = await Promise.all([
    makeUser(host, "Ana"),
    makeUser(other, "Bo"),
    makeUser(host, "Cy"),
  ]);
  const { id: gameId } = await makeLiveGame(organizer, [second, third]);
  const ana = await connectPlayer(host, organizer, gameId);
  const bo = await connectPlayer(other, second, gameId);
  const cy = await connectPlayer(host, third, gameId);
  for (const player of [ana, bo, cy]) await player.join();
  return { gameId, ana, bo, cy };
}
