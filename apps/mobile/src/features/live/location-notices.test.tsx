import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createStore } from "zustand/vanilla";
import { AccountContext } from "../../client-context";
import { startI18n } from "../../i18n";
import { ConfirmProvider } from "../../ui/Confirm";
import { LocationBanner } from "./LocationBanner";
import { useBackgroundAsk } from "./use-background-ask";

jest.mock("expo-audio", () => ({ RecordingPresets: {} }));

beforeAll(startI18n);

function accountWith(permission) {
  const kept = new Map();
  return {
    live: {
      sharing: createStore(() => ({
        on: permission.foreground === "granted",
        permission,
        problem: null,
      })),
    },
    records: { read: (name) => kept.get(name), write: (name, value) => kept.set(name, value) },
    device: { location: { askBackground: jest.fn() } },
  };
}

function Notices() {
  useBackgroundAsk();
  return <LocationBanner />;
}

const open = (account) =>
  render(
    <AccountContext value={account}>
      <ConfirmProvider>
        <Notices />
      </ConfirmProvider>
    </AccountContext>,
  );

test("background location is asked for once, and only after the battery warning", async () => {
  const account = accountWith({ foreground: "granted", background: false, precise: true });
  const { unmount } = open(account);
  expect(screen.getByText(/drains the battery heavily/)).toBeOnTheScreen();
  expect(account.device.location.askBackground).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("Allow in background"));
  await waitFor(() => expect(account.device.location.askBackground).toHaveBeenCalledTimes(1));

  unmount();
  open(account);
  expect(screen.queryByText(/drains the battery/)).toBeNull();
});

test.each([
  [/View only/, { foreground: "denied", background: false, precise: false }],
  [/approximate/, { foreground: "granted", background: true, precise: false }],
])("the banner that says %s opens the phone's settings", async (text, permission) => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  open(accountWith(permission));
  expect(screen.getByText(text)).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Open settings"));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});
