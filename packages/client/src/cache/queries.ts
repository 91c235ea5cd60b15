import {
  type CallParts,
  type EndpointName,
  ENDPOINTS,
  type Endpoints,
  type Page,
  type RefreshTopic,
} from "@rtgo/shared";
import { infiniteQueryOptions, type QueryClient, queryOptions } from "@tanstack/react-query";
import type { Api, ApiArgs, ApiResult } from "../rest/api";
import { isKept } from "./persist";
import { refetch, refetchTopics } from "./refreshes";

type ReadName = {
  [Name in EndpointName]: Endpoints[Name]["method"] extends "get" ? Name : never;
}[EndpointName];

type ListName = {
  [Name in ReadName]: ApiResult<Name> extends Page<unknown> ? Name : never;
}[ReadName];

export type Queries = ReturnType<typeof createQueries>;

/** Options for `useQuery` and `useInfiniteQuery`. Every key starts with the endpoint's name. */
export function createQueries(api: Api, queryClient: QueryClient) {
  const call = <Name extends ReadName>(name: Name, parts: CallParts) =>
    (api[name] as (parts: CallParts) => Promise<ApiResult<Name>>)(parts);
  const lifetime = (name: ReadName) => (isKept(ENDPOINTS[name]) ? { gcTime: Infinity } : {});

  return {
    one: <Name extends ReadName>(name: Name, ...[input]: ApiArgs<Name>) =>
      queryOptions({
        ...lifetime(name),
        queryKey: [name, "one", input ?? {}],
        queryFn: () => call(name, (input ?? {}) as CallParts),
      }),

    paged: <Name extends ListName>(name: Name, ...[input]: ApiArgs<Name>) =>
      infiniteQueryOptions({
        ...lifetime(name),
        queryKey: [name, "paged", input ?? {}],
        initialPageParam: null as string | null,
        queryFn: ({ pageParam }) => {
          const parts = (input ?? {}) as CallParts;
          return call(name, { ...parts, query: { ...parts.query, cursor: pageParam } });
        },
        getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
      }),

    /** Marks every copy of these reads stale, and fetches those on screen again. */
    invalidate: (...names: ReadName[]) =>
      refetch(queryClient, ([name]) => names.includes(name as ReadName)),

    invalidateTopic: (topic: RefreshTopic) => refetchTopics(queryClient, [{ topic }]),
  };
}
