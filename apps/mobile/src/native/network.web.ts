import type { DeviceSignal } from "@rtgo/client";

export function createNetworkSignal(): DeviceSignal {
  return {
    current: () => navigator.onLine,
    onChange(listener) {
      const report = () => listener(navigator.onLine);
      const subscription = new AbortController();
      window.addEventListener("online", report, { signal: subscription.signal });
      window.addEventListener("offline", report, { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
}
