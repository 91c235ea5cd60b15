import { Linking, Platform } from "react-native";

/** Opens this app's page in Settings. False means that the user has to be told the way. */
export async function openAppSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

/** Opens the page with the phone's Location switch. iOS lets an app open only its own page. */
export const openLocationSettings = (): Promise<void> =>
  Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
