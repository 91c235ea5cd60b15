import NetInfo from "@react-native-community/netinfo";
import type { Device } from "@rtgo/client";
import { foreground } from "./foreground";

export function createNetworkSignal(): Device["network"] {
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
  foreground.onChange((inFront) => inFront && void NetInfo.refresh());

  return {
    // iOS sends no events in the background, and a refresh only reads the last one that it sent.
    mayBeStale: true,
    current: () => connected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
