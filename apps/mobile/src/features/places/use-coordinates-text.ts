import { formatCoordinates, type LatLng } from "@rtgo/shared";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";

/** Writes a point in the format chosen under Account. */
export function useCoordinatesText(): (at: LatLng) => string {
  const format = useStore(useAccount().coordinateFormat);
  return (at) => formatCoordinates(at, format);
}
