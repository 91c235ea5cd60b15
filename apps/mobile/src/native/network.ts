import NetInfo from "@react-native-community/netinfo";
import type { DeviceSignal } from "@rtgo/client";

export function createNetworkSignal(): DeviceSignal {
  // The reachability probe calls Google, and says "no" on a network with only the club's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(connected: boolean) => void>();
  let connected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const next = isConnected ?? true;
    if (next === connected) return;
    connected = next;
    for (const listener of listeners) listener(next);
  });

  return {
    current: () => connected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
