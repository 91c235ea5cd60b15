import { type Account, threadOf } from "@rtgo/client";
import { getI18n } from "react-i18next";
import { clearNotifications, notify } from "../../native";
import { wordArrival } from "./arrival-wording";

/**
 * While the app is off screen, each thread's newest message is a notification, whose id is the
 * thread's. It uses no React, since a phone that the GPS has woken mounts no screen.
 */
export function notifyFromPocket(account: Account) {
  const { chat, device, live, report, userId } = account;
  const clear = () => void clearNotifications().catch(report);

  chat.onArrived(async (message) => {
    if (device.foreground.current()) return;
    const { from, text } = wordArrival(message, getI18n().t);
    await notify({ id: threadOf(message, userId), title: from, body: text });
  });
  // No message stays on the lock screen of someone who is out of the game, or has lost access.
  live.store.subscribe(
    ({ phase }, before) => before.phase === "live" && phase !== "live" && clear(),
  );
  account.onDispose(device.foreground.onChange((onScreen) => onScreen && clear()));
}
