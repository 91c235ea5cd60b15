import { NoConnection } from "@rtgo/client";
import { useQuery } from "@tanstack/react-query";
import { ErrorState, LoadingState } from "../../ui";
import type { CanvasProps } from "./MapLibreView";

// A game's map is seldom zoomed out far enough to need them.
const loadOutlines = async () => (await import("./outlines")).worldOutlines();

/** MapLibre is fetched when a map is first shown, since it weighs nearly half as much as the app. */
export function Canvas(props: CanvasProps) {
  const { data, error, refetch } = useQuery({
    queryKey: ["maplibre"],
    queryFn: () => import("./MapLibreView").catch(() => Promise.reject(new NoConnection())),
    staleTime: "static",
    gcTime: Infinity,
  });
  if (data) return <data.MapLibreView {...props} loadOutlines={loadOutlines} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
