/** From the start of one tap to the start of the next. */
const DOUBLE_TAP_MS = 500;
/** How far a gloved finger drifts between two taps, in points. */
const DOUBLE_TAP_DRIFT = 40;

interface Touch {
  pageX: number;
  pageY: number;
  /** The touch's own time, since drawing the next screen can hold up its handler. */
  timestamp: number;
}

/** Tells the second half of a double tap or double Enter, which was meant for what was there before. */
export function createDoubleTaps() {
  let last: (Touch & { isSecond: boolean; mayRepeat: boolean }) | undefined;
  let followsRepeatable = false;
  let enteredAt = -Infinity;

  return {
    /** Hears every touch first, also one on a busy button or on the map. */
    noteTouch({ pageX, pageY, timestamp }: Touch) {
      const isSecond =
        last !== undefined &&
        timestamp - last.timestamp < DOUBLE_TAP_MS &&
        Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_DRIFT;
      followsRepeatable = last?.mayRepeat ?? false;
      last = { pageX, pageY, timestamp, isSecond, mayRepeat: false };
    },

    /** Whether the control under the touch that has just begun may act on it. */
    acceptsTouch(repeatable = false): boolean {
      if (!last) return true;
      const accepted = !last.isSecond || (repeatable && followsRepeatable);
      last.mayRepeat = accepted && repeatable;
      return accepted;
    },

    noteTyping() {
      enteredAt = -Infinity;
    },

    acceptsEnter(now: number): boolean {
      const isSecond = now - enteredAt < DOUBLE_TAP_MS;
      enteredAt = now;
      return !isSecond;
    },
  };
}
