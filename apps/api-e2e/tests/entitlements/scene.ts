import { CLIENT_EVENTS, type ClientEventName, type GameId } from "@rtgo/shared";
import {
  accepted,
  fixAt,
  makeLiveGame,
  makeUser,
  planGame,
  type RawSocket,
  sampleVoice,
  type TestServer,
} from "@rtgo/testing";

export const EVENT_NAMES = Object.keys(CLIENT_EVENTS) as ClientEventName[];
export const PLACE = { lat: 45.748, lng: 4.847 };

function writesIn(server: TestServer, gameId: GameId) {
  const write = () => ({ gameId, clientId: crypto.randomUUID() });
  return {
    write,
    fix: (place = PLACE) => ({ gameId, ...fixAt(server.clock.now(), place) }),
    marker: (name = "Flag") => ({ ...write(), ...PLACE, name, category: "objective" }),
    text: (text: string) => ({ ...write(), channel: "public", kind: "text", text }),
    voice: (audioKey: string) => ({ ...write(), channel: "public", kind: "voice", audioKey }),
  };
}

export const sent = async <Name extends ClientEventName>(
  socket: RawSocket,
  event: Name,
  payload: unknown,
) => accepted(await socket.emit(event, payload));

export type Scene = Awaited<ReturnType<typeof playScene>>;

/** A player in the middle of a teammate's live game, with access, and something of every kind. */
export async function playScene(server: TestServer) {
  const [player, teammate] = [await makeUser(server, "Player"), await makeUser(server, "Teammate")];
  const { id: gameId } = await makeLiveGame(teammate, [player]);
  const { id: ownGameId } = await planGame(player);
  const writes = writesIn(server, gameId);
  const [socket, teammateSocket] = [await player.connect(), await teammate.connect()];
  for (const each of [socket, teammateSocket]) {
    await sent(each, "game:join", { gameId });
    await sent(each, "position", writes.fix());
  }
  const { key: ownVoiceKey } = await player.call("uploadMedia", { file: sampleVoice() });
  const { key: heardVoiceKey } = await teammate.call("uploadMedia", { file: sampleVoice() });
  await sent(teammateSocket, "chat:send", writes.voice(heardVoiceKey));
  const marked = { socket: "", rest: "" };
  for (const by of ["socket", "rest"] as const) {
    marked[by] = (await sent(socket, "marker:add", writes.marker())).marker.id;
  }
  return {
    ...writes,
    server,
    player,
    teammate,
    socket,
    teammateSocket,
    gameId,
    ownGameId,
    ownVoiceKey,
    heardVoiceKey,
    marked,
  };
}
