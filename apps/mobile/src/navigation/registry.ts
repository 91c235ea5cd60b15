import type { LinkingOptions } from "@react-navigation/native";
import * as registered from "../features";
import { serverUrl } from "../root/server-url";
import type { Feature, Tab } from "./feature";
import { incomingLink } from "./incoming-link";
import type { Routes, TabRoutes } from "./routes";

export const features: Feature[] = Object.values(registered);

export type Stage = "signedOutScreens" | "profileSetupScreens" | "screens";

export const screensOf = (stage: Stage) =>
  features.flatMap((feature) => Object.entries(feature[stage] ?? {}));

export const tabs: Record<keyof TabRoutes, Tab> = Object.assign(
  {},
  ...features.map((feature) => feature.tabs),
);

// The server answers /games, /friends and /battlefields itself, so the tabs live under /home.
export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Games: "",
  Friends: "home/friends",
  Battlefields: "home/battlefields",
  Account: "home/account",
};

/** The server's address is one, since its game links open the installed app. */
export const PREFIXES = ["rtgo://", serverUrl];

export const pathsOf = (stage: Stage) =>
  Object.fromEntries(
    screensOf(stage).flatMap(([name, { path, alias }]) => (path ? [[name, { path, alias }]] : [])),
  );

export const linking: LinkingOptions<Routes> = {
  prefixes: PREFIXES,
  getInitialURL: incomingLink,
  config: {
    // Going back from a linked screen leads to the tabs.
    initialRouteName: "Home",
    screens: {
      Home: { screens: TAB_PATHS },
      ...pathsOf("screens"),
    },
  },
};
