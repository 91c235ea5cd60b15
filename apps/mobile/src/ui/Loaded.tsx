import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState, LoadingState } from "./States";

interface LoadedProps<T> {
  query: Pick<UseQueryResult<T, unknown>, "data" | "error"> & { refetch(): unknown };
  children(data: T): ReactNode;
}

/** Shows a query's data, even when stale. Without any it shows a spinner, or the error and a retry. */
export function Loaded<T>({ query, children }: LoadedProps<T>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
