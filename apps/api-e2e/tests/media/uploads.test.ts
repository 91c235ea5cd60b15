import { expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import {
  describeOnBothDatabases,
  entitle,
  makeUser,
  samplePicture,
  sampleVoice,
  visitorOf,
} from "@rtgo/testing";
import sharp from "sharp";

const WEBM_HEAD = Buffer.from(
  "1a45dfa39f4286810142f7810142f2810442f381084282847765626d4287810442858102",
  "hex",
);
const ANDROID_HEAD = "\0\0\0\x18ftypmp42\0\0\0\0isommp42";

describeOnBothDatabases("uploads", (server) => {
  async function subscriber() {
    const user = await makeUser(server);
    await entitle(user);
    return user;
  }

  test("a sideways photo with GPS becomes an upright avatar without it", async () => {
    const half = { width: 400, height: 800, channels: 3, background: "red" } as const;
    const sideways = await sharp({ create: half })
      .extend({ right: 400, background: "blue" })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 45/1 0/1" } })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.anything(),
    });

    const ana = await makeUser(server);
    const params = await ana.call("uploadMedia", { file: new Blob([new Uint8Array(sideways)]) });
    const avatar = sharp(await (await ana.send("getMedia", { params })).bytes());
    const { exif, orientation, width } = await avatar.metadata();
    expect([exif, orientation, width]).toEqual([undefined, undefined, 384]);
    // Turned a quarter clockwise, the red left half is on top.
    const [red] = await avatar
      .extract({ left: 370, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(200);
  });

  test("a file is judged by its content, not by what it claims", async () => {
    const ana = await subscriber();
    const damaged = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
    for (const content of [
      "<html>Hello</html>",
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      "",
      damaged,
    ]) {
      const file = new Blob([content], { type: "image/jpeg" });
      expect(await ana.refusal("uploadMedia", { file })).toMatchObject({
        status: 400,
        field: "file",
      });
    }
  });

  test("audio needs a subscription, also when it claims to be a picture", async () => {
    const free = await makeUser(server);
    const file = new Blob([sampleVoice()], { type: "image/png" });
    expect((await free.refusal("uploadMedia", { file })).status).toBe(402);
  });

  test.each([
    ["an iPhone", sampleVoice(), "m4a", "audio/mp4"],
    ["an Android phone", new Blob([ANDROID_HEAD, new Uint8Array(99)]), "m4a", "audio/mp4"],
    ["a browser", new Blob([WEBM_HEAD, new Uint8Array(99)]), "webm", "audio/webm"],
  ])(
    "a recording from %s comes back whole, named for players",
    async (_, file, extension, type) => {
      const ana = await subscriber();
      const params = await ana.call("uploadMedia", { file });
      const response = await ana.send("getMedia", { params });
      expect(params.key).toEndWith(`.${extension}`);
      expect(response.headers.get("content-type")).toBe(type);
      expect(await response.bytes()).toEqual(await file.bytes());
    },
  );

  test("a player's Range is honoured", async () => {
    const ana = await subscriber();
    const params = await ana.call("uploadMedia", { file: sampleVoice(1000) });
    async function ask(range: string) {
      const response = await ana.send("getMedia", { params, headers: { range } });
      if (response.ok) expect(response.headers.get("content-type")).toBe("audio/mp4");
      return [
        response.status,
        response.headers.get("content-range"),
        (await response.bytes()).length,
      ];
    }
    expect(await ask("bytes=0-1")).toEqual([206, "bytes 0-1/1000", 2]);
    expect(await ask("bytes=900-")).toEqual([206, "bytes 900-999/1000", 100]);
    expect(await ask("bytes=-10")).toEqual([206, "bytes 990-999/1000", 10]);
    expect(await ask("bytes=1000-")).toEqual([416, "bytes */1000", 0]);
    expect(await ask("nonsense")).toEqual([200, null, 1000]);
  });

  test("a file needs a sign-in, and is served so that a browser never runs it", async () => {
    const ana = await makeUser(server);
    const params = await ana.call("uploadMedia", { file: samplePicture() });
    expect((await visitorOf(server).refusal("getMedia", { params })).status).toBe(401);
    expect((await ana.send("getMedia", { params })).headers.toJSON()).toMatchObject({
      "content-type": "image/jpeg",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; sandbox",
    });
  });

  test("each size limit is refused by name", async () => {
    const ana = await subscriber();
    const refusalOf = async (file: Blob) => (await ana.refusal("uploadMedia", { file })).message;
    await ana.call("uploadMedia", { file: sampleVoice(LIMITS.voiceBytes) });
    expect(await refusalOf(sampleVoice(LIMITS.voiceBytes + 1))).toContain("2 MB");
    expect(
      await refusalOf(new Blob([samplePicture(), new Uint8Array(LIMITS.photoBytes)])),
    ).toContain("10 MB");

    const create = { width: 8, height: 8, channels: 3, background: "red" } as const;
    const jpeg = await sharp({ create }).jpeg().toBuffer();
    const size = jpeg.indexOf("ffc0", 0, "hex") + 5;
    jpeg.writeUInt16BE(20_000, size);
    jpeg.writeUInt16BE(20_000, size + 2);
    expect(await refusalOf(new Blob([new Uint8Array(jpeg)]))).toContain("megapixels");
  });

  test.each([
    ["a progressive JPEG", (picture) => picture.jpeg({ progressive: true }), "16 megapixels"],
    ["a ribbon", (picture) => picture.resize(17_000, 1).png(), "16,384 pixels"],
  ])("%s that would take much memory to open is refused", async (_, encode, limit) => {
    const create = { width: 4200, height: 4200, channels: 3, background: "red" } as const;
    const file = new Blob([await encode(sharp({ create })).toBuffer()]);
    const refusal = await (await makeUser(server)).refusal("uploadMedia", { file });
    expect(refusal).toMatchObject({ code: "too_large", message: expect.stringContaining(limit) });
  });
});
