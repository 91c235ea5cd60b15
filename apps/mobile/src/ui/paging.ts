import type { Page } from "@rtgo/shared";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

type Pages<Item> = InfiniteData<Page<Item>>;

export const itemsOf = <Item>(data: Pages<Item> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** For `onEndReached`. Asking during a refresh would cancel the refresh. */
export function fetchMore(list: UseInfiniteQueryResult): void {
  if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
}

/** Fetches a list to its last page, for a screen that groups, counts or searches all of it. */
export function useWholeList<Item>(query: UseInfiniteQueryResult<Pages<Item>>): Item[] {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return useMemo(() => itemsOf(data), [data]);
}
