import { createClient, createSimulatedDevice } from "@rtgo/client";
import { ENDPOINTS, systemClock } from "@rtgo/shared";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { withSimulatedWalk } from "../features/demo/simulated-walk";
import { startI18n } from "../i18n";
import { screensOf, TAB_PATHS } from "../navigation/registry";
import { App } from "./App";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("../map/renderer", () => ({ Renderer: () => null }));
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));

// The query cache keeps timers of five minutes, which would hold the run open.
jest.useFakeTimers();

const ID = "7b0c1c1e-5d0e-4c59-9f59-2f6d3c1a0b11";
const USER = {
  id: ID,
  authSubject: "email:ana",
  username: "ana",
  displayName: "Ana",
  avatarUrl: null,
  discoverable: false,
  homeLat: null,
  homeLng: null,
  homePlaceLabel: null,
  createdAt: "2027-01-01T00:00:00.000Z",
};
const paths = screensOf("screens").map(([, { path }]) => path);
const report = jest.fn();
let client;

/** The whole app with the phone's own modules in place of the web twins, and no signal. */
async function launch(user) {
  startI18n();
  const device = createSimulatedDevice();
  device.network.set(false);
  client = createClient({
    baseUrl: "http://127.0.0.1",
    device,
    clock: systemClock,
    onError: report,
  });
  await (user ? client.signIn({ accessToken: "a", refreshToken: "r", user }) : client.ready);
  const walk = withSimulatedWalk(device.location, systemClock);
  render(<App services={{ client, crashReporter: { report }, walk }} />);
  await screen.findByText("You’re offline");
}

test("no screen's address starts like one of the server's", () => {
  const taken = Object.values(ENDPOINTS).map(({ path }) => path.split("/")[1]);
  const own = [...paths, ...Object.values(TAB_PATHS)];
  expect(own.filter((path) => taken.includes(path.split("/")[0]))).toEqual([]);
});

describe("on a phone", () => {
  afterEach(async () => {
    screen.unmount();
    await client.dispose();
    expect(report).not.toHaveBeenCalled();
  });

  test("a fresh install opens on Welcome", async () => {
    await launch(null);
    expect(await screen.findByText("E-mail")).toBeOnTheScreen();
  });

  test("all four tabs open with no signal", async () => {
    await launch(USER);
    for (const name of Object.keys(TAB_PATHS)) {
      fireEvent.press(screen.getByRole("tab", { name }));
      expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
    }
  });

  test.each(paths)("the link %s opens its screen, with a way back", async (path) => {
    const link = path
      .replace(/\/:\w+\?/, "")
      .replace(":gameId", ID)
      .replace(":document", "terms");
    getLinkingURL.mockReturnValueOnce(`rtgo://${link}`);
    await launch(USER);
    expect(await screen.findByLabelText(/^(Back|Close)$/)).toBeOnTheScreen();
  });
});
