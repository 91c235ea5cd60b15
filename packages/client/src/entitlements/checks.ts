import { MINUTE, SECOND, shareRuns } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";
import type { Billing, Receipt } from "./billing";
import type { Checkout } from "./checkout";
import type { KnownAccess } from "./known-access";

const CHECK_EVERY_MS = 15 * MINUTE;
const STORE_TIMEOUT_MS = 5 * SECOND;

/** Checks on every occasion that needs no screen, and returns the check for those that do. */
export function startChecks(
  scope: AccountScope,
  billing: Billing,
  knownAccess: KnownAccess,
  checkout: Checkout,
): () => Promise<void> {
  const { clock, connection } = scope;
  let lastCheckAt = -Infinity;
  let closed = false;
  let cancelTimer = () => {};

  /** A store that fails or stays silent is treated as one with nothing to say. */
  const askStore = () =>
    new Promise<Receipt | null>((resolve) => {
      const cancel = clock.after(STORE_TIMEOUT_MS, () => resolve(null));
      void billing
        .getEntitlement()
        .then(resolve, () => resolve(null))
        .finally(cancel);
    });

  async function checkNow() {
    if (closed) return;
    lastCheckAt = clock.now();
    knownAccess.noteTime();
    planNext();
    await checkout.activate();
    await knownAccess.learn(scope.api.getEntitlement);
    const receipt = await askStore();
    if (receipt) await checkout.follow(receipt);
  }

  const check = scope.retryWhileOnline(shareRuns(checkNow));

  function planNext(withinMs = Infinity) {
    cancelTimer();
    if (!closed) cancelTimer = clock.after(Math.min(withinMs, CHECK_EVERY_MS), check);
  }

  planNext();
  // Both times are the server's, so a wrong clock can't put off the check at expiry.
  knownAccess.store.subscribe(({ entitlement }) => {
    if (!entitlement?.active || !entitlement.expiresAt) return;
    const leftMs = Date.parse(entitlement.expiresAt) - Date.parse(entitlement.checkedAt);
    if (leftMs >= 0) planNext(leftMs + SECOND);
  });
  connection.onConnected(check);
  connection.on("refresh", ({ topic }) => topic === "entitlement" && void check());
  // Timers stand still in the background, so each wake-up looks at the time.
  scope.onWake(() => Math.abs(clock.now() - lastCheckAt) >= CHECK_EVERY_MS && check());
  scope.onDispose(scope.device.foreground.onChange((onScreen) => onScreen && void check()));
  scope.onDispose(() => {
    closed = true;
    cancelTimer();
  });
  return check;
}
