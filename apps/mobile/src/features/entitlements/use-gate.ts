import { CommonActions, NavigationContainerRefContext } from "@react-navigation/native";
import { isRefusal, NoConnection } from "@rtgo/client";
import { use, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { useErrorText, useToast } from "../../ui";
import type { Intent } from "./intent";

/** Opens the Paywall and settles when it closes: false at once if it is on screen already. */
function usePaywallVisit() {
  const root = use(NavigationContainerRefContext);
  return useCallback(
    ({ to }: Intent) =>
      new Promise<boolean>((resolve) => {
        const state = root?.getRootState();
        if (!root || !state || state.routes.at(-1)?.name === "Paywall") return resolve(false);
        // One that was left lower in the stack goes, and with it what it was opened for.
        const routes = state.routes.filter(({ name }) => name !== "Paywall");
        if (routes.length < state.routes.length) {
          root.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
        }
        root.navigate("Paywall", { to });
        const opened = root.getRootState()?.routes.at(-1);
        const stop = root.addListener("state", () => {
          if (root.getRootState()?.routes.some(({ key }) => key === opened?.key)) return;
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
      if (!gameId) return true;
      const state = await api.getGame({ params: { id: gameId } }).then(
        (game) => game.state,
        (error) => (isRefusal(error, "not_found") ? "gone" : null),
      );
      // Chat can be read after a game.
      const isOver =
        state === "gone" || state === "cancelled" || (state === "ended" && to !== "chat");
      if (isOver) toast({ message: t(`entitlements.resume.${state}`) });
      return !isOver;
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
