import type { Place } from "@rtgo/shared";
import { Platform } from "react-native";
import { appleMapsUrl, geoUrl } from "./maps-urls";

/** The address that opens the phone's own maps app on a place. */
export const directionsUrl = (to: Place): string =>
  Platform.OS === "android" ? geoUrl(to) : appleMapsUrl(to);
