/**
 * Has the service worker fetch the app for use with no signal. A version that it fetched during an
 * earlier visit takes over now, with a reload, if `mayRestart`. Call it once, as the app opens.
 */
export async function keepAppFiles({ mayRestart }: { mayRestart: boolean }) {
  // Browsers offer service workers only to HTTPS and loopback.
  if (__DEV__ || !isSecureContext) return;
  const { serviceWorker } = navigator;
  const known = await serviceWorker.getRegistration();
  if (known?.waiting && mayRestart) {
    serviceWorker.addEventListener("controllerchange", () => location.reload());
    known.waiting.postMessage("update", []);
  }
  // If the signal goes first, the next visit tries again.
  if (!known?.active) await serviceWorker.register("/service-worker.js").catch(() => {});
}
