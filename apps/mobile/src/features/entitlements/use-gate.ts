import { NavigationContainerRefContext } from "@react-navigation/native";
import { isRefusal, NoConnection } from "@rtgo/client";
import { use, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useErrorText, useToast } from "../../ui";
import type { Intent } from "./intent";

/** Opens the Paywall and settles when it closes: false at once if it was open already. */
function usePaywallVisit() {
  const root = use(NavigationContainerRefContext);
  return useCallback(
    ({ to }: Intent) =>
      new Promise<boolean>((resolve) => {
        const isOpen = () => root?.getRootState()?.routes.some(({ name }) => name === "Paywall");
        if (!root || isOpen()) return resolve(false);
        root.navigate("Paywall", { to });
        const stop = root.addListener("state", () => {
          if (isOpen()) return;
          stop();
          resolve(true);
        });
      }),
    [root],
  );
}

/** Buying takes a while, so this checks that what the user set out to do still stands. */
function useStillWanted() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const toast = useToast();
  return useCallback(
    async ({ to, gameId }: Intent) => {
      // Start live asks by itself, and chat can be read after a game.
      if (!gameId || to === "start" || to === "chat") return true;
      const hasEnded = await api.getLiveSnapshot({ params: { id: gameId } }).then(
        () => false,
        (error) => isRefusal(error, "game_over"),
      );
      if (hasEnded) toast({ message: t("entitlements.resume.ended") });
      return !hasEnded;
    },
    [api, t, toast],
  );
}

/**
 * The one way in to anything gated. `gate(intent, action)` runs the action at once with access,
 * and otherwise after the Paywall has given it. It shows what the action throws, and never throws.
 */
export function useGate(): (intent: Intent, action?: () => unknown) => Promise<void> {
  const { gate } = useAccount();
  const visitPaywall = usePaywallVisit();
  const isStillWanted = useStillWanted();
  const toast = useToast();
  const errorText = useErrorText();

  return useCallback(
    async (intent, action = () => {}) => {
      async function isLetThrough() {
        if (gate.hasAccess() === undefined) await gate.check();
        if (gate.hasAccess() === undefined) throw new NoConnection();
        if (!gate.hasAccess()) return false;
        try {
          await action();
          return true;
        } catch (error) {
          if (!isRefusal(error, "entitlement_required")) throw error;
          gate.noteRefusal();
          return false;
        }
      }

      try {
        if (await isLetThrough()) return;
        const gained = (await visitPaywall(intent)) && gate.hasAccess();
        if (gained && (await isStillWanted(intent))) await action();
      } catch (error) {
        toast({ message: errorText(error) });
      }
    },
    [errorText, gate, isStillWanted, toast, visitPaywall],
  );
}
