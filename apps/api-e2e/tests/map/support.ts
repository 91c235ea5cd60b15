import { join } from "node:path";
import { afterAll } from "bun:test";
import { makeTempFolder, removeFolder } from "@rtgo/testing";

/** Gives a function that writes a file and returns its path. The files go when the tests end. */
export async function tempFiles() {
  const folder = await makeTempFolder();
  afterAll(() => removeFolder(folder));
  return async (bytes) => {
    const path = join(folder, `${crypto.randomUUID()}.pmtiles`);
    await Bun.write(path, bytes);
    return path;
  };
}

export const PNG = 2;
