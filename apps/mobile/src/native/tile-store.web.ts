import type { TileStore } from "@rtgo/client";

const PREFIX = "/saved-tiles/";
const open = () => caches.open("tiles");

export const tileStore: TileStore = {
  names: async () =>
    (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(PREFIX.length)),
  async read(name) {
    const stored = await (await open()).match(PREFIX + name);
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },
  write: async (name, bytes) => (await open()).put(PREFIX + name, new Response(bytes)),
  remove: async (name) => void (await (await open()).delete(PREFIX + name)),
};
