import type { BatterySource } from "@rtgo/client";
import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from "expo-battery";

// Read on demand, because Android's level listener fires only at the low-battery threshold.
export const battery: BatterySource = {
  async read() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      batteryPct: level < 0 ? null : Math.round(level * 100),
      charging: state === BatteryState.CHARGING || state === BatteryState.FULL,
    };
  },
};
