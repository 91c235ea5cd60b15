import type { RefusedAnswer } from "@rtgo/client";
import type { GameId } from "@rtgo/shared";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { vibrate } from "../../../native";
import { space } from "../../../theme";
import { Banner, useErrorText, useToast } from "../../../ui";

function useExplanation() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return useCallback(
    ({ gameTitle, step, error }: RefusedAnswer) => ({
      title: t(`invitations.refused.${step}`, { title: gameTitle }),
      message:
        error.code === "game_over"
          ? t(`invitations.refused.${error.reason === "cancelled" ? "cancelled" : "ended"}`)
          : errorText(error),
    }),
    [errorText, t],
  );
}

/** Stays until it is dismissed, since the refusal may come while the phone is in a pocket. */
export function RefusedAnswers({ gameId }: { gameId?: GameId }) {
  const { t } = useTranslation();
  const { invitations } = useAccount();
  const explain = useExplanation();
  return useStore(invitations.refused)
    .filter((refusal) => !gameId || refusal.gameId === gameId)
    .map((refusal) => (
      <Banner
        key={refusal.gameId}
        {...explain(refusal)}
        tone="danger"
        style={styles.banner}
        action={{
          label: t("common.dismiss"),
          onPress: () => invitations.dismissRefusal(refusal.gameId),
        }}
      />
    ));
}

/** Says so on whichever screen is open. */
export function RefusalToasts() {
  const { invitations } = useAccount();
  const explain = useExplanation();
  const toast = useToast();
  useEffect(
    () =>
      invitations.refused.subscribe((now, before) => {
        const refusal = now.find((entry) => !before.includes(entry));
        if (!refusal) return;
        vibrate("warning");
        toast({ message: explain(refusal).title });
      }),
    [explain, invitations, toast],
  );
  return null;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginTop: space.md } });
