import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../../client-context";
import { useToast } from "../../../ui";
import { useEntitlement } from "../use-entitlement";

/** Returns to where the user came from once they have access, however it came. */
export function useCloseOnAccess() {
  const { t } = useTranslation();
  const { gate } = useAccount();
  const navigation = useNavigation();
  const toast = useToast();
  const focused = useIsFocused();
  const active = useEntitlement()?.active;
  const state = useStore(gate.checkout.store);
  const wasLocked = useRef(false);
  const hasRun = useRef(false);
  const closed = useRef(false);

  useEffect(() => {
    gate.checkout.dismiss();
    void gate.check();
  }, [gate]);

  useEffect(() => {
    const working = state.step === "atStore" || state.step === "activating";
    wasLocked.current ||= active === false;
    hasRun.current ||= working;
    const settledHere = hasRun.current && state.step === "settled" && state.active;
    if (closed.current || !focused || !active || working) return;
    if (!wasLocked.current && !settledHere) return;
    closed.current = true;
    if (settledHere) {
      const said = state.errand === "restore" ? "restored" : "purchased";
      toast({ message: t(`entitlements.checkout.${said}`) });
    }
    navigation.goBack();
  }, [active, focused, navigation, state, t, toast]);
}
