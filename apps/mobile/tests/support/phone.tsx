import { getPathFromState } from "@react-navigation/native";
import { type ClientOptions, createClient, createSimulatedDevice } from "@rtgo/client";
import type { LatLng } from "@rtgo/shared";
import { createTestClock, LYON, type Player } from "@rtgo/testing/scenes";
import { setLinkingURL } from "expo-linking";
import { withSimulatedWalk } from "../../src/features/demo/simulated-walk";
import { linking } from "../../src/navigation/registry";
import { App } from "../../src/root/App";
import { findShown, textOf } from "./elements";
import { Locator } from "./locator";
import { mount } from "./mount";

export interface PhoneOptions extends Partial<ClientOptions> {
  /** The link that opens the app. */
  path?: string;
  /** `denied` refuses the location permission. */
  at?: LatLng | "denied";
  device?: ReturnType<typeof createSimulatedDevice>;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** The whole app and the real client, on a simulated device. */
export async function openPhone(
  baseUrl: string,
  player: Player | null,
  report: (error: unknown) => void,
  { path = "/", at = LYON, device = createSimulatedDevice(), ...options }: PhoneOptions = {},
) {
  const clock = createTestClock();
  const moveTo = (place: LatLng, movement = {}) =>
    device.location.deliver({
      accuracyM: 5,
      speedMps: null,
      headingDeg: null,
      takenAt: clock.now(),
      ...place,
      ...movement,
    });
  if (at === "denied") device.location.allowed.foreground = "denied";
  else await moveTo(at);

  async function launch(link: string, user?: Player | null) {
    const walk = withSimulatedWalk(device.location, clock);
    const client = createClient({
      baseUrl,
      clock,
      device: { ...device, location: walk.location },
      onError: report,
      ...options,
    });
    await client.ready;
    if (user) {
      const { email, password } = user;
      await client.signIn(await client.api.login({ body: { email, password } }));
    }
    setLinkingURL(`rtgo:/${link}`);
    const crashReporter = { report, setUser() {} };
    return { client, view: mount(<App services={{ client, crashReporter, walk }} />) };
  }

  let app = await launch(path, player);
  async function close() {
    app.view.unmount();
    await app.client.dispose();
    app.client.session.getState().account?.queryClient.clear();
  }

  const screenText = () =>
    findShown(app.view.root, (it) => `${it.type}` === "Text")
      .map(textOf)
      .join(" | ");
  const screen = new Locator("phone", () => [app.view.root], screenText);

  return Object.assign(screen, {
    device,
    /** The phone's own. `advance` runs the client's timers. */
    clock,
    client: () => app.client,
    /** The link of the screen on top. */
    path() {
      const { navigation } = app.view.root.find(
        (it) => it.props.route?.name === "Home" && it.props.navigation,
      ).props;
      return getPathFromState(navigation.getState(), linking.config);
    },
    moveTo,
    setOffline: (offline: boolean) => device.network.set(!offline),
    /** Kills the app, and opens it again by this link or the first one. */
    async restart(link = path) {
      await close();
      app = await launch(link);
    },
    /** Answers the question that is on screen. */
    confirm: (name: string) => screen.role("alertdialog").button(name).click(),
    longPressMap: (place: LatLng) => screen.testId("map-ground").fire("longPress", place),
    close,
  });
}
