import { existsSync } from "node:fs";
import { cp, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MIGRATIONS_FOLDER, parseConfig, startServer } from "@rtgo/api";
import { createTestClock } from "./test-clock";

export const makeTempFolder = () => mkdtemp(join(tmpdir(), "rtgo-"));
export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** A fresh PGlite takes seconds, so one migrated folder is kept for each set of migrations. */
async function migratedTemplate(): Promise<string> {
  const files = (await readdir(MIGRATIONS_FOLDER, { recursive: true })).filter((name) =>
    name.includes("."),
  );
  const texts = await Promise.all(
    files.sort().map((name) => Bun.file(join(MIGRATIONS_FOLDER, name)).text()),
  );
  const template = join(
    MIGRATIONS_FOLDER,
    "../node_modules/.cache",
    `database-${Bun.hash(texts.join())}`,
  );
  if (existsSync(template)) return template;

  const draft = `${template}-${crypto.randomUUID()}`;
  const config = parseConfig({
    APP_MODE: "local",
    PORT: "0",
    DATA_DIR: draft,
    AUTH_SECRET: crypto.randomUUID(),
  });
  // Timers that never fire keep the jobs from marking themselves as run.
  const server = await startServer(config, {
    clock: { ...createTestClock(), after: () => () => {} },
  });
  await server.stop();
  // Another test process may have finished the same template first.
  await rename(draft, template).catch(() => removeFolder(draft));
  return template;
}

/** A folder with an empty, migrated database. */
export async function makeDataDir(): Promise<string> {
  const folder = await makeTempFolder();
  await cp(await migratedTemplate(), folder, { recursive: true });
  return folder;
}
