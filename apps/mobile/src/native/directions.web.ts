import type { Place } from "@rtgo/shared";
import { appleMapsUrl, geoUrl, openStreetMapUrl } from "./maps-urls";

export function directionsUrl(to: Place): string {
  if (/Android/.test(navigator.userAgent)) return geoUrl(to);
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? appleMapsUrl(to)
    : openStreetMapUrl(to);
}
