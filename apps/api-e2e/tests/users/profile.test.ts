import { expect, test } from "bun:test";
import { describeOnBothDatabases, makeUser, samplePicture } from "@rtgo/testing";

describeOnBothDatabases("a profile", (server) => {
  test("a username is unique whatever its case, also when two ask at once", async () => {
    const users = [await makeUser(server), await makeUser(server)];
    const answers = await Promise.all(
      ["Ridge_01", " ridge_01 "].map((username, index) =>
        users[index]!.send("updateMe", { body: { username } }),
      ),
    );
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect(won!.status).toBe(200);
    expect(await lost!.json()).toMatchObject({
      error: { code: "username_taken", field: "username" },
    });
  });

  test("bad input names its field and changes nothing", async () => {
    const ana = await makeUser(server, "Ana");
    const before = await ana.call("getMe");
    for (const [field, value] of [
      ["username", "ab"],
      ["username", "a".repeat(21)],
      ["username", "élodie"],
      ["displayName", "  "],
      ["displayName", "\u3164"],
      ["homeLng", 4.85],
      ["avatarUrl", "https://example.org/me.jpg"],
      ["avatarUrl", "/media/unknown.jpg"],
    ] as const) {
      const body = { discoverable: true, [field]: value };
      expect(await ana.refusal("updateMe", { body })).toMatchObject({ status: 400, field });
    }
    expect(await ana.call("updateMe", { body: {} })).toEqual(before);
  });

  test("a display name that was never chosen follows the username", async () => {
    const ana = await makeUser(server, "Ana");
    const nameAfter = async (body) => (await ana.call("updateMe", { body })).displayName;
    expect(await nameAfter({ username: "falcon_1" })).toBe("Ana");
    await nameAfter({ displayName: "falcon_1" });
    expect(await nameAfter({ username: "falcon_2" })).toBe("falcon_2");
    expect(await nameAfter({ displayName: "Bo\nRidge\u202E" })).toBe("Bo Ridge");
    const query = { mode: "username", prefix: "@falcon" } as const;
    const { items } = await (await makeUser(server)).call("searchUsers", { query });
    expect(items.map(({ username }) => username)).toEqual(["falcon_2"]);
  });

  test("a home area is rounded before it is stored, and goes with its label", async () => {
    const ana = await makeUser(server);
    const home = { homeLat: 45.764043, homeLng: -4.835659, homePlaceLabel: "Somewhere" };
    await ana.call("updateMe", { body: home });
    expect(await ana.call("getMe")).toMatchObject({
      homeLat: 45.76,
      homeLng: -4.84,
      discoverable: false,
    });
    const cleared = await ana.call("updateMe", { body: { homeLat: null, homeLng: null } });
    expect(cleared).toMatchObject({ homeLat: null, homePlaceLabel: null });
  });

  test("others see a picture only while it is its owner's avatar", async () => {
    const [ana, ben] = [await makeUser(server), await makeUser(server)];
    const params = await ana.call("uploadMedia", { file: samplePicture() });
    const body = { avatarUrl: `/media/${params.key}` };
    expect((await ben.send("getMedia", { params })).status).toBe(404);
    expect((await ben.refusal("updateMe", { body })).field).toBe("avatarUrl");

    await ana.call("updateMe", { body });
    expect(await ana.call("updateMe", { body })).toMatchObject(body);
    expect((await ben.send("getMedia", { params })).status).toBe(200);

    await ana.call("updateMe", { body: { avatarUrl: null } });
    expect((await ana.send("getMedia", { params })).status).toBe(404);
  });
});
