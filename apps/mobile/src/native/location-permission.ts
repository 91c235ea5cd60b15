import type { LocationPermission } from "@rtgo/client";
import * as Location from "expo-location";

const FOREGROUND = { granted: "granted", denied: "denied", undetermined: "unasked" } as const;

export async function readLocationPermission(): Promise<LocationPermission> {
  const [foreground, background] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return {
    foreground: FOREGROUND[foreground.status],
    background: foreground.granted && background.granted,
    precise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
  };
}
