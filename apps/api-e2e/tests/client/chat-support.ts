import { afterEach, expect } from "bun:test";
import { makeLiveGame, makeUser, sampleVoice, startFaultyLink, startPhone } from "@rtgo/testing";

/** Live games in which Ana has the real client on a faulty link, and Bo and Cy call the server. */
export function chatGames(server) {
  const running = [];
  afterEach(async () => {
    for (const { phone, link } of running.splice(0)) {
      await phone.kill();
      link.stop();
      expect(phone.errors).toEqual([]);
    }
  });

  return async function startGame({ join = true } = {}) {
    const [ana, bo, cy] = await Promise.all(
      ["Ana", "Bo", "Cy"].map((name) => makeUser(server, name)),
    );
    const { id: gameId } = await makeLiveGame(bo, [ana, cy]);
    const files = new Map();
    const downloads = new Set(["heard.m4a"]);
    const recordings = {
      open: async (name) => files.get(name),
      remove: async (name) => void files.delete(name),
      eraseDownloads: async () => downloads.clear(),
    };
    const link = startFaultyLink(server);
    const phone = await startPhone(link, ana, { recordings });
    running.push({ phone, link });
    const chat = () => phone.account.chat;

    async function enter() {
      await phone.online();
      await phone.account.live.join(gameId);
      await chat().history(gameId).catchUp();
    }
    if (join) await enter();

    return {
      ana,
      bo,
      cy,
      gameId,
      link,
      phone,
      files,
      downloads,
      chat,
      enter,
      /** Oldest first. */
      shown: (thread = "public") =>
        (chat().history(gameId).store.getState().threads[thread] ?? [])
          .map(({ text }) => text)
          .reverse(),
      outgoing: () => chat().outgoing.getState(),
      write: (text, thread = "public") => chat().send({ kind: "text", gameId, thread, text }),
      async speak(thread = "public") {
        const recording = crypto.randomUUID();
        files.set(recording, await sampleVoice());
        await chat().send({ kind: "voice", gameId, thread, recording, durationS: 3 });
      },
      async say(sender, text, recipient?) {
        const address = recipient
          ? { channel: "private", recipientId: recipient.id }
          : { channel: "public" };
        const payload = { gameId, clientId: crypto.randomUUID(), kind: "text", text, ...address };
        const ack = await sender.call("deliverEvent", { body: { event: "chat:send", payload } });
        expect(ack).toMatchObject({ ok: true });
      },
      storedFor: async (reader) =>
        (await reader.call("listMessages", { params: { id: gameId } })).items.reverse(),
    };
  };
}
