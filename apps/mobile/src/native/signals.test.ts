import NetInfo from "@react-native-community/netinfo";
import * as Battery from "expo-battery";
import { AppState } from "react-native";
import { battery } from "./battery";
import { foreground } from "./foreground";
import { createNetworkSignal } from "./network";

jest.mock("expo-battery", () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));

test.each([
  [-1, 0, { batteryPct: null, charging: false }],
  [0.14000000059604645, 1, { batteryPct: 14, charging: false }],
  [0, 2, { batteryPct: 0, charging: true }],
  [1, 3, { batteryPct: 100, charging: true }],
])("battery level %d in state %d reads as %j", async (level, state, expected) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);
  Battery.getBatteryStateAsync.mockResolvedValue(state);
  expect(await battery.read()).toEqual(expected);
});

test("only a lost connection counts as offline, not an unknown one or one with no internet", () => {
  const listener = jest.fn();
  createNetworkSignal().onChange(listener);
  const [report] = NetInfo.addEventListener.mock.calls[0];
  report({ type: "unknown", isConnected: null, isInternetReachable: null });
  report({ type: "wifi", isConnected: true, isInternetReachable: false });
  report({ type: "none", isConnected: false, isInternetReachable: false });
  report({ type: "cellular", isConnected: true, isInternetReachable: true });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("the network's state is only a hint, and is read again on return to the screen", () => {
  AppState.currentState = "background";
  expect(createNetworkSignal().mayBeStale).toBe(true);
  AppState.addEventListener.mock.calls[0][1]("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("a permission prompt over the app is not the background", () => {
  const listener = jest.fn();
  AppState.currentState = "active";
  foreground.onChange(listener);
  const [, report] = AppState.addEventListener.mock.calls[0];
  for (const state of ["inactive", "active", "inactive", "background", "active"]) report(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
