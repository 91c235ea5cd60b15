import {
  type CallParts,
  type Clock,
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  gameIdSchema,
  SECOND,
  type ServerPayloads,
} from "@rtgo/shared";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { createThrottle } from "../common/throttle";

type Refresh = ServerPayloads["refresh"];

function concerns({ topic, gameId }: Refresh, [name, , input]: QueryKey) {
  const endpoint: Endpoint | undefined = ENDPOINTS[name as EndpointName];
  if (!endpoint?.refreshOn?.includes(topic)) return false;
  const isOneGame = gameId && endpoint.params?.shape.id === gameIdSchema;
  return !isOneGame || (input as CallParts | undefined)?.params?.id === gameId;
}

/** Fetches again what the server says has changed: at once, then at most once a second. */
export function createRefresher(queryClient: QueryClient, clock: Clock) {
  const pending = new Map<string, Refresh>();
  const refetching = createThrottle(clock, SECOND, () => {
    const refreshes = [...pending.values()];
    pending.clear();
    void refetchTopics(queryClient, refreshes);
  });

  return {
    refresh(refresh: Refresh) {
      pending.set(`${refresh.topic}/${refresh.gameId}`, refresh);
      refetching.request();
    },
    stop: refetching.stop,
  };
}

/** An answer that is on its way may be older than the change, so it is asked for again too. */
export async function refetch(queryClient: QueryClient, matches: (key: QueryKey) => boolean) {
  const predicate = ({ queryKey }: { queryKey: QueryKey }) => matches(queryKey);
  // React Query restarts a fetch only for a query that already has data.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await Promise.allSettled(firstLoads.map(({ promise }) => promise));
  if (firstLoads.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

export const refetchTopics = (queryClient: QueryClient, refreshes: Refresh[]) =>
  refetch(queryClient, (key) => refreshes.some((refresh) => concerns(refresh, key)));
