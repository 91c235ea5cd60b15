import type { LocationPermission } from "@rtgo/client";
import * as Location from "expo-location";

const FOREGROUND = { granted: "granted", denied: "denied", undetermined: "unasked" } as const;

export async function readLocationPermission(): Promise<LocationPermission> {
  const [foreground, background, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const answer = FOREGROUND[foreground.status];
  return {
    foreground: isSwitchedOn || answer === "unasked" ? answer : "off",
    background: foreground.granted && background.granted,
    precise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
  };
}
