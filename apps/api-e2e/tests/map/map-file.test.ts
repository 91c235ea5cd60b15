import { expect, test } from "bun:test";
import { DEMO_SITE } from "@rtgo/client";
import { boundsAround, tilesIn } from "@rtgo/shared";
import { madeUpGround, packTiles } from "@rtgo/simulator";
import { makeUser, serverForTests, startTestServer } from "@rtgo/testing";
import { openMapFile } from "../../../api/src/features/map/map-file";
import { PNG, tempFiles } from "./support";

const fileOf = await tempFiles();
const server = serverForTests({ env: { MAP_FILE: await fileOf(madeUpGround()) } });
const tileAt = (place, z) => [...tilesIn(boundsAround(place, 1), z)][0];
const oneTile = (type, metadata) =>
  packTiles({
    tiles: [{ z: 1, x: 1, y: 0, bytes: Buffer.from("picture") }],
    type,
    bounds: boundsAround(DEMO_SITE, 1000),
    metadata,
  });

test("a vector file is described, and its tiles are served packed or plain", async () => {
  const user = await makeUser(server);
  expect((await user.call("getMap")).file).toMatchObject({
    kind: "vector",
    maxZoom: 15,
    attribution: "Made-up ground, for the demo",
  });
  for (const encoding of ["gzip", "identity"]) {
    const headers = { "accept-encoding": encoding };
    const tile = await user.send("getMapTile", { params: tileAt(DEMO_SITE, 15), headers });
    expect(tile.headers.get("content-encoding") ?? "identity").toBe(encoding);
    expect(await tile.text()).toContain("Made-up Brook");
  }
});

test("where the file has no tile the answer is 204, and what is no tile is refused", async () => {
  const user = await makeUser(server);
  const statusOf = async (params) => (await user.send("getMapTile", { params })).status;
  expect(await statusOf(tileAt({ lat: 0, lng: 0 }, 15))).toBe(204);
  expect(await statusOf(tileAt(DEMO_SITE, 16))).toBe(204);
  expect(await statusOf({ z: 12, x: 4096, y: 0 })).toBe(204);
  expect(await statusOf({ z: 99, x: 0, y: 0 })).toBe(400);
  expect(await statusOf({ z: 1, x: "..", y: -1 })).toBeGreaterThanOrEqual(400);
});

test("towns are named near a place, and the largest from afar", async () => {
  const user = await makeUser(server);
  const towns = (place, z) => user.send("getTownTile", { params: tileAt(place, z) });
  const forest = { lat: 48.409, lng: 2.701 };
  expect(await (await towns(forest, 10)).text()).toContain("Fontainebleau");
  const fromAfar = await (await towns(forest, 4)).text();
  expect(fromAfar).toContain("Paris");
  expect(fromAfar).not.toContain("Fontainebleau");
  expect((await towns({ lat: 30, lng: -40 }, 10)).status).toBe(204);
});

test("a raster file is served as pictures, with its credit as plain text", async () => {
  const metadata = { tileSize: "512", attribution: '<a href="/">&copy; Survey</a>' };
  const raster = await startTestServer({ env: { MAP_FILE: await fileOf(oneTile(PNG, metadata)) } });
  try {
    const user = await makeUser(raster);
    const { file } = await user.call("getMap");
    expect(file).toMatchObject({ kind: "raster", tileSize: 512, attribution: "© Survey" });
    const tile = await user.send("getMapTile", { params: { z: 1, x: 1, y: 0 } });
    expect([tile.headers.get("content-type"), await tile.text()]).toEqual(["image/png", "picture"]);
  } finally {
    await raster.stop();
  }
});

test("a file with leaf directories, as every large one has, is served", async () => {
  const tiles = Array.from({ length: 5000 }, (_, x) => ({
    z: 13,
    x,
    y: 0,
    bytes: Buffer.from(`${x}`),
  }));
  const bytes = packTiles({
    tiles,
    type: PNG,
    bounds: boundsAround(DEMO_SITE, 1000),
    metadata: {},
  });
  const file = await openMapFile({ MAP_FILE: await fileOf(bytes) });
  for (const x of [0, 2500, 4999]) {
    expect(Buffer.from(Bun.gunzipSync(await file.read(tiles[x]))).toString()).toBe(`${x}`);
  }
});

test.each([
  ["no such file", null],
  ["not a PMTiles file", ""],
  ["not a PMTiles file", "SQLite format 3"],
  ["cut short", madeUpGround().subarray(0, 5000)],
  ["not MVT, PNG", oneTile(0, {})],
  ["not with the layers of a Protomaps", oneTile(1, { vector_layers: [{ id: "transportation" }] })],
])("an unusable file stops the start: %s", async (cause, bytes) => {
  const path = await fileOf(bytes ?? "");
  const MAP_FILE = bytes === null ? `${path}.missing` : path;
  await expect(startTestServer({ env: { MAP_FILE, DATA_DIR: `${path}.data` } })).rejects.toThrow(
    new RegExp(`^MAP_FILE .* can't be used: .*${cause}`),
  );
});
