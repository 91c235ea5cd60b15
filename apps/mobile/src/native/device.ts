import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Device } from "@rtgo/client";
import { battery } from "./battery";
import { foreground } from "./foreground";
import { newId } from "./ids";
import { createLocationSource } from "./location";
import { createNetworkSignal } from "./network";
import { secrets } from "./secrets";

/**
 * Call this once, while the bundle loads. It defines the background location task, and the system
 * unregisters a task that it finds undefined when it wakes a killed app.
 */
export function createDevice(): Device {
  return {
    storage: AsyncStorage,
    secrets,
    location: createLocationSource(),
    battery,
    network: createNetworkSignal(),
    foreground,
    newId,
  };
}
