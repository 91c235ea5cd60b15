import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import { MIGRATIONS_FOLDER } from "@rtgo/api";
import api from "../../apps/api/package.json";
import workspace from "../../package.json";
import { ROOT } from "./run";

// These carry native code or WebAssembly, so they are installed where the package runs.
const INSTALLED = ["sharp", "@electric-sql/pglite"] as const;

const PROGRAMS = {
  server: "apps/api/src/main.ts",
  operator: "apps/api/src/operator/main.ts",
  "site-file-worker": "apps/api/src/features/battlefields/site-files/site-file-worker.ts",
};

const manifest = {
  name: `${workspace.name}-server`,
  version: workspace.version,
  private: true,
  type: "module",
  scripts: { start: "WEB_DIR=web exec bun app/server.js", operator: "bun app/operator.js" },
  dependencies: {
    bun: workspace.devDependencies.bun,
    ...Object.fromEntries(INSTALLED.map((name) => [name, api.dependencies[name]])),
  },
  // From version 12, npm skips the script that puts Bun's program in place, unless it is named.
  allowScripts: { bun: true },
};

/** Fills `folder` with a server that needs nothing from the checkout. */
export async function writeServerPackage(folder: string, webDir: string) {
  await rm(folder, { recursive: true, force: true });
  for (const [name, entry] of Object.entries(PROGRAMS)) {
    await Bun.build({
      entrypoints: [join(ROOT, entry)],
      outdir: join(folder, "app"),
      naming: { entry: `${name}.js` },
      target: "bun",
      splitting: true,
      sourcemap: "linked",
      external: [...INSTALLED],
    });
  }
  await cp(MIGRATIONS_FOLDER, join(folder, "drizzle"), { recursive: true });
  await cp(webDir, join(folder, "web"), { recursive: true });
  await Bun.write(join(folder, "package.json"), `${JSON.stringify(manifest, null, 2)}\n`);
}
