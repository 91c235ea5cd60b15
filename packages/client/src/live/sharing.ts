import {
  type ErrorBody,
  type GameId,
  gameIdSchema,
  knownOrNull,
  OTHER_PHONE,
  type LivePosition,
  type Refusal,
  SECOND,
} from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import type { BatteryReading, DeviceFix, LocationPermission } from "../ports";
import { createPositionQueue, type QueuedFix } from "./position-queue";
import { createTracker, type TrackedFix } from "./tracker";

interface SharingState {
  /** Whether this phone's position is going out. */
  on: boolean;
  /** Null until it has been read. Anything but `granted` makes the map view-only. */
  permission: LocationPermission | null;
  /** Why the server dropped the last fix. */
  problem: ErrorBody | null;
  /** Sharing has stopped, but the team has not been told yet. */
  pauseWaiting: boolean;
}

interface SharingOptions {
  /** The game to share with, if any. */
  target(): GameId | null;
  onOwnPosition(position: LivePosition): void;
  onRefused(gameId: GameId, refusal: Refusal): void;
  /** Another phone of the account is the one that shares with this game. */
  onOtherPhone(gameId: GameId): void;
}

const UNKNOWN_BATTERY: BatteryReading = { batteryPct: null, charging: false };

const PAUSE_WAIT_MS = 2 * SECOND;

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Keeps the GPS on exactly while there is a game to share with, and queues its fixes. */
export function createSharing(scope: AccountScope, options: SharingOptions) {
  const { device, clock, report, userId } = scope;
  const store = createStore<SharingState>(() => ({
    on: false,
    permission: null,
    problem: null,
    pauseWaiting: false,
  }));
  // Kept, because the system kills an app whose permission is taken away.
  const sentTo = scope.keptStore("live/sentTo", gameIdSchema.nullable(), null);
  const queue = createPositionQueue(scope, {
    onRefused: options.onRefused,
    onVerdict(inGame, problem) {
      if (problem?.reason === OTHER_PHONE) return options.onOtherPhone(inGame);
      if (problem !== store.getState().problem) store.setState({ problem });
      // The phone's clock jumped while the app was in a pocket.
      if (problem?.reason === "in_the_future") void scope.setClock();
    },
  });
  const showPauseWaiting = () =>
    store.setState({ pauseWaiting: queue.pauses.getState().length > 0 });
  queue.pauses.subscribe(showPauseWaiting);
  showPauseWaiting();
  let battery = UNKNOWN_BATTERY;
  let gameId: GameId | null = null;
  let own: LivePosition | null = null;

  // Ten centimetres is finer than any phone's GPS, and every digit is stored and sent.
  const describe = (fix: TrackedFix, inGame: GameId) =>
    ({
      gameId: inGame,
      lat: rounded(fix.lat, 6),
      lng: rounded(fix.lng, 6),
      accuracyM: rounded(fix.accuracyM, 0),
      speedMps: fix.speedMps === null ? null : rounded(fix.speedMps, 2),
      headingDeg: fix.headingDeg === null ? null : rounded(fix.headingDeg, 0),
      batteryPct: knownOrNull(battery.batteryPct),
      charging: battery.charging,
      recordedAt: fix.recordedAt,
      sharing: true,
    }) satisfies QueuedFix;

  function showOwn(fix: TrackedFix) {
    if (!gameId) return;
    own = {
      ...describe(fix, gameId),
      userId,
      heardAt: clock.now(),
    };
    options.onOwnPosition(own);
  }

  const tracker = createTracker({
    clock,
    onFix: showOwn,
    send(fix, isRepeat) {
      if (isRepeat) showOwn(fix);
      if (!gameId || (isRepeat && !queue.isEmpty())) return;
      sentTo.setState(gameId, true);
      void queue.add(describe(fix, gameId));
    },
  });
  scope.onDispose(tracker.reset);

  function pause(inGame: GameId) {
    sentTo.setState(null, true);
    queue.takeOver(null);
    void queue.pause(inGame);
    if (own?.gameId === inGame) options.onOwnPosition((own = { ...own, sharing: false }));
  }

  /** Call it when the target or the permission may have changed. */
  async function update() {
    if (gameId !== options.target()) {
      tracker.reset();
      own = null;
      gameId = options.target();
    }
    queue.keepOnly(gameId);
    if (!gameId) {
      store.setState({ on: false, problem: null });
      await device.location.stop();
    }
    const permission = await device.location.permission();
    const on = gameId !== null && permission.foreground === "granted";
    store.setState({ on, permission });
    if (!on) tracker.reset();
    if (on || (gameId && permission.foreground === "off")) await device.location.start();
    if (!on && gameId && sentTo.getState() === gameId) pause(gameId);
  }

  return {
    store,
    pause,
    takeOver: queue.takeOver,
    /** Whether the team has been told of the pause, after a short wait for the server's answer. */
    pauseArrives: () =>
      new Promise<boolean>((resolve) => {
        const answer = () => {
          stopWatching();
          cancelWait();
          resolve(!store.getState().pauseWaiting);
        };
        const stopWatching = store.subscribe(({ pauseWaiting }) => pauseWaiting || answer());
        const cancelWait = clock.after(PAUSE_WAIT_MS, answer);
        if (!store.getState().pauseWaiting) answer();
      }),
    ownPosition: () => own,
    update: () => update().catch(report),
    async take(fixes: DeviceFix[]) {
      if (!gameId) return device.location.stop();
      // A wake-up with no fix may be the only sign that the permission is gone.
      if (fixes.length === 0) await update();
      battery = await device.battery.read().catch(() => UNKNOWN_BATTERY);
      if (gameId) tracker.take(fixes);
    },
  };
}
