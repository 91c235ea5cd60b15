import type { DeviceFix } from "@rtgo/client";

/** What expo-location and the browser both report. */
interface PlatformLocation {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
  timestamp: number;
}

// iOS marks an unknown value with -1, and a browser marks a still phone's heading with NaN.
const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export const toDeviceFix = ({ coords, timestamp }: PlatformLocation): DeviceFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: known(coords.accuracy),
  speedMps: known(coords.speed),
  headingDeg: known(coords.heading),
  takenAt: Math.round(timestamp),
});
