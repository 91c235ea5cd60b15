import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** Keeps the screen on while the component is mounted and `wanted` holds. */
export function useScreenAwake(wanted = true): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    // Browsers refuse in a hidden tab or on low battery, and the screen then just sleeps.
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag, wanted]);
}
