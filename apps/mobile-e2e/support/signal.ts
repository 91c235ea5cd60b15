import type { Page } from "@playwright/test";

const NO_SIGNAL = "test-no-signal";

/**
 * Gives the function that cuts and restores a page's signal. The app has heard of the change by the
 * time it returns. Chromium's own word is not used, as it comes late and can flicker in a reload.
 */
export async function fitSignal(page: Page) {
  await page.addInitScript((key) => {
    Object.defineProperty(navigator, "onLine", { get: () => !sessionStorage.getItem(key) });
  }, NO_SIGNAL);

  const tellApp = (offline: boolean) =>
    page.evaluate(
      ([key, isOffline]) => {
        sessionStorage.setItem(key, isOffline ? "yes" : "");
        dispatchEvent(new Event(isOffline ? "offline" : "online"));
      },
      [NO_SIGNAL, offline] as const,
    );

  return async function setOffline(offline: boolean) {
    await page.context().setOffline(offline);
    await tellApp(offline);
  };
}
