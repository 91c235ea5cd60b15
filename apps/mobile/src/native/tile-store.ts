import type { TileStore } from "@rtgo/client";
import { Directory, File, Paths } from "expo-file-system";

// Not in the cache, which the system may empty on the night before the game.
function folder() {
  const tiles = new Directory(Paths.document, "tiles");
  tiles.create({ idempotent: true });
  return tiles;
}

export const tileStore: TileStore = {
  names: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  // By way of another name, so that a killed app leaves no half of a tile.
  async write(name, bytes) {
    const draft = new File(folder(), `${name}.part`);
    draft.create({ overwrite: true });
    draft.write(bytes);
    await draft.move(new File(folder(), name));
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};
