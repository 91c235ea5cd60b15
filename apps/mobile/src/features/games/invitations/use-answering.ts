import { mayGetNoPlace } from "@rtgo/client";
import { type Answer, type Game, meaningOf } from "@rtgo/shared";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { vibrate } from "../../../native";
import { useConfirm, useToast } from "../../../ui";
import { useJoin } from "../use-join";
import { resultOf } from "./AnswerResult";

type Outcome = ReturnType<typeof resultOf> | "undone";

/** All that an invitee can do about one game. `onAnswer` runs before the screen changes. */
export function useAnswering(game: Game, onAnswer?: () => void) {
  const { t } = useTranslation();
  const { invitations } = useAccount();
  const toast = useToast();
  const confirm = useConfirm();
  const { join } = useJoin(game);
  const { id, title, invitation } = game;
  const undoStep = useStore(invitations.undoable, (steps) => steps[id]);

  function tell(outcome: Outcome, position: number | null = null) {
    const result = t(`invitations.result.${outcome}`, { position: position ?? "" });
    AccessibilityInfo.announceForAccessibility(t("invitations.result.spoken", { result, title }));
    vibrate(outcome === "accepted" ? "success" : "tap");
  }

  function announce(outcome: Outcome) {
    // The notice that asked would cover the result on a small phone.
    toast(null);
    tell(outcome);
  }

  const holdsPlace = () =>
    invitation !== null && meaningOf(invitations.shown(invitation)).holdsPlace;

  async function answer(given: Answer, reason?: string) {
    if (!invitation) return;
    onAnswer?.();
    const asks = given === "accepted" && !holdsPlace() && mayGetNoPlace(game);
    announce(asks ? "asking" : given);
    await invitations.answer({ ...game, invitation }, given, reason);
    if (!asks || (await invitations.deliver(id)) === "waiting") return;

    const settled = invitations.shown(invitation);
    if (meaningOf(settled).answer === given) tell(resultOf(settled), settled.waitlistPosition);
  }

  /** Asks first in a full game, where the place is gone at once. */
  async function mayGiveUpPlace() {
    if (!holdsPlace() || game.placesLeft !== 0) return true;
    return confirm({
      title: t("invitations.giveUp.title"),
      message: t("invitations.giveUp.message"),
      confirmLabel: t("invitations.giveUp.confirm"),
      cancelLabel: t("invitations.giveUp.keep"),
      destructive: true,
    });
  }

  return {
    canUndo: undoStep !== undefined,
    accept: () => answer("accepted"),
    async decline(reason?: string) {
      if (await mayGiveUpPlace()) await answer("declined", reason);
    },
    async undo() {
      const keepsPlace = undoStep && meaningOf(undoStep.shows).holdsPlace;
      if (!keepsPlace && !(await mayGiveUpPlace())) return;
      announce("undone");
      await invitations.undo(id);
    },
    /** The acceptance stands whether or not the Paywall then lets the user in. */
    async acceptAndJoin() {
      await answer("accepted");
      await join();
    },
    async leaveLiveGame() {
      const confirmed = await confirm({
        title: t("invitations.leaveLive.title"),
        message: t(`invitations.leaveLive.${game.placesLeft === 0 ? "messageFull" : "message"}`),
        confirmLabel: t("invitations.leave"),
        destructive: true,
      });
      if (confirmed) await answer("declined");
    },
  };
}
