import type { Clock } from "@rtgo/shared";
import type { Query, QueryClient } from "@tanstack/react-query";
import { backoffMs } from "../common/backoff";
import { isRefusal, isTemporary } from "../common/failures";
import type { Connection } from "../connection/connection";

/** Whether the server has said that this user may no longer see what was asked for. */
export const isWithdrawn = (error: unknown) =>
  isRefusal(error, "not_found", "forbidden", "entitlement_required");

const failedForNow = ({ state }: Query) => state.fetchStatus === "idle" && isTemporary(state.error);

/**
 * Drops what the user may no longer see, and retries other reads while the socket is up. React
 * Query's own retries would hide the error behind a spinner until the last of them.
 */
export function watchFailedReads(queryClient: QueryClient, { store }: Connection, clock: Clock) {
  let rounds = 0;
  let cancelRetry: (() => void) | null = null;

  async function retry() {
    cancelRetry = null;
    await queryClient.refetchQueries({ type: "active", predicate: failedForNow });
    if (!cancelRetry) rounds = 0;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "error") return;
    if (isWithdrawn(event.action.error)) event.query.setState({ data: undefined });
    else if (store.getState().status === "online") {
      cancelRetry ??= clock.after(backoffMs(rounds++), retry);
    }
  });

  return () => {
    unsubscribe();
    cancelRetry?.();
  };
}
