import type { GameId, LiveSnapshot, ServerEventName, ServerPayloads } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";

interface FeedOptions {
  /** The game to follow, if any. */
  target(): GameId | null;
  onSnapshot(gameId: GameId, snapshot: LiveSnapshot): void;
  onSubscribed(gameId: GameId): void;
  /** Returns whether the failure meant that the player is out of the game. */
  handleRefusal(gameId: GameId, error: unknown): boolean;
}

/** Keeps the socket in the game's room while the app is on screen, and out of it otherwise. */
export function createFeed(scope: AccountScope, options: FeedOptions) {
  const { connection, api, clock, device } = scope;
  // An event can be handled before the snapshot that it follows, so it is applied again after it.
  const replays = new Set<(() => void)[]>();

  const canSubscribe = () =>
    connection.store.getState().status === "online" && device.foreground.current();

  function unsubscribe(gameId: GameId) {
    connection.emit("game:leave", { gameId }).catch(scope.report);
  }

  /** Takes a snapshot, and applies it if it is still wanted by then. */
  async function enter(gameId: GameId, isWanted: () => boolean) {
    const subscribing = canSubscribe();
    const replay: (() => void)[] = [];
    replays.add(replay);
    try {
      const snapshot = await clock.setBy(() =>
        subscribing
          ? connection.emit("game:join", { gameId })
          : api.getLiveSnapshot({ params: { id: gameId } }),
      );
      if (!isWanted()) return;
      options.onSnapshot(gameId, snapshot);
      for (const apply of replay) apply();
    } finally {
      replays.delete(replay);
    }
    if (subscribing && !device.foreground.current()) unsubscribe(gameId);
    else if (subscribing) options.onSubscribed(gameId);
    else if (canSubscribe()) void sync();
  }

  const sync = scope.retryWhileOnline(async () => {
    const gameId = options.target();
    if (!gameId) return;
    await enter(gameId, () => options.target() === gameId).catch((error) => {
      if (!options.handleRefusal(gameId, error)) throw error;
    });
  });

  connection.onConnected(() => canSubscribe() && sync());
  scope.onDispose(
    device.foreground.onChange((onScreen) => {
      const gameId = options.target();
      if (onScreen && canSubscribe()) void sync();
      else if (!onScreen && gameId) unsubscribe(gameId);
    }),
  );

  return {
    enter,
    sync,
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
