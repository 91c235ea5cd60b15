import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Page, Route } from "@playwright/test";
import { WEB_DIR } from "./paths";

const NO_SIGNAL = "test-no-signal";

/** A phone has its own code with no signal, so the app's files are still served. */
function serveAppOnly(route: Route) {
  const request = route.request();
  const path = request.isNavigationRequest() ? "index.html" : new URL(request.url()).pathname;
  const file = join(WEB_DIR, path);
  return existsSync(file) ? route.fulfill({ path: file }) : route.abort();
}

/**
 * Gives the function that cuts and restores a page's signal. The app has heard of the change by the
 * time it returns. Chromium's own word is not used, as it comes late and can flicker in a reload.
 */
export async function fitSignal(page: Page, url: string) {
  const context = page.context();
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
    if (offline) {
      // Chromium takes a page that the test serves for a public one, which must ask to reach loopback.
      await context.grantPermissions(["local-network-access"]);
      await context.setOffline(true);
      await tellApp(true);
      await context.route(`${url}/**`, serveAppOnly);
    } else {
      await context.unrouteAll({ behavior: "wait" });
      await context.setOffline(false);
      await tellApp(false);
    }
  };
}
