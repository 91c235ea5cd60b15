import { expect, test } from "bun:test";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { createSimulatedDevice } from "@rtgo/client";
import { createTestClock, startPhone } from "@rtgo/testing";

const SAMPLES = join(import.meta.dir, "fixtures/phone");
const FILES = readdirSync(SAMPLES);

async function openSample(file) {
  const { takenAt, storage, secrets } = await Bun.file(join(SAMPLES, file)).json();
  const device = createSimulatedDevice();
  device.storage.entries = new Map(Object.entries(storage));
  device.secrets.entries = new Map(Object.entries(secrets));
  device.network.set(false);
  const clock = createTestClock();
  clock.skew(takenAt - clock.now());
  const phone = await startPhone({ url: "http://127.0.0.1:0", clock }, null, { device });
  const { queries, queryClient } = phone.account;
  const listed = (...query) =>
    queryClient.getQueryData(queries.paged(...query).queryKey).pages[0].items;
  return { phone, device, storage, listed };
}

test("the present release has a sample", async () => {
  expect(FILES).toContain(`${(await import("../../../../package.json")).version}.json`);
});

test.each(FILES)("a phone that stored %s opens all of it with no signal", async (file) => {
  const { phone, device, storage, listed } = await openSample(file);
  const { user, live, chat, gate, invitations, links, battlefields, outbox } = phone.account;
  const { gameId, organizerId } = live.store.getState();

  expect(user.getState().displayName).toBe("Ana");
  expect(gate.hasAccess()).toBe(true);
  expect(listed("listFriends")).toMatchObject([{ person: { displayName: "Bo" } }]);
  const games = listed("listGames", { query: { view: "open" } });
  const answers = games.map(({ title, invitation }) => [title, invitations.shown(invitation)]);
  expect(Object.fromEntries(answers)).toMatchObject({
    "Ridge hike": { state: "accepted", waiting: true },
    "Search drill": { state: "declined", waiting: false },
  });
  expect(invitations.acknowledged.getState()).toHaveLength(1);
  expect(invitations.refused.getState()).toMatchObject([{ gameTitle: "Night exercise" }]);

  expect(live.store.getState()).toMatchObject({ phase: "live", wantsSharing: true });
  expect(live.players.getState()[organizerId].displayName).toBe("Bo");
  expect(live.positions.getState()[organizerId]).toMatchObject({
    lat: 45.77,
    recordedAt: expect.any(Number),
  });
  expect(live.markers.getState()).toMatchObject([
    { name: "Base", waiting: false },
    { name: "Bridge", waiting: true },
  ]);
  expect(live.undoneMarkers.getState()).toMatchObject([{ name: "Base" }]);

  expect(chat.history(gameId).store.getState().threads.public).toMatchObject([{ text: "Go left" }]);
  expect(chat.unread(gameId)).toEqual({});
  expect(chat.draft(gameId, "public")).toBe("Half a thou");
  const outgoing = chat.outgoing.getState().map(({ payload }) => payload.text ?? payload.recording);
  expect(outgoing.sort()).toEqual(["On my way", "To myself", "voice.m4a"]);

  // An answer, a sharing off, three fixes, a marker, a text and a voice message.
  const laterKinds = [...links.waiting.getState(), ...battlefields.waiting.getState()];
  expect(outbox.size() - laterKinds.length).toBe(8);
  await phone.kill();
  expect([...device.storage.entries.keys()]).toEqual(expect.arrayContaining(Object.keys(storage)));
  expect(phone.errors).toEqual([]);
});

test.each(FILES.filter((file) => file !== "1.0.0.json"))(
  "a phone that stored %s has its place in line, its links and its drafts",
  async (file) => {
    const { phone, listed } = await openSample(file);
    const { links, battlefields } = phone.account;

    const games = listed("listGames", { query: { view: "open" } });
    expect(games.find(({ title }) => title === "Boat trip")).toMatchObject({
      places: 1,
      meetingPoint: { label: "Car park" },
      invitation: { state: "waitlisted", waitlistPosition: 1 },
    });
    expect(listed("listLinkRequests")).toMatchObject([
      { invitation: { state: "requested", byLink: true }, preview: { title: "Open day" } },
    ]);
    expect(links.waiting.getState()).toMatchObject([{ payload: { gameTitle: "Dawn fishing" } }]);
    expect(links.refused.getState()).toMatchObject([{ gameTitle: "Last Sunday" }]);
    expect(battlefields.waiting.getState()).toMatchObject([{ payload: { name: "Quarry" } }]);
    expect(
      Object.fromEntries(battlefields.drafts.getState().map((each) => [each.key, each])),
    ).toMatchObject({
      saved: { features: [{ name: "Flag" }] },
      begun: { unfinished: { kind: "path" } },
    });
    await phone.kill();
  },
);
