import { type GameId, type MapFileInfo, mapInfoSchema, shareRuns, type Tile } from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import { isSame } from "../common/changes";
import { isRefusal, isTemporary } from "../common/failures";
import { watchGames } from "../games/watch-games";
import { bytesOf, downloadTiles, fetchTile } from "./download";
import { tilesToSave } from "./plan";
import { type TileBytes, tileName, type TileStore } from "./tile-store";
import { type Ground, groundAfter, groundSchema, withBattlefield } from "./wanted-grounds";

const stateSchema = z.object({
  /** Null until the server has first been asked. */
  info: mapInfoSchema.nullable(),
  grounds: z.record(z.string(), groundSchema),
});
type MapsState = z.infer<typeof stateSchema>;

export type TileSet = "file" | "towns";

/** Null where there is nothing to save: no map file, no place, or a game that the user is not in. */
export function savedStateOf({ info, grounds }: MapsState, gameId: GameId) {
  const ground = grounds[gameId];
  if (!ground || !info?.file) return null;
  const isCurrent = !ground.needsAreas && ground.saved?.fileId === info.file.id;
  return (isCurrent && ground.saved?.outcome) || "saving";
}

/** The server's ground, and the part of it that the phone keeps for the user's games. */
export function createMaps(scope: AccountScope, tileStore: TileStore | undefined) {
  const { api, clock, connection, queryClient, queries, report } = scope;
  const store = scope.keptStore("maps", stateSchema, { info: null, grounds: {} });
  /** From 0 to 1 for each game that is being saved, or `failed`. */
  const progress = createStore<Record<string, number | "failed">>(() => ({}));
  const groundOf = (gameId: GameId) => store.getState().grounds[gameId];
  const mapFile = () => store.getState().info?.file;

  /** A tile from the phone, or else from the server. It has no bytes where the map has none. */
  async function loadTile(set: TileSet, tile: Tile): Promise<TileBytes> {
    if (set === "towns") return bytesOf(await api.getTownTile({ params: tile }));
    const file = mapFile();
    if (!file) return bytesOf(undefined);
    const saved = await tileStore?.read(tileName(file, tile)).catch(report);
    return saved ?? fetchTile(api, file, tile);
  }

  const maps = { store, progress, loadTile };
  if (!tileStore) return maps;
  let isClosed = false;

  function setGround(gameId: GameId, ground: Ground | undefined) {
    const { [gameId]: before, ...others } = store.getState().grounds;
    if (isClosed || isSame(before, ground)) return;
    store.setState({ grounds: ground ? { ...others, [gameId]: ground } : others });
    void sync();
  }

  const saveGround = async (gameId: GameId, file: MapFileInfo) => {
    if (groundOf(gameId)?.needsAreas) {
      const query = queries.one("getGameBattlefield", { params: { id: gameId } });
      await queryClient.fetchQuery({ ...query, staleTime: 0 });
    }
    const { areas = [] } = groundOf(gameId) ?? {};
    const tiles = tilesToSave(file, areas);
    const isWanted = () => !isClosed && groundOf(gameId)?.areas === areas;
    const onProgress = (fraction: number) => progress.setState({ [gameId]: fraction });
    onProgress(0);
    const count = await downloadTiles({ api, tileStore, file, tiles, isWanted, onProgress });
    const ground = groundOf(gameId);
    if (!ground || !isWanted()) return;
    const isWhole = count === tiles.length && tiles.at(-1)?.z === file.maxZoom;
    const outcome = isWhole ? "saved" : tiles.length > 0 ? "reduced" : "outside";
    setGround(gameId, { ...ground, saved: { fileId: file.id, outcome } });
  };

  const gameIds = () =>
    Object.entries(store.getState().grounds)
      .sort(([, a], [, b]) => a.keepUntil - b.keepUntil)
      .map(([id]) => id as GameId);

  const deleteUnwanted = async () => {
    for (const id of gameIds()) {
      if ((groundOf(id)?.keepUntil ?? 0) <= clock.now()) setGround(id, undefined);
    }
    const file = mapFile();
    const wanted = new Set(
      Object.values(store.getState().grounds).flatMap(({ areas }) =>
        file ? tilesToSave(file, areas).map((tile) => tileName(file, tile)) : [],
      ),
    );
    for (const name of await tileStore.names()) {
      if (!wanted.has(name) && !isClosed) await tileStore.remove(name);
    }
  };

  const sync = scope.retryWhileOnline(
    shareRuns(async () => {
      await deleteUnwanted();
      for (const gameId of gameIds()) {
        const file = mapFile();
        if (!file || isClosed || savedStateOf(store.getState(), gameId) !== "saving") continue;
        await saveGround(gameId, file).catch((error: unknown) => {
          if (isTemporary(error)) throw error;
          if (isRefusal(error, "not_found", "forbidden")) return setGround(gameId, undefined);
          progress.setState({ [gameId]: "failed" });
          report(error);
        });
      }
    }),
  );

  connection.onConnected(
    scope.retryWhileOnline(async () => {
      const info = await api.getMap();
      if (!isSame(info, store.getState().info)) store.setState({ info });
      void sync();
    }),
  );
  scope.onDispose(
    watchGames(queryClient, {
      onGames(games) {
        for (const game of games) {
          setGround(game.id, groundAfter(groundOf(game.id), game, clock.now()));
        }
      },
      onBattlefield(gameId, battlefield) {
        const ground = groundOf(gameId);
        if (ground) setGround(gameId, withBattlefield(ground, battlefield));
      },
    }),
  );
  scope.onDispose(() => (isClosed = true));
  // Saved ground tells where someone plays, so the phone's next user does not get it.
  scope.onSignOut(async () => {
    store.setState({ grounds: {} });
    await deleteUnwanted();
    isClosed = true;
  });
  void sync();
  return maps;
}
