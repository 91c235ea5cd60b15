import { expect, test } from "bun:test";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { createSimulatedDevice } from "@rtgo/client";
import { createTestClock, startPhone } from "@rtgo/testing";

const SAMPLES = join(import.meta.dir, "fixtures/phone");

test.each(readdirSync(SAMPLES))(
  "a phone that stored %s opens all of it with no signal",
  async (file) => {
    const { takenAt, storage, secrets } = await Bun.file(join(SAMPLES, file)).json();
    const device = createSimulatedDevice();
    device.storage.entries = new Map(Object.entries(storage));
    device.secrets.entries = new Map(Object.entries(secrets));
    device.network.set(false);
    const clock = createTestClock();
    clock.skew(takenAt - clock.now());
    const phone = await startPhone({ url: "http://127.0.0.1:0", clock }, null, { device });
    const { user, live, chat, gate, invitations, outbox, queries, queryClient } = phone.account;
    const { gameId, organizerId } = live.store.getState();
    const listed = (...query) =>
      queryClient.getQueryData(queries.paged(...query).queryKey).pages[0].items;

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

    expect(chat.history(gameId).store.getState().threads.public).toMatchObject([
      { text: "Go left" },
    ]);
    expect(chat.unread(gameId)).toEqual({});
    expect(chat.draft(gameId, "public")).toBe("Half a thou");
    const outgoing = chat.outgoing
      .getState()
      .map(({ payload }) => payload.text ?? payload.recording);
    expect(outgoing.sort()).toEqual(["On my way", "To myself", "voice.m4a"]);

    // An answer, a sharing off, three fixes, a marker, a text and a voice message.
    expect(outbox.size()).toBe(8);
    await phone.kill();
    expect([...device.storage.entries.keys()]).toEqual(
      expect.arrayContaining(Object.keys(storage)),
    );
    expect(phone.errors).toEqual([]);
  },
);
