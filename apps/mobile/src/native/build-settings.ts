import Constants from "expo-constants";

/** Which optional services this build was given keys for. `native-config.ts` writes it. */
export interface BuildSettings {
  googleMaps: boolean;
  facebook: boolean;
  crashlytics: { ios: boolean; android: boolean };
}

export const buildSettings = (): BuildSettings => Constants.expoConfig?.extra?.build;
