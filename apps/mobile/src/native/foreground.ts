import type { DeviceSignal } from "@rtgo/client";
import { AppState } from "react-native";

// iOS says "inactive" behind a permission prompt or the control centre: the user has not left.
const isForeground = () => AppState.currentState !== "background";

export const foreground: DeviceSignal = {
  current: isForeground,
  onChange(listener) {
    let last = isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      const next = state !== "background";
      if (next === last) return;
      last = next;
      listener(next);
    });
    return () => subscription.remove();
  },
};
