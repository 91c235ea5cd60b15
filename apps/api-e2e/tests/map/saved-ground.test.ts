import { expect, test } from "bun:test";
import { DEMO_SITE, savedStateOf } from "@rtgo/client";
import { boundsAround, DAY, destination, LIMITS, tilesIn } from "@rtgo/shared";
import { madeUpGround, packTiles } from "@rtgo/simulator";
import * as testing from "@rtgo/testing";
import { PNG, tempFiles } from "./support";

const { answerGame, eventually, makeUser, planGame, serverForTests, startPhone } = testing;
const fileOf = await tempFiles();
const server = serverForTests({ env: { MAP_FILE: await fileOf(madeUpGround()) } });
const tileAt = (place) => [...tilesIn(boundsAround(place, 1), 15)][0];

function memoryTiles() {
  const files = new Map();
  const tiles = {
    files,
    writes: [],
    afterWrite() {},
    names: async () => [...files.keys()],
    read: async (name) => files.get(name) ?? null,
    async write(name, bytes) {
      files.set(name, bytes);
      tiles.writes.push(name);
      tiles.afterWrite();
    },
    remove: async (name) => void files.delete(name),
  };
  return tiles;
}

/** Bo is invited to Ana's game. `look` fetches the list of games, as the first screen does. */
async function invitedTo(place = DEMO_SITE, on = server, fields = {}) {
  const [ana, bo] = [await makeUser(on), await makeUser(on)];
  const body = { name: "Wood", centerLat: place.lat, centerLng: place.lng, features: [] };
  const { id: battlefieldId } = await ana.call("createBattlefield", { body });
  const game = await planGame(ana, { invited: [bo], battlefieldId, ...fields });
  async function phoneOf(user) {
    const tiles = memoryTiles();
    const phone = await startPhone(on, user, { tileStore: tiles });
    await eventually(() => expect(phone.account.maps.store.getState().info).not.toBeNull());
    const state = () => savedStateOf(phone.account.maps.store.getState(), game.id);
    async function look() {
      const { queryClient, queries } = phone.account;
      const query = queries.paged("listGames", { query: { view: "open" } });
      await queryClient.fetchInfiniteQuery({ ...query, staleTime: 0 });
    }
    const becomes = (expected) => eventually(() => expect(state()).toBe(expected));
    return { phone, tiles, state, look, becomes, [Symbol.asyncDispose]: phone.kill };
  }
  return { ana, bo, game, phoneOf };
}

test("accepting saves the ground with 1 km around, for a cold start with no signal", async () => {
  const { bo, game, phoneOf } = await invitedTo();
  await using bos = await phoneOf(bo);
  await bos.look();
  expect(bos.state()).toBeNull();

  await answerGame(bo, game.id, "accepted");
  await bos.look();
  await bos.becomes("saved");
  bos.phone.device.network.set(false);
  await bos.phone.launch();
  expect(bos.state()).toBe("saved");
  const { loadTile } = bos.phone.account.maps;
  expect(new TextDecoder().decode(await loadTile("file", tileAt(DEMO_SITE)))).toContain("Brook");
  for (const bearing of [0, 90, 180, 270]) {
    const tile = await loadTile("file", tileAt(destination(DEMO_SITE, bearing, 990)));
    expect(tile.length).toBeGreaterThan(0);
  }
  expect(bos.phone.errors).toEqual([]);
});

test("a meeting point's ground is saved too, and follows it when it moves", async () => {
  const pointAt = (bearing) => ({ label: "Car park", ...destination(DEMO_SITE, bearing, 1450) });
  const [east, west] = [pointAt(90), pointAt(270)];
  const { ana, game, phoneOf } = await invitedTo({ lat: 60, lng: 10 }, server, {
    meetingPoint: east,
  });
  await using anas = await phoneOf(ana);
  const holds = (place) => {
    const { z, x, y } = tileAt(place);
    return [...anas.tiles.files.keys()].some((name) => name.endsWith(`-${z}-${x}-${y}`));
  };
  await anas.look();
  await anas.becomes("saved");
  expect([holds(east), holds(west)]).toEqual([true, false]);

  await ana.call("updateGame", { params: { id: game.id }, body: { meetingPoint: west } });
  await anas.look();
  await eventually(() => expect([holds(east), holds(west)]).toEqual([false, true]));
});

test("a download that is cut goes on where it stopped", async () => {
  const { ana, phoneOf } = await invitedTo();
  await using anas = await phoneOf(ana);
  const { network } = anas.phone.device;
  anas.tiles.afterWrite = () => anas.tiles.writes.length === 4 && network.set(false);
  await anas.look();
  await eventually(() => expect(network.current()).toBe(false));
  await anas.phone.launch();
  expect(anas.state()).toBe("saving");

  network.set(true);
  await anas.becomes("saved");
  expect(anas.tiles.writes.length).toBeGreaterThan(10);
  expect(anas.tiles.writes).toEqual([...anas.tiles.files.keys()]);
});

test("declining and signing out each delete the ground", async () => {
  const { ana, bo, game, phoneOf } = await invitedTo();
  await answerGame(bo, game.id, "accepted");
  await using anas = await phoneOf(ana);
  await using bos = await phoneOf(bo);
  for (const each of [anas, bos]) await each.look().then(() => each.becomes("saved"));

  await answerGame(bo, game.id, "declined");
  await bos.look();
  await anas.phone.client.signOut();
  await eventually(() => expect([anas.tiles.files.size, bos.tiles.files.size]).toEqual([0, 0]));
});

test("a place that the file does not reach is not called saved, nor is a full phone", async () => {
  const far = await invitedTo({ lat: 60, lng: 10 });
  await using away = await far.phoneOf(far.ana);
  await away.look();
  await away.becomes("outside");

  const { ana, game, phoneOf } = await invitedTo();
  await using full = await phoneOf(ana);
  full.tiles.write = () => Promise.reject(new Error("No space left"));
  await full.look();
  await eventually(() =>
    expect(full.phone.account.maps.progress.getState()[game.id]).toBe("failed"),
  );
  expect(full.state()).toBe("saving");
});

test("no more than 25 MB is saved, the widest zooms first", async () => {
  const bounds = boundsAround(DEMO_SITE, 1500);
  const bytes = new Uint8Array(2_000_000);
  const tiles = [12, 13, 14, 15].flatMap((z) => [...tilesIn(bounds, z)]);
  const file = {
    tiles: tiles.map((tile) => ({ ...tile, bytes })),
    type: PNG,
    bounds,
    metadata: {},
  };
  const heavy = await testing.startTestServer({ env: { MAP_FILE: await fileOf(packTiles(file)) } });
  try {
    const { ana, phoneOf } = await invitedTo(DEMO_SITE, heavy);
    await using anas = await phoneOf(ana);
    await anas.look();
    await anas.becomes("reduced");
    expect(anas.tiles.files.size).toBe(Math.floor(LIMITS.savedMapBytes / bytes.length));
    expect(anas.tiles.writes[0]).toMatch(/^\w+-12-/);
  } finally {
    await heavy.stop();
  }
});

test("the ground is deleted a week after the game, with no signal too", async () => {
  const { ana, phoneOf } = await invitedTo();
  await using anas = await phoneOf(ana);
  await anas.look();
  await anas.becomes("saved");
  anas.phone.device.network.set(false);
  // The game is in a week.
  await server.advance(14 * DAY);
  await anas.phone.launch();
  expect(anas.state()).toBe("saved");
  await server.advance(DAY);
  await anas.phone.launch();
  await eventually(() => expect(anas.tiles.files.size).toBe(0));
  expect(anas.state()).toBeNull();
});
