import { SECOND } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";

const PROBE_EVERY_MS = 4 * SECOND;

/**
 * Nothing says when a silent link is back, and a try to connect waits long, since the link may only
 * be slow. So during a game a tiny call goes out every few seconds, and the first answer ends the wait.
 */
export function startLinkProbe(scope: AccountScope, isInGame: () => boolean) {
  const { api, clock, connection } = scope;
  let lastSent = 0;
  let lastAnswered = 0;
  let checkedAt = 0;
  let cancelTimer = () => {};

  const isOffline = () => connection.store.getState().status === "offline";

  async function probe() {
    const number = ++lastSent;
    await api.getServerInfo();
    // A link that is only slow answers every probe in turn, and its try to connect is left alone.
    const wasSilent = number > lastAnswered + 1;
    lastAnswered = Math.max(lastAnswered, number);
    if (wasSilent && isOffline()) connection.reconnect();
  }

  function wait() {
    cancelTimer();
    checkedAt = clock.elapsed();
    if (isOffline()) cancelTimer = clock.after(PROBE_EVERY_MS, check);
  }

  function check() {
    if (isInGame()) probe().catch(() => {});
    wait();
  }

  const stopWatching = connection.store.subscribe(({ status }, before) => {
    if (status === before.status) return;
    // What was lost counts as a probe with no answer.
    if (isOffline()) lastSent += 1;
    wait();
  });
  // A backgrounded app has no timers.
  scope.onWake(() => isOffline() && clock.elapsed() - checkedAt >= PROBE_EVERY_MS && check());
  scope.onDispose(() => {
    stopWatching();
    cancelTimer();
  });
}
