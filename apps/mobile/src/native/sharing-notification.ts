import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_13 = 33;

/** From Android 13 on, the notification that says "Sharing your position" is hidden without this. */
export async function askToShowNotification(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
