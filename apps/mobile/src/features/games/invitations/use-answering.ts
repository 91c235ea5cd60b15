import type { Answer, Game } from "@rtgo/shared";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { vibrate } from "../../../native";
import { useConfirm, useToast } from "../../../ui";
import { useJoin } from "../use-join";

const DOUBLE_TAP_MS = 400;

/** All that an invitee can do about one game. `onAnswer` runs before the screen changes. */
export function useAnswering(game: Game, onAnswer?: () => void) {
  const { t } = useTranslation();
  const { invitations } = useAccount();
  const toast = useToast();
  const confirm = useConfirm();
  const { join } = useJoin(game);
  const { id, title, invitation } = game;

  const [settling, setSettling] = useState(false);
  useEffect(() => {
    if (!settling) return;
    const timer = setTimeout(() => setSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settling]);

  function announce(outcome: Answer | "undone") {
    setSettling(true);
    // The notice that asked would cover the result on a small phone.
    toast(null);
    const result = t(`invitations.result.${outcome}`);
    AccessibilityInfo.announceForAccessibility(t("invitations.result.spoken", { result, title }));
    vibrate(outcome === "accepted" ? "success" : "tap");
  }

  async function answer(given: Answer, reason?: string) {
    if (!invitation) return;
    onAnswer?.();
    announce(given);
    await invitations.answer({ id, title, invitation }, given, reason);
  }

  return {
    /** The buttons have just changed, and a double tap must not press a new one. */
    settling,
    canUndo: useStore(invitations.undoable, (steps) => steps[id] !== undefined),
    accept: () => answer("accepted"),
    decline: (reason?: string) => answer("declined", reason),
    undo() {
      announce("undone");
      return invitations.undo(id);
    },
    /** The acceptance stands whether or not the Paywall then lets the user in. */
    async acceptAndJoin() {
      await answer("accepted");
      await join();
    },
    async leaveLiveGame() {
      const confirmed = await confirm({
        title: t("invitations.leaveLive.title"),
        message: t("invitations.leaveLive.message"),
        confirmLabel: t("invitations.leave"),
        destructive: true,
      });
      if (confirmed) await answer("declined");
    },
  };
}
