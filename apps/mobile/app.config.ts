// Expo compiles only this file. The hook lets it import more TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { nativeConfig } from "./native-config";

const APP_ID = process.env.APP_ID ?? "app.realtimegroupoutdoor";

const config: ExpoConfig = {
  name: "Real Time Group Outdoor",
  slug: "real-time-group-outdoor",
  scheme: "rtgo",
  version: "1.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { ...nativeConfig.ios, bundleIdentifier: APP_ID },
  android: {
    ...nativeConfig.android,
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#1264a3",
    },
  },
  web: { favicon: "./assets/favicon.png", output: "single" },
  plugins: [
    ...nativeConfig.plugins,
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 128,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#1a1d21" },
      },
    ],
  ],
  extra: nativeConfig.extra,
};

export default config;
