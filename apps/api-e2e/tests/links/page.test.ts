import { afterAll, beforeAll, expect, test } from "bun:test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseConfig } from "@rtgo/api";
import { startTestServer, visitorOf } from "@rtgo/testing";
import { linkedGame } from "./support";

const FINGERPRINT = Array(32).fill("AB").join(":");
let server;
let WEB_DIR;

beforeAll(async () => {
  WEB_DIR = await mkdtemp(join(tmpdir(), "rtgo-web-"));
  await Bun.write(join(WEB_DIR, "index.html"), '<script src="/_expo/app-1.js" defer></script>');
  const apps = {
    APP_ID: "org.example.games",
    APPLE_TEAM_ID: "A1B2C3D4E5",
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  };
  server = await startTestServer({
    env: { WEB_DIR, PUBLIC_URL: "https://games.example.org/", ...apps },
  });
});

afterAll(async () => {
  await server.stop();
  await rm(WEB_DIR, { recursive: true });
});

async function openPage(setUp, headers = {}) {
  const { link } = await linkedGame(server, setUp);
  const response = await visitorOf(server).send("getLinkPage", { params: link, headers });
  const text = await response.text();
  const attributes = (selector, name) => {
    const values = [];
    new HTMLRewriter()
      .on(selector, { element: (tag) => void values.push(tag.getAttribute(name)) })
      .transform(text);
    return values;
  };
  return { link, response, text, attributes };
}

test("the page is small, needs no other file, and fetches the web app ahead", async () => {
  const { link, text, attributes } = await openPage({ title: "😀".repeat(60) });
  expect(Buffer.byteLength(text)).toBeLessThan(20_000);
  expect(attributes("script, img, link:not([rel=prefetch])", "src")).toEqual([]);
  expect(attributes("link[rel=prefetch]", "href")).toEqual(["/_expo/app-1.js"]);
  expect(attributes("a", "href")).toEqual([`/join/${link.token}`, `rtgo://i/${link.token}`]);
  expect(text).toContain("offer of friendship");
});

test("messengers get the time in the game's zone, and an address that no header can change", async () => {
  const { link, attributes } = await openPage(
    { startAt: "2059-07-06T07:00:00Z" },
    { host: "elsewhere.example", "x-forwarded-host": "elsewhere.example" },
  );
  const tag = (name) => attributes(`meta[property="og:${name}"]`, "content")[0];
  expect(link.url).toBe(`https://games.example.org/i/${link.token}`);
  expect([tag("title"), tag("url")]).toEqual(["Sunday skirmish", link.url]);
  expect(tag("description")).toMatch(/^Ana invites you · Airsoft · Sun,? 6 Jul 2059.* 09:00/);
});

test("a title stays text, and the address stays out of caches, referrers and search", async () => {
  const { response, text, attributes } = await openPage({
    title: '"></title><script>alert(1)</script>',
  });
  expect(attributes("script", "src")).toEqual([]);
  expect(text).toContain("&lt;script&gt;alert(1)");
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "x-robots-tag": "noindex, nofollow",
  });
});

test("the association files name the apps of the settings, for links alone", async () => {
  const read = async (name) => (await visitorOf(server).send(name)).json();
  expect(await read("getAppleAssociation")).toEqual({
    applinks: {
      details: [{ appIDs: ["A1B2C3D4E5.org.example.games"], components: [{ "/": "/i/*" }] }],
    },
  });
  expect(await read("getAndroidAssociation")).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "org.example.games",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each([
  ["PUBLIC_URL", "games.example.org"],
  ["PUBLIC_URL", "https://example.org/games"],
  ["APPLE_TEAM_ID", "A1B2C3D4E5.org.example.games"],
  ["ANDROID_CERT_SHA256", "AB:CD"],
])("%s=%s stops the start, and is named", (setting, value) => {
  expect(() => parseConfig({ APP_MODE: "local", [setting]: value })).toThrow(setting);
});
