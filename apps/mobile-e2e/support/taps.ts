import type { Locator, Page } from "@playwright/test";

/**
 * Playwright clicks again sooner than a person could, which the app would take for a double tap.
 * So the clock of the page's events moves on a second before each tap, and no test has to wait.
 */
export const pauseBetweenTaps = (page: Page) =>
  page.addInitScript(() => {
    const realTime = Object.getOwnPropertyDescriptor(Event.prototype, "timeStamp").get;
    let pausedMs = 0;
    Object.defineProperty(UIEvent.prototype, "timeStamp", {
      get() {
        return realTime.call(this) + pausedMs;
      },
    });
    for (const type of ["mousedown", "touchstart"]) {
      addEventListener(type, ({ detail }) => detail < 2 && (pausedMs += 1000), { capture: true });
    }
  });

interface DoubleTap {
  gapMs: number;
  /** What must have come under the finger. The taps carry their own times, however long it takes. */
  between?: () => Promise<unknown>;
}

/** Two taps on one spot, whatever is there by the second. */
export async function doubleTap(control: Locator, { gapMs, between }: DoubleTap) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2, button: "left" };
  const devtools = await control.page().context().newCDPSession(control.page());
  const startedAt = Date.now();

  async function tap(clickCount: number, at: number) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      const event = { ...spot, type, clickCount, timestamp: at / 1000 };
      await devtools.send("Input.dispatchMouseEvent", event);
    }
  }

  await tap(1, startedAt);
  await between?.();
  await tap(2, startedAt + gapMs);
}
