import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While mounted, Android's back button dismisses an overlay instead of leaving the screen. */
export function useDismiss(dismiss: () => void) {
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
