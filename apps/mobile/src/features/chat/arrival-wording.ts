import type { ChatMessage } from "@rtgo/shared";
import type { TFunction } from "i18next";

/** Who sent a new message and what it says, with no line breaks. */
export function wordArrival({ sender, channel, text }: ChatMessage, t: TFunction) {
  const name = sender.displayName;
  return {
    from: channel === "private" ? t("chat.arrival.private", { name }) : name,
    text: text?.replace(/\s+/g, " ") ?? t("chat.arrival.voice"),
  };
}
