import { expect, test } from "bun:test";
import { DAY, HOUR } from "@rtgo/shared";
import {
  describeOnBothDatabases,
  entitle,
  invitationOf,
  makeLiveGame,
  makeUser,
  samplePicture,
  sampleVoice,
  setStatus,
  type TestUser,
} from "@rtgo/testing";

const statusFor = async (user: TestUser, key: string) =>
  (await user.send("getMedia", { params: { key } })).status;

describeOnBothDatabases("who hears a recording", (server) => {
  async function scene() {
    const [organizer, ana, ben, invited, stranger] = await Promise.all(
      ["Organizer", "Ana", "Ben", "Invited", "Stranger"].map((name) => makeUser(server, name)),
    );
    const { id: gameId } = await makeLiveGame(organizer!, [ana!, ben!], { invited: [invited!] });
    await Promise.all([entitle(invited!), entitle(stranger!)]);
    const send = (from: TestUser, audioKey: string, to?: TestUser) => {
      const thread = to ? { channel: "private", recipientId: to.id } : { channel: "public" };
      const payload = { gameId, clientId: crypto.randomUUID(), kind: "voice", audioKey, ...thread };
      return from.call("deliverEvent", { body: { event: "chat:send", payload } });
    };
    const { key } = await ana!.call("uploadMedia", { file: sampleVoice() });
    return {
      organizer: organizer!,
      ana: ana!,
      ben: ben!,
      invited: invited!,
      stranger: stranger!,
      gameId,
      key,
      send,
    };
  }

  test("a private one reaches its two parties, and not the organizer", async () => {
    const { organizer, ana, ben, key, send } = await scene();
    expect(await statusFor(ben, key)).toBe(404);
    expect(await send(ana, key, ben)).toMatchObject({ ok: true });
    expect([
      await statusFor(ana, key),
      await statusFor(ben, key),
      await statusFor(organizer, key),
    ]).toEqual([200, 200, 404]);
    expect(await send(ben, key)).toMatchObject({ ok: false, error: { field: "audioKey" } });
  });

  test("a public one reaches members while they are members and have access", async () => {
    const { organizer, ana, ben, invited, stranger, gameId, key, send } = await scene();
    await send(ana, key);
    expect([await statusFor(invited, key), await statusFor(stranger, key)]).toEqual([404, 404]);
    expect(await statusFor(ben, key)).toBe(200);
    await setStatus(ben, "expired");
    expect(await statusFor(ben, key)).toBe(402);
    await organizer.call("removeInvitee", { params: await invitationOf(ben, gameId) });
    expect(await statusFor(ben, key)).toBe(404);
    await organizer.call("endGame", { params: { id: gameId } });
    expect(await statusFor(organizer, key)).toBe(200);
  });

  test("an upload that nothing uses is deleted after a day", async () => {
    const { ana, key, send } = await scene();
    await send(ana, key);
    const upload = async (file: Blob) => (await ana.call("uploadMedia", { file })).key;
    const keys = [
      key,
      await upload(samplePicture()),
      await upload(samplePicture()),
      await upload(sampleVoice()),
    ];
    await ana.call("updateMe", { body: { avatarUrl: `/media/${keys[1]}` } });
    const statuses = () => Promise.all(keys.map((each) => statusFor(ana, each)));

    await server.advance(DAY - HOUR);
    expect(await statuses()).toEqual([200, 200, 200, 200]);
    await server.advance(2 * HOUR);
    expect(await statuses()).toEqual([200, 200, 404, 404]);
  });
});
