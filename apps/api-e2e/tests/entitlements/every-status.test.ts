import { describe, expect, test } from "bun:test";
import {
  ENDPOINTS,
  ENTITLEMENT_STATUSES,
  type EntitlementStatus,
  MINUTE,
  SERVER_EVENTS,
  type ServerEventName,
  toIso,
} from "@rtgo/shared";
import {
  answerGame,
  befriend,
  eventually,
  makeLiveGame,
  makeUser,
  serverForTests,
  setStatus,
} from "@rtgo/testing";
import { holding, putLink } from "../links/support";
import { useFreePaths } from "./free-paths";
import { tryGatedPaths } from "./gated-paths";
import { PLACE, playScene, type Scene, sent } from "./scene";

const server = serverForTests();

const GIVES_ACCESS: Record<EntitlementStatus, boolean> = {
  never: false,
  pending: false,
  trial: true,
  paid: true,
  granted: true,
  cancelled: true,
  grace: true,
  on_hold: false,
  paused: false,
  expired: false,
  refunded: false,
};

const CASES = ENTITLEMENT_STATUSES.flatMap((status) => [
  { title: status, status, runsOut: false, access: GIVES_ACCESS[status] },
  ...(GIVES_ACCESS[status]
    ? [{ title: `${status}, once its time is up`, status, runsOut: true, access: false }]
    : []),
]);

const FREE_CALLS = Object.entries(ENDPOINTS)
  .filter(([, { access }]) => access === "free")
  .map(([name]) => name);
const GATED_SERVER_EVENTS = (Object.keys(SERVER_EVENTS) as ServerEventName[]).filter(
  (event) => SERVER_EVENTS[event].access !== "free",
);

/** The teammate does one thing of each kind that the team is sent, and hears it back. */
async function makeTraffic(scene: Scene) {
  const { teammate, teammateSocket: socket, player } = scene;
  const counts = GATED_SERVER_EVENTS.map((event) => socket.received(event).length);
  await sent(socket, "position", scene.fix({ ...PLACE, lat: PLACE.lat + 0.0001 }));
  await sent(socket, "marker:add", scene.marker("Ambush"));
  await sent(socket, "chat:send", scene.text("Go"));
  await sent(socket, "chat:send", {
    ...scene.text("You"),
    channel: "private",
    recipientId: player.id,
  });
  await teammate.call("updateMe", { body: { displayName: "Renamed" } });
  await eventually(() =>
    expect(
      GATED_SERVER_EVENTS.filter((event, at) => socket.received(event).length === counts[at]),
    ).toEqual([]),
  );
}

describe.each(CASES)("a player whose status is $title", ({ status, runsOut, access }) => {
  test(`${access ? "passes" : "is stopped on"} every gated path, and passes every free one`, async () => {
    const scene = await playScene(server);
    const { player, socket } = scene;
    const ownLiveGame = await makeLiveGame(player);
    await setStatus(player, status, runsOut ? server.clock.now() + MINUTE : undefined);
    if (runsOut) await server.advance(MINUTE);
    if (!access) await socket.waitFor("entitlement:stopped");

    const heard = new Set<string>();
    socket.socket.onAny((event) => heard.add(event));
    const results = await tryGatedPaths(scene);
    expect(results).toEqual(
      results.map(([path]) => [path, access ? "ok" : "entitlement_required"]),
    );

    await makeTraffic(scene);
    // An ack comes after all that the server had already sent to this socket.
    await sent(socket, "sharing:off", scene.write());
    expect(GATED_SERVER_EVENTS.filter((event) => heard.has(event))).toEqual(
      access ? GATED_SERVER_EVENTS : [],
    );
    expect(socket.received("entitlement:stopped").length > 0).toBe(!access);

    const called = await useFreePaths(scene, ownLiveGame.id);
    expect(
      FREE_CALLS.filter((name) => !called.has(name)),
      "missing from free-paths.ts",
    ).toEqual([]);
    expect([...heard].filter((event) => !(event in SERVER_EVENTS))).toEqual([]);
    scene.teammateSocket.socket.close();
  });
});

async function acceptAfter({ teammate, gameId }: Scene, user, body) {
  await teammate.call("updateGame", { params: { id: gameId }, body });
  await befriend(teammate, user);
  await teammate.call("invite", { body: { gameId, inviteeIds: [user.id] } });
  return answerGame(user, gameId, "accepted");
}

const NOT_YET_PLAYING = [
  {
    who: "waits for a place",
    refusal: "forbidden",
    arrive: (scene, user) => acceptAfter(scene, user, { places: 1 }),
  },
  {
    who: "answered late",
    refusal: "forbidden",
    arrive: (scene, user) => acceptAfter(scene, user, { answerBy: toIso(server.clock.now()) }),
  },
  {
    who: "asked by the link",
    refusal: "not_found",
    arrive: async ({ teammate, gameId }, user) =>
      user.call("acceptLink", holding(await putLink(teammate, gameId))),
  },
];
/** These need a subscription, and no game. */
const ACCOUNT_PATHS = ["listFriendStatuses", "uploadMedia"];

describe.each(NOT_YET_PLAYING)("someone who $who", ({ refusal, arrive }) => {
  test.each(["never", "paid"] as const)(
    "with status %s asks for free, gets nothing of the live game, and meets no Paywall for it",
    async (status) => {
      const scene = await playScene(server);
      const player = await makeUser(server, "Hopeful");
      await setStatus(player, status);
      await arrive(scene, player);
      const socket = await player.connect();

      const results = await tryGatedPaths({ ...scene, player, socket });
      const ofGame = results.filter(([path]) => !ACCOUNT_PATHS.includes(path));
      // Another's game and recordings are not known to exist.
      const isUnknown = (path) => path === "startGame" || path === "getMedia";
      expect(ofGame).toEqual(
        ofGame.map(([path]) => [path, isUnknown(path) ? "not_found" : refusal]),
      );

      await makeTraffic(scene);
      await sent(socket, "sharing:off", scene.write());
      expect(GATED_SERVER_EVENTS.flatMap((event) => socket.received(event))).toEqual([]);
      for (const each of [socket, scene.socket, scene.teammateSocket]) each.socket.close();
    },
  );
});
