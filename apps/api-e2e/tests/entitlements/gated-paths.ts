import type { ClientEventName, EndpointName } from "@rtgo/shared";
import { packedAt, type RawInput, sampleVoice } from "@rtgo/testing";
import type { Scene } from "./scene";

/** For each gated event, payloads that succeed with access. Each is sent by socket and by REST. */
export const GATED_EVENTS = {
  // Before the join, which gives the socket the whole feed again.
  "chat:follow": ({ gameId }, by) => (by === "socket" ? [{ gameId }] : []),
  "game:join": ({ gameId }, by) => (by === "socket" ? [{ gameId }] : []),
  position: (scene) => [scene.fix()],
  "position:batch": (scene) => [{ ...scene.write(), fixes: [scene.fix()] }],
  fixes: (scene) => [packedAt(scene.gameId, Date.parse(scene.fix().recordedAt))],
  "marker:add": (scene) => [scene.marker()],
  "marker:remove": (scene, by) => [{ ...scene.write(), markerId: scene.marked[by] }],
  "chat:send": (scene, by) => [
    scene.text("Contact"),
    { ...scene.text("Flank left"), channel: "private", recipientId: scene.teammate.id },
    ...(by === "socket" ? [scene.voice(scene.ownVoiceKey)] : []),
  ],
} satisfies Partial<Record<ClientEventName, (scene: Scene, by: "socket" | "rest") => unknown[]>>;

/** For each gated call, inputs that succeed with access. `deliverEvent` carries the events above. */
export const GATED_CALLS = {
  startGame: ({ ownGameId }) => [{ params: { id: ownGameId } }],
  getLiveSnapshot: ({ gameId }) => [{ params: { id: gameId } }],
  listMessages: ({ gameId }) => [{ params: { id: gameId } }],
  listFriendStatuses: () => [{}],
  uploadMedia: () => [{ file: sampleVoice() }],
  getMedia: ({ ownVoiceKey, heardVoiceKey }) => [
    { params: { key: ownVoiceKey } },
    { params: { key: heardVoiceKey } },
    { params: { key: heardVoiceKey }, headers: { range: "bytes=0-1" } },
  ],
} satisfies Partial<Record<EndpointName, (scene: Scene) => RawInput[]>>;

type Answer = { ok?: boolean; error?: { code: string } };

/** Tries every gated path, and says of each "ok" or the code that refused it. */
export async function tryGatedPaths(scene: Scene): Promise<[path: string, result: string][]> {
  const results: [string, string][] = [];
  const note = (path: string, { error }: Answer) => results.push([path, error?.code ?? "ok"]);

  for (const [name, inputs] of Object.entries(GATED_CALLS)) {
    for (const input of inputs(scene)) {
      const response = await scene.player.send(name as EndpointName, input);
      note(name, response.ok ? {} : ((await response.json()) as Answer));
    }
  }
  for (const [event, payloads] of Object.entries(GATED_EVENTS)) {
    for (const payload of payloads(scene, "socket")) {
      note(`${event} by socket`, await scene.socket.emit(event as ClientEventName, payload));
    }
    for (const payload of payloads(scene, "rest")) {
      const response = await scene.player.send("deliverEvent", { body: { event, payload } });
      note(`${event} by REST`, (await response.json()) as Answer);
    }
  }
  return results;
}
