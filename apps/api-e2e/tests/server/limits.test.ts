import { describe, expect, test } from "bun:test";
import { LIMITS } from "@rtgo/shared";
import { eventually, makeTeam, makeUser, serverForTests } from "@rtgo/testing";

describe("past a limit", () => {
  const server = serverForTests();

  async function post(path, body, type = "application/json") {
    const { tokens } = await makeUser(server);
    const headers = { authorization: `Bearer ${tokens.accessToken}`, "content-type": type };
    return (await (await fetch(server.url + path, { method: "POST", headers, body })).json()).error;
  }

  test("a JSON body is refused at one byte more than 1 MB", async () => {
    const padded = (bytes) => post("/games", "{}".padEnd(bytes));
    expect(await padded(LIMITS.jsonBytes)).toMatchObject({ code: "invalid_input" });
    expect(await padded(LIMITS.jsonBytes + 1)).toEqual({
      code: "too_large",
      message: "A body is at most 1 MB",
    });
  });

  test.each([
    ["/games", "application/json", LIMITS.jsonBytes],
    ["/media", "multipart/form-data; boundary=x", LIMITS.photoBytes],
  ])("a body to %s with no stated length is refused before its end", async (path, type, most) => {
    const endless = new ReadableStream({ start: (body) => body.enqueue(new Uint8Array(2 * most)) });
    expect((await post(path, endless, type)).code).toBe("too_large");
  });

  test("JSON that is nested 100,000 deep is bad input", async () => {
    const title = "[".repeat(100_000) + "]".repeat(100_000);
    expect(await post("/games", `{"title":${title}}`)).toMatchObject({ field: "title" });
  });

  test.each([
    ["featuresPerBattlefield", Array(100_000).fill(null)],
    ["verticesPerBattlefield", [{ coords: Array(100_000).fill(0) }]],
  ])("%s is checked before the items are", async (reason, features) => {
    const body = JSON.stringify({ name: "Quarry", centerLat: 1, centerLng: 1, features });
    expect(await post("/battlefields", body)).toMatchObject({ code: "limit_reached", reason });
  });

  test("a voice message of 61 s is refused by name", async () => {
    const { ana } = await makeTeam(server);
    const ack = await ana.say(null, { kind: "voice", audioKey: "a.m4a", durationS: 61 });
    expect(ack.error).toMatchObject({ field: "durationS", message: expect.stringMatching("60") });
  });

  test("a socket that sends more than 1 MB at once is closed, and its team plays on", async () => {
    const { ana, bo } = await makeTeam(server);
    ana.socket.emit("chat:send", { text: "a".repeat(LIMITS.jsonBytes) });
    await eventually(() => expect(ana.socket.connected).toBe(false));
    expect((await bo.say("Still here")).ok).toBe(true);
  });
});

describe("with rate limits on", () => {
  const server = serverForTests({ env: { RATE_LIMITS: undefined } });

  test.each([
    ["search", "searchUsers", { query: { mode: "username", prefix: "a" } }],
    ["invite", "invite", { body: {} }],
  ])("the 121st %s in a minute waits, and other users don't", async (reason, name, input) => {
    const [ana, bo] = [await makeUser(server), await makeUser(server)];
    const allowed = await Promise.all(Array.from({ length: 120 }, () => ana.send(name, input)));
    expect(allowed.map(({ status }) => status)).not.toContain(429);
    expect(await ana.refusal(name, input)).toMatchObject({ status: 429, reason });
    expect((await bo.send(name, input)).status).not.toBe(429);
  });
});
