import { Platform } from "react-native";
import { buildSettings } from "./build-settings";
import { type CrashReporter, noCrashReports } from "./crash-reporter";

type Sdk = typeof import("@react-native-firebase/crashlytics");

/** Creating it also sends uncaught errors to Crashlytics, in a build with the Firebase files. */
export function createCrashReporter(): CrashReporter {
  if (!buildSettings().crashlytics[Platform.OS === "ios" ? "ios" : "android"]) {
    return noCrashReports;
  }
  // Loaded late, since other builds leave Firebase unlinked and importing it throws.
  const sdk: Sdk = require("@react-native-firebase/crashlytics");
  const crashlytics = sdk.getCrashlytics();
  return {
    setUser: (userId) => void sdk.setUserId(crashlytics, userId ?? ""),
    // A thrown value that is no Error could be anything, a position too, so it isn't quoted.
    report: (error) =>
      sdk.recordError(crashlytics, error instanceof Error ? error : new Error("Not an Error")),
  };
}
