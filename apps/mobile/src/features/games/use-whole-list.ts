import type { Page } from "@rtgo/shared";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

/** Fetches a list to its last page, for a screen that groups, counts or searches all of it. */
export function useWholeList<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): Item[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}
