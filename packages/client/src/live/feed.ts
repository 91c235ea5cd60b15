import {
  type GameId,
  type LiveSnapshot,
  type ServerEventName,
  type ServerPayloads,
  shareRuns,
  SNAPSHOT_LISTS,
} from "@rtgo/shared";
import type { AccountScope } from "../account/scope";
import { startLinkProbe } from "./link-probe";

interface FeedOptions {
  /** The game to follow, if any. */
  target(): GameId | null;
  isSharing(): boolean;
  /** The lists that it has `leftOut` stay as the phone has them. */
  onSnapshot(gameId: GameId, snapshot: LiveSnapshot): void;
  onSubscribed(gameId: GameId): void;
  /** Returns whether the failure meant that the player is out of the game. */
  handleRefusal(gameId: GameId, error: unknown): boolean;
}

/** Follows the whole game while the app is on screen, and only its chat while sharing from a pocket. */
export function createFeed(scope: AccountScope, options: FeedOptions) {
  const { connection, api, clock, device } = scope;
  // An event can be handled before the snapshot that it follows, so it is applied again after it.
  const replays = new Set<(() => void)[]>();
  let missing: LiveSnapshot["leftOut"];

  const isOnline = () => connection.store.getState().status === "online";
  const canSubscribe = () => isOnline() && device.foreground.current();

  function unsubscribe(gameId: GameId) {
    connection.emit("game:leave", { gameId }).catch(scope.report);
  }

  /** Takes a snapshot, and applies it if it is still wanted by then. */
  async function load(gameId: GameId, isWanted: () => boolean, take: () => Promise<LiveSnapshot>) {
    const replay: (() => void)[] = [];
    replays.add(replay);
    try {
      const snapshot = await take();
      if (!isWanted()) return undefined;
      options.onSnapshot(gameId, snapshot);
      for (const apply of replay) apply();
      return snapshot;
    } finally {
      replays.delete(replay);
    }
  }

  /** Does it for the game that is followed, and again after a temporary failure. */
  const forTarget = (work: (gameId: GameId, isWanted: () => boolean) => Promise<unknown>) =>
    scope.retryWhileOnline(async () => {
      const gameId = options.target();
      if (!gameId) return;
      await work(gameId, () => options.target() === gameId).catch((error) => {
        if (!options.handleRefusal(gameId, error)) throw error;
      });
    });

  /** Long lists come over REST, which compresses them and waits for as long as bytes arrive. */
  const loadMissing = shareRuns(
    forTarget(async (gameId, isWanted) => {
      if (!missing?.length || !device.foreground.current()) return;
      await load(gameId, isWanted, async () => ({
        ...(await api.getLiveSnapshot({ params: { id: gameId } })),
        leftOut: SNAPSHOT_LISTS.filter((list) => !missing?.includes(list)),
      }));
    }),
  );

  /** Does nothing while the app is on screen. */
  const followFromPocket = forTarget(async (gameId, isWanted) => {
    if (!isOnline() || device.foreground.current()) return;
    if (!options.isSharing()) return unsubscribe(gameId);
    await connection.emit("chat:follow", { gameId });
    if (isWanted()) options.onSubscribed(gameId);
  });

  /** Settles with a brief snapshot. What that leaves out follows. */
  async function enter(gameId: GameId, isWanted: () => boolean) {
    const subscribing = canSubscribe();
    const brief = await load(gameId, isWanted, () =>
      clock.setBy(() =>
        subscribing
          ? connection.emit("game:join", { gameId, brief: true })
          : api.getLiveSnapshot({ params: { id: gameId }, query: { brief: "true" } }),
      ),
    );
    if (!brief) return;
    missing = brief.leftOut;
    void loadMissing();
    if (subscribing && !device.foreground.current()) void followFromPocket();
    else if (subscribing) options.onSubscribed(gameId);
    else if (canSubscribe()) void sync();
  }

  const sync = forTarget(enter);

  startLinkProbe(scope, () => options.target() !== null);
  const follow = () => (canSubscribe() ? sync() : followFromPocket());
  connection.onConnected(follow);
  scope.onDispose(device.foreground.onChange(() => void follow()));

  return {
    enter,
    sync,
    followFromPocket,
    unsubscribe,
    /** The listener must be safe to run twice for one event. */
    on<Name extends ServerEventName>(event: Name, apply: (payload: ServerPayloads[Name]) => void) {
      connection.on(event, (payload) => {
        for (const replay of replays) replay.push(() => apply(payload));
        apply(payload);
      });
    },
  };
}
