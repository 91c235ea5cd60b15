import { expect, test } from "bun:test";
import { befriend, eventually, makeUser, serverForTests } from "@rtgo/testing";
import { fieldOn } from "./field";

const server = serverForTests();
const { phoneOf } = fieldOn(server);

const CENTER = { centerLat: 45.7, centerLng: 4.8 };
const point = (name) => ({
  id: name,
  kind: "point",
  name,
  category: "hazard",
  color: "#dc2626",
  coords: [[4.8, 45.7]],
});
const draftsOf = (phone) => phone.account.battlefields.drafts.getState();
const draw = (phone, key, name, saved?) =>
  phone.account.battlefields.edit(key, saved, ({ features }) => ({
    features: [...features, point(name)],
  }));
const save = (phone, key, name = "Quarry") =>
  phone.account.battlefields.save(key, { name, ...CENTER });
const sent = (phone) =>
  eventually(async () => {
    await phone.account.outbox.flush();
    expect(phone.account.outbox.size()).toBe(0);
  });

async function storedBy(user) {
  const { items } = await user.call("listBattlefields");
  const all = await Promise.all(
    items.map(({ id }) => user.call("getBattlefield", { params: { id } })),
  );
  return all.map(({ name, features }) => [name, ...features.map((feature) => feature.name)]);
}

/** A phone holds a copy with Flag and Gate, to which another has since added Cliff edge. */
async function withOlderCopy() {
  const ana = await makeUser(server);
  const features = [point("Flag"), point("Gate")];
  const older = await ana.call("createBattlefield", {
    body: { name: "Quarry", ...CENTER, features },
  });
  const body = { features: [...features, point("Cliff edge")] };
  await ana.call("updateBattlefield", { params: { id: older.id }, body });
  return { ana, older, phone: await phoneOf(ana) };
}

test("a drawing outlives the app, and its save arrives once although the answer is lost", async () => {
  const ana = await makeUser(server);
  const phone = await phoneOf(ana);
  phone.device.network.set(false);
  draw(phone, "new", "Flag");
  await phone.launch();
  await save(phone, "new");
  await phone.launch();
  const lost = phone.link.once("cut", { name: "POST /battlefields", isAnswer: true });
  phone.device.network.set(true);
  await lost;
  await sent(phone);
  expect(await storedBy(ana)).toEqual([["Quarry", "Flag"]]);
  expect(draftsOf(phone)).toEqual([]);
});

test("a point added during a slow save stays, and goes with the next", async () => {
  const ana = await makeUser(server);
  const phone = await phoneOf(ana);
  draw(phone, "new", "Flag");
  const slow = phone.link.once(100, { name: "POST /battlefields", isAnswer: true });
  await save(phone, "new");
  await slow;
  draw(phone, "new", "Gate");
  await sent(phone);
  expect(draftsOf(phone)[0].features).toHaveLength(2);
  await save(phone, "new");
  await sent(phone);
  expect(await storedBy(ana)).toEqual([["Quarry", "Flag", "Gate"]]);
});

test("renaming an older copy keeps what another phone drew", async () => {
  const { ana, older, phone } = await withOlderCopy();
  phone.account.battlefields.edit(older.id, older, () => ({ name: "Ridge" }));
  await save(phone, older.id, "Ridge");
  await sent(phone);
  expect(await storedBy(ana)).toEqual([["Ridge", "Flag", "Gate", "Cliff edge"]]);
});

test("features drawn on an older copy are refused, and can be merged", async () => {
  const { ana, older, phone } = await withOlderCopy();
  phone.account.battlefields.edit(older.id, older, () => ({
    features: [point("Flag"), point("Well")],
  }));
  await save(phone, older.id);
  await sent(phone);
  await phone.launch();
  expect(draftsOf(phone)[0].refusal.code).toBe("stale_battlefield");
  expect(await storedBy(ana)).toEqual([["Quarry", "Flag", "Gate", "Cliff edge"]]);

  await phone.account.battlefields.mergeWithNewest(older.id);
  await save(phone, older.id);
  await sent(phone);
  expect(await storedBy(ana)).toEqual([["Quarry", "Flag", "Cliff edge", "Well"]]);
});

test("a friend's open app is told of a new name", async () => {
  const [ana, bo] = await Promise.all([makeUser(server, "Ana"), makeUser(server, "Bo")]);
  await befriend(ana, bo);
  const topics = [];
  (await phoneOf(bo)).account.connection.on("refresh", ({ topic }) => topics.push(topic));
  await ana.call("updateMe", { body: { displayName: "Falcon" } });
  await eventually(() => expect(topics).toEqual(expect.arrayContaining(["friends", "games"])));
});
