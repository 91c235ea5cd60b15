import { expect, test } from "bun:test";
import { symlink } from "node:fs/promises";
import { join } from "node:path";
import {
  eventually,
  freePort,
  makeTempFolder,
  makeUser,
  removeFolder,
  samplePicture,
  sampleSiteFile,
  visitorOf,
} from "@rtgo/testing";
import { ROOT } from "./lib/run";
import { writeServerPackage } from "./lib/server-package";

test("the package serves the app, places, photos and site files from outside the checkout", async () => {
  await using cleanUp = new AsyncDisposableStack();
  const temp = cleanUp.adopt(await makeTempFolder(), removeFolder);
  const folder = join(temp, "with a space");
  await Bun.write(join(temp, "web/index.html"), "<title>The app</title>");
  await writeServerPackage(folder, join(temp, "web"));

  // In place of `npm install`: only what the package declares can be found.
  for (const name of Object.keys(
    (await Bun.file(join(folder, "package.json")).json()).dependencies,
  )) {
    const link = join(folder, "node_modules", name);
    await Bun.$`mkdir -p ${join(link, "..")}`;
    await symlink(join(ROOT, "node_modules", name), link);
  }

  const env = {
    APP_MODE: "local",
    PORT: String(await freePort()),
    WEB_DIR: "web",
    LOG_LEVEL: "error",
  };
  const running = Bun.spawn([process.execPath, "--no-install", "app/server.js"], {
    cwd: folder,
    env,
  });
  cleanUp.defer(async () => {
    running.kill();
    await running.exited;
  });
  const server = { url: `http://127.0.0.1:${env.PORT}` };
  await eventually(() => visitorOf(server).call("health"), 50_000);

  const user = await makeUser(server);
  expect(await (await fetch(server.url)).text()).toContain("The app");
  expect((await user.call("searchPlaces", { query: { q: "lyon" } })).items[0].label).toStartWith(
    "Lyon",
  );
  expect((await user.call("uploadMedia", { file: samplePicture() })).key).toEndWith(".jpg");
  expect((await user.call("importSiteFile", { file: sampleSiteFile() })).features).toHaveLength(1);
});
