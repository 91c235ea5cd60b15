import { NoConnection } from "@rtgo/client";
import { useQuery } from "@tanstack/react-query";
import { ErrorState, LoadingState } from "../../ui";
import type { CanvasProps } from "./MapLibreCanvas";

/** MapLibre is fetched when a map is first shown, since it weighs nearly half as much as the app. */
export function Canvas(props: CanvasProps) {
  const { data, error, refetch } = useQuery({
    queryKey: ["maplibre"],
    queryFn: () => import("./MapLibreCanvas").catch(() => Promise.reject(new NoConnection())),
    staleTime: "static",
    gcTime: Infinity,
  });
  if (data) return <data.default {...props} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
