import { NavigationContainerRefContext } from "@react-navigation/native";
import { type ThreadId, threadOf } from "@rtgo/client";
import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { onNotificationTap, vibrate } from "../../native";
import type { Routes } from "../../navigation";
import { useToast } from "../../ui";
import { wordArrival } from "./arrival-wording";

/** Shows a new message over whichever screen is open, and opens the thread of a tapped notification. */
export function MessageAnnouncer() {
  const { t } = useTranslation();
  const { chat, device, live, userId } = useAccount();
  const root = use(NavigationContainerRefContext);
  const toast = useToast();

  useEffect(() => {
    /** Of the joined game's chat, if that is the screen. */
    function shownThread(): ThreadId | undefined {
      const route = root?.getCurrentRoute();
      if (route?.name !== "Chat") return undefined;
      const { gameId, withUserId } = route.params as Routes["Chat"];
      return gameId === live.store.getState().gameId ? (withUserId ?? "public") : undefined;
    }

    // The chat changes threads by itself, and asks first when that would lose a recording.
    function open(thread: ThreadId) {
      const { gameId } = live.store.getState();
      if (!gameId || shownThread()) return;
      root?.navigate("Chat", { gameId, withUserId: thread === "public" ? undefined : thread });
    }

    const stopAnnouncing = chat.onArrived((message) => {
      if (!device.foreground.current()) return;
      vibrate("message");
      const thread = threadOf(message, userId);
      const shown = shownThread();
      if (shown === thread) return;
      toast({
        message: t("chat.arrival.line", wordArrival(message, t)),
        maxLines: 2,
        action: shown ? undefined : { label: t("chat.arrival.open"), onPress: () => open(thread) },
      });
    });
    const stopOpening = onNotificationTap((id) => open(id as ThreadId));
    return () => {
      stopAnnouncing();
      stopOpening();
    };
  }, [chat, device, live, root, t, toast, userId]);

  return null;
}
