import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MIGRATIONS_FOLDER, parseConfig, startServer } from "@rtgo/api";
import { createTestClock } from "./test-clock";

export const makeTempFolder = () => mkdtemp(join(tmpdir(), "rtgo-"));
export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** A folder that is filled once, and kept from run to run. */
export async function cachedFolder(name: string, fill: (folder: string) => Promise<unknown>) {
  const cache = join(import.meta.dir, "../node_modules/.cache");
  const folder = join(cache, name);
  if (existsSync(folder)) return folder;

  await mkdir(cache, { recursive: true });
  const draft = `${folder}-${crypto.randomUUID()}`;
  await fill(draft);
  // Another test process may have finished the same folder first.
  await rename(draft, folder).catch(() => removeFolder(draft));
  return folder;
}

/** A fresh PGlite takes seconds, so one migrated folder is kept for each set of migrations. */
async function migratedTemplate(): Promise<string> {
  const files = (await readdir(MIGRATIONS_FOLDER, { recursive: true })).filter((name) =>
    name.includes("."),
  );
  const texts = await Promise.all(
    files.sort().map((name) => Bun.file(join(MIGRATIONS_FOLDER, name)).text()),
  );
  return cachedFolder(`pglite-${Bun.hash(texts.join())}`, migrate);
}

async function migrate(DATA_DIR: string) {
  const config = parseConfig({
    APP_MODE: "local",
    PORT: "0",
    DATA_DIR,
    AUTH_SECRET: crypto.randomUUID(),
  });
  // Timers that never fire keep the jobs from marking themselves as run.
  const server = await startServer(config, {
    clock: { ...createTestClock(), after: () => () => {} },
  });
  await server.stop();
}

/** A folder with an empty, migrated database. */
export async function makeDataDir(): Promise<string> {
  const folder = await makeTempFolder();
  await cp(await migratedTemplate(), folder, { recursive: true });
  return folder;
}
