import { expect, test } from "bun:test";
import { LIMITS, SECOND } from "@rtgo/shared";
import {
  describeOnBothDatabases,
  invitationOf,
  makeLiveGame,
  makeUser,
  planGame,
} from "@rtgo/testing";

const coords = (count) => Array.from({ length: count }, (_, index) => [4.8 + index / 1e5, 45.7]);
const feature = (id, kind, count, more = {}) => ({
  id,
  kind,
  name: `The ${kind}`,
  category: "zone",
  color: "#DC2626",
  coords: coords(count),
  ...more,
});
const FEATURES = [
  feature("a", "point", 1, { name: "<b>قاعدة</b> 🚩" }),
  feature("b", "path", 2),
  feature("c", "area", 3),
];
const body = (more = {}) => ({
  name: "Quarry",
  centerLat: 45.7,
  centerLng: 4.8,
  features: FEATURES,
  ...more,
});

describeOnBothDatabases("battlefields", (server) => {
  test("a battlefield reopens with every feature as it was saved", async () => {
    const owner = await makeUser(server);
    const { id } = await owner.call("createBattlefield", { body: body({ name: "  Quarry " }) });
    expect(await owner.call("getBattlefield", { params: { id } })).toMatchObject({
      ...body(),
      ownerId: owner.id,
    });
  });

  test("renaming keeps the features, and new features replace the old", async () => {
    const owner = await makeUser(server);
    const params = { id: (await owner.call("createBattlefield", { body: body() })).id };
    const renamed = await owner.call("updateBattlefield", { params, body: { name: "Ridge" } });
    expect(renamed).toMatchObject({ name: "Ridge", features: FEATURES });
    const emptied = await owner.call("updateBattlefield", { params, body: { features: [] } });
    expect([emptied.name, emptied.features]).toEqual(["Ridge", []]);
  });

  test("a save that is sent twice makes one battlefield", async () => {
    const owner = await makeUser(server);
    const create = () => owner.call("createBattlefield", { body: body({ clientId: "once" }) });
    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    expect((await owner.call("listBattlefields")).items).toHaveLength(1);
  });

  test("of two saves drawn on one version, one is taken and may be repeated", async () => {
    const owner = await makeUser(server);
    const { id, version } = await owner.call("createBattlefield", { body: body() });
    const save = (features) =>
      owner.send("updateBattlefield", { params: { id }, body: { features, version } });
    const answers = await Promise.all([save([FEATURES[0]]), save([FEATURES[1]])]);
    const [taken, refused] = answers.sort((a, b) => a.status - b.status);
    expect(await refused.json()).toMatchObject({ error: { code: "stale_battlefield" } });
    const { features } = await taken.json();
    expect(await (await save(features)).json()).toMatchObject({ features, version: version + 1 });
  });

  test("the list pages through the caller's own, last changed first, ties included", async () => {
    const [owner, other] = await Promise.all([makeUser(server), makeUser(server)]);
    await other.call("createBattlefield", { body: body() });
    const ids = [];
    for (let count = 0; count < 5; count++)
      ids.push((await owner.call("createBattlefield", { body: body() })).id);
    await server.advance(SECOND);
    await owner.call("updateBattlefield", { params: { id: ids[2] }, body: { name: "Newest" } });

    const listed = [];
    let cursor;
    do {
      const page = await owner.call("listBattlefields", { query: { limit: 2, cursor } });
      listed.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(listed.map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(listed[0]).toMatchObject({ name: "Newest", featureCount: 3 });
    expect(listed[0]).not.toHaveProperty("features");
  });

  test("someone else's battlefield does not exist for a stranger, nor a deleted one for its owner", async () => {
    const [owner, stranger] = await Promise.all([makeUser(server), makeUser(server)]);
    const params = { id: (await owner.call("createBattlefield", { body: body() })).id };
    const codesFor = async (user) => [
      (await user.refusal("getBattlefield", { params })).code,
      (await user.refusal("updateBattlefield", { params, body: { name: "Mine" } })).code,
      (await user.refusal("deleteBattlefield", { params })).code,
    ];
    expect(await codesFor(stranger)).toEqual(["not_found", "not_found", "not_found"]);
    expect((await owner.call("getBattlefield", { params })).name).toBe("Quarry");
    await owner.call("deleteBattlefield", { params });
    expect(await codesFor(owner)).toEqual(["not_found", "not_found", "not_found"]);
  });

  test("deleting a battlefield detaches it from a planned game, whose players are asked again", async () => {
    const [owner, guest] = await Promise.all([makeUser(server), makeUser(server)]);
    const { id } = await owner.call("createBattlefield", { body: body() });
    const game = await planGame(owner, { battlefieldId: id, accepted: [guest] });
    await owner.call("deleteBattlefield", { params: { id } });
    expect(await guest.call("getGame", { params: { id: game.id } })).toMatchObject({
      state: "planned",
      battlefieldId: null,
    });
    expect(await invitationOf(guest, game.id)).toMatchObject({
      state: "accepted",
      needsReconfirm: true,
    });
  });

  test("a live game keeps its battlefield as it was at the start", async () => {
    const [owner, guest] = await Promise.all([makeUser(server), makeUser(server)]);
    const { id } = await owner.call("createBattlefield", { body: body() });
    const game = await makeLiveGame(owner, [guest], { battlefieldId: id });
    await owner.call("updateBattlefield", { params: { id }, body: { features: [] } });
    await owner.call("deleteBattlefield", { params: { id } });
    const { battlefield } = await guest.call("getGameBattlefield", { params: { id: game.id } });
    expect(battlefield).toMatchObject(body());
    expect((await invitationOf(guest, game.id)).needsReconfirm).toBe(false);
  });

  test("bad input is refused with its field named, and nothing is stored", async () => {
    const owner = await makeUser(server);
    const cases = [
      ["name", { name: "   " }],
      ["name", { name: "x".repeat(61) }],
      ["centerLat", { centerLat: 91 }],
      ["features.0.coords", { features: [feature("a", "point", 2)] }],
      ["features.0.coords", { features: [feature("a", "path", 1)] }],
      ["features.0.coords", { features: [feature("a", "area", 2)] }],
      ["features.0.coords.0.1", { features: [feature("a", "point", 1, { coords: [[45, 120]] })] }],
      ["features.0.color", { features: [feature("a", "point", 1, { color: "red" })] }],
      ["features.0.name", { features: [feature("a", "point", 1, { name: "a\0b" })] }],
      ["features", { features: [feature("a", "point", 1), feature("a", "path", 2)] }],
    ];
    for (const [field, change] of cases) {
      expect(await owner.refusal("createBattlefield", { body: body(change) })).toMatchObject({
        code: "invalid_input",
        field,
      });
    }
    expect((await owner.call("listBattlefields", { query: {} })).items).toEqual([]);
  });

  test("a battlefield at both limits is stored, and one past either is refused by name", async () => {
    const owner = await makeUser(server);
    const each = LIMITS.verticesPerBattlefield / LIMITS.featuresPerBattlefield;
    const full = Array.from({ length: LIMITS.featuresPerBattlefield }, (_, id) =>
      feature(`${id}`, "path", each),
    );
    const params = {
      id: (await owner.call("createBattlefield", { body: body({ features: full }) })).id,
    };

    const oneMore = body({ features: [...full, feature("last", "point", 1)] });
    expect(await owner.refusal("createBattlefield", { body: oneMore })).toMatchObject({
      code: "limit_reached",
      message: "A battlefield holds at most 500 features",
    });
    const longer = { features: [...full.slice(1), feature("last", "path", each + 1)] };
    expect(await owner.refusal("updateBattlefield", { params, body: longer })).toMatchObject({
      code: "limit_reached",
      message: "A battlefield holds at most 20000 vertices",
    });
    expect((await owner.call("getBattlefield", { params })).features).toEqual(full);
  });
});
