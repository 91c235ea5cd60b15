import * as Notifications from "expo-notifications";
import { getI18n } from "react-i18next";
import type { LocalNotification } from "./local-notification";

const CHANNEL_ID = "messages";

/** It also covers Android's "Sharing your position", which is hidden without it from Android 13 on. */
export async function askToNotify(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: getI18n().t("native.messagesChannel"),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await Notifications.requestPermissionsAsync();
}

/** For an app that is off screen. The phone raises it by itself, with no push service. */
export async function notify({ id, ...content }: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // An iPhone vibrates only for a notification that has a sound.
    content: { ...content, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

export function onNotificationTap(listener: (id: string) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    listener(notification.request.identifier),
  );
  return () => subscription.remove();
}
