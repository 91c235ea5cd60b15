import type { Page } from "@playwright/test";
import { expect, test } from "../../support";
import { liveGame, mapPath, pinOf } from "../live/live-map";

const workers = (page: Page) =>
  page.evaluate(async () => {
    const { active, waiting } = await navigator.serviceWorker.ready;
    return [active, waiting].map((worker) => worker && new URL(worker.scriptURL).search);
  });

/** A browser stops an idle worker, but not while a debugger such as Playwright is attached. */
async function oldWorkerStopper(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const versionId = new Promise<string>((resolve) =>
    devtools.on("ServiceWorker.workerVersionUpdated", ({ versions }) => {
      const active = versions.find(({ status }) => status === "activated");
      if (active) resolve(active.versionId);
    }),
  );
  await devtools.send("ServiceWorker.enable");
  const old = { versionId: await versionId };
  return () => devtools.send("ServiceWorker.stopWorker", old).catch(() => {});
}

test("the service worker answers for the app's screens, and for nothing of the server's", async ({
  phone,
}) => {
  const { page } = await phone(null, { keepsApp: true });
  const devtools = await page.context().newCDPSession(page);
  expect(await devtools.send("Page.getAppManifest")).toMatchObject({
    errors: [],
    data: expect.stringContaining("standalone"),
  });

  const isAnswered = async (path: string) => (await page.goto(path))!.fromServiceWorker();
  for (const path of ["/health", "/games", "/i/x", "/r/x", "/u/x", "/.well-known/x"]) {
    expect(await isAnswered(path), path).toBe(false);
  }
  for (const path of ["/?from=mail", "/join/x"]) expect(await isAnswered(path), path).toBe(true);
});

test("a new version waits for the live game to end, and keeps the saved map", async ({
  world,
  phone,
}) => {
  const { ana, bo, game } = await liveGame(world);
  const bos = await phone(bo, { path: mapPath(game), keepsApp: true });
  const { page } = bos;
  await expect(pinOf(bos, bo)).toBeVisible();
  const stopOldWorker = await oldWorkerStopper(page);
  await page.evaluate(async () => {
    await caches.open("tiles");
    // To a browser, a script at another address is a new version too.
    await navigator.serviceWorker.register("/service-worker.js?new");
  });
  await expect.poll(() => workers(page)).toEqual(["", "?new"]);

  await page.reload();
  await expect(pinOf(bos, bo)).toBeVisible();
  await stopOldWorker();
  expect(await workers(page)).toEqual(["", "?new"]);

  await ana.call("endGame", { params: { id: game.id } });
  // Its notice is left undismissed, as by someone who closes the tab.
  await expect(bos.button("Back to games")).toBeVisible();
  await page.goto("/", { waitUntil: "commit" });
  await expect
    .poll(() =>
      stopOldWorker()
        .then(() => workers(page))
        .catch(() => "reloading"),
    )
    .toEqual(["?new", null]);
  await expect(bos.tab("Games")).toBeVisible();
  expect(await page.evaluate(() => caches.has("tiles"))).toBe(true);
});

test("the app's script is sent as it was compressed, to be kept for a year", async ({
  request,
  server,
}) => {
  const page = await request.get(server.url);
  expect(page.headers()["cache-control"]).toBe("no-cache");
  // Expo fills in each placeholder only where it first occurs.
  expect(await page.text()).not.toMatch(/%[A-Z_]+%/);
  const script = /src="([^"]+index-[^"]+)"/.exec(await page.text())![1];
  for (const encoding of ["br", "gzip"]) {
    const sent = await request.get(server.url + script, {
      headers: { "accept-encoding": encoding },
    });
    expect(sent.headers()).toMatchObject({
      "content-encoding": encoding,
      "cache-control": "public, max-age=31536000, immutable",
    });
  }
});

test("a page whose script went missing as it loaded opens by itself", async ({ phone }) => {
  const visitor = await phone(null);
  const { page } = visitor;
  await expect(visitor.text("Continue with Facebook")).toBeVisible();
  let requests = 0;
  await page.route("**/js/web/index-*.js", (route) =>
    (requests += 1) === 1 ? route.fulfill({ status: 404 }) : route.fallback(),
  );
  await page.reload({ waitUntil: "commit" });
  await expect(visitor.text("Continue with Facebook")).toBeVisible();
  expect(requests).toBe(2);
});
