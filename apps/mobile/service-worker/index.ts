// Keeps the web app's own files, so that it opens with no signal. It stores no answer of the server's.
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { APP_PATHS } from "../src/navigation/app-paths";

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: { url: string; revision: string | null }[];

precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { allowlist: [APP_PATHS] }),
);
clientsClaim();

// Taking over deletes the old version's files, which another tab may need for a game.
async function takeOverIfAlone() {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length <= 1) await self.skipWaiting();
}

self.addEventListener("message", (event) => {
  if (event.data === "update") event.waitUntil(takeOverIfAlone());
});
