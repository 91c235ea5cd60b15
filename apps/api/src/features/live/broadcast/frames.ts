import { type Clock, encodePositionFrame, type GameId, type SeatPosition } from "@rtgo/shared";
import type { SeatChange } from "../../../core/bus";

/** Commits set the pace, one a second. This bounds it while phones empty their queues. */
const MIN_GAP_MS = 200;

/** Gathers a game's changes into frames, with the newest of each seat. */
export function createFrames(clock: Clock, gameId: GameId, send: (frame: string) => void) {
  const versions = new Map<number, number>();
  const unsent = new Map<number, SeatPosition>();
  let sentAt = -Infinity;
  let cancelWait: (() => void) | undefined;

  function sendNow() {
    cancelWait = undefined;
    sentAt = clock.elapsed();
    const frame = encodePositionFrame(gameId, unsent.values());
    unsent.clear();
    send(frame);
  }

  return {
    add(changes: SeatChange[]) {
      for (const { version, position } of changes) {
        if (version <= (versions.get(position.seat) ?? -1)) continue;
        versions.set(position.seat, version);
        unsent.set(position.seat, position);
      }
      if (cancelWait || unsent.size === 0) return;
      const waitMs = sentAt + MIN_GAP_MS - clock.elapsed();
      if (waitMs > 0) cancelWait = clock.after(waitMs, sendNow);
      else sendNow();
    },
    stop: () => cancelWait?.(),
  };
}
