import type { LocalNotification } from "./local-notification";

// A browser gives a hidden page no position, so nobody shares from a pocket there.

export async function notify(_notification: LocalNotification): Promise<void> {}

export async function clearNotifications(): Promise<void> {}

export const onNotificationTap = (_listener: (id: string) => void) => () => {};
