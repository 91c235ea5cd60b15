/**
 * Has the service worker fetch the app for use with no signal. Outside a game, a version that it
 * fetched during an earlier visit takes over. Call it once, as the app opens.
 */
export async function keepAppFiles(isInGame: () => boolean) {
  // Browsers offer service workers only to HTTPS and loopback.
  if (__DEV__ || !isSecureContext) return;
  const { serviceWorker } = navigator;
  const known = await serviceWorker.getRegistration();
  if (known?.waiting && !isInGame()) {
    // The takeover waits for the old worker to fall idle, and by then the user may be at work.
    let isTouched = false;
    for (const event of ["pointerdown", "keydown"]) {
      addEventListener(event, () => (isTouched = true), { capture: true, once: true });
    }
    serviceWorker.addEventListener("controllerchange", () => {
      if (!isTouched && !isInGame()) location.reload();
    });
    known.waiting.postMessage("update", []);
  }
  // If the signal goes first, the next visit tries again.
  if (!known?.active) await serviceWorker.register("/service-worker.js").catch(() => {});
}
