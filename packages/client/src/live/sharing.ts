import {
  type ErrorBody,
  type GameId,
  knownOrNull,
  type Position,
  type Refusal,
  toIso,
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
}

interface SharingOptions {
  /** The game to share with, if any. */
  target(): GameId | null;
  onOwnPosition(position: Position): void;
  onRefused(gameId: GameId, refusal: Refusal): void;
}

const UNKNOWN_BATTERY: BatteryReading = { batteryPct: null, charging: false };

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Keeps the GPS on exactly while there is a game to share with, and queues its fixes. */
export function createSharing(scope: AccountScope, options: SharingOptions) {
  const { device, clock, report, userId } = scope;
  const store = createStore<SharingState>(() => ({ on: false, permission: null, problem: null }));
  const queue = createPositionQueue(scope, {
    onRefused: options.onRefused,
    onVerdict(problem) {
      if (problem !== store.getState().problem) store.setState({ problem });
      // The phone's clock jumped while the app was in a pocket.
      if (problem?.reason === "in_the_future") void scope.setClock();
    },
  });
  let battery = UNKNOWN_BATTERY;
  let gameId: GameId | null = null;
  let own: Position | null = null;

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
      recordedAt: toIso(fix.recordedAt),
      sharing: true,
    }) satisfies QueuedFix;

  function showOwn(fix: TrackedFix) {
    if (!gameId) return;
    own = { ...describe(fix, gameId), userId, heardAt: toIso(clock.now()) };
    options.onOwnPosition(own);
  }

  const tracker = createTracker({
    clock,
    onFix: showOwn,
    send(fix, isRepeat) {
      if (isRepeat) showOwn(fix);
      if (gameId && (!isRepeat || queue.isEmpty())) void queue.add(describe(fix, gameId));
    },
  });
  scope.onDispose(tracker.reset);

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
    if (on) await device.location.start();
    else tracker.reset();
  }

  return {
    store,
    pause: queue.pause,
    ownPosition: () => own,
    update: () => update().catch(report),
    async take(fixes: DeviceFix[]) {
      if (!gameId) return device.location.stop();
      battery = await device.battery.read().catch(() => UNKNOWN_BATTERY);
      if (gameId) tracker.take(fixes);
    },
  };
}
