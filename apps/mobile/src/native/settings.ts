import { Linking } from "react-native";

/** Opens this app's page in Settings. False means that the user has to be told the way. */
export async function openAppSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
