import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import { makeUser, sampleSiteFile, serverForTests } from "@rtgo/testing";

const server = serverForTests();

test("an import stores nothing, and its features can be saved as they are", async () => {
  const ana = await makeUser(server);
  const file = new File(['<gpx><wpt lat="45.76" lon="4.84"/></gpx>'], "La Forêt.gpx");
  const { features, skipped } = await ana.call("importSiteFile", { file });
  expect(features).toMatchObject([{ kind: "point", name: "La Forêt", coords: [[4.84, 45.76]] }]);
  expect(skipped).toEqual([]);
  expect((await ana.call("listBattlefields")).items).toEqual([]);

  const body = { name: "Wood", centerLat: 45.76, centerLng: 4.84, features };
  expect((await ana.call("createBattlefield", { body })).features).toEqual(features);
});

test("a refusal names its cause, and the next file is read", async () => {
  const ana = await makeUser(server);
  const send = (content) => ana.call("importSiteFile", { file: new Blob([content]) });
  await expect(send("name,lat,lng")).rejects.toThrow("not a KML, KMZ or GPX");
  await expect(send("")).rejects.toThrow("not a KML, KMZ or GPX");
  await expect(send(new Uint8Array(LIMITS.siteFileBytes + 1))).rejects.toThrow("at most 10 MB");
  expect((await ana.call("importSiteFile", { file: sampleSiteFile() })).features).toHaveLength(1);
});
