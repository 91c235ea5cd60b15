import { createQueryClient } from "@rtgo/client";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AccountContext } from "../../client-context";
import { startI18n } from "../../i18n";
import { openAppSettings } from "../../native";
import { ConfirmProvider } from "../../ui/Confirm";
import { ToastProvider } from "../../ui/Toast";
import { BackgroundLocationSection } from "./BackgroundLocationSection";

jest.mock("../../native", () => ({ hasBackgroundLocation: true, openAppSettings: jest.fn() }));
jest.mock("../demo", () => ({ SimulatedWalkRow: () => null }));

beforeAll(() => void startI18n());

function show({ grants }) {
  const permission = { foreground: "granted", background: false, precise: true };
  const location = {
    permission: async () => ({ ...permission }),
    askForeground: async () => permission,
    askBackground: jest.fn(async () => Object.assign(permission, { background: grants })),
  };
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  render(
    <AccountContext
      value={{ device: { location, foreground: { onChange: () => () => {} } } } as never}
    >
      <QueryClientProvider client={queryClient}>
        <ConfirmProvider>
          <ToastProvider>
            <BackgroundLocationSection />
          </ToastProvider>
        </ConfirmProvider>
      </QueryClientProvider>
    </AccountContext>,
  );
  fireEvent.press(screen.getByRole("switch"));
  return location;
}

test("the phone is asked for background location only after the battery warning", async () => {
  const location = show({ grants: true });
  await screen.findByText(/only while you share.*drains the battery heavily/);
  expect(location.askBackground).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("Allow"));
  await waitFor(() => expect(screen.getByRole("switch")).toBeChecked());
});

test("when the phone refuses, the user is led to its settings", async () => {
  show({ grants: false });
  fireEvent.press(await screen.findByText("Allow"));
  fireEvent.press(await screen.findByText("Settings"));
  await waitFor(() => expect(openAppSettings).toHaveBeenCalled());
  expect(screen.getByRole("switch")).not.toBeChecked();
});
